import type { KeepAwake } from '../../../src/services/keepAwake';

export function createBrowserKeepAwake(): KeepAwake {
  return {
    acquireLock() {
      // A hidden or headless page is refused the lock.
      const request = navigator.wakeLock.request().catch(() => null);
      return () => {
        void request.then(lock => lock?.release());
      };
    },
  };
}
