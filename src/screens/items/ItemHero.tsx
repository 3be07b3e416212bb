import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/types';
import { ItemStatusBadge } from '@/components/shared/ItemStatusBadge';
import { ItemTile } from '@/components/shared/ItemTile';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { TagCodeBadge } from '@/components/shared/TagCodeBadge';
import { Gradient, Rings, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { getItemColor, getItemTileColor, spacing, useTheme } from '@/theme';
import { countCharacters } from '@/utils/countCharacters';

const MAX_IMAGE_SIZE = 156;
const RINGS_SCALE = 1.95;
/** A longer name takes several lines, so it is set smaller. */
const MAX_LARGE_NAME_LENGTH = 20;

export function ItemHero({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate } = useDateFormatter();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { name, colour, receiptNumber, status, lostAt } = item;

  const imageSize = Math.min(MAX_IMAGE_SIZE, Math.round(height * 0.2));
  const imageTop = insets.top + spacing.s;
  const ringsSize = imageSize * RINGS_SCALE;
  // These two have a tile that contrasts with the page, which would hide the status bar's text.
  const backdropColour = colour === 'black' || colour === 'white' ? 'grey' : colour;
  const facts = [
    t(`common.itemTypes.${item.type}`),
    colour && t(`common.itemColours.${colour}`),
    receiptNumber && t('items.receipt', { receiptNumber }),
  ];
  const lostSince = lostAt && t('items.lostSince', { date: formatDate(lostAt) });

  return (
    <View
      style={[
        styles.hero,
        { paddingTop: imageTop, backgroundColor: getItemTileColor(backdropColour, isDark) },
      ]}
    >
      <View style={[styles.rings, { top: imageTop - (ringsSize - imageSize) / 2 }]}>
        <Rings size={ringsSize} tintColor={getItemColor(backdropColour)} />
      </View>
      <Gradient colors={[colors.page, colors.page]} startOpacity={0} />
      <ItemTile item={item} size={imageSize} isRound />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={countCharacters(name) > MAX_LARGE_NAME_LENGTH ? 'heading' : 'pageTitle'}
          align="center"
        >
          {name}
        </Text>
        <Text color="secondaryText" align="center">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.badges}>
        <ItemStatusBadge status={status} label={(status === 'lost' && lostSince) || undefined} />
        {item.idTagCode && <TagCodeBadge tagCode={item.idTagCode} />}
        <SyncBadge operationKey={`items/${item.id}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.l,
    overflow: 'hidden',
  },
  rings: { position: 'absolute' },
  texts: { alignSelf: 'stretch' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
  },
});
