import { expect } from '@playwright/test';
import { mock } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Session, SheetVersionList } from '../src/api/endpoints.generated';
import { buildSheet } from '../src/music/testing/buildScore';
import { setSheetShared } from '../src/sync/sheets/shareSheet';
import { createSheet, deleteSheet } from '../src/sync/sheets/sheetActions';
import {
  selectEntry,
  selectSortedEntries,
} from '../src/sync/sheets/sheetSelectors';
import { restoreVersion } from '../src/sync/sheets/sheetVersions';
import { flushLibrary } from '../src/sync/storage/persistence';
import { restartDevice, type TestDevice } from '../src/sync/testing/testDevice';
import { getDraftPath } from '../src/sync/transcriptions/draft';
import { createDraft } from '../src/sync/transcriptions/draftActions';
import { sendQueuedDrafts } from '../src/sync/transcriptions/sendQueuedDrafts';
import { queueDraft } from '../src/sync/transcriptions/transcriptionsSlice';
import {
  EDIT_INTERVAL_MS,
  editSheet,
  readSheet,
  syncInOrder,
  test,
} from './support/devices';
import type { FaultyProxy } from './support/faultyProxy';
import {
  callDevRoute,
  callServer,
  createChoir,
  createSession,
  getUsedTranscriptionCount,
  storeSheet,
} from './support/server';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const CHUNK_BYTE_COUNT = 256 * 1024;

const buildParts = (S: string, A: string) => buildSheet({ S, A }).parts;
const sheet = buildSheet({ S: 'E4*4', A: 'C4*4' });

test.describe("one user's phone and tablet", () => {
  let session: Session;
  let sheetId: string;
  let phone: TestDevice;
  let tablet: TestDevice;

  test.beforeEach(async ({ connectDevice }) => {
    session = await createSession();
    sheetId = await storeSheet(session, sheet);
    phone = await connectDevice(session);
    tablet = await connectDevice(session);
    await Promise.all([readSheet(phone, sheetId), readSheet(tablet, sheetId)]);
  });

  /** The phone's edit is the earlier one, but reaches the server last. */
  async function renameOnBoth() {
    await editSheet(phone, sheetId, { title: 'Earlier' });
    await sleep(EDIT_INTERVAL_MS);
    await editSheet(tablet, sheetId, { title: 'Later', tempoBpm: 60 });
    await syncInOrder(tablet, phone);
  }

  test('edits to different parts are both kept', async () => {
    await editSheet(phone, sheetId, { parts: buildParts('G4*4', 'C4*4') });
    await editSheet(tablet, sheetId, { parts: buildParts('E4*4', 'B3*4') });
    await syncInOrder(phone, tablet, phone);
    expect((await readSheet(phone, sheetId)).parts).toEqual(
      buildParts('G4*4', 'B3*4'),
    );
  });

  test('the later edit wins, whichever arrives last', async () => {
    await renameOnBoth();
    expect((await readSheet(phone, sheetId)).title).toBe('Later');
  });

  test('the author of the losing edit is told', async () => {
    await renameOnBoth();
    expect(selectEntry(phone.getState(), sheetId)?.lostVersionId).toBeDefined();
  });

  test('restoring the losing edit keeps the edits to other fields', async () => {
    await renameOnBoth();
    const { versions } = await callServer<SheetVersionList>(
      `GET /sheets/${sheetId}/versions`,
      { session },
    );
    await phone.dispatch(restoreVersion(sheetId, versions[0]));
    await syncInOrder(phone, tablet);
    expect(await readSheet(tablet, sheetId)).toMatchObject({
      title: 'Earlier',
      tempoBpm: 60,
    });
  });

  test('a clock that is a year ahead does not beat a later edit', async () => {
    mock.timers.enable({ apis: ['Date'], now: Date.now() + YEAR_MS });
    await editSheet(phone, sheetId, { title: 'Wrong clock' });
    await syncInOrder(phone).finally(() => mock.timers.reset());
    await sleep(EDIT_INTERVAL_MS);
    await editSheet(tablet, sheetId, { title: 'Later' });
    await syncInOrder(tablet, phone);
    expect((await readSheet(phone, sheetId)).title).toBe('Later');
  });

  test('a deletion reaches the other device', async () => {
    phone.dispatch(deleteSheet(sheetId));
    await syncInOrder(phone, tablet);
    expect(selectSortedEntries(tablet.getState())).toEqual([]);
  });

  test('an edit made after a deletion brings the sheet back', async () => {
    phone.dispatch(deleteSheet(sheetId));
    await sleep(EDIT_INTERVAL_MS);
    await editSheet(tablet, sheetId, { title: 'Still in use' });
    await syncInOrder(phone, tablet, phone);
    expect(selectSortedEntries(phone.getState())).toMatchObject([
      { title: 'Still in use' },
    ]);
  });

  test('a late request does not bring back a deleted sheet', async ({
    link,
  }) => {
    const newSheetId = phone.dispatch(createSheet(sheet, 'typed'));
    link.chooseFault = route => (route === 'PUT /sheets' ? 'delay' : undefined);
    await Promise.allSettled([syncInOrder(phone)]);
    phone.dispatch(deleteSheet(newSheetId));
    await syncInOrder(phone);
    await link.deliverDelayedRequests();
    await syncInOrder(tablet);
    expect(selectEntry(tablet.getState(), newSheetId)).toBeUndefined();
  });
});

test.describe('a shared sheet', () => {
  let sheetId: string;
  let director: TestDevice;
  let member: TestDevice;

  test.beforeEach(async ({ connectDevice }) => {
    const sessions = await createChoir();
    director = await connectDevice(sessions.director);
    member = await connectDevice(sessions.member);
    sheetId = director.dispatch(createSheet(sheet, 'typed'));
    await director.dispatch(setSheetShared(sheetId, true));
    await syncInOrder(member);
  });

  test('opens offline for a member who never opened it', async ({ link }) => {
    link.chooseFault = () => 'dropRequest';
    expect(
      (await readSheet(await restartDevice(member), sheetId)).parts,
    ).toEqual(sheet.parts);
  });

  test("keeps a member's transposition through the director's correction", async () => {
    await editSheet(member, sheetId, { transposeSemitones: -2 });
    await editSheet(director, sheetId, { tempoBpm: 60 });
    await syncInOrder(member, director, member);
    expect(await readSheet(member, sheetId)).toMatchObject({
      transposeSemitones: -2,
      tempoBpm: 60,
    });
  });

  test("hides a member's transposition from the director", async () => {
    await editSheet(member, sheetId, { transposeSemitones: -2 });
    await syncInOrder(member, director);
    expect((await readSheet(director, sheetId)).transposeSemitones).toBe(0);
  });

  test('stays with the choir when its owner deletes it', async () => {
    director.dispatch(deleteSheet(sheetId));
    await syncInOrder(director, member);
    expect(selectSortedEntries(member.getState())).toHaveLength(1);
  });
});

test.describe('a queued recording of three chunks', () => {
  let session: Session;
  let phone: TestDevice;

  test.beforeEach(async ({ connectDevice }) => {
    session = await callDevRoute('next-job', await createSession(), {
      canned: true,
    });
    phone = await connectDevice(session);
    await phone.files.writeFile(
      getDraftPath(phone.files, 'take.wav'),
      new Uint8Array(2.5 * CHUNK_BYTE_COUNT),
    );
    const draft = {
      source: 'mic',
      fileName: 'take.wav',
      title: 'Take',
      durationSec: 20,
    } as const;
    phone.dispatch(queueDraft(phone.dispatch(createDraft(draft))));
    await phone.dispatch(flushLibrary());
  });

  async function sendAcrossRestart(link: FaultyProxy, unansweredRoute: RegExp) {
    link.chooseFault = route =>
      unansweredRoute.test(route) ? 'dropResponse' : undefined;
    await expect(phone.dispatch(sendQueuedDrafts())).rejects.toEqual({
      code: 'offline',
    });
    link.chooseFault = () => undefined;
    await (await restartDevice(phone)).dispatch(sendQueuedDrafts());
  }

  test('resumes after the app is killed, and repeats no chunk', async ({
    link,
  }) => {
    await sendAcrossRestart(link, /chunks\/1$/);
    expect(link.deliveredRoutes.join().match(/chunks\/\d/g)).toEqual([
      'chunks/0',
      'chunks/1',
      'chunks/2',
    ]);
  });

  test("is charged once when the job's response is lost", async ({ link }) => {
    await sendAcrossRestart(link, /POST \/jobs/);
    expect(await getUsedTranscriptionCount(session)).toBe(1);
  });
});
