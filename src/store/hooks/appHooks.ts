import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { AppState } from '../appState';
import { useAppStore } from '../StoreProvider';

// These hooks work with or without a signed-in user.

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export const useAppActions = () => useAppStore().actions;
export const useSessionStatus = () => useAppState((state) => state.status);
export const useSignOutReason = () => useAppState((state) => state.signOutReason);
export const usePreferences = () => useAppState((state) => state.preferences);

/** Null until the server has responded once on this device. */
export const useServiceInfo = () => useAppState((state) => state.serviceInfo);

const subscribeToNothing = () => () => {};

/** Null unless a user is signed in. */
export function useOptionalAccount() {
  const store = useAppState((state) =>
    state.status === 'signedIn' ? state.userSession?.store : undefined,
  );
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.getState().view.account ?? null,
  );
}
