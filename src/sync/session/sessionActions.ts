import { v4 as createUuid } from 'uuid';
import { callApi } from '../../api/callApi';
import { changeSession, renewToken } from '../../api/credentialsSlice';
import { api, type Account, type Session } from '../../api/endpoints.generated';
import type { AppThunk } from '../dataStore';
import {
  adoptGuestLibrary,
  EMPTY_LIBRARY,
  replaceLibrary,
  selectUnsyncedCount,
  type Library,
} from '../library';
import { loadSheet } from '../sheets/sheetDocuments';
import { changeDeviceId } from '../sheets/sheetsSlice';
import { SOLFA_DRAFT_KEY, WORDS_DRAFT_KEY } from '../storage/libraryStorage';
import { flushLibrary } from '../storage/persistence';
import { getDraftPath } from '../transcriptions/draft';
import { forgetClosedJobs } from '../transcriptions/transcriptionsSlice';
import { storeAccount } from './accountSlice';

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { libraryStorage, tokenStore }) => {
    const [library, token] = await Promise.all([
      libraryStorage.restoreLibrary(),
      // A keystore that has lost its key must not lock the user out of their sheets.
      tokenStore.getToken().catch(() => null),
    ]);
    dispatch(replaceLibrary(library));
    dispatch(forgetClosedJobs());
    // The iOS keychain outlives the app, so a token without an account is stale.
    dispatch(changeSession(library.account && token));
  };
}

function eraseTypedTexts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) =>
    storage.removeMany([SOLFA_DRAFT_KEY, WORDS_DRAFT_KEY]);
}

/** Deletes a library that is no longer the current one, with its files. */
function eraseLibrary(library: Library): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { files, libraryStorage }) => {
    for (const { fileName } of Object.values(library.transcriptions.drafts)) {
      if (fileName) {
        await files.deletePath(getDraftPath(files, fileName));
      }
    }
    await files.deletePath(files.cacheDirectory);
    await libraryStorage.deleteLibrary(library);
  };
}

function moveGuestLibrary(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { libraryStorage }) => {
    for (const sheetId of Object.keys(getState().sheets.index)) {
      await dispatch(loadSheet(sheetId));
    }
    const library = await libraryStorage.readLibrary({ account });
    dispatch(replaceLibrary(adoptGuestLibrary(library, getState())));
    await dispatch(flushLibrary());
    await libraryStorage.deleteLibrary({ account: null });
  };
}

/** The previous user's unsynced work stays on the device, hidden, until they sign in again. */
function switchLibrary(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { libraryStorage }) => {
    const library = await libraryStorage.readLibrary({ account });
    await dispatch(flushLibrary());
    await dispatch(eraseTypedTexts());
    const previousLibrary = getState();
    dispatch(replaceLibrary(library));
    await dispatch(flushLibrary());
    if (selectUnsyncedCount(previousLibrary) === 0) {
      await dispatch(eraseLibrary(previousLibrary));
    }
  };
}

/** Completes a sign-in with the session that the server issued. */
export function startSession({
  token,
  account,
}: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The token is stored last, so that a crash never pairs it with another user's library.
    dispatch(changeSession(null));
    await tokenStore.clearToken();
    const previousAccount = getState().account;
    if (!previousAccount) {
      await dispatch(moveGuestLibrary(account));
    } else if (previousAccount.id !== account.id) {
      await dispatch(switchLibrary(account));
    }
    dispatch(storeAccount(account));
    // A library restored from a backup must not share its edit sequence with the old phone.
    dispatch(changeDeviceId(createUuid()));
    await dispatch(flushLibrary());
    await tokenStore.setToken(token);
    dispatch(changeSession(token));
    dispatch(api.util.resetApiState());
  };
}

/** Removes the user's token, library and files from the device, unsynced work included. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    await tokenStore.clearToken();
    const library = getState();
    dispatch(changeSession(null));
    dispatch(replaceLibrary(EMPTY_LIBRARY));
    dispatch(api.util.resetApiState());
    await dispatch(flushLibrary());
    await dispatch(eraseTypedTexts());
    await dispatch(eraseLibrary(library));
  };
}

/** Also works offline, where the discarded token is left to expire. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.allSettled([
      dispatch(callApi(api.endpoints.signOut, undefined)),
    ]);
    await dispatch(clearSession());
  };
}

export function refreshAccount(): AppThunk<Promise<Account>> {
  return callApi(api.endpoints.getAccount, undefined);
}

/** Extends the token's lifetime, and reports a changed time zone. */
export function renewSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { tokenStore }) => {
    const { token, account } = await dispatch(
      callApi(api.endpoints.renewSession, undefined),
    );
    dispatch(renewToken(token));
    await tokenStore.setToken(token);
    const timeZone = getDeviceTimeZone();
    if (timeZone !== account.timeZone) {
      await dispatch(
        api.endpoints.updateAccount.initiate({ timeZone }, { track: false }),
      );
    }
  };
}
