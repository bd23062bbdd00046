import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { api, type ServerEvent } from '../api/endpoints.generated';
import { readEventStream } from '../api/eventStream';
import type { AppThunk, DataState } from './dataStore';
import {
  addDataListener,
  getRetryDelayMs,
  retryTask,
  type ListenerApi,
} from './listeners';
import { createRenewalTask } from './session/renewalTask';
import { refreshAccount } from './session/sessionActions';
import { queueDeletion, queueEdit } from './sheets/sheetsSlice';
import { syncSheets } from './sheets/syncSheets';
import {
  selectIsConnected,
  selectIsConnectedInForeground,
} from './statusSlice';
import { receiveJob, refreshJobs } from './transcriptions/jobActions';
import { sendQueuedDrafts } from './transcriptions/sendQueuedDrafts';
import { queueDraft } from './transcriptions/transcriptionsSlice';

/** A run of edits is sent as one request. */
const EDIT_DEBOUNCE_MS = 1500;

/** Events may have been missed, so everything is fetched again. */
const requestRefresh = createAction('sync/requestRefresh');
const requestSheets = createAction('sync/requestSheets');
const requestAccount = createAction('sync/requestAccount');
const reportStartup = createAction('sync/reportStartup');

/** Identifies the connection that should be open, or is null when none should. */
function selectStreamKey(state: DataState): number | null {
  return selectIsConnectedInForeground(state)
    ? state.credentials.sessionNumber
    : null;
}

/** Runs `task` after each trigger. A task that is skipped offline runs at its next trigger. */
function scheduleTask(
  isTrigger: (action: UnknownAction) => boolean,
  task: AppThunk<Promise<unknown>>,
): AppThunk {
  const runIfConnected: AppThunk<Promise<unknown>> = async (
    dispatch,
    getState,
  ) => selectIsConnected(getState()) && dispatch(task);
  return dispatch => {
    dispatch(
      addDataListener({
        predicate: isTrigger,
        async effect(action, listener) {
          listener.cancelActiveListeners();
          if (queueEdit.match(action)) {
            await listener.delay(EDIT_DEBOUNCE_MS);
          }
          await retryTask(listener, runIfConnected);
        },
      }),
    );
  };
}

function handleEvent({ type, job }: ServerEvent): AppThunk {
  return dispatch => {
    if (job) {
      dispatch(receiveJob(job));
    } else if (type === 'sheets') {
      dispatch(requestSheets());
    } else if (type === 'account') {
      dispatch(requestAccount());
    } else if (type === 'choir') {
      dispatch(api.util.invalidateTags(['choirs']));
    } else if (type === 'ready') {
      dispatch(requestRefresh());
      dispatch(api.util.invalidateTags(['choirs']));
    }
  };
}

async function streamEvents(listener: ListenerApi): Promise<void> {
  let failureCount = 0;
  function onEvent(event: ServerEvent): void {
    failureCount = 0;
    listener.dispatch(handleEvent(event));
  }
  const { extra, signal } = listener;
  let { token } = listener.getState().credentials;
  while (token) {
    await listener.pause(
      readEventStream({ apiUrl: extra.apiUrl, token, signal, onEvent }),
    );
    // On a network that blocks WebSocket, this amounts to polling.
    listener.dispatch(requestRefresh());
    await listener.delay(getRetryDelayMs(failureCount++));
    token = listener.getState().credentials.token;
  }
}

/** Keeps the library in step with the server whenever the user is signed in and online. */
export function startBackgroundSync(): AppThunk {
  return dispatch => {
    dispatch(scheduleTask(requestRefresh.match, createRenewalTask()));
    dispatch(
      scheduleTask(isAnyOf(requestRefresh, requestAccount), refreshAccount()),
    );
    dispatch(scheduleTask(requestRefresh.match, refreshJobs()));
    dispatch(
      scheduleTask(
        isAnyOf(requestRefresh, requestSheets, queueEdit, queueDeletion),
        syncSheets(),
      ),
    );
    dispatch(
      scheduleTask(isAnyOf(requestRefresh, queueDraft), sendQueuedDrafts()),
    );
    dispatch(
      addDataListener({
        predicate: (action, state, previousState) =>
          reportStartup.match(action) ||
          selectStreamKey(state) !== selectStreamKey(previousState),
        async effect(_, listener) {
          listener.cancelActiveListeners();
          if (selectStreamKey(listener.getState()) !== null) {
            await streamEvents(listener);
          }
        },
      }),
    );
    dispatch(reportStartup());
  };
}
