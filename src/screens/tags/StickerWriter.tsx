import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import type { IssuedTagCode, Item } from '@/api/types';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootNavigation } from '@/navigation/routes';

import { ItemPill } from './ItemPill';
import { describeNfcFailure } from './nfcFailure';
import { NfcRetryButtons } from './NfcRetryButtons';
import { NfcStatus } from './NfcStatus';
import { NfcWaitingScreen } from './NfcWaitingScreen';
import { StickerInstructions } from './StickerInstructions';
import { useStickerWriter } from './useStickerWriter';
import { WrittenSticker } from './WrittenSticker';

interface StickerWriterProps {
  item: Item;
  tag: IssuedTagCode;
  /** Replaces a sticker's existing URL without asking. */
  shouldOverwrite: boolean;
}

export function StickerWriter({ item, tag, shouldOverwrite }: StickerWriterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const getErrorMessage = useErrorMessage();
  const { state, writeSticker } = useStickerWriter(item, tag);
  const header = <StackHeader title={t('tags.sticker.title')} isModal />;
  const startWriting = () => writeSticker(shouldOverwrite);
  const isCodeLinked = item.idTagCode === tag.tagCode;

  switch (state.step) {
    case 'preparing':
      return (
        <Screen
          header={header}
          footer={<Button label={t('tags.sticker.start')} onPress={startWriting} />}
        >
          <StickerInstructions item={item} tag={tag} />
        </Screen>
      );
    case 'writing':
      return <NfcWaitingScreen item={item} title={t('tags.sticker.ready')} />;
    case 'linking':
      return (
        <Screen header={header}>
          <NfcStatus
            state="waiting"
            title={t('tags.link.linking')}
            message={t('tags.link.linkingHint', { tagCode: tag.tagCode })}
          />
        </Screen>
      );
    case 'written':
      return <WrittenSticker item={item} tag={tag} />;
    case 'rejected':
      return (
        <Screen
          header={header}
          footer={
            <NfcRetryButtons failure={null} label={t('common.retry')} onRetry={startWriting} />
          }
        >
          <NfcStatus
            state="failed"
            title={t('tags.link.rejected')}
            message={getErrorMessage(state.error)}
          />
        </Screen>
      );
    case 'failed': {
      const status = describeNfcFailure(t, state.failure);
      const sentences = [status.message, !isCodeLinked && t('tags.sticker.nothingLinked')];
      return (
        <Screen header={header}>
          <NfcStatus {...status} message={sentences.filter(Boolean).join(' ')}>
            <ItemPill item={item} />
          </NfcStatus>
          <NfcRetryButtons
            failure={state.failure}
            label={t('common.retry')}
            onRetry={startWriting}
          />
          <Button
            label={t('tags.make.label')}
            icon={QrCode}
            variant="outline"
            onPress={() =>
              navigation.replace(isCodeLinked ? 'TagLabel' : 'MakeTag', { itemId: item.id })
            }
          />
        </Screen>
      );
    }
  }
}
