import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Flight, Item } from '@/api/types';
import { ItemStatusBadge } from '@/components/shared/ItemStatusBadge';
import { ItemTile } from '@/components/shared/ItemTile';
import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { useUserState } from '@/store';
import { iconSizes, sizes, spacing } from '@/theme';

import { FlightPass } from './FlightPass';
import { FlightTimestamp } from './FlightTimestamp';

const MAX_LISTED_ITEM_COUNT = 4;

/** A flight in the list, with its linked items. It opens the flight. */
export const FlightCard = memo(function FlightCard({
  flight,
  isPast,
}: {
  flight: Flight;
  isPast: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useUserState(({ view }) =>
    view.items.filter(({ id }) => flight.itemIds.includes(id)),
  );
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;

  return (
    <Touchable onPress={() => navigation.navigate('Flight', { flightId: flight.id })}>
      <FlightPass flight={flight} isCompact={isPast}>
        <View style={styles.row}>
          <View style={styles.items}>
            {items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => (
              <LinkedItem key={item.id} item={item} />
            ))}
            {unlistedCount > 0 && (
              <Text color="secondaryText">{t('flights.moreItems', { count: unlistedCount })}</Text>
            )}
            {items.length === 0 && (
              <View style={styles.row}>
                <IconTile icon={Plus} />
                <Text variant="label" color="link">
                  {t('flights.linkItems')}
                </Text>
              </View>
            )}
          </View>
          <Icon icon={ChevronRight} size={iconSizes.l} color="mutedText" />
        </View>
        <FlightTimestamp flight={flight} />
      </FlightPass>
    </Touchable>
  );
});

function LinkedItem({ item }: { item: Item }) {
  return (
    <View style={styles.row}>
      <ItemTile item={item} size={sizes.smallTile} />
      <Text variant="small" weight="semibold" numberOfLines={1} style={styles.name}>
        {item.name}
      </Text>
      {item.status === 'lost' && <ItemStatusBadge status="lost" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, maxWidth: '100%' },
  items: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.l,
    rowGap: spacing.m,
  },
  name: { flexShrink: 1 },
});
