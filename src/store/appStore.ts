import { createStore } from 'zustand/vanilla';

import { getServiceInfo } from '@/api/auth';
import { createApiClient } from '@/api/client';
import type { ServiceInfo } from '@/api/types';
import type { Unsubscribe } from '@/services/subscription';
import { coalesceCalls } from '@/utils/concurrency';

import { createPreferenceActions, updatePreferences } from './actions/preferenceActions';
import { createSessionActions } from './actions/sessionActions';
import { INITIAL_APP_STATE, type AppState, type Preferences } from './appState';
import type { StoreEnvironment } from './environment';
import { createSessionManager } from './session/sessionManager';
import type { UserSession } from './session/userSession';
import { shareStructure } from './shareStructure';
import { readValue, writeValue } from './storage/versionedValue';

const PERSISTED_NAMES = ['preferences', 'serviceInfo'] as const;

export type AppStore = ReturnType<typeof createAppStore>;

/** The state that exists with or without a signed-in user. It does nothing until `start`. */
export function createAppStore(environment: StoreEnvironment) {
  const { storage, crashReporter } = environment;
  const store = createStore<AppState>(() => INITIAL_APP_STATE);
  const api = createApiClient(environment);
  const sessionManager = createSessionManager(store, environment);
  let subscriptions: Unsubscribe[] = [];

  const refreshServiceInfo = coalesceCalls(async () => {
    const serviceInfo = await getServiceInfo(api).catch(() => null);
    if (serviceInfo)
      store.setState((state) => ({ serviceInfo: shareStructure(state.serviceInfo, serviceInfo) }));
  });

  function syncDeviceState() {
    void refreshServiceInfo();
    void sessionManager.revokeEndedSessions();
  }

  function mirrorAccountLanguage({ store: userStore }: UserSession) {
    const copyLanguage = () => {
      const { language } = userStore.getState().view.account;
      if (language !== store.getState().preferences.language)
        updatePreferences(store, { language });
    };
    copyLanguage();
    userStore.subscribe((state, previous) => {
      if (state.view.account !== previous.view.account) copyLanguage();
    });
  }

  store.subscribe((state, previous) => {
    for (const name of PERSISTED_NAMES.filter((name) => state[name] !== previous[name])) {
      writeValue(storage, name, store.getState()[name]).catch(crashReporter.recordError);
    }
    if (state.userSession && state.userSession !== previous.userSession) {
      mirrorAccountLanguage(state.userSession);
      void refreshServiceInfo();
    }
  });

  async function restoreDeviceState() {
    const [preferences, serviceInfo] = await Promise.all([
      readValue<Preferences>(storage, 'preferences').catch(() => null),
      readValue<ServiceInfo>(storage, 'serviceInfo').catch(() => null),
    ]);
    store.setState((state) => ({
      preferences: { ...state.preferences, ...preferences },
      serviceInfo: state.serviceInfo ?? serviceInfo,
    }));
  }

  return {
    ...store,
    actions: {
      ...createSessionActions(store, api, sessionManager),
      ...createPreferenceActions(store),
    },

    /** Resolves once the cache is readable. It never waits for the network. */
    async start() {
      subscriptions = [
        environment.connectivity.onChange((isConnected) => isConnected && syncDeviceState()),
        environment.onForeground(syncDeviceState),
      ];
      await sessionManager.restoreSession(restoreDeviceState());
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return sessionManager.stop();
    },
  };
}
