import { callApi } from '../../api/callApi';
import { api, type SheetEdit } from '../../api/endpoints.generated';
import { getErrorCode } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import type { Library } from '../library';
import { flushLibrary } from '../storage/persistence';
import { copySheet } from './sheetActions';
import { loadSheet } from './sheetDocuments';
import { isFormatSupported } from './sheetEntry';
import { isHeaderField } from './sheetFields';
import {
  selectDocument,
  selectEntry,
  selectOutboxEntry,
} from './sheetSelectors';
import {
  abandonEntry,
  acknowledgeEntry,
  changeNotices,
  markAwaitingStorage,
  rejectEntry,
  removeSheet,
} from './sheetsSlice';

/** Sends ages rather than times, so that a wrong device clock gains nothing. */
function createEdit(library: Library, sheetId: string): SheetEdit | null {
  const pending = selectOutboxEntry(library, sheetId);
  const entry = selectEntry(library, sheetId);
  const sheet = selectDocument(library, sheetId);
  if (
    !pending ||
    pending.isRejected ||
    !sheet ||
    !entry ||
    !isFormatSupported(entry)
  ) {
    return null;
  }
  const baseRevision = entry.cachedRevision ?? 0;
  const canOmitMusic =
    baseRevision > 0 &&
    pending.changes.every(change => isHeaderField(change.field));
  return {
    deviceId: library.sheets.sync.deviceId,
    sequence: pending.sequence,
    baseRevision,
    changes: pending.changes.map(({ field, editedAtMs }) => ({
      field,
      ageMs: Date.now() - editedAtMs,
    })),
    sheet: canOmitMusic ? { ...sheet, bars: [], parts: [] } : sheet,
  };
}

/** Keeps the edits to a sheet that the user may no longer change as a sheet of their own. */
function recoverEdits(sheetId: string): AppThunk {
  return (dispatch, getState) => {
    const sheet = selectDocument(getState(), sheetId);
    const changes = selectOutboxEntry(getState(), sheetId)?.changes;
    if (
      sheet &&
      changes?.some(change => change.field !== 'transposeSemitones')
    ) {
      dispatch(
        changeNotices({
          id: dispatch(copySheet(sheet)),
          isRecoveredCopy: true,
        }),
      );
    }
  };
}

/** Rethrows every failure that a retry may resolve. */
function handleRefusal(
  { sheet: { id: sheetId }, sequence }: SheetEdit,
  error: unknown,
): AppThunk {
  return (dispatch, getState) => {
    switch (getErrorCode(error)) {
      case 'sheet_deleted':
        // An edit made during the request is later than the deletion, and restores the sheet.
        if (selectOutboxEntry(getState(), sheetId)?.sequence === sequence) {
          dispatch(removeSheet(sheetId));
        }
        break;
      case 'not_found':
        dispatch(recoverEdits(sheetId));
        dispatch(removeSheet(sheetId));
        break;
      case 'sheet_read_only':
        dispatch(recoverEdits(sheetId));
        dispatch(abandonEntry(sheetId));
        break;
      case 'storage_limit_reached':
        dispatch(markAwaitingStorage(sheetId));
        break;
      case 'invalid_request':
      case 'request_too_large':
        dispatch(rejectEntry({ sheetId, sequence }));
        break;
      default:
        throw error;
    }
  };
}

function sendEdit(edit: SheetEdit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sheetId = edit.sheet.id;
    try {
      const merged = await dispatch(callApi(api.endpoints.saveSheet, edit));
      dispatch(acknowledgeEntry({ sheetId, sequence: edit.sequence, merged }));
    } catch (error) {
      // A deletion made during the request supersedes the edit.
      if (selectEntry(getState(), sheetId)) {
        dispatch(handleRefusal(edit, error));
      }
    }
  };
}

/** Sends a sheet's pending edits or its deletion. */
export function pushSheet(sheetId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { sheetSyncMutex }) =>
    sheetSyncMutex.runExclusive(async () => {
      await dispatch(loadSheet(sheetId));
      const state = getState();
      // After a crash, a sequence number that the server has seen must not be used again.
      await dispatch(flushLibrary());
      const pending = selectOutboxEntry(state, sheetId);
      if (
        !pending ||
        getState().credentials.sessionNumber !== state.credentials.sessionNumber
      ) {
        return;
      }
      const { sequence, deletedAtMs } = pending;
      if (deletedAtMs !== undefined) {
        const { deviceId } = state.sheets.sync;
        const deletion = {
          sheetId,
          deviceId,
          sequence,
          ageMs: Date.now() - deletedAtMs,
        };
        await dispatch(callApi(api.endpoints.deleteSheet, deletion));
        dispatch(acknowledgeEntry({ sheetId, sequence }));
        return;
      }
      const edit = createEdit(state, sheetId);
      if (edit) {
        await dispatch(sendEdit(edit));
      }
    });
}
