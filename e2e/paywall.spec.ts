import type { Page } from '@playwright/test';
import { openApp, restartApp, setAirplaneMode } from './support/app';
import { expect, openTab, pressButton, test } from './support/fixtures';
import {
  createBuyerSession,
  fetchAccount,
  findHeading,
  openAppOnTab,
  setPurchaseStatus,
} from './support/plans';
import { buildTranscribedSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';
import { callDevRoute, callServer, createSession } from './support/server';
import {
  createMediaFile,
  microphoneOptions,
  recordFor,
  setAppVisible,
  singIntoMicrophone,
  uploadFile,
} from './support/singing';

const CANNED_OPENING = 'doh, ray, me, doh';

test.use(microphoneOptions);

async function recordAndTranscribe(page: Page) {
  await recordFor(page, 2);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Transcribe');
}

test('the fourth recording of a free week opens the paywall, which offers Pro or one song', async ({
  page,
}) => {
  test.slow();
  singIntoMicrophone('C4 D4 E4 F4 G4*4');
  const session = await createSession();
  await openApp(page, { session });
  for (let songCount = 0; songCount < 3; songCount++) {
    await callDevRoute('next-job', session, { canned: true });
    await recordAndTranscribe(page);
    await findInScore(page, CANNED_OPENING).waitFor();
    await pressButton(page, 'Back');
  }

  await recordAndTranscribe(page);
  await expect(
    findHeading(page, 'That’s your three for this week'),
  ).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/^Pro/, /^Just one song/]);
});

test.describe('with no free song left', () => {
  async function reachPaywall(page: Page) {
    const session = await callDevRoute('use-quota', await createSession(), {
      count: 3,
    });
    await callDevRoute('next-job', session, { canned: true });
    await openApp(page, { session });
    await uploadFile(page, createMediaFile('Anthem.wav', 'sine', 2));
    await pressButton(page, 'Transcribe');
    await findHeading(page, 'That’s your three for this week').waitFor();
    return session;
  }

  test('buying one song resumes the transcription', async ({ page }) => {
    await reachPaywall(page);
    await chooseOption(page, /^Just one song/);
    await pressButton(page, 'Buy one song');
    await expect(findInScore(page, CANNED_OPENING)).toBeVisible();
  });

  test('closing the paywall keeps the recording on the phone, unsent', async ({
    page,
  }) => {
    const session = await reachPaywall(page);
    await pressButton(page, 'Close');
    await restartApp(page);
    await expect(page.getByText('Anthem')).toBeVisible();
    expect((await fetchAccount(session)).storageUsedBytes).toBe(0);
  });

  test('a pending payment resumes the transcription when the user returns from paying', async ({
    page,
  }) => {
    await reachPaywall(page);
    await setPurchaseStatus(page, 'pending');
    await pressButton(page, 'Continue with Pro');
    await findHeading(page, 'Waiting for your payment').waitFor();

    await setAppVisible(page, false);
    await page.evaluate(() => fakeBilling.approvePendingPurchases());
    await setAppVisible(page, true);
    await expect(findInScore(page, CANNED_OPENING)).toBeVisible();
  });
});

test('at the fair-use cap, a subscriber is offered only a song', async ({
  page,
}) => {
  const session = await callDevRoute(
    'use-quota',
    await createBuyerSession('dohray.pro'),
    { count: 60 },
  );
  await openApp(page, { session });
  await uploadFile(page, createMediaFile('Anthem.wav', 'sine', 2));
  await pressButton(page, 'Transcribe');
  await findHeading(page, 'That’s 60 songs this week').waitFor();
  await expect(page.getByRole('radio')).toHaveText([/^Just one song/]);
});

test('buying Pro resumes Harmonise', async ({ page }) => {
  const session = await createSession();
  const sheet = buildTranscribedSheet({ keyConfirmed: true });
  await callServer('POST /harmonise', { session, body: { score: sheet } });
  await showSheet(page, sheet, await createSession(session.account.email));
  await pressButton(page, 'Harmonise');
  await pressButton(page, 'Continue with Pro');
  await expect(findInScore(page, 'Bass, from')).toBeVisible();
});

test.describe('buying Pro from Account', () => {
  test.beforeEach(async ({ page }) => {
    await openAppOnTab(page, 'Account', await createSession());
  });

  async function buyPro(page: Page) {
    await pressButton(page, 'See plans');
    await pressButton(page, 'Continue with Pro');
  }

  for (const [status, explanation] of [
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The payment didn’t go through'],
    ['timedOut', 'The store didn’t answer'],
  ] as const) {
    test(`a purchase that ends as ${status} is explained and can be tried again`, async ({
      page,
    }) => {
      await setPurchaseStatus(page, status);
      await buyPro(page);
      await page.getByText(explanation).waitFor();

      await setPurchaseStatus(page, 'purchased');
      await pressButton(page, 'Continue with Pro');
      await expect(page.getByText('60 of 60 songs left')).toBeVisible();
    });
  }

  test('an unavailable store shows prices once it is back', async ({
    page,
  }) => {
    await setPurchaseStatus(page, 'unavailable');
    await pressButton(page, 'See plans');
    await page.getByText('The store isn’t available').waitFor();

    await setPurchaseStatus(page, 'purchased');
    await pressButton(page, 'Try again');
    await expect(page.getByText('$3.99 a month')).toBeVisible();
  });

  test('a purchase made while the server is unreachable arrives after a restart', async ({
    page,
  }) => {
    await setAirplaneMode(page, true);
    await buyPro(page);
    await page.getByText('Your purchase is safe').waitFor();

    await restartApp(page);
    await setAirplaneMode(page, false);
    await openTab(page, 'Account');
    await expect(page.getByText('60 of 60 songs left')).toBeVisible();
  });

  test('an undelivered purchase is not offered for sale again', async ({
    page,
  }) => {
    await setAirplaneMode(page, true);
    await buyPro(page);
    await pressButton(page, 'I’ll come back later');
    await pressButton(page, 'See plans');
    await page.getByRole('button', { name: 'Check again' }).waitFor();
    await expect(
      page.getByRole('button', { name: 'Continue with Pro' }),
    ).toBeHidden();
  });

  test('restoring brings back the subscription of a deleted account', async ({
    page,
  }) => {
    await page.evaluate(() =>
      fakeBilling.purchase('dohray.pro', 'deleted-account'),
    );
    await pressButton(page, 'Restore purchases');
    await expect(page.getByText('60 of 60 songs left')).toBeVisible();
  });
});
