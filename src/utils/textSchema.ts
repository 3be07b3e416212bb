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
        t('common.tooLong', { limit, characterCount: countCharacters(String(input)) }),
    });
}

/** Like `createTextSchema`, but blank text yields null. */
export function createOptionalTextSchema(t: TFunction, limit: number) {
  return createTextSchema(t, limit).transform((text) => text || null);
}

/** Yields the result of `parseInput`, or fails with `message` when that result is null. */
export function createParsedSchema(parseInput: (input: string) => string | null, message: string) {
  return z
    .string()
    .transform(parseInput)
    .pipe(z.string({ error: message }));
}

/** Yields null for a blank input, and validates any other input with `schema`. */
export function createOptionalSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((input) => input.trim() || null)
    .pipe(schema.nullable());
}
