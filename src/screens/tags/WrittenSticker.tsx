import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedTagCode, Item } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { TagCodeBadge } from '@/components/shared/TagCodeBadge';
import { Button, IconTile, Notice, Row, RowGroup } from '@/components/ui';
import type { RootNavigation } from '@/navigation/routes';
import { useAdapters } from '@/services/AdaptersContext';
import type { NfcLockResult } from '@/services/nfc/nfcService';
import { useIsPending } from '@/store';
import { sizes } from '@/theme';
import { playOutcomeHaptic } from '@/utils/haptics';

import { describeNfcFailure } from './nfcFailure';
import { NfcStatus } from './NfcStatus';
import { NfcWaitingScreen } from './NfcWaitingScreen';

type LockState = 'unlocked' | 'locking' | Exclude<NfcLockResult['outcome'], 'cancelled'>;

/** Confirms a written sticker, and offers to lock it or to add a printed label. */
export function WrittenSticker({ item, tag }: { item: Item; tag: IssuedTagCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { nfc } = useAdapters();
  const { requestConfirmation } = useDialogs();
  const isLinkPending = useIsPending(`items/${item.id}/tag`);
  const [lockState, setLockState] = useState<LockState>('unlocked');

  async function lockSticker() {
    const isConfirmed = await requestConfirmation({
      title: t('tags.lock.title'),
      message: t('tags.lock.message'),
      confirmLabel: t('tags.lock.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setLockState('locking');
    const prompt = t('tags.sticker.prompt');
    const { outcome } = await nfc.lockTag({ expectedUrl: tag.url, prompt });
    if (outcome === 'cancelled') return setLockState('unlocked');
    playOutcomeHaptic(outcome === 'locked' ? 'success' : 'error');
    setLockState(outcome);
  }

  if (lockState === 'locking') return <NfcWaitingScreen item={item} title={t('tags.lock.ready')} />;

  const isLocked = lockState === 'locked';
  const lockFailure = !isLocked && lockState !== 'unlocked' && describeNfcFailure(t, lockState);
  return (
    <Screen
      header={<StackHeader title={t('tags.sticker.title')} isModal />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <NfcStatus
        state="succeeded"
        title={t('tags.sticker.writtenTitle')}
        message={t('tags.sticker.writtenMessage')}
      >
        <TagCodeBadge tagCode={tag.tagCode} />
      </NfcStatus>
      {lockFailure && (
        <Notice tone="danger" title={lockFailure.title} message={lockFailure.message} />
      )}
      {isLinkPending ? (
        <Notice tone="warning" icon={Clock} message={t('tags.sticker.pendingLink')} />
      ) : (
        <RowGroup leadingSize={sizes.rowTile}>
          <Row
            title={t(isLocked ? 'tags.lock.done' : 'tags.lock.action')}
            subtitle={t(isLocked ? 'tags.lock.doneHint' : 'tags.lock.hint')}
            leading={
              <IconTile
                icon={isLocked ? Lock : LockOpen}
                tone={isLocked ? 'success' : 'warning'}
                size={sizes.rowTile}
              />
            }
            onPress={isLocked ? undefined : lockSticker}
          />
          <Row
            title={t('tags.sticker.printLabel')}
            subtitle={t('tags.sticker.printLabelHint')}
            leading={<IconTile icon={QrCode} tone="purple" size={sizes.rowTile} />}
            onPress={() => navigation.replace('TagLabel', { itemId: item.id })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
