import { buildSheet } from '../src/music/testing/buildScore';
import { openApp, openSheet, restartApp } from './support/app';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { openPractice, toggleSingAlong } from './support/practice';
import { buildHymnSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';
import {
  microphoneOptions,
  setAppVisible,
  singIntoMicrophone,
} from './support/singing';

test.use(microphoneOptions);

test('a two-bar loop of the alto at half speed keeps playing', async ({
  page,
}) => {
  // At this tempo the loop lasts 1 s at half speed, and the whole hymn 4 s.
  await openPractice(page, buildHymnSheet({ tempoBpm: 960 }));
  await chooseOption(page, /^Alto/);
  await chooseOption(page, '2 bars');
  await chooseOption(page, '0.5×');
  await pressButton(page, 'Play');
  await page.waitForTimeout(6000);
  await expect(page.getByRole('radio', { name: 'Alto 100%' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('the loop can be moved and widened', async ({ page }) => {
  await openPractice(page, buildHymnSheet());
  await chooseOption(page, '2 bars');
  await pressButton(page, 'Move the loop later');
  await chooseOption(page, '4 bars');
  await expect(page.getByText('2–5')).toBeVisible();
});

test('the singer’s part is remembered', async ({ page }) => {
  const sheet = buildHymnSheet();
  await openPractice(page, sheet);
  await chooseOption(page, /^Tenor/);
  await expect(page.getByRole('radio', { name: 'Tenor 100%' })).toBeChecked();
  await restartApp(page);
  await openSheet(page, sheet.title);
  await pressButton(page, 'Practice');
  await expect(page.getByRole('radio', { name: 'Tenor 100%' })).toBeChecked();
});

test('the part chosen on the sheet is practised', async ({ page }) => {
  await showSheet(page, buildHymnSheet());
  await chooseOption(page, 'Alto');
  await pressButton(page, 'Practice');
  await expect(page.getByRole('radio', { name: 'Alto 100%' })).toBeChecked();
});

test('the verse chosen on the sheet is practised', async ({ page }) => {
  await showSheet(page, buildHymnSheet());
  await pressButton(page, 'Verse 1');
  await chooseOption(page, /^Verse 2/);
  await pressButton(page, 'Practice');
  await page.getByRole('heading', { name: 'Practice' }).waitFor();
  await expect(findInScore(page, 'Words: Know that the Lord')).toBeVisible();
});

test('a hymn can be practised without an account', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Hymns');
  await page
    .getByRole('button', { name: /Abide with me/ })
    .first()
    .click();
  await pressButton(page, 'Practice');
  await expect(findInScore(page, 'Words: Abide with me')).toBeVisible();
});

test.describe('singing along on one long C', () => {
  const sheet = buildSheet('C4*4 E4*4 C4*4', { tempoBpm: 160 });
  test.beforeEach(() => singIntoMicrophone('C4*8 '.repeat(6)));

  test('shows the syllable in the transposed key', async ({ page }) => {
    await openPractice(page, { ...sheet, transposeSemitones: 5 });
    await toggleSingAlong(page);
    await expect(page.getByTestId('pitch-meter')).toContainText('soh');
  });

  test('offers to repeat only the bar that has another note', async ({
    page,
  }) => {
    await openPractice(page, sheet);
    await toggleSingAlong(page);
    await expect(page.getByTestId('pitch-meter')).toContainText('doh');
    await pressButton(page, 'Play');
    await page
      .getByRole('button', { name: 'Pause' })
      .waitFor({ state: 'hidden' });
    await expect(page.getByRole('button', { name: /^Repeat/ })).toHaveText([
      'Repeat bar 2',
    ]);
  });

  test('stops listening when the app is left', async ({ page }) => {
    await openPractice(page, sheet);
    await toggleSingAlong(page);
    await expect(page.getByTestId('pitch-meter')).toContainText('doh');
    await setAppVisible(page, false);
    await expect(page.getByText('We stopped listening')).toBeVisible();
  });
});

test('a refused microphone leads to the settings', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await openPractice(page, buildHymnSheet());
  await toggleSingAlong(page);
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
});
