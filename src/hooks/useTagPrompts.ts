import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import type { RootStackParamList } from '@/navigation/routes';
import { useItems } from '@/store';
import type { IdentifiedTag } from '@/utils/tagChoice';

/** The arguments of a navigation to the screen that completes an item's tag. */
export type NextTagStep =
  | [name: 'MakeTag' | 'TagLabel', params: { itemId: string }]
  | [name: 'WriteSticker', params: RootStackParamList['WriteSticker']];

/** The confirmation dialogs for a change of tag. `itemId` is undefined for an unsaved item. */
export function useTagPrompts(itemId: string | undefined) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const items = useItems();
  const currentTagCode = items.find(({ id }) => id === itemId)?.idTagCode;
  const releaseWarning = currentTagCode ? t('tags.released', { tagCode: currentTagCode }) : null;

  async function confirmReplacement(): Promise<boolean> {
    if (!releaseWarning) return true;
    return requestConfirmation({
      title: t('tags.replace.title'),
      message: releaseWarning,
      confirmLabel: t('tags.replace.action'),
      isDestructive: true,
    });
  }

  /** Asks only when linking `tagCode` releases a tag or takes it from another item. */
  async function confirmLink(tagCode: string): Promise<boolean> {
    if (tagCode === currentTagCode) return true;
    const previousItem = items.find(({ idTagCode }) => idTagCode === tagCode);
    if (!previousItem) return confirmReplacement();
    const moveWarning = t('tags.move.message', { tagCode, name: previousItem.name });
    return requestConfirmation({
      title: t('tags.move.title'),
      message: [moveWarning, releaseWarning].filter(Boolean).join('\n\n'),
      confirmLabel: t('tags.move.action'),
      isDestructive: releaseWarning !== null,
    });
  }

  /** Warns about a tag with a foreign URL. Resolves to the screen that fixes it, if accepted. */
  async function offerForeignUrlFix(
    linkedItemId: string,
    { foreignUrl }: IdentifiedTag,
  ): Promise<NextTagStep | null> {
    if (!foreignUrl) return null;
    const { host, isWritable } = foreignUrl;
    const isAccepted = await requestConfirmation({
      title: t('tags.foreign.title'),
      message: t(isWritable ? 'tags.foreign.writable' : 'tags.foreign.locked', { host }),
      confirmLabel: t(isWritable ? 'tags.foreign.rewrite' : 'tags.make.label'),
      cancelLabel: t('tags.foreign.later'),
    });
    if (!isAccepted) return null;
    return isWritable
      ? ['WriteSticker', { itemId: linkedItemId, shouldOverwrite: true }]
      : ['TagLabel', { itemId: linkedItemId }];
  }

  return { confirmReplacement, confirmLink, offerForeignUrlFix };
}
