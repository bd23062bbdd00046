import { callApi } from '../../api/callApi';
import { api } from '../../api/endpoints.generated';
import { AppError } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import { pushSheet } from './pushSheet';
import { selectOutboxEntry } from './sheetSelectors';
import { syncSheets } from './syncSheets';

/** Shares a sheet with the user's choir, or removes it from the choir. Needs a connection. */
export function setSheetShared(
  sheetId: string,
  isShared: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(pushSheet(sheetId));
    if (isShared && selectOutboxEntry(getState(), sheetId)?.isAwaitingStorage) {
      throw new AppError(
        'storage_limit_reached',
        `The server has no storage for sheet ${sheetId}`,
      );
    }
    const { shareSheet, unshareSheet } = api.endpoints;
    await dispatch(callApi(isShared ? shareSheet : unshareSheet, sheetId));
    // The change has been made, so a failure to fetch it is left to the background sync.
    await Promise.allSettled([dispatch(syncSheets())]);
  };
}
