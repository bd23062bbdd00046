import { readFile } from 'node:fs/promises';
import type { Account } from '../src/api/endpoints.generated';
import { encodeMidiFile } from '../src/music/exporters/midi/encodeMidiFile';
import { exportMusicXml } from '../src/music/exporters/musicxml/exportMusicXml';
import { buildMidiNotes, buildZip } from '../src/music/importers/testing/files';
import { buildSheet } from '../src/music/testing/buildScore';
import { openApp, openSheet, restartApp, setAirplaneMode } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import {
  ACCOMPANIED_ABC,
  buildTuneBook,
  HYMN_ABC,
  openImport,
  pickScoreFile,
} from './support/scoreFiles';
import { callServer, createSession } from './support/server';

test('an ABC file imported offline opens in solfa and leaves the quota unchanged', async ({
  page,
}) => {
  const session = await createSession();
  await openApp(page, { session });
  await setAirplaneMode(page, true);
  await openImport(page);
  await pickScoreFile(page, 'grace.ABC', HYMN_ABC);
  await expect(
    page.getByRole('group', {
      name: 'Melody, from the pickup: low soh, doh, hold, me and doh',
    }),
  ).toBeVisible();

  const upload = page.waitForResponse(
    response => response.request().method() === 'PUT' && response.ok(),
  );
  await setAirplaneMode(page, false);
  await upload;
  expect(await callServer<Account>('GET /account', { session })).toMatchObject({
    transcriptionsUsed: 0,
  });
});

test.describe('without an account', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openImport(page);
  });

  test('the singer finds a tune in a collection', async ({ page }) => {
    await pickScoreFile(
      page,
      'book.abc',
      buildTuneBook([...Array(20).fill('Other'), 'Noël Nouvelet']),
    );
    await page.getByPlaceholder('Search these tunes').fill('noel');
    await pressButton(page, /Noël Nouvelet/);
    await page.getByTestId('score').waitFor();
    await expect(
      page.getByRole('heading', { name: 'Noël Nouvelet' }),
    ).toBeVisible();
  });

  test('a part of the accompaniment can be brought in', async ({ page }) => {
    await pickScoreFile(page, 'grace.abc', ACCOMPANIED_ABC);
    await expect(page.getByText('The accompaniment is left out')).toBeVisible();
    await page.getByRole('switch', { name: 'Pedal' }).click();
    await pressButton(page, 'Open sheet');
    await expect(
      page.getByRole('group', { name: /^Bass, from the pickup/ }),
    ).toBeVisible();
  });

  test('unreadable letters are repaired by choosing an alphabet', async ({
    page,
  }) => {
    await pickScoreFile(
      page,
      'old.abc',
      Buffer.from(buildTuneBook(['Dejlig er den himmel blå']), 'latin1'),
    );
    await page.getByRole('radio', { name: 'Western' }).click();
    await page.getByText('blå', { exact: true }).waitFor();
    await pressButton(page, 'Open sheet');
    await expect(
      page.getByRole('heading', { name: 'Dejlig er den himmel blå' }),
    ).toBeVisible();
  });

  test('a compressed MusicXML file opens', async ({ page }) => {
    const document = exportMusicXml(buildSheet('C4 E4 G4 C4'));
    await pickScoreFile(page, 'round.mxl', buildZip({ 'round.xml': document }));
    await expect(page.getByRole('group', { name: 'Doh is C' })).toBeVisible();
  });

  test('a MIDI file in an unclear key opens the doh chooser', async ({
    page,
  }) => {
    const bytes = encodeMidiFile([buildMidiNotes('C4 D4 G4 A4 D4')]);
    await pickScoreFile(page, 'chant.mid', Buffer.from(bytes));
    await expect(page.getByText('Which one sounds like doh?')).toBeVisible();
  });

  test('a failure names the line', async ({ page }) => {
    await pickScoreFile(page, 'broken.abc', `${HYMN_ABC}[GB`);
    await expect(page.getByText('Reading stopped at line 8.')).toBeVisible();
  });
});

for (const format of ['MusicXML', 'MIDI']) {
  test(`a sheet exported as ${format} imports again in its transposed key`, async ({
    page,
  }) => {
    await openApp(page, {
      sheets: [
        buildSheet('C4 E4 G4 C4', { title: 'Round', transposeSemitones: 2 }),
      ],
    });
    await openSheet(page, 'Round');
    await pressButton(page, 'Share');
    await pressButton(page, /^Send a music file/);
    const downloading = page.waitForEvent('download');
    await pressButton(page, new RegExp(`^${format}`));
    const download = await downloading;

    await restartApp(page);
    await openImport(page);
    await pickScoreFile(
      page,
      download.suggestedFilename(),
      await readFile(await download.path()),
    );
    await expect(page.getByRole('group', { name: 'Doh is D' })).toBeVisible();
    await expect(
      page.getByRole('group', {
        name: 'Melody, from bar 1: doh, me, soh, doh',
      }),
    ).toBeVisible();
  });
}
