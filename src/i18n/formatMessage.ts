import type { TFunction } from 'i18next';

import type { Message } from '@/api/types';

/** A message on one line: its preset in the owner's language, then its text. */
export function formatMessage(t: TFunction, { preset, text }: Pick<Message, 'preset' | 'text'>) {
  return [preset && t(`common.messagePresets.${preset}`), text].filter(Boolean).join(' · ');
}
