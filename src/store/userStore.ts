import { createStore } from 'zustand/vanilla';

import { AppError, type AppErrorCode } from '@/api/appError';
import { createMutex } from '@/utils/concurrency';

import type { QueueEntry } from './queue/queueEntry';
import { applyQueue } from './queue/queueRules';
import { shareStructure } from './shareStructure';
import type { StoredUserState, UserStorage } from './storage/userStorage';
import { COLLECTIONS, type Collection, type UserData } from './userData';

export interface UserState extends StoredUserState {
  /** What screens show: `snapshot`, the server's last known data, with `queue` applied over it. */
  view: UserData;
  isConnected: boolean;
  /** False after a request got no response, until another one gets any. */
  isServerReachable: boolean;
  /** The collections whose latest fetch failed. */
  syncErrors: Partial<Record<Collection, AppErrorCode>>;
  /** Local files by photo id. */
  photoUris: Record<string, string>;
}

export function isOffline(state: UserState): boolean {
  return !state.isConnected || !state.isServerReachable;
}

type QueueUpdate = (queue: QueueEntry[]) => QueueEntry[];

export type UserStore = ReturnType<typeof createUserStore>;

/** The signed-in user's state, kept equal to what `storage` holds. */
export function createUserStore(storage: UserStorage, storedState: StoredUserState) {
  const store = createStore<UserState>(() => ({
    ...storedState,
    view: shareStructure(storedState.snapshot, applyQueue(storedState.snapshot, storedState.queue)),
    isConnected: true,
    isServerReachable: true,
    syncErrors: {},
    photoUris: {},
  }));
  const runQueueUpdate = createMutex();

  function setData(snapshot: UserData, queue: QueueEntry[]) {
    store.setState(({ view }) => ({
      snapshot,
      queue,
      view: shareStructure(view, applyQueue(snapshot, queue)),
    }));
  }

  async function reportFailure(write: Promise<void>) {
    await write.catch(() => store.setState({ hasStorageFailure: true }));
  }

  async function updateSnapshot(update: (snapshot: UserData) => UserData) {
    const { snapshot: previous, queue } = store.getState();
    const snapshot = shareStructure(previous, update(previous));
    if (snapshot === previous) return;
    setData(snapshot, queue);
    const changed = COLLECTIONS.filter((name) => snapshot[name] !== previous[name]);
    await Promise.all(changed.map((name) => reportFailure(storage.write(name, snapshot[name]))));
  }

  async function loadQueue() {
    if (store.getState().isQueueLoaded) return;
    const { queue, ...status } = await storage.readQueue();
    setData(store.getState().snapshot, queue);
    store.setState(status);
  }

  return {
    ...store,
    updateSnapshot,

    /** Reads the stored queue again if reading it failed at launch. */
    retryQueueLoad: () => runQueueUpdate(loadQueue),

    /** Takes effect only once it is stored. Otherwise it rejects with `storage_failed`. */
    commitQueueUpdate(update: QueueUpdate) {
      return runQueueUpdate(async () => {
        await loadQueue();
        // Writing now would overwrite the operations that could not be read.
        if (!store.getState().isQueueLoaded) throw new AppError('storage_failed');
        const queue = update(store.getState().queue);
        await storage.write('queue', queue);
        setData(store.getState().snapshot, queue);
      });
    },

    /** Records the server's response, also when the storage fails: a replay is harmless. */
    recordQueueUpdate(update: QueueUpdate) {
      return runQueueUpdate(async () => {
        const queue = update(store.getState().queue);
        await reportFailure(storage.write('queue', queue));
        setData(store.getState().snapshot, queue);
      });
    },

    recordSync() {
      const lastSyncAt = new Date().toISOString();
      store.setState({ lastSyncAt });
      return reportFailure(storage.write('lastSyncAt', lastSyncAt));
    },
  };
}
