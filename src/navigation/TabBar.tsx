import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, iconSizes, radii, spacing } from '@/theme';

/** Five labels share the width of the screen, so they scale as little as the system's tab labels. */
const MAX_LABEL_SCALE = 1.15;

interface TabBarProps extends BottomTabBarProps {
  icons: Record<string, LucideIcon>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.s, spacing.s) }]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = state.index === index;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <TabButton
            key={route.key}
            label={title ?? route.name}
            icon={icons[route.name]}
            unreadCount={Number(tabBarBadge ?? 0)}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon?: LucideIcon;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, unreadCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'mutedText';
  const hasUnread = unreadCount > 0;
  return (
    <Touchable
      // VoiceOver gives the tab role no trait, and would read the tab as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      aria-label={
        hasUnread ? `${label}, ${t('common.unreadCount', { count: unreadCount })}` : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {icon && <Icon icon={icon} size={iconSizes.xxl} color={color} />}
        {hasUnread && (
          <View style={styles.badge}>
            <Text variant="chip" color="onPrimary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {unreadCount > 99 ? '99+' : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.s,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.strongTint },
  badge: {
    position: 'absolute',
    top: -3,
    start: 29,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.lost,
  },
}));
