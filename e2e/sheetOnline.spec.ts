import type { Page } from '@playwright/test';
import {
  openApp,
  openSheet,
  setAirplaneMode,
  signInByEmail,
} from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import { buildHymnSheet, buildTranscribedSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';
import {
  callDevRoute,
  callServer,
  createChoir,
  createEmail,
  createSession,
  storeSheet,
} from './support/server';
import { createMediaFile, createSungFile, uploadFile } from './support/singing';
import type { SheetDocument, SheetPage } from '../src/api/endpoints.generated';

test('a job with a key confidence of 0.6 offers three keys, and choosing one renames the notes', async ({
  page,
}) => {
  // The canned tune is in G and begins d r m d.
  const { keyCandidates } = buildTranscribedSheet();
  const session = await callDevRoute('next-job', await createSession(), {
    canned: true,
    keyCandidates,
  });
  await openApp(page, { session });
  await uploadFile(page, createMediaFile('Tone.wav', 'sine', 2));
  await pressButton(page, 'Transcribe');

  await expect(page.getByRole('radio', { name: /%/ })).toHaveText([
    /60%/,
    /27%/,
    /13%/,
  ]);
  await chooseOption(page, /27%/);
  await pressButton(page, 'Doh is D');
  await expect(findInScore(page, 'fah, soh, lah, fah')).toBeVisible();
});

test('the original recording plays from the selected note', async ({
  page,
}) => {
  await openApp(page, { session: await createSession() });
  await uploadFile(
    page,
    createSungFile(
      'Tune.wav',
      'G3 B3 D4 B3 C4 E4 D4*2 G4 F#4 E4 D4 C4 B3 A3*2 B3 D4 C4 A3 G3 F#3 G3*2',
    ),
  );
  await pressButton(page, 'Transcribe');
  await pressButton(page, 'Edit');
  for (let noteIndex = 0; noteIndex < 7; noteIndex += 1) {
    await pressButton(page, 'Next note');
  }
  await pressButton(page, 'Play the original recording');
  const stopButton = page.getByRole('button', {
    name: 'Stop the original recording',
  });
  const [, seconds] = (await stopButton.innerText()).split(':');
  expect(Number(seconds)).toBeGreaterThanOrEqual(4);
});

test('an edit can still be undone after it has synced', async ({ page }) => {
  await showSheet(page, buildHymnSheet(), await createSession());
  await pressButton(page, 'Edit');
  const saved = page.waitForResponse(response =>
    /"field":"bars"/.test(response.request().postData() ?? ''),
  );
  await chooseOption(page, '2');
  await (await saved).finished();
  await findInScore(page, 'doh, hold, doh').waitFor();
  await pressButton(page, 'Undo');
  await expect(findInScore(page, 'pickup: doh, doh, low te')).toBeVisible();
});

test.describe('Harmonise', () => {
  const buildMelody = () => buildTranscribedSheet({ keyConfirmed: true });

  async function harmonise(page: Page) {
    await pressButton(page, 'Harmonise');
    await pressButton(page, 'Write the parts');
  }

  test('a guest signs in and gets three parts, marked as generated', async ({
    page,
  }) => {
    await showSheet(page, buildMelody());
    await pressButton(page, 'Harmonise');
    await pressButton(page, 'Sign in to harmonise');
    await signInByEmail(page, createEmail());
    await pressButton(page, 'Write the parts');
    await expect(
      page.getByText('Written by Dohray: Alto, Tenor, Bass'),
    ).toBeVisible();
  });

  test('undo removes the parts', async ({ page }) => {
    await showSheet(page, buildMelody(), await createSession());
    await harmonise(page);
    await findInScore(page, 'Bass, from').waitFor();
    await pressButton(page, 'More options');
    await pressButton(page, 'Undo');
    await expect(findInScore(page, 'Melody, from')).toBeVisible();
  });

  test('the confirmation’s Undo removes the parts', async ({ page }) => {
    await showSheet(page, buildMelody(), await createSession());
    await harmonise(page);
    await pressButton(page, 'Undo');
    await expect(findInScore(page, 'Melody, from')).toBeVisible();
  });

  test('a second use by a free user opens the paywall', async ({ page }) => {
    await showSheet(page, buildMelody(), await createSession());
    await harmonise(page);
    await findInScore(page, 'Bass, from').waitFor();
    await pressButton(page, 'Harmonise');
    await expect(
      page.getByRole('button', { name: 'Restore purchases' }),
    ).toBeVisible();
  });

  test('without a connection it offers another try', async ({ page }) => {
    await showSheet(page, buildMelody(), await createSession());
    await setAirplaneMode(page, true);
    await harmonise(page);
    await page.getByText('We can’t reach Dohray').waitFor();
    await setAirplaneMode(page, false);
    await pressButton(page, 'Try again');
    await expect(findInScore(page, 'Bass, from')).toBeVisible();
  });
});

test.describe('choir', () => {
  async function openAsMember(page: Page) {
    const { director, member } = await createChoir();
    const sheet = buildHymnSheet();
    const sheetId = await storeSheet(director, sheet);
    await callServer(`PUT /sheets/${sheetId}/share`, { session: director });
    await openApp(page, { session: member });
    await openSheet(page, sheet.title);
    return { director, member, sheetId };
  }

  test('a sheet reaches the singers until it is unshared', async ({ page }) => {
    const { director, member } = await createChoir();
    const countSheets = async () =>
      (await callServer<SheetPage>('GET /sheets', { session: member })).sheets
        .length;
    await showSheet(page, buildHymnSheet(), director);

    await pressButton(page, 'Share');
    await pressButton(page, /^Share to choir/);
    await expect.poll(countSheets).toBe(1);

    await pressButton(page, 'Share');
    await pressButton(page, /^Stop sharing/);
    await expect.poll(countSheets).toBe(0);
  });

  test('a singer’s transposition is personal', async ({ page }) => {
    const { director, member, sheetId } = await openAsMember(page);
    await pressButton(page, 'Transpose');
    await chooseOption(page, 'A, 2 semitones higher');
    const getTranspositions = () =>
      Promise.all(
        [member, director].map(
          async session =>
            (
              await callServer<SheetDocument>(`GET /sheets/${sheetId}`, {
                session,
              })
            ).sheet.transposeSemitones,
        ),
      );
    await expect.poll(getTranspositions).toEqual([2, 0]);
  });

  test('a singer edits only a copy', async ({ page }) => {
    await openAsMember(page);
    await page.getByText('From your choir · read-only').waitFor();
    await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();
    await pressButton(page, 'Copy to library');
    await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  });
});
