import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNativeNetwork(): Network {
  // The default reachability probe polls a third-party host on the user's data plan.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchConnectivity: listener =>
      // `isConnected` is null while unknown, when requests are still worth trying.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
