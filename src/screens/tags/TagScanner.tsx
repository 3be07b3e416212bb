import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { IdentifiedTag, ItemSummary } from '@/utils/tagChoice';

import { ItemPill } from './ItemPill';
import { describeNfcFailure } from './nfcFailure';
import { NfcRetryButtons } from './NfcRetryButtons';
import { NfcStatus, type NfcStatusProps } from './NfcStatus';
import { useTagReader } from './useTagReader';

interface TagScannerProps {
  item: ItemSummary;
  onSubmit: (tag: IdentifiedTag) => Promise<void>;
  /** The other ways to get a tag. */
  children: ReactNode;
}

export function TagScanner({ item, onSubmit, children }: TagScannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { state, readTag } = useTagReader(onSubmit);

  function describeState(): NfcStatusProps {
    switch (state.step) {
      case 'reading':
        return { state: 'waiting', title: t('tags.link.ready'), message: t('tags.link.prompt') };
      case 'submitting':
        return {
          state: 'waiting',
          title: t('tags.link.linking'),
          message: t('tags.link.linkingHint', { tagCode: state.tagCode }),
        };
      case 'rejected':
        return {
          state: 'failed',
          title: t('tags.link.rejected'),
          message: getErrorMessage(state.error),
        };
      case 'failed':
        return describeNfcFailure(t, state.failure);
    }
  }

  return (
    <Screen header={<StackHeader title={t('tags.link.title')} isModal />}>
      <NfcStatus {...describeState()}>
        <ItemPill item={item} />
      </NfcStatus>
      {(state.step === 'failed' || state.step === 'rejected') && (
        <NfcRetryButtons
          failure={state.step === 'failed' ? state.failure : null}
          label={t('tags.link.scanAgain')}
          onRetry={readTag}
        />
      )}
      {children}
    </Screen>
  );
}
