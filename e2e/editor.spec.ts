import { buildSheet } from '../src/music/testing/buildScore';
import { openSheet, restartApp } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { buildHymnSheet, buildTranscribedSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';

const scale = buildSheet('C4=Sing D4=to E4=God F4');

async function openEditor(page, sheet) {
  await showSheet(page, sheet);
  await pressButton(page, 'Edit');
}

test('a tapped note is corrected by a step, and stays so after a restart', async ({
  page,
}) => {
  const sheet = buildHymnSheet();
  await openEditor(page, sheet);
  await findInScore(page, 'Alto, from the pickup').click({
    position: { x: 8, y: 12 },
  });
  await page.getByText('Alto · before bar 1').waitFor();
  await pressButton(page, 'Up a step');
  await pressButton(page, 'Back');

  await restartApp(page);
  await openSheet(page, sheet.title);
  await expect(
    findInScore(page, 'Alto, from the pickup: low lah'),
  ).toBeVisible();
});

test('a longer note can be undone and redone', async ({ page }) => {
  await openEditor(page, scale);
  await chooseOption(page, '2');
  await pressButton(page, 'Undo');
  await expect(findInScore(page, 'doh, ray, me, fah')).toBeVisible();
  await pressButton(page, 'Redo');
  await expect(findInScore(page, 'doh, hold, ray, me')).toBeVisible();
});

test('an inserted note is selected for the next correction', async ({
  page,
}) => {
  await openEditor(page, scale);
  await pressButton(page, 'More');
  await pressButton(page, 'Insert');
  await pressButton(page, 'Half step');
  await pressButton(page, 'Up a half step');
  await expect(findInScore(page, 'doh, de, ray')).toBeVisible();
});

test('a tool that cannot apply says why', async ({ page }) => {
  await openEditor(page, scale);
  await pressButton(page, 'More');
  await pressButton(page, 'Tie');
  await expect(
    page.getByText('A tie joins two notes of the same pitch.'),
  ).toBeVisible();
});

test('the return key moves the word field to the next note', async ({
  page,
}) => {
  await openEditor(page, scale);
  const field = page.getByRole('textbox', { name: 'Word' });
  await field.fill('Praise');
  await field.press('Enter');
  await field.fill('our');
  await expect(findInScore(page, 'Words: Praise our God')).toBeVisible();
});

test('doubtful notes are checked one after another', async ({ page }) => {
  await showSheet(page, buildTranscribedSheet({ keyConfirmed: true }));
  await pressButton(page, '2 to check');
  await pressButton(page, 'It’s right');
  await expect(page.getByText('Melody · bar 2, beat 2')).toBeVisible();
  await pressButton(page, 'It’s right');
  await expect(
    page.getByText('You’ve checked every doubtful note.'),
  ).toBeVisible();
});

test('a sheet is barred again as 3/4 at 72 with a pickup', async ({ page }) => {
  await showSheet(page, scale);
  await pressButton(page, 'More options');
  await pressButton(page, /Sheet details/);
  await page.getByRole('textbox', { name: 'Beats a minute' }).fill('72');
  await chooseOption(page, '3/4');
  await pressButton(page, 'Start bar one later');
  await pressButton(page, 'Start bar one later');
  await pressButton(page, 'Done');
  await expect(findInScore(page, '3/4 · 72 beats a minute')).toBeVisible();
  await expect(
    findInScore(page, 'from the pickup: doh, ray, me, fah'),
  ).toBeVisible();
});

test('typed credits appear under the music', async ({ page }) => {
  await showSheet(page, scale);
  await pressButton(page, 'More options');
  await pressButton(page, /Sheet details/);
  await page
    .getByRole('textbox', { name: 'Credits' })
    .pressSequentially('Words: Ama\nMusic: Kofi');
  await pressButton(page, 'Done');
  await expect(findInScore(page, 'Music: Kofi')).toHaveAccessibleName(
    'Music: Kofi',
  );
});

test('every length is in view on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditor(page, scale);
  await expect(
    page.getByRole('radio', { name: '4', exact: true }),
  ).toBeInViewport({ ratio: 0.99 });
});

test('pasted verses flow under the notes', async ({ page }) => {
  await showSheet(page, buildSheet('C4 D4 E4 F4'));
  await pressButton(page, 'Add words');
  await page
    .getByRole('textbox', { name: 'Verses' })
    .fill('1. Amazing grace\n\n2. Through many toils');
  await expect(page.getByText('All 2 verses fit the tune')).toBeVisible();
  await pressButton(page, 'Save words');
  await page.getByRole('button', { name: 'Verse 1' }).waitFor();
  await expect(findInScore(page, 'Words: Amazing grace')).toBeVisible();
});

test('typed words are discarded only after a question', async ({ page }) => {
  await showSheet(page, buildSheet('C4 D4 E4 F4'));
  await pressButton(page, 'Add words');
  await page.getByRole('textbox', { name: 'Verses' }).fill('Amen');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard words');
  await expect(page.getByRole('button', { name: 'Add words' })).toBeVisible();
});
