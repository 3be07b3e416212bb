import type { AppErrorCode } from '@/api/appError';

import type { Operation } from '../operations';

export interface Rejection {
  code: AppErrorCode;
  field?: string;
}

/** An operation that the server has not accepted: pending while `rejection` is null. */
export interface QueueEntry {
  id: string;
  operation: Operation;
  rejection: Rejection | null;
}

export interface RejectedEntry extends QueueEntry {
  rejection: Rejection;
}

export function isPending(entry: QueueEntry): boolean {
  return entry.rejection === null;
}

export function isRejected(entry: QueueEntry): entry is RejectedEntry {
  return entry.rejection !== null;
}
