import type { Page } from '@playwright/test';
import { openApp, openSheet } from '../support/app';
import { API_URL } from '../support/environment';
import { openTab, test } from '../support/fixtures';
import { buildHymnSheet } from '../support/sampleSheets';
import { createChoir, createSession, storeSheet } from '../support/server';

/** Leaves every later API request without a response. */
async function stallRequests(page: Page) {
  await page.route(`${API_URL}/**`, () => {});
}

test('the first sync', async ({ page, captureScreen }) => {
  await stallRequests(page);
  await openApp(page, { session: (await createChoir()).member });
  await page.getByText('Fetching your sheets').waitFor();
  await captureScreen('library-loading');
  await openTab(page, 'Choir');
  await page.getByText('Fetching your choir').waitFor();
  await captureScreen('choir-loading');
});

test('downloading a sheet', async ({ page, captureScreen }) => {
  const session = await createSession();
  const sheet = buildHymnSheet();
  await storeSheet(session, sheet);
  await openApp(page, { session });
  await page.getByText(sheet.title).waitFor();
  await stallRequests(page);
  await openSheet(page, sheet.title);
  await page.getByText('Opening your sheet').waitFor();
  await captureScreen('sheet-loading');
});
