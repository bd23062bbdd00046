import { openApp, openSheet } from '../support/app';
import { expect, pressButton, test } from '../support/fixtures';
import { buildHymnSheet, buildTranscribedSheet } from '../support/sampleSheets';

test('a four-part sheet', async ({ page, captureScreen }) => {
  const sheet = buildHymnSheet();
  await openApp(page, { sheets: [sheet] });
  await openSheet(page, sheet.title);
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
  const sheet = buildHymnSheet();
  await openApp(page, { sheets: [sheet] });
  await openSheet(page, sheet.title);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Next note');
  await captureScreen('edit');
  await pressButton(page, 'More');
  await captureScreen('edit-more');
});

test('a new transcription', async ({ page, captureScreen }) => {
  const sheet = buildTranscribedSheet({ hasRecording: true });
  await openApp(page, { sheets: [sheet] });
  await openSheet(page, sheet.title);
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
  await captureScreen('words');
});
