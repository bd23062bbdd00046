import { addListener, type ListenerEffectAPI } from '@reduxjs/toolkit';
import type {
  AppDispatch,
  AppThunk,
  DataContext,
  DataState,
} from './dataStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type ListenerApi = ListenerEffectAPI<
  DataState,
  AppDispatch,
  DataContext
>;

export const addDataListener = addListener.withTypes<
  DataState,
  AppDispatch,
  DataContext
>();

/** Exponential backoff. The jitter spreads the devices' retries after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Dispatches `task` until it succeeds or the listener is cancelled. */
export async function retryTask(
  listener: ListenerApi,
  task: AppThunk<Promise<unknown>>,
): Promise<void> {
  for (let failureCount = 0; ; failureCount++) {
    try {
      await listener.dispatch(task);
      return;
    } catch {
      await listener.delay(getRetryDelayMs(failureCount));
    }
  }
}
