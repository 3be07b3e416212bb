import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. The app's own requests already show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change in the background, and a stale "offline" would hold the queue.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });
  return {
    // An unknown state counts as connected, so that a write is attempted.
    onChange: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
