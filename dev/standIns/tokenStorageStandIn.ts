import type { TokenStorage } from '@/services/session/tokenStorage';

/** Keeps tokens unencrypted in `storage`, apart from the app's other keys. */
export function createTokenStorageStandIn(storage: TokenStorage): TokenStorage {
  return {
    getItem: (key) => storage.getItem(`keychain.${key}`),
    setItem: (key, value) => storage.setItem(`keychain.${key}`, value),
    removeItem: (key) => storage.removeItem(`keychain.${key}`),
  };
}
