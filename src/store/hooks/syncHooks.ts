import { useCallback, useState } from 'react';

import { isPending, isRejected } from '../queue/queueEntry';
import { affectsKey } from '../queue/queueRules';
import { isOffline } from '../userStore';
import { useActions, useUserState } from './userHooks';

export function useSyncStatus() {
  return useUserState((state) => {
    const { lastSyncAt, queue, syncErrors, hasStorageFailure } = state;
    const syncError = Object.values(syncErrors).find(Boolean) ?? null;
    return {
      isOffline: isOffline(state),
      lastSyncAt,
      /** Nothing is cached yet, and the first fetch is in flight. */
      isFirstLoad: lastSyncAt === null && syncError === null,
      /** Nothing is cached yet, and the first fetch failed. */
      loadError: lastSyncAt === null ? syncError : null,
      /** The latest fetch failed, with or without a cache. */
      syncError,
      pendingCount: queue.filter(isPending).length,
      hasStorageFailure,
    };
  });
}

export const useIsOffline = () => useUserState(isOffline);

/** True while a pending operation changes `key`, such as `tracker` or `items/{id}/tag`. */
export function useIsPending(key: string): boolean {
  return useUserState(({ queue }) =>
    queue.some((entry) => isPending(entry) && affectsKey(entry.operation, key)),
  );
}

/** The operations that the server rejected, optionally only those that change `key`. */
export function useRejectedOperations(key?: string) {
  return useUserState(({ queue }) =>
    queue.filter(isRejected).filter(({ operation }) => !key || affectsKey(operation, key)),
  );
}

/** The props of a `RefreshControl`. `task` runs beside the refresh and must not reject. */
export function usePullToRefresh(task?: () => Promise<void>) {
  const { refresh } = useActions();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await Promise.all([refresh(), task?.()]);
    setRefreshing(false);
  }, [refresh, task]);

  return { refreshing, onRefresh };
}
