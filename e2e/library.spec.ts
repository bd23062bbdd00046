import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildSheet } from '../src/music/testing/buildScore';
import {
  openApp,
  openSheet,
  restartApp,
  setAirplaneMode,
  swipeRow,
} from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { openAppWithLostEdit } from './support/lostEdit';
import { createSession, storeSheet } from './support/server';

const anthem = buildSheet('C4 D4 E4 F4', {
  id: randomUUID(),
  title: 'Harvest anthem',
});
const chorus = buildSheet('G4*4', { id: randomUUID(), title: 'Ẹ ṣeun, Olúwa' });

const getRows = (page: Page) =>
  page.getByRole('button', { name: /Available offline|Not downloaded/ });
const getMelody = (page: Page) =>
  page.getByRole('group', { name: 'doh, ray, me, fah' });

test('search ignores case and accents', async ({ page }) => {
  await openApp(page, { sheets: [anthem, chorus] });
  await pressButton(page, 'Search your sheets');
  await page.getByRole('searchbox').fill('OLUWA');
  await expect(getRows(page)).toHaveAccessibleName(/^Ẹ ṣeun/);
});

test('a swiped sheet is deleted after confirmation', async ({ page }) => {
  await openApp(page, { sheets: [anthem] });
  await swipeRow(page, anthem.title);
  await pressButton(page, 'Delete');
  await expect(page.getByText('No sheets yet')).toBeVisible();
});

test('a sheet from another device appears without a refresh', async ({
  page,
}) => {
  const session = await createSession();
  await openApp(page, { session });
  await page.getByText('No sheets yet').waitFor();
  await storeSheet(session, anthem);
  await expect(getRows(page)).toHaveAccessibleName(/^Harvest anthem/);
});

test('live updates resume after the server closes the connection', async ({
  page,
}) => {
  let connectionCount = 0;
  await page.routeWebSocket(/\/events$/, socket =>
    ++connectionCount === 1 ? socket.close() : socket.connectToServer(),
  );
  const session = await createSession();
  await openApp(page, { session });
  await page.getByText('No sheets yet').waitFor();
  await storeSheet(session, anthem);
  await expect(getRows(page)).toHaveCount(1);
});

test.describe('with a sheet on the server', () => {
  test.beforeEach(async ({ page }) => {
    const session = await createSession();
    await storeSheet(session, anthem);
    await openApp(page, { session });
    await expect(getRows(page)).toHaveAccessibleName(/Not downloaded/);
  });

  test('an opened sheet opens with the offline badge after a restart in airplane mode', async ({
    page,
  }) => {
    await openSheet(page, anthem.title);
    await getMelody(page).waitFor();
    await setAirplaneMode(page, true);
    await restartApp(page);
    await pressButton(page, /^Harvest anthem.*Available offline$/);
    await expect(getMelody(page)).toBeVisible();
  });

  test('a sheet that was never opened loads when the network returns', async ({
    page,
  }) => {
    await setAirplaneMode(page, true);
    await openSheet(page, anthem.title);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await setAirplaneMode(page, false);
    await expect(getMelody(page)).toBeVisible();
  });
});

test('an edit that lost to a later one can be restored from the sheet', async ({
  page,
}) => {
  await openAppWithLostEdit(page);
  await pressButton(page, 'Review');
  await pressButton(page, 'Restore');
  await page.getByText('Restore this version?').waitFor();
  await pressButton(page, 'Restore');
  await expect(
    page.getByRole('heading', { name: 'Harvest song' }),
  ).toBeVisible();
});
