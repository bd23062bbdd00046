import type { Notices } from '../../notices';

/** Implemented per platform: APNs on iOS and FCM on Android. */
export function openPushChannel(): Pick<Notices, 'watchPushToken'>;
