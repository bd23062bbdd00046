import { useEffect, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import type { Sheet } from '../../music/sheet';
import { selectIsConnected } from '../statusSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { openSheet } from './openSheet';
import { isFormatSupported } from './sheetEntry';
import { selectDocument } from './sheetSelectors';

export type SheetResult =
  | { status: 'loading' }
  | { status: 'ready'; sheet: Sheet }
  | { status: 'failed'; errorCode: AppErrorCode; retry: () => void };

/** Opens a sheet and follows its local and remote changes. A failure is retried on reconnection. */
export function useSheet(sheetId: string): SheetResult {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector(state => selectDocument(state, sheetId));
  const isConnected = useAppSelector(selectIsConnected);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const isReady = sheet !== undefined && isFormatSupported(sheet);

  useEffect(() => {
    let isCurrent = true;
    if (!isReady) {
      dispatch(openSheet(sheetId)).catch(
        error => isCurrent && setErrorCode(getErrorCode(error)),
      );
    }
    return () => {
      isCurrent = false;
      setErrorCode(null);
    };
  }, [dispatch, sheetId, isReady, isConnected, retryCount]);

  if (isReady) {
    return { status: 'ready', sheet };
  }
  if (errorCode) {
    return {
      status: 'failed',
      errorCode,
      retry: () => setRetryCount(retryCount + 1),
    };
  }
  return { status: 'loading' };
}
