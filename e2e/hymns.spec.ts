import type { Page } from '@playwright/test';
import { openApp, restartApp, setAirplaneMode } from './support/app';
import { expect, openTab, pressButton, test } from './support/fixtures';

function getRows(page: Page) {
  return page.getByRole('button', { name: /^\d+, / });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Hymns');
});

test('finds a hymn by title, first line, number or tune', async ({ page }) => {
  for (const query of ['it is well', 'peace like a river', '22', 'havre']) {
    await page.getByRole('searchbox').fill(query);

    await expect(getRows(page).filter({ hasText: 'It is well' })).toBeVisible();
    await pressButton(page, 'Clear search');
    await expect(
      getRows(page).filter({ hasText: 'Abide with me' }),
    ).toBeVisible();
  }
});

test('every spelling of a metre finds the same number of hymns', async ({
  page,
}) => {
  const section = page.getByRole('radio', { name: /With words · [1-9]/ });
  await page.getByRole('searchbox').fill('CM');
  const expectedLabel = await section.innerText();

  for (const query of ['8.6.8.6', '86 86']) {
    await page.getByRole('searchbox').fill(query);

    await expect(section).toHaveText(expectedLabel);
  }
});

test('offers the tunes when only they match', async ({ page }) => {
  await page.getByRole('searchbox').fill('thaxted');
  await pressButton(page, 'Show 1 tune without words');

  await expect(getRows(page)).toContainText('Thaxted');
});

test('a hymn opens with its words, offline and signed out', async ({
  page,
}) => {
  await setAirplaneMode(page, true);
  await pressButton(page, /Amazing grace/);

  await expect(
    page.getByRole('group', { name: /Words: Amazing grace/ }),
  ).toBeVisible();
});

test('a copied hymn stays in the library', async ({ page }) => {
  await pressButton(page, /Amazing grace/);
  await pressButton(page, 'Copy to library');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await restartApp(page);

  await expect(
    page.getByRole('button', { name: 'Amazing grace' }),
  ).toBeVisible();
});
