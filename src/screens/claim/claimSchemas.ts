import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_FILE_REFERENCE_LENGTH, parseFileReference } from '@/utils/fileReference';
import {
  createOptionalSchema,
  createOptionalTextSchema,
  createParsedSchema,
} from '@/utils/textSchema';

const MAX_BRAND_LENGTH = 60;
const MAX_CONTENTS_LENGTH = 500;

/** `returnedOn` is the claim's recorded return date, which the arrival date must not follow. */
export function createClaimSchema(t: TFunction, returnedOn: string | null) {
  return z
    .object({
      flightId: z.string().nullable(),
      arrivalDate: z
        .string()
        .refine((date) => !returnedOn || date <= returnedOn, t('claim.form.arrivalAfterReturn')),
      fileReference: createOptionalSchema(
        createParsedSchema(
          parseFileReference,
          t('claim.form.tooLong', { limit: MAX_FILE_REFERENCE_LENGTH }),
        ),
      ),
      reportedOn: z.string().nullable(),
    })
    .refine(({ arrivalDate, reportedOn }) => !reportedOn || reportedOn >= arrivalDate, {
      path: ['reportedOn'],
      error: t('claim.form.reportBeforeArrival'),
    });
}

export function createDescriptionSchema(t: TFunction) {
  return z.object({
    brand: createOptionalTextSchema(t, MAX_BRAND_LENGTH),
    contents: createOptionalTextSchema(t, MAX_CONTENTS_LENGTH),
  });
}
