import { z } from 'zod';

import { AppError, toAppError } from '@/api/appError';

import type { KeyValueStorage } from '../environment';

/** A release that changes a stored shape increments this and upgrades older values on read. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

type Storage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

/** Resolves with null when `key` is absent. Rejects with `storage_failed` when it is unreadable. */
export async function readValue<Value>(storage: Storage, key: string): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : (envelopeSchema.parse(JSON.parse(json)).value as Value);
  } catch (cause) {
    throw new AppError('storage_failed', { cause });
  }
}

/** True when `readValue` read the value but could not parse it, so reading again cannot help. */
export function isCorruptValueError(error: unknown): boolean {
  const { cause } = toAppError(error);
  return cause instanceof SyntaxError || cause instanceof z.ZodError;
}

export async function writeValue(storage: Storage, key: string, value: unknown): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  } catch (cause) {
    throw new AppError('storage_failed', { cause });
  }
}
