import type { Network } from '../../../src/services/network';

export function createBrowserNetwork(): Network {
  return {
    watchConnectivity(listener) {
      const reportConnectivity = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportConnectivity);
      window.addEventListener('offline', reportConnectivity);
      reportConnectivity();
      return () => {
        window.removeEventListener('online', reportConnectivity);
        window.removeEventListener('offline', reportConnectivity);
      };
    },
  };
}
