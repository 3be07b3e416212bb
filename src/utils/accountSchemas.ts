import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCharacters } from './countCharacters';
import { parseEmail } from './email';
import { parsePhone } from './phone';
import { createOptionalSchema, createParsedSchema, createTextSchema } from './textSchema';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
const MAX_DISPLAY_NAME_LENGTH = 60;

/** Accepts the spaces and dashes that come with a code copied from an email. */
function parseVerificationCode(input: string): string | null {
  const code = input.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? code : null;
}

/** The rules of each account field. Every form builds its schema from these. */
export function createFieldSchemas(t: TFunction) {
  return {
    email: z
      .string()
      .trim()
      .min(1, t('auth.validation.emailRequired'))
      .pipe(createParsedSchema(parseEmail, t('auth.validation.emailInvalid'))),
    currentPassword: z.string().min(1, t('auth.validation.passwordRequired')),
    newPassword: z
      .string()
      .refine(
        (password) => countCharacters(password) >= PASSWORD_LENGTH.min,
        t('auth.validation.passwordTooShort', PASSWORD_LENGTH),
      )
      .refine(
        (password) => countCharacters(password) <= PASSWORD_LENGTH.max,
        t('auth.validation.passwordTooLong', PASSWORD_LENGTH),
      ),
    code: createParsedSchema(parseVerificationCode, t('auth.validation.codeInvalid')),
  };
}

/** `regionCode` is the device's region, for a phone number typed without its country code. */
export function createProfileSchema(t: TFunction, regionCode: string | null | undefined) {
  return z
    .object({
      displayName: createTextSchema(t, MAX_DISPLAY_NAME_LENGTH).min(
        1,
        t('auth.validation.nameRequired'),
      ),
      phone: createOptionalSchema(
        createParsedSchema(
          (input) => parsePhone(input, regionCode),
          t('auth.validation.phoneInvalid'),
        ),
      ),
      email: createOptionalSchema(createFieldSchemas(t).email),
      sharePhone: z.boolean(),
      shareEmail: z.boolean(),
    })
    .refine(({ phone, sharePhone }) => !sharePhone || phone !== null, {
      path: ['phone'],
      error: t('auth.validation.sharedPhoneRequired'),
    })
    .refine(({ email, shareEmail }) => !shareEmail || email !== null, {
      path: ['email'],
      error: t('auth.validation.sharedEmailRequired'),
    });
}

export type Profile = z.output<ReturnType<typeof createProfileSchema>>;
