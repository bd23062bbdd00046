import { openApp, setAirplaneMode } from '../support/app';
import { pressButton, test } from '../support/fixtures';
import {
  createBuyerSession,
  openLinkScreen,
  PRIVATE_LINK,
  PROTECTED_LINK,
  REMOVED_LINK,
  SAMPLE_LINK,
  setPurchaseStatus,
  submitLink,
} from '../support/plans';
import { buildTranscribedSheet } from '../support/sampleSheets';
import { showSheet } from '../support/score';
import {
  callDevRoute,
  callServer,
  createChoir,
  createSession,
} from '../support/server';
import { createMediaFile, uploadFile } from '../support/singing';

test('the paywall’s states', async ({ page, captureScreen }) => {
  await openApp(page, {
    session: await callDevRoute('use-quota', await createSession(), {
      count: 3,
    }),
  });
  await uploadFile(page, createMediaFile('Sunday chorus.wav', 'sine', 2));
  await pressButton(page, 'Transcribe');
  await page.getByText('$3.99').waitFor();
  await captureScreen('paywall');

  for (const status of [
    'cancelled',
    'refused',
    'timedOut',
    'pending',
  ] as const) {
    await setPurchaseStatus(page, status);
    await pressButton(page, 'Continue with Pro');
    await captureScreen(`paywall-${status}`);
  }

  await pressButton(page, 'Close');
  await setPurchaseStatus(page, 'unavailable');
  await pressButton(page, 'Transcribe');
  await page.getByText('The store isn’t available').waitFor();
  await captureScreen('paywall-unavailable');

  await setPurchaseStatus(page, 'purchased');
  await pressButton(page, 'Try again');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Continue with Pro');
  await page.getByText('Your purchase is safe').waitFor();
  await captureScreen('paywall-undelivered');
});

test('the paywall for Harmonise', async ({ page, captureScreen }) => {
  const session = await createSession();
  const sheet = buildTranscribedSheet({ keyConfirmed: true });
  await callServer('POST /harmonise', { session, body: { score: sheet } });
  await showSheet(page, sheet, await createSession(session.account.email));
  await pressButton(page, 'Harmonise');
  await page.getByText('$3.99').waitFor();
  await captureScreen('paywall-harmony');
});

test('a member’s link', async ({ page, captureScreen }) => {
  await openLinkScreen(page, (await createChoir()).member);
  await page.getByText('YouTube').waitFor();
  await captureScreen('link');

  await submitLink(page, PROTECTED_LINK);
  await captureScreen('link-protected');

  await submitLink(page, SAMPLE_LINK);
  await page.getByText('$3.99').waitFor();
  await captureScreen('paywall-link');
});

test('a link without a connection', async ({ page, captureScreen }) => {
  await openLinkScreen(page, await createBuyerSession('dohray.pro'));
  await setAirplaneMode(page, true);
  await page.getByText('Reading a link needs a connection').waitFor();
  await captureScreen('link-offline');
});

test('a subscriber’s link', async ({ page, captureScreen }) => {
  const session = await createBuyerSession('dohray.pro');
  await openLinkScreen(page, session);
  await submitLink(page, PRIVATE_LINK);
  await page.getByRole('alert').waitFor();
  await captureScreen('link-unreadable');

  await submitLink(page, REMOVED_LINK);
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await callDevRoute('use-quota', session, { count: 60 });
  await captureScreen('link-preview');

  await pressButton(page, 'Transcribe');
  await page.getByText('$0.49').waitFor();
  await captureScreen('paywall-fair-use');

  await pressButton(page, 'Buy one song');
  await page.getByRole('heading', { name: 'can’t be read' }).waitFor();
  await captureScreen('link-job-failed');
});
