import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import type { Item } from '@/api/types';
import { ScreenFrame, useContentStyle } from '@/components/shared/Screen';
import { SyncGate } from '@/components/shared/SyncGate';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { useFlightRefresh } from '@/hooks/useFlightRefresh';
import { useAccount, useItems, useSyncStatus } from '@/store';

import { DashboardEmptyState } from './DashboardEmptyState';
import { DashboardNotices } from './DashboardNotices';
import { ITEM_TILE_SIZE, ItemCard } from './ItemCard';

const renderItemCard = ({ item }: ListRenderItemInfo<Item>) => <ItemCard item={item} />;

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { displayName } = useAccount();
  const { lastSyncAt } = useSyncStatus();
  const refreshFlights = useFlightRefresh();
  const items = useItems();
  const lostItems = useMemo(() => items.filter((item) => item.status === 'lost'), [items]);
  const sortedItems = useMemo(
    () => [...lostItems, ...items.filter((item) => item.status !== 'lost')],
    [items, lostItems],
  );

  const [firstName] = displayName.split(' ');
  const openItemForm = () => navigation.navigate('ItemForm');
  const isEmptyStateShown = items.length === 0 && lastSyncAt !== null;
  const summary = [
    t('dashboard.itemCount', { count: items.length }),
    lostItems.length > 0 && t('dashboard.lostCount', { count: lostItems.length }),
  ];

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={firstName ? t('dashboard.greeting', { name: firstName }) : t('dashboard.hello')}
          subtitle={items.length > 0 ? summary.filter(Boolean).join(', ') : t('dashboard.welcome')}
          addAction={
            isEmptyStateShown ? undefined : { label: t('dashboard.addItem'), onPress: openItemForm }
          }
        />
      }
    >
      <FlatList
        data={sortedItems}
        renderItem={renderItemCard}
        initialNumToRender={6}
        contentContainerStyle={contentStyle}
        refreshControl={<SyncRefreshControl task={refreshFlights} />}
        ListHeaderComponent={<DashboardNotices hasItems={items.length > 0} />}
        ListEmptyComponent={
          <SyncGate tileSize={ITEM_TILE_SIZE}>
            <DashboardEmptyState onAddItem={openItemForm} />
          </SyncGate>
        }
      />
    </ScreenFrame>
  );
}
