import type { Page } from '@playwright/test';
import { SAMPLE_PRIVACY_URL, SAMPLE_TERMS_URL } from '../dev/sampleUrls';
import { startFirstRun } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { openAppOnTab } from './support/plans';
import { createSession } from './support/server';

/** Presses both links of the front screen. The browser opens neither address. */
async function listLinkedUrls(page: Page) {
  const urls = await page.evaluateHandle(() => {
    const openedUrls = [];
    window.open = url => openedUrls.push(url);
    return openedUrls;
  });
  await page.getByRole('link', { name: 'Terms of use' }).last().click();
  await page.getByRole('link', { name: 'Privacy policy' }).last().click();
  return urls.jsonValue();
}

test('sign-in links to the terms and the privacy policy', async ({ page }) => {
  await startFirstRun(page, 'Sign in');
  expect(await listLinkedUrls(page)).toEqual([
    SAMPLE_TERMS_URL,
    SAMPLE_PRIVACY_URL,
  ]);
});

test('the paywall links to the terms and the privacy policy', async ({
  page,
}) => {
  await openAppOnTab(page, 'Account', await createSession());
  await pressButton(page, 'See plans');
  await page.getByRole('button', { name: 'Continue with Pro' }).waitFor();
  expect(await listLinkedUrls(page)).toEqual([
    SAMPLE_TERMS_URL,
    SAMPLE_PRIVACY_URL,
  ]);
});
