import { getAccount } from '@/api/account';
import { ignoreNotFound, type ApiClient } from '@/api/client';
import { listFlights } from '@/api/flights';
import { listItems } from '@/api/items';
import { getScan, listMessages, listScans, MAX_SCAN_PAGE_SIZE } from '@/api/scans';
import { getTracker } from '@/api/tracker';
import type { Scan } from '@/api/types';

import { containsId, removeDuplicateIds, type Collection, type UserData } from '../userData';

const CACHED_CONVERSATION_COUNT = 30;

interface FetchContext {
  api: ApiClient;
  snapshot: UserData;
  /** The scans that are open on screen. */
  watchedScanIds: string[];
}

export const collectionFetchers: {
  [Name in Collection]: (context: FetchContext) => Promise<UserData[Name]>;
} = {
  account: ({ api }) => getAccount(api),
  items: ({ api }) => listItems(api),
  scans: fetchScans,
  conversations: fetchConversations,
  flights: ({ api }) => listFlights(api),
  tracker: ({ api }) => getTracker(api),
};

async function fetchScans({ api, watchedScanIds }: FetchContext): Promise<UserData['scans']> {
  const page = await listScans(api, { limit: MAX_SCAN_PAGE_SIZE });
  if (!page.nextCursor) return page;

  const missingIds = watchedScanIds.filter((id) => !containsId(page.scans, id));
  const [unread, ...watched] = await Promise.all([
    listScans(api, { hasUnread: true, limit: MAX_SCAN_PAGE_SIZE }),
    ...missingIds.map((id) => getScan(api, id)),
  ]);
  const scans = [...page.scans, ...unread.scans, ...watched.filter((scan) => scan !== null)];
  return { ...page, scans: removeDuplicateIds(scans) };
}

/** Fetches only the conversations that changed since they were cached. */
async function fetchConversations({
  api,
  snapshot,
  watchedScanIds,
}: FetchContext): Promise<UserData['conversations']> {
  const scans = selectConversationScans(snapshot.scans.scans, watchedScanIds);
  const entries = await Promise.all(
    scans.map(async ({ id, lastMessageAt }) => {
      const cached = snapshot.conversations[id];
      if (cached?.lastMessageAt === lastMessageAt) return [id, cached] as const;
      const messages = await ignoreNotFound(listMessages(api, id));
      return [id, { lastMessageAt, messages: messages ?? [] }] as const;
    }),
  );
  // A reply that was just acknowledged can be the first message, before the scan reports it.
  const firstReplies = Object.entries(snapshot.conversations).filter(
    ([id, { lastMessageAt }]) => lastMessageAt === null && containsId(snapshot.scans.scans, id),
  );
  return Object.fromEntries([...firstReplies, ...entries]);
}

/** The watched conversations, then the unread ones, then the most recent. */
function selectConversationScans(scans: Scan[], watchedScanIds: string[]): Scan[] {
  const recent = scans
    .filter((scan) => scan.lastMessageAt !== null)
    .sort((a, b) => Date.parse(b.lastMessageAt ?? b.at) - Date.parse(a.lastMessageAt ?? a.at));
  return removeDuplicateIds([
    ...recent.filter(({ id }) => watchedScanIds.includes(id)),
    ...recent.filter(({ unreadCount }) => unreadCount > 0),
    ...recent,
  ]).slice(0, CACHED_CONVERSATION_COUNT);
}
