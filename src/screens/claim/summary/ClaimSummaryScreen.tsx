import { useTranslation } from 'react-i18next';

import type { Claim, Item } from '@/api/types';
import { ItemGate } from '@/components/shared/ItemGate';
import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Notice } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';

import { ClaimDocument } from './ClaimDocument';
import { useClaimScans } from './useClaimScans';

export function ClaimSummaryScreen({ route }: RootScreenProps<'ClaimSummary'>) {
  const { t } = useTranslation();
  return (
    <ItemGate itemId={route.params.itemId}>
      {(item) =>
        item.claim ? (
          <ClaimSummary item={item} claim={item.claim} />
        ) : (
          <Screen header={<StackHeader title={t('claim.summary.title')} />}>
            <Notice message={t('claim.summary.closed')} />
          </Screen>
        )
      }
    </ItemGate>
  );
}

function ClaimSummary({ item, claim }: { item: Item; claim: Claim }) {
  const { t } = useTranslation();
  const scans = useClaimScans(item, claim);
  if (scans.isLoading) {
    return (
      <Screen header={<StackHeader title={t('claim.summary.title')} />}>
        <LoadingState />
      </Screen>
    );
  }
  // The key saves the PDF again when the connection returns or another scan arrives.
  const key = [scans.isPartial, scans.scanTimes.length].join();
  return <ClaimDocument key={key} item={item} claim={claim} scans={scans} />;
}
