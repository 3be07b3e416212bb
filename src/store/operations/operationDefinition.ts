import type { ApiClient } from '@/api/client';

import type { Collection, UserData } from '../userData';

export interface SendContext {
  api: ApiClient;
  readPhoto(photoId: string): Promise<Blob | null>;
}

/**
 * One kind of write. To add one, put a definition in the file of its resource, then call
 * `queue.enqueue({ type, payload })` from an action in `../actions/`. Ordering, retries, storage
 * and pending marks follow from the definition.
 *
 * The payload is stored as JSON and can be sent more than once, so it carries its own ids and
 * timestamps.
 *
 * Keys are paths such as `items/{id}/name`, and a key covers every key below it. Operations with
 * overlapping keys are sent in order; all others are independent.
 */
export interface OperationDefinition<Payload> {
  /** What it overwrites. A later operation that covers all of these corrects its rejection. */
  getTargetKeys(payload: Payload): string[];
  /** What else it must stay in order with. */
  getRelatedKeys?(payload: Payload): string[];
  /** Predicts the server's result. Must be idempotent: `data` may already contain the write. */
  apply(data: UserData, payload: Payload): UserData;
  send(context: SendContext, payload: Payload): Promise<unknown>;
  /** The collections that it can change. They are fetched again after it is sent. */
  collections: Collection[];
  /** A rejected creation stays visible and blocks the operations on what it creates. */
  isCreation?: boolean;
  /** Uploads go one at a time, so that they do not all time out on a slow connection. */
  isUpload?: boolean;
}

export function defineOperation<Payload>(definition: OperationDefinition<Payload>) {
  return definition;
}

export function getFieldKeys(parentKey: string, patch: object): string[] {
  return Object.keys(patch).map((field) => `${parentKey}/${field}`);
}
