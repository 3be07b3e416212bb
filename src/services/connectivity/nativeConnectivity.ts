import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. The app's own requests already show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that a write is attempted.
    onChange: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
