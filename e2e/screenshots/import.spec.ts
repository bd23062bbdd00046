import { buildSheet } from '../../src/music/testing/buildScore';
import { openApp, openSheet } from '../support/app';
import { pressButton, test } from '../support/fixtures';
import {
  ACCOMPANIED_ABC,
  buildTuneBook,
  HYMN_ABC,
  openImport,
  pickScoreFile,
} from '../support/scoreFiles';

const TUNE_TITLES = [
  'Amazing Grace',
  'Abide with Me',
  'All Hail the Power of Jesus’ Name, Let Angels Prostrate Fall',
  'Ẹ́ jẹ́ ká yin Ọlọ́run',
  'Cwm Rhondda',
  '',
  'Nkosi Sikelel’ iAfrika',
  'Old Hundredth',
  'Stille Nacht',
];

test('import', async ({ page, captureScreen }) => {
  await openApp(page);
  await openImport(page);
  await captureScreen('import-start');

  await pickScoreFile(page, 'broken.abc', `${HYMN_ABC}[GB`);
  await page.getByText('Reading stopped').waitFor();
  await captureScreen('import-failed');

  await pickScoreFile(page, 'Amazing Grace with organ.abc', ACCOMPANIED_ABC);
  await page.getByRole('switch', { name: 'Organ' }).waitFor();
  await captureScreen('import-tracks');
  await pressButton(page, 'Back');

  await pickScoreFile(
    page,
    'salme.abc',
    Buffer.from(
      buildTuneBook(['Påskeblomst, hvad vil du her på øen']),
      'latin1',
    ),
  );
  await page.getByRole('radio', { name: 'Western' }).click();
  await captureScreen('import-alphabet');
  await pressButton(page, 'Back');

  await pickScoreFile(page, 'Choir book.abc', buildTuneBook(TUNE_TITLES));
  await page.getByText('Which tune?').waitFor();
  await captureScreen('import-tunes');

  // Parsing waits for a timer between its slices, so a paused clock holds this step.
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton(page, /Amazing Grace/);
  await captureScreen('import-reading');
});

test('export', async ({ page, captureScreen }) => {
  await openApp(page, {
    sheets: [buildSheet('C4 E4 G4 C5', { title: 'Evening prayer' })],
  });
  await openSheet(page, 'Evening prayer');
  await pressButton(page, 'Share');
  await pressButton(page, /^Send a music file/);
  await page.getByRole('button', { name: /^MusicXML/ }).waitFor();
  await captureScreen('export');
});
