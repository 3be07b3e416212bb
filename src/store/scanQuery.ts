import { createStore } from 'zustand/vanilla';

import { getErrorCode, type AppErrorCode } from '@/api/appError';
import type { ApiClient } from '@/api/client';
import { listScans, MAX_SCAN_PAGE_SIZE, type ScanFilter } from '@/api/scans';
import type { Scan, ScanPage } from '@/api/types';

import { removeDuplicateIds, type UserData } from './userData';
import type { UserStore } from './userStore';

interface ScanQueryState {
  /** Everything fetched so far, or null while the query has only used the cache. */
  page: ScanPage | null;
  isLoading: boolean;
  error: AppErrorCode | null;
}

/** Pages through the scans that match `filter`, starting where the cache ends. */
export function createScanQuery(api: ApiClient, userStore: UserStore, filter: ScanFilter) {
  const store = createStore<ScanQueryState>(() => ({ page: null, isLoading: false, error: null }));

  async function loadMore() {
    const { page, isLoading } = store.getState();
    // Copying the cached scans avoids a gap when new scans later push them out of the cache.
    const { scans, nextCursor } = page ?? getCachedPage(userStore.getState().view.scans, filter);
    if (isLoading || !nextCursor) return;

    store.setState({ isLoading: true, error: null });
    try {
      const next = await listScans(api, {
        ...filter,
        cursor: nextCursor,
        limit: MAX_SCAN_PAGE_SIZE,
      });
      store.setState({ isLoading: false, page: { ...next, scans: [...next.scans, ...scans] } });
    } catch (error) {
      store.setState({ isLoading: false, error: getErrorCode(error) });
    }
  }

  return { ...store, loadMore };
}

/** The cache, which has the latest changes, merged with the fetched `page`. Newest first. */
export function mergeScans(
  { items, scans: cache }: Pick<UserData, 'items' | 'scans'>,
  page: ScanPage | null,
  filter: ScanFilter,
) {
  const cachedPage = getCachedPage(cache, filter);
  const itemIds = new Set(items.map(({ id }) => id));
  const scans = removeDuplicateIds([...cachedPage.scans, ...(page?.scans ?? [])])
    .filter(({ itemId }) => itemIds.has(itemId))
    .map((scan) => ({ scan, time: Date.parse(scan.at) }))
    .sort((a, b) => b.time - a.time)
    .map(({ scan }) => scan);
  return { scans, hasMore: (page ?? cachedPage).nextCursor !== null };
}

function getCachedPage({ scans, nextCursor }: ScanPage, filter: ScanFilter): ScanPage {
  const oldestInPage = scans[MAX_SCAN_PAGE_SIZE - 1];
  const coversDateRange = oldestInPage !== undefined && !isInDateRange(oldestInPage, filter);
  return {
    scans: scans.filter((scan) => matchesFilter(scan, filter)),
    nextCursor: coversDateRange ? null : nextCursor,
  };
}

function matchesFilter(scan: Scan, filter: ScanFilter): boolean {
  const { itemId = scan.itemId, hasLocation = scan.lat !== null } = filter;
  return (
    scan.itemId === itemId && hasLocation === (scan.lat !== null) && isInDateRange(scan, filter)
  );
}

function isInDateRange({ at }: Scan, { createdAfter }: ScanFilter): boolean {
  return createdAfter === undefined || Date.parse(at) > Date.parse(createdAfter);
}
