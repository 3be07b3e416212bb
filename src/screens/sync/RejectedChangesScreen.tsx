import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Text } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';
import { useRejectedOperations } from '@/store';

import { RejectedChangeCard } from './RejectedChangeCard';

export function RejectedChangesScreen({ navigation }: RootScreenProps<'RejectedChanges'>) {
  const { t } = useTranslation();
  const entries = useRejectedOperations();

  return (
    <Screen header={<StackHeader title={t('sync.title')} />}>
      {entries.length === 0 ? (
        <EmptyState
          icon={CheckCheck}
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Text color="secondaryText">{t('sync.introduction')}</Text>
      )}
      {entries.map((entry) => (
        <RejectedChangeCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
