import { millisecondsInDay } from 'date-fns/constants';
import type { AppThunk } from '../dataStore';
import { renewSession } from './sessionActions';

/**
 * Returns a task that renews the session at its first run and then once a day,
 * because a phone can keep the process alive for longer than a token lasts.
 */
export function createRenewalTask(): AppThunk<Promise<void>> {
  let nextRenewalAtMs = 0;
  return async dispatch => {
    if (Date.now() >= nextRenewalAtMs) {
      await dispatch(renewSession());
      nextRenewalAtMs = Date.now() + millisecondsInDay;
    }
  };
}
