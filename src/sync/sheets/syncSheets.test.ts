import { buildSheet } from '../../music/testing/buildScore';
import { flushLibrary } from '../storage/persistence';
import {
  buildDocument,
  buildFailure,
  buildJob,
  buildPage,
  buildSummary,
  mockServer,
  startSignedInDevice,
} from '../testing/mockServer';
import { restartDevice } from '../testing/testDevice';
import { storeJob } from '../transcriptions/transcriptionsSlice';
import { openSheet } from './openSheet';
import { pushSheet } from './pushSheet';
import { setSheetShared } from './shareSheet';
import { createSheet, deleteSheet, saveSheet } from './sheetActions';
import {
  selectDocument,
  selectEntry,
  selectIsAwaitingStorage,
  selectOutboxEntry,
  selectSortedEntries,
} from './sheetSelectors';
import { queueEdit, receiveDownload, receivePage } from './sheetsSlice';
import { syncSheets } from './syncSheets';

const sheet = buildSheet('C4 D4 E4 F4');
const choirSheet = { ...sheet, choirId: 'choir' };
const DOWNLOAD = `GET /sheets/${sheet.id}`;

function serveSheet(servedSheet, revision, handlers = {}) {
  return mockServer({
    'GET /sheets': () =>
      buildPage({ sheets: [buildSummary(servedSheet, revision)] }),
    [DOWNLOAD]: () => buildDocument(servedSheet, revision),
    ...handlers,
  });
}

async function startWithOpenSheet() {
  const device = await startSignedInDevice();
  serveSheet(sheet, 1);
  await device.dispatch(openSheet(sheet.id));
  return device;
}

async function startWithRenamedSheet() {
  const device = await startWithOpenSheet();
  device.dispatch(saveSheet({ ...sheet, title: 'Renamed' }));
  return device;
}

describe('pulling', () => {
  test('a private sheet is not downloaded before it is opened', async () => {
    const routes = serveSheet(sheet, 1);
    await (await startSignedInDevice()).dispatch(syncSheets());
    expect(routes).not.toContain(DOWNLOAD);
  });

  test('a choir sheet is downloaded for offline use', async () => {
    const device = await startSignedInDevice();
    serveSheet(choirSheet, 1);
    await device.dispatch(syncSheets());
    mockServer({});
    await device.dispatch(openSheet(sheet.id));
    expect(selectDocument(device.getState(), sheet.id)).toMatchObject(
      choirSheet,
    );
  });

  test('a choir sheet is not downloaded while its hymn offer is open', async () => {
    const device = await startSignedInDevice();
    device.dispatch(
      storeJob(
        buildJob({ sheetId: sheet.id, hymnOffer: { hymnId: 'amazing-grace' } }),
      ),
    );
    const routes = serveSheet(choirSheet, 1);
    await device.dispatch(syncSheets());
    expect(routes).not.toContain(DOWNLOAD);
  });

  test('an open sheet receives a correction', async () => {
    const device = await startWithOpenSheet();
    serveSheet({ ...sheet, tempoBpm: 60 }, 2);
    await device.dispatch(syncSheets());
    expect(selectDocument(device.getState(), sheet.id).tempoBpm).toBe(60);
  });

  test('a correction keeps the identity of unchanged parts', async () => {
    const device = await startWithOpenSheet();
    const { parts } = selectDocument(device.getState(), sheet.id);
    serveSheet({ ...sheet, tempoBpm: 60 }, 2);
    await device.dispatch(syncSheets());
    expect(selectDocument(device.getState(), sheet.id).parts).toBe(parts);
  });

  test('a download does not replace unsent edits', async () => {
    const device = await startWithRenamedSheet();
    device.dispatch(receiveDownload(buildDocument(sheet, 2)));
    expect(selectDocument(device.getState(), sheet.id).title).toBe('Renamed');
  });

  test('a removal does not drop unsent edits', async () => {
    const device = await startWithRenamedSheet();
    device.dispatch(receivePage(buildPage({ removedIds: [sheet.id] })));
    expect(selectEntry(device.getState(), sheet.id).title).toBe('Renamed');
  });

  test('a sheet stays hidden while its deletion is unsent', async () => {
    const device = await startWithOpenSheet();
    device.dispatch(deleteSheet(sheet.id));
    device.dispatch(
      receivePage(buildPage({ sheets: [buildSummary(sheet, 2)] })),
    );
    expect(selectSortedEntries(device.getState())).toEqual([]);
  });
});

describe('pushing', () => {
  test('a renaming is sent without the music', async () => {
    const device = await startWithRenamedSheet();
    let edit;
    mockServer({
      'PUT /sheets': async request => {
        edit = await request.json();
        return buildDocument(sheet, 2);
      },
    });
    await device.dispatch(pushSheet(sheet.id));
    expect(edit.sheet).toMatchObject({ title: 'Renamed', bars: [], parts: [] });
  });

  test('the sequence number is stored before it is sent', async () => {
    const device = await startWithRenamedSheet();
    let restarted;
    mockServer({
      'PUT /sheets': async () => {
        restarted = await restartDevice(device);
        return buildDocument(sheet, 2);
      },
    });
    await device.dispatch(pushSheet(sheet.id));
    expect(restarted.getState().sheets.sync.sequence).toBe(1);
  });

  test('an edit made during the request stays in the outbox', async () => {
    const device = await startWithRenamedSheet();
    mockServer({
      'PUT /sheets': () => {
        device.dispatch(
          saveSheet({ ...sheet, title: 'Renamed', tempoBpm: 60 }),
        );
        return buildDocument({ ...sheet, title: 'Renamed' }, 2);
      },
    });
    await device.dispatch(pushSheet(sheet.id));
    expect(
      selectOutboxEntry(device.getState(), sheet.id).changes,
    ).toMatchObject([{ field: 'tempoBpm' }]);
  });

  test('an edit made during the request outlives an earlier deletion', async () => {
    const device = await startWithRenamedSheet();
    mockServer({
      'PUT /sheets': () => {
        device.dispatch(saveSheet({ ...sheet, tempoBpm: 60 }));
        return buildFailure('sheet_deleted');
      },
    });
    await device.dispatch(pushSheet(sheet.id));
    expect(selectDocument(device.getState(), sheet.id).tempoBpm).toBe(60);
  });

  test.each(['not_found', 'sheet_read_only'])(
    'edits refused with %s are kept in a new sheet',
    async code => {
      const device = await startWithRenamedSheet();
      mockServer({ 'PUT /sheets': () => buildFailure(code) });
      await device.dispatch(pushSheet(sheet.id));
      const otherEntries = selectSortedEntries(device.getState()).filter(
        entry => entry.id !== sheet.id,
      );
      expect(otherEntries).toMatchObject([
        { title: 'Renamed', isRecoveredCopy: true },
      ]);
    },
  );

  test("a sheet that became read-only returns to the server's content", async () => {
    const device = await startWithRenamedSheet();
    serveSheet({ ...sheet, readOnly: true }, 2, {
      'PUT /sheets': () => buildFailure('sheet_read_only'),
    });
    await device.dispatch(syncSheets());
    expect(selectDocument(device.getState(), sheet.id).title).toBe(sheet.title);
  });

  test('invalid content is not sent again', async () => {
    const device = await startWithRenamedSheet();
    const routes = mockServer({
      'PUT /sheets': () => buildFailure('invalid_request'),
    });
    await device.dispatch(pushSheet(sheet.id));
    await device.dispatch(pushSheet(sheet.id));
    expect(routes).toEqual(['PUT /sheets']);
  });

  test('a server error on one sheet does not block the next', async () => {
    const device = await startWithRenamedSheet();
    device.dispatch(createSheet(sheet, 'typed'));
    serveSheet(sheet, 1, {
      'PUT /sheets': async request => {
        const edit = await request.json();
        return edit.sheet.id === sheet.id
          ? buildFailure('internal')
          : buildDocument(edit.sheet, 2);
      },
    });
    await Promise.allSettled([device.dispatch(syncSheets())]);
    expect(Object.keys(device.getState().sheets.sync.outbox)).toEqual([
      sheet.id,
    ]);
  });
});

describe('a new sheet past the storage limit', () => {
  let device;
  let newSheetId;
  const getOutboxIds = () => Object.keys(device.getState().sheets.sync.outbox);

  beforeEach(async () => {
    device = await startWithOpenSheet();
    newSheetId = device.dispatch(createSheet(sheet, 'typed'));
    let isFull = true;
    mockServer({
      'GET /sheets': () => buildPage(),
      'PUT /sheets': async request => {
        const edit = await request.json();
        return isFull && edit.sheet.id === newSheetId
          ? buildFailure('storage_limit_reached')
          : buildDocument(edit.sheet, 2);
      },
      [`DELETE /sheets/${sheet.id}`]: () => {
        isFull = false;
      },
    });
    await device.dispatch(syncSheets());
  });

  test('is still reported after a restart', async () => {
    await device.dispatch(flushLibrary());
    const restarted = await restartDevice(device);
    expect(selectIsAwaitingStorage(restarted.getState())).toBe(true);
  });

  test('does not block an edit to another sheet', async () => {
    device.dispatch(saveSheet(buildSheet('G4 A4 B4 C5')));
    await device.dispatch(syncSheets());
    expect(selectEntry(device.getState(), sheet.id).revision).toBe(2);
    expect(getOutboxIds()).toEqual([newSheetId]);
  });

  test('is sent in the sync that deletes another sheet', async () => {
    device.dispatch(deleteSheet(sheet.id));
    await device.dispatch(syncSheets());
    expect(selectEntry(device.getState(), newSheetId).revision).toBe(2);
    expect(getOutboxIds()).toEqual([]);
  });

  test('gives the limit as the reason why it cannot be shared', async () => {
    await expect(
      device.dispatch(setSheetShared(newSheetId, true)),
    ).rejects.toMatchObject({ code: 'storage_limit_reached' });
  });
});

describe('a sheet in a newer format', () => {
  const newerSheet = { ...sheet, formatVersion: 2, dynamics: ['ff'] };

  async function startWithNewerSheet() {
    const device = await startSignedInDevice();
    device.dispatch(queueEdit({ sheet: newerSheet, fields: [] }));
    await device.dispatch(flushLibrary());
    return restartDevice(device);
  }

  test('does not open', async () => {
    const device = await startWithNewerSheet();
    await expect(device.dispatch(openSheet(sheet.id))).rejects.toMatchObject({
      code: 'app_outdated',
    });
  });

  test('is neither sent nor overwritten, even when the server holds an older format', async () => {
    const device = await startWithNewerSheet();
    const routes = serveSheet(sheet, 5);
    await device.dispatch(syncSheets());
    await device.dispatch(syncSheets());
    expect(routes).toEqual(['GET /sheets', 'GET /sheets']);
  });
});
