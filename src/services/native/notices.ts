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

function hasPermission(): Promise<boolean> {
  return notifee.getNotificationSettings().then(isAuthorised);
}

/** On Android a request backgrounds the app for a moment, even if access is already granted. */
async function requestPermission(): Promise<boolean> {
  return (
    (await hasPermission()) || isAuthorised(await notifee.requestPermission())
  );
}

/** Registers background handlers, so call it when the bundle loads. */
export function createNativeNotices(): Notices {
  let onOpened: ((notice: JobNotice) => void) | undefined;
  /** iOS reports the tap that launched the app only as an event, possibly before anything listens. */
  let unreportedNotification: Notification | undefined;

  function reportOpened(notification: Notification | undefined): void {
    const { jobId, sheetId } = notification?.data ?? {};
    if (typeof jobId === 'string') {
      onOpened?.({ jobId, sheetId: sheetId?.toString() });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      unreportedNotification = onOpened ? undefined : detail.notification;
      reportOpened(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...openPushChannel(),
    hasPermission,
    requestPermission,
    watchOpenedNotices(listener) {
      onOpened = listener;
      void notifee.getInitialNotification().then(initial => {
        reportOpened(unreportedNotification ?? initial?.notification);
        unreportedNotification = undefined;
      });
      return () => {
        onOpened = undefined;
      };
    },
  };
}
