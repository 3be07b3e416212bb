import { isAfter } from 'date-fns/isAfter';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/types';
import { ItemGate } from '@/components/shared/ItemGate';
import { useContentStyle } from '@/components/shared/Screen';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { useFlightRefresh } from '@/hooks/useFlightRefresh';
import type { RootScreenProps } from '@/navigation/routes';
import { createThemedStyles } from '@/theme';

import { FlightsSection } from './FlightsSection';
import { ItemActions } from './ItemActions';
import { ItemDetailHeader } from './ItemDetailHeader';
import { ItemHero } from './ItemHero';
import { ItemScansSection } from './ItemScansSection';
import { LossSection } from './LossSection';
import { StatusControls } from './StatusControls';
import { MissingTagCard, TagSection } from './TagSection';

/** The scroll offset at which the item's name reaches the header. */
const COLLAPSE_OFFSET = 96;

export function ItemDetailScreen({ route }: RootScreenProps<'ItemDetail'>) {
  return <ItemGate itemId={route.params.itemId}>{(item) => <ItemDetail item={item} />}</ItemGate>;
}

function ItemDetail({ item }: { item: Item }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const refreshFlights = useFlightRefresh();
  // Once a finder has scanned a lost item, that scan matters more than the report.
  const isScannedSinceLoss = Boolean(
    item.lostAt && item.lastScanAt && isAfter(item.lastScanAt, item.lostAt),
  );

  return (
    <View style={styles.frame}>
      <ItemDetailHeader item={item} isCollapsed={isCollapsed} />
      <ScrollView
        refreshControl={
          <SyncRefreshControl task={refreshFlights} progressViewOffset={insets.top} />
        }
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <ItemHero item={item} />
        <View style={contentStyle}>
          <StatusControls item={item} />
          <SyncNotices operationKey={`items/${item.id}`} />
          {!item.idTagCode && <MissingTagCard itemId={item.id} />}
          <ItemActions item={item} />
          {!isScannedSinceLoss && <LossSection item={item} />}
          <ItemScansSection item={item} />
          {isScannedSinceLoss && <LossSection item={item} />}
          <FlightsSection itemId={item.id} />
          {item.idTagCode && <TagSection itemId={item.id} tagCode={item.idTagCode} />}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
