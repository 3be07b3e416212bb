import { parseISO } from 'date-fns/parseISO';

import type { Claim, Item } from '@/api/types';
import { useScanQuery, useSyncStatus } from '@/store';

/** Loads every scan of `item` since it was due or reported lost, whichever came first. */
export function useClaimScans(item: Item, claim: Claim) {
  const arrivalDayStart = parseISO(claim.arrivalDate).getTime();
  const lossTime = item.lostAt ? Date.parse(item.lostAt) : Infinity;
  const scansSince = new Date(Math.min(arrivalDayStart, lossTime)).toISOString();
  const query = useScanQuery({ itemId: item.id, createdAfter: scansSince }, Infinity);
  const { isOffline, syncError } = useSyncStatus();

  // Without the server, the newest scans can be missing as well as the oldest.
  const isPartial = isOffline || syncError !== null || query.error !== null;
  return {
    scansSince,
    scanTimes: query.scans.map(({ at }) => at).reverse(),
    isPartial,
    isLoading: query.hasMore && !isPartial,
  };
}

export type ClaimScans = ReturnType<typeof useClaimScans>;
