import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Adapters, AppConfiguration } from '@/services/adapters';
import { subscribeToForeground } from '@/utils/foreground';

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
    onForeground: subscribeToForeground,
  };
}
