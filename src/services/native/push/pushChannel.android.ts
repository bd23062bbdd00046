import notifee from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import {
  getMessaging,
  getToken,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { escapeText } from 'entities';
import { i18n } from '../../../i18n/i18n';
import type { Notices } from '../../notices';

/** The server sends data-only messages, which Android does not display itself. */
async function displayMessage({ data = {} }: RemoteMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'jobs',
    name: i18n.t('notices.channelName'),
  });
  await notifee.displayNotification({
    id: String(data.jobId),
    // Android renders these fields as HTML.
    title: escapeText(String(data.title)),
    body: escapeText(String(data.body)),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

export function openPushChannel(): Pick<Notices, 'watchPushToken'> {
  const hasGoogleServicesFile = getApps().length > 0;
  if (!hasGoogleServicesFile) {
    return { watchPushToken: () => () => {} };
  }
  const messaging = getMessaging();
  setBackgroundMessageHandler(messaging, displayMessage);
  return {
    watchPushToken(listener) {
      const reportToken = (token: string): void =>
        listener({ platform: 'android', token });
      // A phone without Google Play services has no token, and gets no push.
      void Promise.allSettled([getToken(messaging).then(reportToken)]);
      return onTokenRefresh(messaging, reportToken);
    },
  };
}
