import { useIsFocused, useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import type { RootNavigation } from '@/navigation/routes';
import { useItem } from '@/store';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { SyncGate } from './SyncGate';

interface ItemGateProps {
  itemId: string;
  children: (item: Item) => ReactNode;
}

/** Renders a screen about one item, or explains why that item is not available. */
export function ItemGate({ itemId, children }: ItemGateProps) {
  const item = useItem(itemId);
  return item ? children(item) : <MissingItemScreen />;
}

function MissingItemScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  // A screen that has just deleted its own item is still visible while it closes.
  const isFocused = useIsFocused();
  return (
    <Screen header={<StackHeader title={t('items.missing.header')} />}>
      {isFocused && (
        <SyncGate>
          <EmptyState
            icon={PackageX}
            title={t('items.missing.title')}
            message={t('items.missing.message')}
            action={{
              label: t('items.missing.showItems'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        </SyncGate>
      )}
    </Screen>
  );
}
