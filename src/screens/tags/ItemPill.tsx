import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemTile } from '@/components/shared/ItemTile';
import { Text } from '@/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { ItemSummary } from '@/utils/tagChoice';

/** Names the item that a tag is for. An item that has no name yet is called by its type. */
export function ItemPill({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <ItemTile item={item} size={sizes.smallTile} isRound />
      <Text color="secondaryText" numberOfLines={1} style={styles.text}>
        {t('tags.forItem')}{' '}
        <Text variant="label">{item.name || t(`common.itemTypes.${item.type}`)}</Text>
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.m,
    maxWidth: '100%',
    padding: spacing.xs,
    paddingEnd: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
}));
