import type { Locator, Page } from '@playwright/test';
import { openTab, pressButton } from './fixtures';

export function getSolfaField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Solfa text' });
}

export async function openWriteSolfa(page: Page): Promise<void> {
  await openTab(page, 'New');
  await pressButton(page, /Write solfa/);
  await getSolfaField(page).waitFor();
}

/** Presses keypad keys by their labels. */
export async function pressKeys(
  page: Page,
  ...labels: string[]
): Promise<void> {
  for (const label of labels) {
    await pressButton(page, label);
  }
}
