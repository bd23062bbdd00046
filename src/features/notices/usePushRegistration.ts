import { useEffect, useState } from 'react';
import { useRegisterPushTokenMutation } from '../../api/endpoints.generated';
import { useServices } from '../../services/ServicesContext';
import { selectIsConnected } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';

/** Asks for permission when there is a transcription to wait for, and sends the server the device's token. */
export function usePushRegistration(): void {
  const { notices } = useServices();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [isPermitted, setIsPermitted] = useState(false);
  const isConnected = useAppSelector(selectIsConnected);
  const isTranscribing = useAppSelector(state =>
    Object.values(state.transcriptions.drafts).some(
      draft => draft.status !== 'editing',
    ),
  );

  useEffect(() => {
    const permission = isTranscribing
      ? notices.requestPermission()
      : notices.hasPermission();
    void permission.then(setIsPermitted);
  }, [isTranscribing, notices]);

  useEffect(() => {
    if (isPermitted && isConnected) {
      return notices.watchPushToken(registerPushToken);
    }
  }, [isConnected, isPermitted, notices, registerPushToken]);
}
