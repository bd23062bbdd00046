import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { JobNotice, Notices } from '../notices';
import { openPushChannel } from './push/pushChannel';

function isAuthorised({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Registers background handlers, so call it when the bundle loads. */
export function createNativeNotices(): Notices {
  let onOpened: ((notice: JobNotice) => void) | undefined;

  function reportOpened(notification: Notification | undefined): void {
    const { jobId, sheetId } = notification?.data ?? {};
    if (typeof jobId === 'string') {
      onOpened?.({ jobId, sheetId: sheetId?.toString() });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportOpened(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...openPushChannel(),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorised),
    requestPermission: () => notifee.requestPermission().then(isAuthorised),
    watchOpenedNotices(listener) {
      onOpened = listener;
      void notifee
        .getInitialNotification()
        .then(initial => reportOpened(initial?.notification));
      return () => {
        onOpened = undefined;
      };
    },
  };
}
