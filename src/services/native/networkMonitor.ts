import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // From its first use on iOS, netinfo polls a Google URL unless this precedes it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => {
      // `fetch` returns a cached state, which iOS does not update in the background.
      const { isConnected } = await NetInfo.refresh();
      return isConnected === true;
    },
    subscribeToReconnect: (listener) => {
      // netinfo also reports the initial state and changes of connection details.
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        const isReconnect = wasOffline && isConnected === true;
        wasOffline = isConnected !== true;
        if (isReconnect) {
          listener();
        }
      });
    },
  };
}
