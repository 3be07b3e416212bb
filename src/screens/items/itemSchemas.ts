import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Item, ItemColour, ItemType } from '@/api/types';
import { parseReceiptNumber } from '@/utils/receiptNumber';
import {
  createOptionalSchema,
  createOptionalTextSchema,
  createParsedSchema,
  createTextSchema,
} from '@/utils/textSchema';

const MAX_NAME_LENGTH = 60;
const MAX_LOCATION_LENGTH = 120;
const MAX_NOTE_LENGTH = 300;

/** The `photo` value for the item's current photo. Any other string is a picked file's URI. */
export const SAVED_PHOTO = 'saved';

export function createItemSchema(t: TFunction) {
  return z.object({
    type: z.custom<ItemType>(),
    name: createTextSchema(t, MAX_NAME_LENGTH).min(1, t('items.form.nameRequired')),
    colour: z.custom<ItemColour | null>(),
    photo: z.string().nullable(),
    receiptNumber: createOptionalSchema(
      createParsedSchema(parseReceiptNumber, t('items.form.receiptNumberInvalid')),
    ),
  });
}

export type ItemFormValues = z.input<ReturnType<typeof createItemSchema>>;
export type ValidItemValues = z.output<ReturnType<typeof createItemSchema>>;

export function getItemFormValues(item: Item | undefined): ItemFormValues {
  return {
    type: item?.type ?? 'suitcase',
    name: item?.name ?? '',
    colour: item?.colour ?? null,
    photo: item?.photoId ? SAVED_PHOTO : null,
    receiptNumber: item?.receiptNumber ?? '',
  };
}

export function createLossDetailsSchema(t: TFunction) {
  return z.object({
    lastKnownLocation: createOptionalTextSchema(t, MAX_LOCATION_LENGTH),
    lostNote: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
  });
}

/** The fields that the user changed, so that a save keeps edits made on another phone. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}
