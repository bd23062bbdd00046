import { AppError } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import type { Library } from '../library';
import {
  assertSupportedFormat,
  downloadSheet,
  loadSheet,
} from './sheetDocuments';
import { selectEntry } from './sheetSelectors';
import { pullSheets } from './syncSheets';

function selectIsKnown(library: Library, sheetId: string): boolean {
  return (
    sheetId in library.sheets.index || sheetId in library.sheets.sync.outbox
  );
}

/** A finished job or a notification can name a sheet before the index does. */
function findSheet(sheetId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sheetSyncMutex }) => {
    // The pull that lists it is usually already running.
    await sheetSyncMutex.waitForUnlock();
    if (!selectIsKnown(getState(), sheetId)) {
      await dispatch(pullSheets());
    }
  };
}

/** Brings a sheet into memory, from the device if it is there and otherwise from the server. */
export function openSheet(sheetId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().account && !selectIsKnown(getState(), sheetId)) {
      await dispatch(findSheet(sheetId));
    }
    const entry = selectEntry(getState(), sheetId);
    if (!entry) {
      throw new AppError('not_found', `Sheet ${sheetId} is not in the library`);
    }
    assertSupportedFormat(entry);
    if (
      entry.cachedRevision === null ||
      !(await dispatch(loadSheet(sheetId)))
    ) {
      await dispatch(downloadSheet(sheetId));
    }
  };
}
