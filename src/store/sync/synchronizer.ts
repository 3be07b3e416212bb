import { getErrorCode, type AppErrorCode } from '@/api/appError';
import type { ApiClient } from '@/api/client';
import { coalesceCalls } from '@/utils/concurrency';

import { getBackoffDelayMs } from '../backoff';
import { COLLECTIONS, type Collection } from '../userData';
import type { UserStore } from '../userStore';
import { collectionFetchers } from './collectionFetchers';

export type Synchronizer = ReturnType<typeof createSynchronizer>;

/** Keeps the snapshot current. Its promises never reject: failures go to `syncErrors`. */
export function createSynchronizer(store: UserStore, api: ApiClient, signal: AbortSignal) {
  const watchedScanIds: string[] = [];
  const staleCollections = new Set<Collection>();
  const fetchedCollections = new Set<Collection>();
  const fetchers = new Map(
    COLLECTIONS.map((name) => [name, coalesceCalls(() => fetchCollection(name))]),
  );
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function fetchCollections(names: readonly Collection[]) {
    await Promise.all(names.map((name) => fetchers.get(name)?.()));
  }

  async function fetchCollection(name: Collection) {
    const { snapshot, isConnected } = store.getState();
    if (signal.aborted) return;
    if (!isConnected) return setSyncError(name, 'network');

    staleCollections.delete(name);
    try {
      const value = await collectionFetchers[name]({ api, snapshot, watchedScanIds });
      if (signal.aborted) return;
      if (staleCollections.has(name)) return await fetchCollection(name);
      await store.updateSnapshot((current) => ({ ...current, [name]: value }));
    } catch (error) {
      setSyncError(name, getErrorCode(error));
      return scheduleRetry();
    }
    if (name === 'scans') await fetchCollections(['conversations']);
    await recordSuccess(name);
  }

  async function recordSuccess(name: Collection) {
    fetchedCollections.add(name);
    setSyncError(name, undefined);
    if (getFailedCollections().length > 0 || fetchedCollections.size < COLLECTIONS.length) return;
    failureCount = 0;
    await store.recordSync();
  }

  function setSyncError(name: Collection, code: AppErrorCode | undefined) {
    store.setState(({ syncErrors }) => ({ syncErrors: { ...syncErrors, [name]: code } }));
  }

  function getFailedCollections() {
    return COLLECTIONS.filter((name) => store.getState().syncErrors[name]);
  }

  function scheduleRetry() {
    if (signal.aborted || retryTimer) return;
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void fetchCollections(getFailedCollections());
    }, getBackoffDelayMs(failureCount));
  }

  // Any request can find the server unreachable. Retrying one fetch detects its return.
  store.subscribe((state, previous) => {
    if (previous.isServerReachable && !state.isServerReachable) void fetchCollections(['account']);
  });
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  return {
    fetchCollections,

    /** A response requested before an acknowledged write may lack that write. */
    discardResponsesInFlight(names: readonly Collection[]) {
      names.forEach((name) => staleCollections.add(name));
    },

    /** Keeps a scan of any age and its messages in the snapshot, until `unwatch` is called. */
    watchScan(scanId: string) {
      watchedScanIds.push(scanId);
      return {
        fetched: fetchCollections(['scans']),
        unwatch: () => void watchedScanIds.splice(watchedScanIds.indexOf(scanId), 1),
      };
    },
  };
}
