import { callApi } from '../../api/callApi';
import { api } from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import type { Library } from '../library';
import { changeStatus } from '../statusSlice';
import { flushLibrary } from '../storage/persistence';
import { selectJobWithHymnOffer } from '../transcriptions/transcriptionSelectors';
import { pushSheet } from './pushSheet';
import { downloadSheet } from './sheetDocuments';
import { isFormatSupported, type SheetEntry } from './sheetEntry';
import {
  selectDocument,
  selectEntry,
  selectOutboxEntry,
} from './sheetSelectors';
import { receivePage, unloadDocument } from './sheetsSlice';

type Step = AppThunk<Promise<void>>;

/** Failures that may concern a single sheet. Any other would also fail the next step. */
const ISOLATED_ERROR_CODES: AppErrorCode[] = [
  'internal',
  'not_found',
  'app_outdated',
  'unknown',
];

/** Runs the steps in order. An isolated failure is thrown last, so it blocks no other sheet. */
function runSteps(steps: Step[]): Step {
  return async dispatch => {
    const errors: unknown[] = [];
    for (const step of steps) {
      await dispatch(step).catch(error => {
        if (!ISOLATED_ERROR_CODES.includes(getErrorCode(error))) {
          throw error;
        }
        errors.push(error);
      });
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}

/** Sheets that await storage go last, after the deletions that may free it. */
function pushOutbox(): Step {
  return (dispatch, getState) => {
    const { outbox } = getState().sheets.sync;
    const sheetIds = Object.keys(outbox);
    const orderedIds = [
      ...sheetIds.filter(id => !outbox[id].isAwaitingStorage),
      ...sheetIds.filter(id => outbox[id].isAwaitingStorage),
    ];
    return dispatch(runSteps(orderedIds.map(pushSheet)));
  };
}

/** Brings the index up to date. */
export function pullSheets(): Step {
  return async (dispatch, getState, { sheetSyncMutex }) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await sheetSyncMutex.runExclusive(async () => {
        const cursor = getState().sheets.sync.cursor ?? undefined;
        const page = await dispatch(callApi(api.endpoints.listSheets, cursor));
        dispatch(receivePage(page));
        return page.hasMore;
      });
    }
  };
}

function needsDownload(library: Library, entry: SheetEntry): boolean {
  const isStale =
    entry.cachedRevision === null
      ? entry.choirId !== undefined
      : entry.cachedRevision < entry.revision;
  return (
    isStale &&
    isFormatSupported(entry) &&
    !selectOutboxEntry(library, entry.id) &&
    // Downloading the transcription would forfeit the refund for choosing the hymn.
    !(
      entry.cachedRevision === null && selectJobWithHymnOffer(library, entry.id)
    )
  );
}

/** Downloads a sheet to storage, and leaves it in memory only if it was there before. */
function cacheSheet(sheetId: string): Step {
  return (dispatch, getState, { sheetSyncMutex }) =>
    sheetSyncMutex.runExclusive(async () => {
      const entry = selectEntry(getState(), sheetId);
      // A concurrent sync may have downloaded it while this one waited.
      if (!entry || !needsDownload(getState(), entry)) {
        return;
      }
      const wasLoaded = selectDocument(getState(), sheetId) !== undefined;
      await dispatch(downloadSheet(sheetId));
      const downloaded = selectDocument(getState(), sheetId);
      await dispatch(flushLibrary());
      if (!wasLoaded && selectDocument(getState(), sheetId) === downloaded) {
        dispatch(unloadDocument(sheetId));
      }
    });
}

function cacheSheets(): Step {
  return (dispatch, getState) => {
    const entries = Object.values(getState().sheets.index).filter(entry =>
      needsDownload(getState(), entry),
    );
    return dispatch(runSteps(entries.map(entry => cacheSheet(entry.id))));
  };
}

/** Sends the outbox, pulls the index, and downloads the choir's sheets and every stale copy. */
export function syncSheets(): Step {
  return async dispatch => {
    try {
      await dispatch(runSteps([pushOutbox(), pullSheets(), cacheSheets()]));
      dispatch(changeStatus({ syncErrorCode: null }));
    } catch (error) {
      dispatch(changeStatus({ syncErrorCode: getErrorCode(error) }));
      throw error;
    }
  };
}
