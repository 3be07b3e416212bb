import type { User } from '@/api/types';
import { createMutex } from '@/utils/concurrency';

import type { KeyValueStorage } from '../environment';
import type { QueueEntry } from '../queue/queueEntry';
import { COLLECTIONS, createEmptyUserData, type UserData } from '../userData';
import { isCorruptValueError, readValue, writeValue } from './versionedValue';

interface StoredValues extends UserData {
  queue: QueueEntry[];
  lastSyncAt: string | null;
}

const STORED_NAMES: readonly (keyof StoredValues)[] = [...COLLECTIONS, 'queue', 'lastSyncAt'];

export interface StoredUserState {
  snapshot: UserData;
  queue: QueueEntry[];
  /** False after a failed read. The stored queue may then hold operations that `queue` lacks. */
  isQueueLoaded: boolean;
  lastSyncAt: string | null;
  hasStorageFailure: boolean;
}

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One user's cache and write queue. Android limits a value to 2 MB, hence one key per collection. */
export function createUserStorage(storage: KeyValueStorage, userId: string) {
  const runExclusively = createMutex();
  const getKey = (name: keyof StoredValues) => `user/${userId}/${name}`;
  let isErased = false;

  function read<Name extends keyof StoredValues>(name: Name) {
    return readValue<StoredValues[Name]>(storage, getKey(name));
  }

  /** An unreadable cache is a cache miss, since the server has the data. */
  function readCache<Name extends keyof StoredValues>(name: Name) {
    return read(name).catch(() => null);
  }

  /** A corrupt queue counts as empty, since it would otherwise block every later write. */
  async function readQueue() {
    try {
      return { queue: (await read('queue')) ?? [], isQueueLoaded: true, hasStorageFailure: false };
    } catch (error) {
      return { queue: [], isQueueLoaded: isCorruptValueError(error), hasStorageFailure: true };
    }
  }

  return {
    readAccount: () => readCache('account'),
    readQueue,

    async readState(account: User): Promise<StoredUserState> {
      const entries = await Promise.all(
        COLLECTIONS.map(async (name) => [name, await readCache(name)] as const),
      );
      const cached: Partial<UserData> = Object.fromEntries(entries.filter(([, value]) => value));
      return {
        snapshot: { ...createEmptyUserData(account), ...cached, account },
        lastSyncAt: cached.items ? await readCache('lastSyncAt') : null,
        ...(await readQueue()),
      };
    },

    /** Writes reach the storage in the order of the calls. */
    write<Name extends keyof StoredValues>(name: Name, value: StoredValues[Name]) {
      return runExclusively(async () => {
        if (!isErased) await writeValue(storage, getKey(name), value);
      });
    },

    erase() {
      isErased = true;
      return runExclusively(() => storage.multiRemove(STORED_NAMES.map(getKey)));
    },
  };
}
