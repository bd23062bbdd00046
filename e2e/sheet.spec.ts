import { openApp, openSheet } from './support/app';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { buildHymnSheet, buildTranscribedSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';

const OPENING_SOLFA = 'doh, doh, low te, low lah, low soh';

for (const { option, doh, staffNotes } of [
  {
    option: 'A, 2 semitones higher',
    doh: 'A',
    staffNotes: 'A 4, A 4, G sharp 4',
  },
  {
    option: 'D, 5 semitones lower',
    doh: 'D',
    staffNotes: 'D 4, D 4, C sharp 4',
  },
]) {
  test(`transposing from G to ${doh} moves the staff and keeps the solfa`, async ({
    page,
  }) => {
    await showSheet(page, buildHymnSheet());
    await pressButton(page, 'Transpose');
    await chooseOption(page, option);
    await pressButton(page, 'Done');

    await expect(findInScore(page, `Doh is ${doh}`)).toBeVisible();
    await expect(findInScore(page, OPENING_SOLFA)).toBeVisible();
    await chooseOption(page, 'Staff');
    await expect(findInScore(page, staffNotes)).toBeVisible();
  });
}

test('doh can be changed to any key from the menu', async ({ page }) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'More options');
  await pressButton(page, 'Change doh');
  await chooseOption(page, 'Minor (lah)');
  await chooseOption(page, 'A');
  await pressButton(page, 'Lah is A, Doh is C');
  await expect(findInScore(page, 'soh, soh, fe, me, ray')).toBeVisible();
});

test('playback moves through the bars and stops at the end', async ({
  page,
}) => {
  await showSheet(page, buildHymnSheet({ tempoBpm: 300 }));
  await pressButton(page, 'Play');
  await expect(page.getByText(/Bar [2-8] of 8/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
});

test('the controls give their room to the music while it plays', async ({
  page,
}) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'Play');
  await expect(page.getByRole('radio', { name: 'Staff' })).toBeHidden();
  await pressButton(page, 'Pause');
  await expect(page.getByRole('radio', { name: 'Staff' })).toBeVisible();
});

test('tapping a note moves playback to it', async ({ page }) => {
  await showSheet(page, buildTranscribedSheet({ keyConfirmed: true }));
  await findInScore(page, 'from bar 5').click({ position: { x: 8, y: 12 } });
  await expect(page.getByText('Bar 5 of 8')).toBeVisible();
});

test('tapping the middle of the progress bar moves playback there', async ({
  page,
}) => {
  await showSheet(page, buildHymnSheet());
  await page
    .getByRole('progressbar', { name: 'Progress through the sheet' })
    .click();
  await expect(page.getByText('Bar 4 of 8')).toBeVisible();
});

test('choosing the alto hides the other parts', async ({ page }) => {
  await showSheet(page, buildHymnSheet());
  await chooseOption(page, 'Alto');
  await expect(findInScore(page, 'Alto, from')).toBeVisible();
  await expect(findInScore(page, 'Soprano, from')).toBeHidden();
});

test('another verse can be put under the notes', async ({ page }) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'Verse 1');
  await chooseOption(page, /Verse 2/);
  await expect(findInScore(page, 'Words: Know that the Lord')).toBeVisible();
});

test('a hymn becomes editable when it is copied to the library', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Hymns');
  await openSheet(page, 'Abide with me');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
  await pressButton(page, 'Copy to library');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
});

test('a sheet deleted from its menu is gone from the library', async ({
  page,
}) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await pressButton(page, 'Delete');
  await expect(page.getByText('No sheets yet')).toBeVisible();
});
