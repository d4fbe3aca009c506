import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkAdapter } from '../types';

export function createNetworkAdapter(): NetworkAdapter {
  // On iOS the reachability probe polls a Google server. Only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS reports no change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            void NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
