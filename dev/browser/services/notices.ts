import type { JobNotice, Notices } from '../../../src/services/notices';

declare global {
  /** Acts as a tap on a notification. */
  var openPreviewNotice: ((notice: JobNotice) => void) | undefined;
}

/** The development server logs the notices that it would push to this token. */
export function createBrowserNotices(): Notices {
  let isPermitted = false;
  return {
    hasPermission: async () => isPermitted,
    async requestPermission() {
      isPermitted = true;
      return isPermitted;
    },
    watchPushToken(listener) {
      listener({
        platform: 'android',
        token: `preview-${crypto.randomUUID()}`,
      });
      return () => {};
    },
    watchOpenedNotices(listener) {
      globalThis.openPreviewNotice = listener;
      return () => {
        globalThis.openPreviewNotice = undefined;
      };
    },
  };
}
