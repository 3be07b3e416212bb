import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/types';
import { ItemStatusBadge } from '@/components/shared/ItemStatusBadge';
import { ItemTile } from '@/components/shared/ItemTile';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { Card, Text, Touchable } from '@/components/ui';
import { createThemedStyles, spacing } from '@/theme';

import { ItemFacts } from './ItemFacts';
import { UnreadMessageRow } from './UnreadMessageRow';

export const ITEM_TILE_SIZE = 84;
const COMPACT_TILE_SIZE = 56;
/** Below this width the tile shrinks and the badges move under the name. */
const MIN_REGULAR_WIDTH = 360;

export const ItemCard = memo(function ItemCard({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const badges = (
    <>
      <ItemStatusBadge status={item.status} />
      <SyncBadge operationKey={`items/${item.id}`} />
    </>
  );

  return (
    <Card style={item.status === 'lost' && styles.lostCard}>
      <Touchable
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        style={styles.summary}
      >
        <ItemTile item={item} size={isCompact ? COMPACT_TILE_SIZE : ITEM_TILE_SIZE} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <Text variant="cardTitle" numberOfLines={2}>
                {item.name}
              </Text>
              <View style={styles.typeRow}>
                <Text variant="small" color="mutedText" style={styles.type}>
                  {t(`common.itemTypes.${item.type}`)}
                </Text>
                {isCompact && badges}
              </View>
            </View>
            {!isCompact && <View style={styles.badges}>{badges}</View>}
          </View>
          <ItemFacts item={item} />
        </View>
      </Touchable>
      <UnreadMessageRow item={item} />
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  lostCard: { borderColor: colors.dangerBorder },
  summary: { flexDirection: 'row', gap: spacing.l, padding: spacing.l },
  details: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.m },
  title: { flex: 1 },
  typeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  type: { flexGrow: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '55%' },
}));
