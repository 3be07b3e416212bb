import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { ErrorState } from '@/components/shared/ErrorState';
import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useItem, useScan } from '@/store';
import { sizes } from '@/theme';

import { Conversation } from './Conversation';

/** The screen of any scan, with or without a location or messages. A notification opens it. */
export function ConversationScreen({ navigation, route }: RootScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { refresh } = useActions();
  const { scan, isLoading, error } = useScan(route.params.scanId);
  const item = useItem(scan?.itemId);

  if (scan && item) return <Conversation scan={scan} item={item} />;

  function renderPlaceholder() {
    if (isLoading) return <LoadingState tileSize={sizes.rowTile} />;
    if (error) return <ErrorState message={t(`errors.${error}`)} onRetry={refresh} />;
    return (
      <EmptyState
        icon={SearchX}
        title={t('conversation.deleted.title')}
        message={t('conversation.deleted.message')}
        action={{ label: t('conversation.deleted.leave'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('conversation.title')} />}>{renderPlaceholder()}</Screen>
  );
}
