import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Badge, Button, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import { spacing } from '@/theme';

import { ClaimDeadlines } from './ClaimDeadlines';
import { ClaimFileSection } from './ClaimFileSection';
import { DeskCard } from './DeskCard';
import { FindMySharingSection } from './FindMySharingSection';
import { ReturnDateSection } from './ReturnDateSection';
import { useClaimSubject } from './useClaimSubject';

/** Viewing it opens no claim: the desk card and the guidance are useful without one. */
export function ClaimScreen({ route }: RootScreenProps<'Claim'>) {
  return <ItemGate itemId={route.params.itemId}>{(item) => <ItemClaim item={item} />}</ItemGate>;
}

function ItemClaim({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const subject = useClaimSubject(item);
  const { id: itemId, claim } = item;

  return (
    <Screen
      header={<StackHeader title={t('claim.title')} />}
      footer={
        <Button
          label={t(claim ? 'claim.savePdf' : 'claim.start')}
          icon={claim ? FileDown : FilePlus}
          onPress={() => navigation.navigate(claim ? 'ClaimSummary' : 'ClaimForm', { itemId })}
        />
      }
    >
      <View style={styles.status}>
        {claim ? (
          <Badge
            tone="info"
            icon={FolderCheck}
            label={t('claim.status.open', { date: formatDate(claim.createdAt) })}
          />
        ) : (
          <Badge label={t('claim.status.none')} />
        )}
        <SyncBadge operationKey={`items/${itemId}`} />
        <Text variant="small" color="secondaryText" align="center" style={styles.disclaimer}>
          {t('claim.disclaimer')}
        </Text>
      </View>
      <SyncNotices operationKey={`items/${itemId}`} />
      <DeskCard subject={subject} />
      {claim && <ClaimFileSection itemId={itemId} claim={claim} flight={subject.flight} />}
      <ClaimDeadlines item={item} arrivalDate={subject.arrivalDate} />
      {claim && <ReturnDateSection item={item} claim={claim} />}
      {!claim?.returnedOn && <FindMySharingSection itemId={itemId} />}
      {claim && <CloseClaimButton itemId={itemId} />}
    </Screen>
  );
}

function CloseClaimButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { closeClaim } = useActions();
  const runAction = useRunAction();

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      title: t('claim.close.title'),
      message: t('claim.close.message'),
      confirmLabel: t('claim.close.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runAction(closeClaim(itemId), t('claim.close.done'))) navigation.goBack();
  }

  return <Button label={t('claim.close.action')} variant="dangerTinted" onPress={confirmClosing} />;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.s },
  disclaimer: { width: '100%' },
});
