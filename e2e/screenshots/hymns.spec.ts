import { openApp } from '../support/app';
import { openTab, pressButton, test } from '../support/fixtures';
import { getSolfaField, openWriteSolfa } from '../support/writeSolfa';

test('the hymnbook', async ({ page, captureScreen }) => {
  await openApp(page);
  await openTab(page, 'Hymns');
  await captureScreen('hymns');

  await page.getByRole('searchbox').fill('thaxted');
  await captureScreen('hymns-no-match');

  await page.getByRole('searchbox').fill('87 87 D');
  await page.getByRole('radio', { name: 'Tunes' }).click();
  await captureScreen('hymns-tunes-by-metre');
});

test('writing solfa', async ({ page, captureScreen }) => {
  await openApp(page);
  await openWriteSolfa(page);
  await captureScreen('write-solfa-empty');

  await pressButton(page, 'Example');
  await page
    .getByRole('group', { name: 'Doh is G' })
    .waitFor({ state: 'attached' });
  await captureScreen('write-solfa');

  await getSolfaField(page).fill("S: d':t|l:s|f:r|d:-\nB: d:s,|f:m|f:s|d:-");
  await page.getByRole('radio', { name: '2 beats in a bar' }).waitFor();
  await captureScreen('write-solfa-choice');

  await getSolfaField(page).fill('Time: 3/4\n|d :r :m |f :s |l :- :- ||');
  await page.getByRole('alert').waitFor();
  await captureScreen('write-solfa-mistake');

  await pressButton(page, 'Words');
  await captureScreen('write-solfa-keyboard');
});

test('the sheets of Write solfa', async ({ page, captureScreen }) => {
  await openApp(page);
  await openWriteSolfa(page);
  await pressButton(page, 'Key');
  await captureScreen('write-solfa-key');

  await pressButton(page, 'Done');
  await pressButton(page, 'Insert');
  await captureScreen('write-solfa-insert');

  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'How to type solfa');
  await page.getByText('A dash holds').waitFor();
  await captureScreen('write-solfa-help');
});
