import type { Page } from '@playwright/test';
import { openApp, restartApp } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { getSolfaField, openWriteSolfa, pressKeys } from './support/writeSolfa';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function getMusic(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { preferences: { notation: 'staff' } });
  await openWriteSolfa(page);
});

test('the keypad writes the marks between notes', async ({ page }) => {
  await pressKeys(page, 'soh', 'Lower octave', 'Bar line', 'doh', 'Hold');
  await pressKeys(page, 'me', 'Half beat', 'ray', 'doh', 'soh');

  await expect(getSolfaField(page)).toHaveValue(
    'Doh is C\nTime: 4/4\ns₁ |d :- !m.r :d |s',
  );
});

test('d r m with doh as D is saved as D, E and F sharp', async ({ page }) => {
  await pressButton(page, 'Key');
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await pressButton(page, 'Done');
  await pressKeys(page, 'doh', 'ray', 'me');
  await pressButton(page, 'Save');

  await expect(getMusic(page, 'D 4, E 4, F sharp 4')).toBeVisible();
});

test('pasted parts appear in the preview', async ({ page }) => {
  await page.evaluate(() =>
    navigator.clipboard.writeText('Key F\nS: m:r!d:-\nB: d:s,!d:-'),
  );
  await pressButton(page, 'Paste solfa');

  await expect(getMusic(page, /Bass.*doh, low soh, doh, hold/)).toBeVisible();
});

test('the preview follows each change of the text', async ({ page }) => {
  await pressButton(page, 'Example');
  await getMusic(page, /Words: Amazing grace/).waitFor();
  await getSolfaField(page).fill('s:l:t');

  await expect(getMusic(page, /soh, lah, te/)).toBeVisible();
});

test('the draft can be heard before it is saved', async ({ page }) => {
  await pressKeys(page, 'Example', 'Play');

  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test('text without a time offers one bar or two', async ({ page }) => {
  await getSolfaField(page).fill('d:r|m:f');
  await page.getByRole('radio', { name: '2 beats in a bar' }).click();

  await expect(getMusic(page, /^2\/4/)).toBeVisible();
});

test('a mistake is named by its bar, and the keypad replaces it', async ({
  page,
}) => {
  await getSolfaField(page).fill('3/4\n|d:r:m|f:q:l|');
  await expect(page.getByRole('alert')).toContainText(
    'Bar 2: “q” isn’t solfa.',
  );
  await pressKeys(page, 'Show', 'soh');

  await expect(getSolfaField(page)).toHaveValue('3/4\n|d:r:m|f:s:l|');
});

test('an unfinished part is not saved', async ({ page }) => {
  await getSolfaField(page).fill('2/4\nS: |d:r|m:f|\nA: |d:t,');
  await pressButton(page, 'Save');

  await expect(page.getByText('Alto, bar 1: this part stops')).toBeVisible();
});

test('the draft survives a restart', async ({ page }) => {
  await getSolfaField(page).fill('d:r:m');
  await getMusic(page, /doh, ray, me/).waitFor();
  await restartApp(page);
  await openWriteSolfa(page);

  await expect(getSolfaField(page)).toHaveValue('d:r:m');
});

test('saving ends the draft', async ({ page }) => {
  await getSolfaField(page).fill('d:r:m');
  await pressButton(page, 'Save');
  await getMusic(page, 'C 4, D 4, E 4').waitFor();
  await pressButton(page, 'Back');
  await openWriteSolfa(page);

  await expect(getSolfaField(page)).toBeEmpty();
});

test('undo brings back a cleared draft', async ({ page }) => {
  await getSolfaField(page).fill('d:r:m');
  await pressKeys(page, 'More', 'Start again', 'Clear the draft', 'Undo');

  await expect(getSolfaField(page)).toHaveValue('d:r:m');
});

test('a key is 44 points wide on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const key = page.getByRole('button', { name: 'doh', exact: true });

  await expect
    .poll(async () => (await key.boundingBox())?.width)
    .toBeGreaterThanOrEqual(44);
});
