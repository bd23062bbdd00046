import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { buildSheet } from '../../src/music/testing/buildScore';
import { openApp, setAirplaneMode, swipeRow } from '../support/app';
import { pressButton, test } from '../support/fixtures';
import { openAppWithLostEdit } from '../support/lostEdit';
import { callServer, createChoir, storeSheet } from '../support/server';

const sheets = [
  buildSheet(
    { S: 'G4 G4 F#4 E4 D4 G4 A4 B4*2', A: 'D4*9', T: 'B3*9', B: 'G3*9' },
    {
      title: 'All people that on earth do dwell',
      keyTonic: 7,
      pickupBeats: 1,
      source: 'hymn',
    },
  ),
  buildSheet('A4 A4/2 Bb4/2 C5 C5 D5 C5/2 Bb4/2 A4*2', {
    title: 'Harvest anthem',
    keyTonic: 5,
    source: 'mic',
  }),
  buildSheet('A4 B4 C5 B4 A4 G#4 A4*2', {
    title: 'Evening prayer',
    keyTonic: 9,
    mode: 'minor',
    source: 'upload',
  }),
  buildSheet('D4 F#4 A4 A4 B4 A4 F#4*2', {
    title: 'Ẹ ṣeun, Olúwa',
    keyTonic: 2,
    source: 'typed',
  }),
  buildSheet('Eb4*3/2 F4/2 G4 Bb4 Ab4 G4 F4*2', {
    title: 'Wedding processional',
    keyTonic: 3,
  }),
].map((sheet, index) => ({
  ...sheet,
  id: randomUUID(),
  updatedAt: subDays(new Date(), index ** 2).toISOString(),
}));

test('an empty library', async ({ page, captureScreen }) => {
  await openApp(page);
  await captureScreen('library-empty');
});

test('a library with sheets', async ({ page, captureScreen }) => {
  await openApp(page, { sheets });
  await captureScreen('library');

  await swipeRow(page, 'All people');
  await captureScreen('library-delete');
  await pressButton(page, 'Cancel');

  await page.getByRole('radio', { name: 'Shared with choir' }).click();
  await captureScreen('library-nothing-shared');

  await pressButton(page, 'Search your sheets');
  await page.getByRole('searchbox').fill('Magnificat');
  await captureScreen('library-no-match');
});

test('a choir member offline', async ({ page, captureScreen }) => {
  const { director, member } = await createChoir();
  await storeSheet(member, sheets[1]);
  await callServer(
    `PUT /sheets/${await storeSheet(director, sheets[0])}/share`,
    { session: director },
  );
  await openApp(page, { session: member });
  await page.getByRole('button', { name: 'Available offline' }).waitFor();
  await setAirplaneMode(page, true);
  await captureScreen('library-offline');
});

test('an edit that lost a merge', async ({ page, captureScreen }) => {
  await openAppWithLostEdit(page);
  await page
    .getByRole('group', { name: 'Melody' })
    .first()
    .waitFor({ state: 'attached' });
  await captureScreen('sheet-lost-edit');
  await pressButton(page, 'Review');
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await captureScreen('sheet-earlier-versions');
});
