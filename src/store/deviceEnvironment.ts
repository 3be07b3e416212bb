import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { Adapters, AppConfiguration } from '@/services/adapters';

import type { StoreEnvironment } from './environment';

export function createDeviceEnvironment(
  adapters: Adapters,
  { apiUrl }: AppConfiguration,
): StoreEnvironment {
  return {
    ...adapters,
    apiUrl,
    storage: AsyncStorage,
    createId: randomUUID,
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') handler();
      });
      return () => subscription.remove();
    },
  };
}
