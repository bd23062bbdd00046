import type { AppThunk } from '../dataStore';
import { addDataListener, retryTask } from '../listeners';
import { changeStatus } from '../statusSlice';

/** Resolves when the current library is on disk. */
export function flushLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { libraryStorage }) => {
    try {
      await libraryStorage.saveLibrary(getState);
    } catch (error) {
      dispatch(changeStatus({ hasStorageFailed: true }));
      throw error;
    }
    if (getState().status.hasStorageFailed) {
      dispatch(changeStatus({ hasStorageFailed: false }));
    }
  };
}

export function startPersistence(): AppThunk {
  return dispatch => {
    dispatch(
      addDataListener({
        predicate: (_, state, previousState) =>
          state.account !== previousState.account ||
          state.sheets !== previousState.sheets ||
          state.transcriptions !== previousState.transcriptions,
        async effect(_, listener) {
          listener.cancelActiveListeners();
          // Lets React draw the change first. Android runs no timers in the background.
          if (listener.getState().status.isForeground) {
            await listener.condition(
              (_action, state) => !state.status.isForeground,
              1,
            );
          }
          await retryTask(listener, flushLibrary());
        },
      }),
    );
  };
}
