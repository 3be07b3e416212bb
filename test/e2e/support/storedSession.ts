import type { AuthSession } from '@/api/types';
import type { StoreEnvironment } from '@/store/environment';
import { createSessionTokens } from '@/store/session/sessionTokens';
import { createUserStorage } from '@/store/storage/userStorage';

import { createTokenStorageStandIn } from '../../../dev/standIns/tokenStorageStandIn';
import { createMemoryStorage } from '../../fakes/memoryStorage';

/** The localStorage entries of a signed-in app, written by the app's own storage code. */
export async function getSessionStorageEntries({ token, user }: AuthSession) {
  const storage = createMemoryStorage();
  const tokenStorage = createTokenStorageStandIn(storage);
  const tokens = createSessionTokens({ tokenStorage } as StoreEnvironment);

  await createUserStorage(storage, user.id).write('account', user);
  await tokens.replaceCurrentSession({ userId: user.id, token, isExpired: false });
  return Object.fromEntries(storage.values);
}
