import type { ApiClient } from '@/api/client';

import type { WriteQueue } from '../queue/writeQueue';
import type { PhotoCache } from '../sync/photoCache';
import type { Synchronizer } from '../sync/synchronizer';
import type { UserStore } from '../userStore';

export interface ActionContext {
  api: ApiClient;
  store: UserStore;
  queue: WriteQueue;
  synchronizer: Synchronizer;
  photoCache: PhotoCache;
  createId(): string;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

/** The fields of `values` that differ from `current`, or null when there are none. */
export function getChangedFields<Values extends object>(
  current: NoInfer<Values> | null | undefined,
  values: Values,
): Values | null {
  const entries = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== current?.[field as keyof Values],
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Values) : null;
}
