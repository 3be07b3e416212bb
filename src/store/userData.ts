import type { Flight, Item, Message, ScanPage, TrackerState, User } from '@/api/types';

export interface Conversation {
  /** The scan's `lastMessageAt` when `messages` were fetched. A difference means new messages. */
  lastMessageAt: string | null;
  messages: Message[];
}

/** One user's data. Each key is a collection, which is fetched and cached as a whole. */
export interface UserData {
  account: User;
  items: Item[];
  /** The newest page, followed by the older scans that are unread or open on screen. */
  scans: ScanPage;
  conversations: Record<string, Conversation>;
  flights: Flight[];
  tracker: TrackerState;
}

export type Collection = keyof UserData;

export const COLLECTIONS: readonly Collection[] = [
  'account',
  'items',
  'scans',
  'conversations',
  'flights',
  'tracker',
];

export function createEmptyUserData(account: User): UserData {
  return {
    account,
    items: [],
    scans: { scans: [], nextCursor: null },
    conversations: {},
    flights: [],
    tracker: { tracker: null, assignments: [] },
  };
}

export function replaceById<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  update: (entity: Entity) => Entity,
): Entity[] {
  return entities.map((entity) => (entity.id === id ? update(entity) : entity));
}

export function containsId(entities: readonly { id: string }[], id: string): boolean {
  return entities.some((entity) => entity.id === id);
}

/** Keeps the first entity with each id. */
export function removeDuplicateIds<Entity extends { id: string }>(entities: Entity[]): Entity[] {
  const seenIds = new Set<string>();
  return entities.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

export function replaceItem(
  data: UserData,
  itemId: string,
  update: (item: Item) => Item,
): UserData {
  return { ...data, items: replaceById(data.items, itemId, update) };
}
