import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedTagCode, Item } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { useActions } from '@/store';
import { playOutcomeHaptic } from '@/utils/haptics';
import { formatShortAddress } from '@/utils/tagChoice';

import type { NfcFailure } from './nfcFailure';
import { useNfcService } from './useNfcService';

type WriterState =
  | { step: 'preparing' | 'writing' | 'linking' | 'written' }
  | { step: 'failed'; failure: NfcFailure }
  | { step: 'rejected'; error: unknown };

/** Writes `tag` to a sticker, and links its code only after the sticker has been read back. */
export function useStickerWriter(item: Item, { tagCode, url }: IssuedTagCode) {
  const { t } = useTranslation();
  const nfc = useNfcService();
  const { requestConfirmation } = useDialogs();
  const { linkTag } = useActions();
  const [state, setState] = useState<WriterState>({ step: 'preparing' });

  function confirmOverwrite(existingUrl: string) {
    return requestConfirmation({
      title: t('tags.sticker.overwriteTitle'),
      message: t('tags.sticker.overwriteMessage', { address: formatShortAddress(existingUrl) }),
      confirmLabel: t('tags.sticker.overwrite'),
      isDestructive: true,
    });
  }

  async function writeSticker(shouldOverwrite: boolean): Promise<void> {
    setState({ step: 'writing' });
    const result = await nfc.writeUrl({ url, shouldOverwrite, prompt: t('tags.sticker.prompt') });
    if (result.outcome === 'written') return linkWrittenCode();
    if (result.outcome === 'cancelled') return setState({ step: 'preparing' });
    if (result.outcome === 'notBlank' && (await confirmOverwrite(result.url))) {
      return writeSticker(true);
    }
    playOutcomeHaptic('error');
    setState({ step: 'failed', failure: result.outcome });
  }

  async function linkWrittenCode() {
    playOutcomeHaptic('success');
    setState({ step: 'linking' });
    try {
      if (item.idTagCode !== tagCode) await linkTag(item.id, tagCode);
      setState({ step: 'written' });
    } catch (error) {
      setState({ step: 'rejected', error });
    }
  }

  return { state, writeSticker };
}
