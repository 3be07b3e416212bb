import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button } from '@/components/ui';
import { useAdapters } from '@/services/AdaptersContext';
import type { ItemSummary } from '@/utils/tagChoice';

import { ItemPill } from './ItemPill';
import { NfcStatus } from './NfcStatus';

/** Shown while a write or lock session waits for the sticker. Android has no system sheet. */
export function NfcWaitingScreen({ item, title }: { item: ItemSummary; title: string }) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  return (
    <Screen
      header={<StackHeader title={t('tags.sticker.title')} isModal />}
      footer={
        <Button label={t('common.cancel')} variant="neutral" onPress={() => nfc.cancelSession()} />
      }
    >
      <NfcStatus state="waiting" title={title} message={t('tags.sticker.prompt')}>
        <ItemPill item={item} />
      </NfcStatus>
    </Screen>
  );
}
