import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../sync/storeHooks';

/** Returns whether notifications are permitted, and asks when there is a transcription to wait for. */
export function useNoticePermission(): boolean {
  const { notices } = useServices();
  const [isPermitted, setIsPermitted] = useState(false);
  const isForeground = useAppSelector(state => state.status.isForeground);
  const isTranscribing = useAppSelector(state =>
    Object.values(state.transcriptions.drafts).some(
      draft => draft.status !== 'editing',
    ),
  );

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isForeground) {
      void notices.hasPermission().then(setIsPermitted);
    }
  }, [isForeground, notices]);

  useEffect(() => {
    if (isTranscribing) {
      void notices.requestPermission().then(setIsPermitted);
    }
  }, [isTranscribing, notices]);

  return isPermitted;
}
