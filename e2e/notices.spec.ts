import type { Page } from '@playwright/test';
import { buildSheet } from '../src/music/testing/buildScore';
import { openApp } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { callDevRoute, createSession, storeSheet } from './support/server';
import { createMediaFile, uploadFile } from './support/singing';

async function startSlowJob(page: Page) {
  const session = await callDevRoute('next-job', await createSession(), {
    canned: true,
    delayMs: 8000,
  });
  await openApp(page, { session });
  await uploadFile(page, createMediaFile('Chorus.wav', 'sine', 2));
  await pressButton(page, 'Transcribe');
}

test('the first transcription registers the device for push', async ({
  page,
}) => {
  const registration = page.waitForResponse('**/account/push-token', {
    timeout: 0,
  });
  await startSlowJob(page);
  expect((await registration).status()).toBe(204);
});

test('a job that ends on another screen offers its sheet', async ({ page }) => {
  await startSlowJob(page);
  await pressButton(page, 'Go to Library');
  await pressButton(page, 'Open');
  await expect(page.getByRole('button', { name: 'Transpose' })).toBeVisible();
});

test('tapping a notification opens its sheet', async ({ page }) => {
  const session = await createSession();
  const sheetId = await storeSheet(
    session,
    buildSheet('C4 D4 E4*2', { title: 'Vesper' }),
  );
  await openApp(page, { session });
  await page.evaluate(notice => globalThis.openPreviewNotice(notice), {
    jobId: 'job',
    sheetId,
  });
  await expect(page.getByRole('heading', { name: 'Vesper' })).toBeVisible();
});
