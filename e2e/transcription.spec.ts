import { truncateSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  openApp,
  restartApp,
  setAirplaneMode,
  signInByEmail,
  startFirstRun,
} from './support/app';
import { expect, openTab, pressButton, test } from './support/fixtures';
import {
  callDevRoute,
  createEmail,
  createSession,
  getUsedTranscriptionCount,
} from './support/server';
import {
  chooseFile,
  createMediaFile,
  createSungFile,
  microphoneOptions,
  openUpload,
  recordFor,
  setAppVisible,
  singIntoMicrophone,
  uploadFile,
} from './support/singing';

test.use(microphoneOptions);

const MAJOR_TUNE = 'G3 A3 B3 C4 D4 E4 D4*2 C4 B3 A3 B3 G3*4';
const MAJOR_SOLFA = 'doh ray me fah soh lah soh fah me ray me doh';
const HYMN_OFFER = {
  hymnId: 'amazing-grace',
  title: 'Amazing grace',
  similarity: 0.9,
};

/** Returns the syllables that Sheet shows, without octaves, holds or rests. */
async function readSolfa(page: Page): Promise<string> {
  const systems = page.getByLabel(/^Melody, from/);
  await systems.first().waitFor();
  const labels = await systems.evaluateAll(elements =>
    elements.map(element => element.ariaLabel ?? ''),
  );
  return labels
    .flatMap(label => label.split(': ')[1].split(', '))
    .map(name => name.replace(/^(low |high )+/, ''))
    .filter(name => name !== 'hold' && name !== 'rest')
    .join(' ');
}

async function openWithNextJob(page: Page, script: object) {
  const session = await callDevRoute('next-job', await createSession(), script);
  await openApp(page, { session });
  return session;
}

async function transcribeTone(page: Page) {
  await uploadFile(page, createMediaFile('Tone.wav', 'sine', 2));
  await pressButton(page, 'Transcribe');
}

test.describe('recording', () => {
  test.beforeEach(() => singIntoMicrophone(MAJOR_TUNE));

  test('a new user sings, signs in with the mailed code and reads the solfa', async ({
    page,
  }) => {
    await startFirstRun(page, 'Continue without an account');
    await recordFor(page, 11);
    await pressButton(page, 'Stop recording');
    await pressButton(page, 'Transcribe');
    await signInByEmail(page, createEmail());
    expect(await readSolfa(page)).toBe(MAJOR_SOLFA);
  });

  test('a recording stops by itself at 3:00', async ({ page }) => {
    // The app counts samples, so repeating each block 25 times makes three minutes pass in seven seconds.
    await page.addInitScript(() => {
      window.AudioWorkletNode = class extends AudioWorkletNode {
        constructor(
          ...parameters: ConstructorParameters<typeof AudioWorkletNode>
        ) {
          super(...parameters);
          this.port.addEventListener('message', ({ data, isTrusted }) => {
            for (let count = 1; isTrusted && count < 25; count++) {
              this.port.dispatchEvent(new MessageEvent('message', { data }));
            }
          });
        }
      };
    });
    await openApp(page);
    await recordFor(page, 0);
    await page
      .getByRole('heading', { name: 'Ready to transcribe' })
      .waitFor({ timeout: 60_000 });
    await expect(page.getByText('3:00', { exact: true })).toBeVisible();
  });

  test('going to the background keeps the take', async ({ page }) => {
    await openApp(page);
    await recordFor(page, 2);
    await setAppVisible(page, false);
    await expect(page.getByText('What you sang is saved')).toBeVisible();
  });

  test('a take plays back after the app is killed mid-recording', async ({
    page,
  }) => {
    await openApp(page);
    await recordFor(page, 5);
    await restartApp(page);
    await pressButton(page, /Not transcribed yet/);
    await pressButton(page, 'Listen');
    await expect(page.getByText('0:00', { exact: true })).toBeHidden();
  });

  test('a recording made offline waits through a restart and is sent once', async ({
    page,
  }) => {
    const session = await openWithNextJob(page, { canned: true });
    await setAirplaneMode(page, true);
    await recordFor(page, 2);
    await pressButton(page, 'Stop recording');
    await pressButton(page, 'Transcribe');
    await pressButton(page, 'Go to Library');
    await restartApp(page);
    await page.getByText('Waiting for a connection').waitFor();

    await setAirplaneMode(page, false);
    await page.getByRole('button', { name: /Recorded, melody/ }).waitFor();
    expect(await getUsedTranscriptionCount(session)).toBe(1);
  });
});

test.describe('uploading', () => {
  test('an A minor tune is named from lah, with se for G sharp', async ({
    page,
  }) => {
    await openApp(page, { session: await createSession() });
    await uploadFile(
      page,
      createSungFile('Lament.m4a', 'A3 B3 C4 D4 E4*2 D4 C4 B3 A3 G#3 B3 A3*4'),
    );
    await pressButton(page, 'Transcribe');
    expect(await readSolfa(page)).toBe(
      'lah te doh ray me ray doh te lah se te lah',
    );
  });

  test('the chosen three minutes of a long file are sent', async ({ page }) => {
    await openWithNextJob(page, { canned: true });
    await uploadFile(page, createMediaFile('Service.flac', 'sine', 400));
    await page.getByTestId('timeline').click({ position: { x: 310, y: 20 } });
    const request = page.waitForRequest(
      candidate =>
        candidate.method() === 'POST' && candidate.url().endsWith('/jobs'),
    );
    await pressButton(page, 'Transcribe');
    expect((await request).postDataJSON()).toMatchObject({
      excerptStartSec: 220,
      excerptEndSec: 400,
    });
  });

  test('an offline guest is told that the song stays until they can sign in', async ({
    page,
  }) => {
    await openApp(page);
    await setAirplaneMode(page, true);
    await uploadFile(page, createMediaFile('Anthem.wav', 'sine', 2));
    await expect(page.getByText('until you can sign in')).toBeVisible();
  });

  test('a file over 200 MB is refused', async ({ page }) => {
    const path = test.info().outputPath('Concert.wav');
    writeFileSync(path, '');
    truncateSync(path, 200 * 1024 * 1024 + 1);
    await openApp(page);
    await uploadFile(page, path);
    await expect(page.getByRole('alert')).toContainText('over 200 MB');
  });

  test('a video without sound fails with its own reason', async ({ page }) => {
    await openApp(page, { session: await createSession() });
    await openUpload(page);
    await chooseFile(
      page,
      /^Choose a video/,
      createMediaFile('Choir.mp4', 'color', 1),
    );
    await pressButton(page, 'Transcribe');
    await expect(
      page.getByRole('heading', { name: 'This video has no sound' }),
    ).toBeVisible();
  });
});

test.describe('jobs', () => {
  test('a failed job refunds the quota', async ({ page }) => {
    await openWithNextJob(page, { failure: 'analysis_failed', delayMs: 3000 });
    await transcribeTone(page);
    await page
      .getByText('2 of 3 free this week')
      .waitFor({ state: 'attached' });
    await page
      .getByRole('heading', { name: 'We couldn’t finish this one' })
      .waitFor();
    await pressButton(page, 'Back');
    await expect(page.getByText('3 of 3 free this week')).toBeVisible();
  });

  test('a failed job is tried again with the same recording', async ({
    page,
  }) => {
    const session = await openWithNextJob(page, { failure: 'analysis_failed' });
    await transcribeTone(page);
    await pressButton(page, 'Try again');
    await callDevRoute('next-job', session, { canned: true });
    await pressButton(page, 'Transcribe');
    await expect(page.getByTestId('score')).toBeVisible();
  });

  test('cancelling a job keeps its recording in Library', async ({ page }) => {
    await openWithNextJob(page, { canned: true, delayMs: 30_000 });
    await transcribeTone(page);
    await page
      .getByRole('heading', { name: 'Listening for the notes' })
      .waitFor();
    await pressButton(page, 'Cancel transcription');
    await page.getByRole('heading', { name: 'Ready to transcribe' }).waitFor();
    await pressButton(page, 'Back');
    await openTab(page, 'Library');
    await expect(
      page.getByRole('button', { name: 'Tone Not transcribed yet' }),
    ).toBeVisible();
  });

  test('accepting a hymn offer opens the hymn free of charge', async ({
    page,
  }) => {
    const session = await openWithNextJob(page, {
      canned: true,
      hymnOffer: HYMN_OFFER,
    });
    await transcribeTone(page);
    await page.getByRole('heading', { name: 'Your sheet is ready' }).waitFor();
    await pressButton(page, 'Open the hymn');
    await page.getByRole('heading', { name: /^Amazing grace/i }).waitFor();
    expect(await getUsedTranscriptionCount(session)).toBe(0);
  });

  test('an unanswered hymn offer stays on the sheet', async ({ page }) => {
    await openWithNextJob(page, { canned: true, hymnOffer: HYMN_OFFER });
    await transcribeTone(page);
    await pressButton(page, 'Open my sheet');
    await page.getByTestId('score').waitFor();
    await expect(
      page.getByRole('button', { name: 'Open the hymn' }),
    ).toBeVisible();
  });
});
