import { openApp, setAirplaneMode } from '../support/app';
import { openTab, pressButton, test } from '../support/fixtures';
import { callDevRoute, createChoir, createSession } from '../support/server';
import {
  chooseFile,
  createMediaFile,
  microphoneOptions,
  openUpload,
  recordFor,
  setAppVisible,
  singIntoMicrophone,
  uploadFile,
} from '../support/singing';

test.use(microphoneOptions);

test('recording', async ({ page, captureScreen }) => {
  singIntoMicrophone('C4 D4, E4 F4, G4*2, '.repeat(10));
  await openApp(page, {
    session: await callDevRoute('use-quota', await createSession(), {
      count: 1,
    }),
  });
  await openTab(page, 'New');
  await captureScreen('new');

  await pressButton(page, 'Record');
  await captureScreen('record-ready');
  await pressButton(page, 'Cancel');

  await recordFor(page, 3);
  await captureScreen('record');

  await setAppVisible(page, false);
  await page.getByRole('button', { name: 'Carry on' }).waitFor();
  await setAppVisible(page, true);
  await captureScreen('record-interrupted');

  await pressButton(page, 'Stop recording');
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await captureScreen('preview');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Transcribe');
  await captureScreen('job-offline');
});

test('a refused microphone', async ({ page, context, captureScreen }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureScreen('record-refused');
});

test('uploading', async ({ page, captureScreen }) => {
  const { member } = await createChoir();
  const hymnOffer = {
    hymnId: 'amazing-grace',
    title: 'Amazing grace',
    similarity: 0.9,
  };
  await callDevRoute('next-job', member, {
    canned: true,
    delayMs: 15_000,
    hymnOffer,
  });
  await openApp(page, { session: member });
  await openUpload(page);
  await captureScreen('upload');

  await chooseFile(
    page,
    /^Choose a file/,
    createMediaFile('Sunday chorus.mp3', 'sine', 412),
  );
  await page.getByTestId('timeline').click();
  await captureScreen('preview-range');

  await pressButton(page, /^Add the words/);
  await page
    .getByRole('textbox', { name: 'Words' })
    .fill('Amazing grace, how sweet the sound');
  await page.getByRole('switch', { name: 'For the choir' }).click();
  await captureScreen('preview-words');

  await pressButton(page, 'Transcribe');
  await page.getByRole('button', { name: 'Open the hymn' }).waitFor();
  await captureScreen('job-hymn-offer');

  await pressButton(page, 'Keep mine');
  await captureScreen('job');

  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await captureScreen('library-job');
});

test('a failed job', async ({ page, captureScreen }) => {
  await openApp(page, { session: await createSession() });
  await uploadFile(page, createMediaFile('Rehearsal.wav', 'anullsrc', 3));
  await pressButton(page, 'Transcribe');
  await page.getByRole('heading', { name: 'hear any notes' }).waitFor();
  await captureScreen('job-failed');
});
