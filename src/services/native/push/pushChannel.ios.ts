import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { Notices } from '../../notices';

/** iOS displays an APNs alert itself, so only the token is needed. */
export function openPushChannel(): Pick<Notices, 'watchPushToken'> {
  return {
    watchPushToken(listener) {
      PushNotificationIOS.addEventListener('register', token =>
        listener({ platform: 'ios', token }),
      );
      // Permission has been granted, so this only registers with APNs.
      void PushNotificationIOS.requestPermissions();
      return () => PushNotificationIOS.removeEventListener('register');
    },
  };
}
