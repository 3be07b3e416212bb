import { useEffect, useMemo, useState } from 'react';

import type { Message } from '@/api/types';

import type { Rejection } from '../queue/queueEntry';
import { removeDuplicateIds } from '../userData';
import { useUserSession, useUserState } from './userHooks';

export function useUnreadCount(): number {
  return useUserState(({ view }) =>
    view.scans.scans.reduce((count, scan) => count + scan.unreadCount, 0),
  );
}

/**
 * One scan of any age, kept current together with its messages. When `scan` is undefined and
 * `isLoading` is false, `error` says why the fetch failed, or is null for a deleted scan.
 */
export function useScan(scanId: string) {
  const { watchScan } = useUserSession();
  const scan = useUserState(({ view }) => view.scans.scans.find(({ id }) => id === scanId));
  const error = useUserState(
    ({ syncErrors }) => syncErrors.scans ?? syncErrors.conversations ?? null,
  );
  const [fetchedScanId, setFetchedScanId] = useState<string | null>(null);

  useEffect(() => {
    const { fetched, unwatch } = watchScan(scanId);
    void fetched.then(() => setFetchedScanId(scanId));
    return unwatch;
  }, [scanId, watchScan]);

  return { scan, isLoading: fetchedScanId !== scanId, error };
}

export interface ConversationMessage extends Message {
  /** Set until the server has accepted the message. It is pending while `rejection` is null. */
  queueEntry: { id: string; rejection: Rejection | null } | null;
}

/** The messages on this device, oldest first. `useScan` on the same screen fetches them. */
export function useMessages(scanId: string): ConversationMessage[] {
  const delivered = useUserState(({ snapshot }) => snapshot.conversations[scanId]?.messages ?? []);
  const queue = useUserState((state) => state.queue);

  return useMemo(() => {
    const queued = queue.flatMap(({ id, operation, rejection }) =>
      operation.type === 'sendMessage' && operation.payload.message.scanId === scanId
        ? [{ ...operation.payload.message, queueEntry: { id, rejection } }]
        : [],
    );
    return removeDuplicateIds<ConversationMessage>([
      ...delivered.map((message) => ({ ...message, queueEntry: null })),
      ...queued,
    ]);
  }, [delivered, queue, scanId]);
}
