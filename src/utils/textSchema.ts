import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCharacters } from './countCharacters';

/** Trimmed text of at most `limit` characters, counted as the server counts them. */
export function createTextSchema(t: TFunction, limit: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= limit, {
      error: ({ input }) =>
        t('items.tooLong', { limit, characterCount: countCharacters(String(input)) }),
    });
}

/** Like `createTextSchema`, but blank text yields null. */
export function createOptionalTextSchema(t: TFunction, limit: number) {
  return createTextSchema(t, limit).transform((text) => text || null);
}
