import { selectIsSignedIn } from '../../api/credentialsSlice';
import { buildSheet } from '../../music/testing/buildScore';
import { selectUnsyncedCount } from '../library';
import { openSheet } from '../sheets/openSheet';
import { createSheet } from '../sheets/sheetActions';
import { selectDocument, selectSortedEntries } from '../sheets/sheetSelectors';
import { pullSheets } from '../sheets/syncSheets';
import { SOLFA_DRAFT_KEY } from '../storage/libraryStorage';
import { flushLibrary } from '../storage/persistence';
import {
  buildFailure,
  buildPage,
  buildSession,
  buildSummary,
  MOCK_API_URL,
  mockServer,
  startSignedInDevice,
} from '../testing/mockServer';
import { restartDevice, startDevice } from '../testing/testDevice';
import { getDraftPath } from '../transcriptions/draft';
import { createDraft } from '../transcriptions/draftActions';
import { refreshAccount, signOut, startSession } from './sessionActions';

const sheet = buildSheet('C4 D4 E4 F4');

async function addUnsyncedWork({ dispatch, files }) {
  await files.writeFile(getDraftPath(files, 'take.wav'), new Uint8Array(8));
  dispatch(
    createDraft({
      source: 'mic',
      fileName: 'take.wav',
      title: 'Take',
      durationSec: 2,
    }),
  );
  return dispatch(createSheet(sheet, 'import'));
}

async function expireToken(device) {
  mockServer({ 'GET /account': () => buildFailure('unauthenticated') });
  await Promise.allSettled([device.dispatch(refreshAccount())]);
}

test('the session survives a restart', async () => {
  const device = await restartDevice(await startSignedInDevice());
  expect(selectIsSignedIn(device.getState())).toBe(true);
});

test('a token left in the keychain by an earlier installation is ignored', async () => {
  const device = await startSignedInDevice();
  device.storage.values.clear();
  expect(selectIsSignedIn((await restartDevice(device)).getState())).toBe(
    false,
  );
});

test('an unreachable server keeps the session', async () => {
  const device = await startSignedInDevice();
  mockServer({});
  await Promise.allSettled([device.dispatch(refreshAccount())]);
  expect(selectIsSignedIn(device.getState())).toBe(true);
});

describe('sheets made without an account', () => {
  async function signInAfterRestart() {
    const guestDevice = await startDevice(MOCK_API_URL);
    const sheetId = await addUnsyncedWork(guestDevice);
    await guestDevice.dispatch(flushLibrary());
    const device = await restartDevice(guestDevice);
    await device.dispatch(startSession(buildSession('ada')));
    return { device: await restartDevice(device), sheetId };
  }

  test('join the account at sign-in', async () => {
    const { device, sheetId } = await signInAfterRestart();
    await device.dispatch(openSheet(sheetId));
    expect(selectDocument(device.getState(), sheetId).parts).toEqual(
      sheet.parts,
    );
  });

  test('leave the guest library', async () => {
    const { device } = await signInAfterRestart();
    expect([...device.storage.values.keys()].join()).not.toContain('guest');
  });
});

describe('when the token expires', () => {
  let device;
  beforeEach(async () => {
    device = await startSignedInDevice();
    await addUnsyncedWork(device);
    await expireToken(device);
  });

  test('the user must sign in again', () => {
    expect(selectIsSignedIn(device.getState())).toBe(false);
  });

  test('unsynced work is kept', () => {
    expect(selectUnsyncedCount(device.getState())).toBe(2);
  });

  test('another user who signs in sees none of it', async () => {
    await device.dispatch(startSession(buildSession('bola')));
    expect(selectUnsyncedCount(device.getState())).toBe(0);
  });

  test('another user who signs in does not inherit typed solfa', async () => {
    await device.storage.setItem(SOLFA_DRAFT_KEY, '{"text":"d r m"}');
    await device.dispatch(startSession(buildSession('bola')));
    expect(await device.storage.getItem(SOLFA_DRAFT_KEY)).toBeNull();
  });

  test('unsynced work is still there after another user has signed in and out', async () => {
    await device.dispatch(startSession(buildSession('bola')));
    await device.dispatch(signOut());
    await device.dispatch(startSession(buildSession('ada')));
    expect(selectUnsyncedCount(device.getState())).toBe(2);
  });
});

test("an expired user's synced library is erased when another user signs in", async () => {
  const device = await startSignedInDevice();
  await expireToken(device);
  await device.dispatch(startSession(buildSession('bola')));
  expect([...device.storage.values.keys()].join()).not.toContain('/ada/');
});

describe('signing out', () => {
  test('leaves no token, sheet or recording, even offline', async () => {
    const device = await startSignedInDevice();
    await addUnsyncedWork(device);
    await device.dispatch(flushLibrary());
    mockServer({});
    await device.dispatch(signOut());
    expect({
      token: await device.tokenStore.getToken(),
      storage: Object.fromEntries(device.storage.values),
      files: [...device.files.contents],
    }).toEqual({
      token: null,
      storage: { owner: '{"account":null}' },
      files: [],
    });
  });

  test('erases typed solfa', async () => {
    const device = await startSignedInDevice();
    await device.storage.setItem(SOLFA_DRAFT_KEY, '{"text":"d r m"}');
    mockServer({});
    await device.dispatch(signOut());
    expect(await device.storage.getItem(SOLFA_DRAFT_KEY)).toBeNull();
  });

  test('discards a response that arrives afterwards', async () => {
    const device = await startSignedInDevice();
    mockServer({
      'GET /sheets': async () => {
        await device.dispatch(signOut());
        return buildPage({ sheets: [buildSummary(sheet, 1)] });
      },
    });
    await Promise.allSettled([device.dispatch(pullSheets())]);
    expect(selectSortedEntries(device.getState())).toEqual([]);
  });
});
