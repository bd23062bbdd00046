import { AppError } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import {
  assertSupportedFormat,
  downloadSheet,
  loadSheet,
} from './sheetDocuments';
import { selectEntry, selectOutboxEntry } from './sheetSelectors';
import { pullSheets } from './syncSheets';

/** Brings a sheet into memory, from the device if it is there and otherwise from the server. */
export function openSheet(sheetId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isKnown =
      selectEntry(getState(), sheetId) ??
      selectOutboxEntry(getState(), sheetId);
    // A finished job or a notification can name a sheet before the index does.
    if (!isKnown && getState().account) {
      await dispatch(pullSheets());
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
