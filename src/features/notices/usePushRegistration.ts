import { useEffect, useState } from 'react';
import { useRegisterPushTokenMutation } from '../../api/endpoints.generated';
import { useServices } from '../../services/ServicesContext';
import { getRetryDelayMs } from '../../sync/listeners';
import { selectIsConnectedInForeground } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { useNoticePermission } from './useNoticePermission';

/** Sends the server the device's token whenever the app comes into use, and retries with backoff. */
export function usePushRegistration(): void {
  const { notices } = useServices();
  const [registerPushToken, { error }] = useRegisterPushTokenMutation();
  const [retryCount, setRetryCount] = useState(0);
  const isPermitted = useNoticePermission();
  const canRegister =
    useAppSelector(selectIsConnectedInForeground) && isPermitted;

  // Each subscription reports the current token, so a retry subscribes again.
  useEffect(() => {
    if (canRegister) {
      return notices.watchPushToken(registerPushToken);
    }
  }, [canRegister, notices, registerPushToken, retryCount]);

  useEffect(() => {
    if (canRegister && error) {
      const timer = setTimeout(
        () => setRetryCount(retryCount + 1),
        getRetryDelayMs(retryCount),
      );
      return () => clearTimeout(timer);
    }
  }, [canRegister, error, retryCount]);
}
