import type { AuthSession } from '@/api/types';
import type { StoreEnvironment } from '@/store/environment';
import { createSessionTokens } from '@/store/session/sessionTokens';
import { createUserStorage } from '@/store/storage/userStorage';

import { createTokenStorageStandIn } from '../../../dev/standIns/tokenStorageStandIn';

/** The localStorage entries of a signed-in app, written by the app's own storage code. */
export async function getSessionStorageEntries({ token, user }: AuthSession) {
  const entries = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
  };
  const tokenStorage = createTokenStorageStandIn(storage);
  const tokens = createSessionTokens({ tokenStorage } as StoreEnvironment);

  await createUserStorage(storage, user.id).write('account', user);
  await tokens.replaceCurrentSession({ userId: user.id, token, isExpired: false });
  return Object.fromEntries(entries);
}
