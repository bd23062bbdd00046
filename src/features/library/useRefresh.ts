import { useState } from 'react';
import { syncSheets } from '../../sync/sheets/syncSheets';
import { useAppDispatch } from '../../sync/storeHooks';
import { refreshJobs } from '../../sync/transcriptions/jobActions';

interface Refresh {
  isRefreshing: boolean;
  refreshLibrary: () => Promise<void>;
}

/** Syncs at the user's request. A failure is reported through `status.syncErrorCode`. */
export function useRefresh(): Refresh {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshLibrary(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([dispatch(refreshJobs()), dispatch(syncSheets())]);
    setIsRefreshing(false);
  }
  return { isRefreshing, refreshLibrary };
}
