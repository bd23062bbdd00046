import { readFile } from 'node:fs/promises';
import { openApp, openFile, openOnboarding } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { findHeading } from './support/plans';
import { HYMN_ABC } from './support/scoreFiles';
import { createSession } from './support/server';
import { createSungFile } from './support/singing';

test('a voice note from another app becomes a sheet', async ({ page }) => {
  const path = createSungFile('note.opus', 'C4 D4 E4 F4 G4*2 E4*2 C4*4');
  await openApp(page, { session: await createSession() });
  await openFile(page, 'Sunday_chorus.opus', await readFile(path));
  await pressButton(page, 'Transcribe');
  await page.getByRole('button', { name: 'Transpose' }).waitFor();
  await expect(findHeading(page, 'Sunday chorus')).toBeVisible();
});

test('a score from another app opens as a sheet', async ({ page }) => {
  await openApp(page);
  await openFile(page, 'grace.abc', HYMN_ABC);
  await expect(findHeading(page, 'Amazing Grace')).toBeVisible();
});

test('going back from a file opened on the first run leads to Library', async ({
  page,
}) => {
  await openOnboarding(page);
  await openFile(page, 'grace.abc', HYMN_ABC);
  await findHeading(page, 'Amazing Grace').waitFor();
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Amazing Grace' }),
  ).toBeVisible();
});

test('a file of another kind is refused with the formats that work', async ({
  page,
}) => {
  await openApp(page);
  await openFile(page, 'anthem.mscz', 'PK');
  await expect(page.getByText('isn’t a MusicXML, MIDI or ABC')).toBeVisible();
});
