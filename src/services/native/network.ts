import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

// The default reachability probe polls a third-party host on the user's data plan.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watchConnectivity: listener =>
    // `isConnected` is null while unknown, when requests are still worth trying.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
