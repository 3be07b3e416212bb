import type { Item } from '@/api/types';

import { parseTagUrl } from './tagCode';

/** What the tag screens show of an item, which may not be saved yet. */
export type ItemSummary = Pick<Item, 'name' | 'type' | 'colour' | 'photoId'>;

/** A tag that the owner scanned or typed. */
export interface IdentifiedTag {
  tagCode: string;
  /** Set when the tag's URL has another origin than this service. */
  foreignUrl?: { host: string; isWritable: boolean };
}

/** What the item form does about the tag once the item is saved. */
export type TagChoice = IdentifiedTag | 'makeOwnTag';

/** Returns null when `url` does not end in a tag code. */
export function identifyTag(
  { url, isWritable }: { url: string; isWritable: boolean },
  publicUrl: string | undefined,
): IdentifiedTag | null {
  const tagUrl = parseTagUrl(url);
  if (!tagUrl) return null;
  const { tagCode, origin } = tagUrl;
  if (!publicUrl || origin === new URL(publicUrl).origin) return { tagCode };
  return { tagCode, foreignUrl: { host: new URL(origin).host, isWritable } };
}

/** `url` as people read and type it, without its scheme. */
export function formatShortAddress(url: string): string {
  return url.replace(/^https?:\/\//i, '');
}
