import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/services/types';

/** `isConnected` is null while unknown. `isInternetReachable` needs the disabled probe on iOS. */
function isOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
