import { test as base, expect, type Page } from '@playwright/test';

/** Covers the longest transition in the app. */
const TRANSITION_TIMEOUT_MS = 350;

/** A line of an ARIA snapshot whose role is not followed by a quoted name. */
const UNNAMED_CONTROL_PATTERN =
  /^ *- (button|link|progressbar|radio|radiogroup|searchbox|slider|switch|tab|textbox)\b(?! ")/m;

export interface DeviceOptions {
  /** The system text size, where 2 is 200%. */
  fontScale: number;
}

interface Fixtures {
  /** Saves the current screen in both themes under build/PROJECT/, and fails if a control has no accessible name. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<DeviceOptions & Fixtures>({
  fontScale: [1, { option: true }],

  // An uncaught exception in the app fails the test.
  page: async ({ page, fontScale }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.addInitScript(
      scale => Object.assign(globalThis, { previewFontScale: scale }),
      fontScale,
    );
    await provide(page);
    expect(errors).toEqual([]);
  },

  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async name => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        await page.screenshot({
          path: `build/${project.name}/${name}-${colorScheme}.png`,
        });
      }
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(
        UNNAMED_CONTROL_PATTERN,
      );
    });
  },
});

export { expect };

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
