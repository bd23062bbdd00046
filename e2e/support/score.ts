import type { Locator, Page } from '@playwright/test';
import type { Session } from '../../src/api/endpoints.generated';
import type { Sheet } from '../../src/music/sheet';
import { openApp, openSheet } from './app';

/** Starts the app with `sheet` in the library, and opens it. */
export async function showSheet(
  page: Page,
  sheet: Sheet,
  session?: Session,
): Promise<void> {
  await openApp(page, { session, sheets: [sheet] });
  await openSheet(page, sheet.title);
}

/** Finds a heading, a part's row or a line of words by what a screen reader says of it. */
export function findInScore(page: Page, description: string): Locator {
  return page.getByRole('group', { name: description }).first();
}

export async function chooseOption(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}
