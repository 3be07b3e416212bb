import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { useItem, useTracker } from '@/store';
import { createThemedStyles, iconSizes, radii, spacing } from '@/theme';

export function TrackerBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { tracker } = useTracker();
  const item = useItem(tracker?.currentItemId);

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Tracker' })}
      style={styles.banner}
    >
      <IconTile icon={Radar} tone="primary" isRound />
      <Text numberOfLines={2} style={styles.text}>
        {item ? (
          <>
            {t('dashboard.tracker.assigned')}{' '}
            <Text variant="label" color="link">
              {item.name}
            </Text>
          </>
        ) : (
          t(tracker ? 'dashboard.tracker.unassigned' : 'dashboard.tracker.unregistered')
        )}
      </Text>
      <Icon icon={ChevronRight} size={iconSizes.l} color="link" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m + spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.strongTint,
    backgroundColor: colors.tint,
  },
  text: { flex: 1 },
}));
