import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The reachability probe polls a Google host, which is third-party traffic.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // refresh, unlike fetch, does not return a state cached before the app was suspended.
  return { isOffline: async () => (await NetInfo.refresh()).isConnected === false };
}
