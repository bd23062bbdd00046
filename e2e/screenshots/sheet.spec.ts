import { openApp, openSheet, setAirplaneMode } from '../support/app';
import { expect, openTab, pressButton, test } from '../support/fixtures';
import { buildHymnSheet, buildTranscribedSheet } from '../support/sampleSheets';
import { findInScore, showSheet } from '../support/score';
import { createSession, storeSheet } from '../support/server';

test('a four-part sheet', async ({ page, captureScreen }) => {
  await showSheet(page, buildHymnSheet());
  await page.getByRole('group', { name: 'Doh is G' }).waitFor();
  await captureScreen('sheet');

  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('radio', { name: 'Melody' }).click();
  await pressButton(page, 'Play');
  await captureScreen('sheet-playing');

  await pressButton(page, 'Transpose');
  await page.getByRole('radio', { name: 'A, 2 semitones higher' }).click();
  await captureScreen('sheet-transpose');
  await pressButton(page, 'Done');

  await pressButton(page, 'Share');
  await captureScreen('sheet-share');
  await pressButton(page, 'Close');

  await pressButton(page, 'More options');
  await captureScreen('sheet-menu');
  await pressButton(page, /Sheet details/);
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await captureScreen('sheet-details');
});

test('correcting a sheet', async ({ page, captureScreen }) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'Edit');
  await pressButton(page, 'Next note');
  await captureScreen('edit');
  await pressButton(page, 'More');
  await captureScreen('edit-more');
});

test('a new transcription', async ({ page, captureScreen }) => {
  await showSheet(page, buildTranscribedSheet({ hasRecording: true }));
  await expect(page.getByText('60%')).toBeVisible();
  await captureScreen('doh-chooser');
  await pressButton(page, 'Choose another key');
  await captureScreen('doh-any-key');
  await pressButton(page, 'Doh is G');
  await captureScreen('sheet-transcribed');

  await pressButton(page, 'Harmonise');
  await captureScreen('harmonise-signed-out');
  await pressButton(page, 'Close');

  await pressButton(page, '2 to check');
  await captureScreen('edit-review');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add words');
  await captureScreen('words-empty');
  await pressButton(page, 'English');
  await captureScreen('words-language');
  await page.getByRole('radio', { name: 'Yoruba' }).click();
  await page
    .getByRole('textbox', { name: 'Verses' })
    .fill('Ẹ fi ọpẹ́ f’Ólúwa,\nỌlọ́run Ẹ̀mí Mímọ́ wa');
  await findInScore(page, 'Words:').waitFor();
  await captureScreen('words');
});

test('a hymn', async ({ page, captureScreen }) => {
  await openApp(page);
  await openTab(page, 'Hymns');
  await openSheet(page, 'Abide with me');
  await findInScore(page, 'Doh is').waitFor();
  await captureScreen('sheet-hymn');
  await pressButton(page, 'Verse 1');
  await captureScreen('sheet-verses');
});

test('harmonising a melody', async ({ page, captureScreen }) => {
  await showSheet(
    page,
    buildTranscribedSheet({ keyConfirmed: true }),
    await createSession(),
  );
  await pressButton(page, 'Harmonise');
  await captureScreen('harmonise-trial');
  await pressButton(page, 'Write the parts');
  await page.getByText('Written by Dohray').waitFor();
  await captureScreen('sheet-harmonised');
});

test('a sheet that is not on the phone', async ({ page, captureScreen }) => {
  const session = await createSession();
  const sheet = buildHymnSheet();
  await storeSheet(session, sheet);
  await openApp(page, { session });
  await page.getByText(sheet.title).waitFor();
  await setAirplaneMode(page, true);
  await openSheet(page, sheet.title);
  await page.getByText('Not on this phone yet').waitFor();
  await captureScreen('sheet-offline');
});
