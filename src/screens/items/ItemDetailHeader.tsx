import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/types';
import { Button, IconButton, Text } from '@/components/ui';
import { createThemedStyles, shadows, sizes, spacing } from '@/theme';

/** In a narrower window the labelled button would cover the item's image. */
const MIN_WIDTH_FOR_EDIT_LABEL = 375;

/** Buttons that float over the hero, and become a titled bar once it has scrolled away. */
export function ItemDetailHeader({ item, isCollapsed }: { item: Item; isCollapsed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isCollapsed ? 'plain' : 'floating';
  const { width, fontScale } = useWindowDimensions();
  const hasWidthForLabel = !isCollapsed && width / fontScale >= MIN_WIDTH_FOR_EDIT_LABEL;
  const editAction = {
    icon: Pencil,
    label: t('common.edit'),
    onPress: () => navigation.navigate('ItemForm', { itemId: item.id }),
  };

  return (
    <View style={[styles.header, isCollapsed && styles.collapsed, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        {isCollapsed && (
          <Text variant="cardTitle" align="center" numberOfLines={1} style={styles.title}>
            {item.name}
          </Text>
        )}
        {hasWidthForLabel ? (
          <Button {...editAction} variant="neutral" shape="pill" style={styles.editButton} />
        ) : (
          <IconButton {...editAction} variant={variant} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  collapsed: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.strongBorder,
    backgroundColor: colors.page,
    pointerEvents: 'auto',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  editButton: { paddingHorizontal: spacing.l, borderWidth: 0, boxShadow: shadows.floating },
  title: { flex: 1 },
}));
