import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/types';
import { IconButton, Text } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/theme';

/** Buttons that float over the hero, and become a titled bar once it has scrolled away. */
export function ItemDetailHeader({ item, isCollapsed }: { item: Item; isCollapsed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isCollapsed ? 'plain' : 'floating';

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
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          variant={variant}
          onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
        />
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
  title: { flex: 1 },
}));
