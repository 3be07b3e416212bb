import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ScanFilter } from '@/api/scans';

import { createScanQuery, mergeScans } from '../scanQuery';
import { useItems, useUserSession, useUserState } from './userHooks';

/**
 * The scans that match `filter`, newest first: cached ones at once, and older ones from the server
 * until there are `minimumCount` or on `loadMore`. Offline, `hasMore` says that some are missing.
 * `createdAfter` must stay the same between renders.
 */
export function useScanQuery(
  { itemId, createdAfter, hasLocation }: ScanFilter = {},
  minimumCount = 30,
) {
  const { api, store } = useUserSession();
  const filter = useMemo(
    () => ({ itemId, createdAfter, hasLocation }),
    [itemId, createdAfter, hasLocation],
  );
  const query = useMemo(() => createScanQuery(api, store, filter), [api, store, filter]);
  const { page, isLoading, error } = useStore(query);

  const items = useItems();
  const cache = useUserState(({ view }) => view.scans);
  const { scans, hasMore } = useMemo(
    () => mergeScans({ items, scans: cache }, page, filter),
    [items, cache, page, filter],
  );

  // Not `isOffline`: this query's own failure changes that, and would retry it without a delay.
  const isConnected = useUserState((state) => state.isConnected);
  const shouldLoad = hasMore && isConnected && scans.length < minimumCount;
  useEffect(() => {
    if (shouldLoad) void query.loadMore();
  }, [shouldLoad, query, page]);

  return { scans, hasMore, isLoadingMore: isLoading, error, loadMore: query.loadMore };
}
