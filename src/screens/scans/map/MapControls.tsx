import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, IconButton } from '@/components/ui';
import { createThemedStyles, iconSizes, shadows, spacing } from '@/theme';

interface MapControlsProps {
  pinCount: number;
  onShowList: () => void;
  onShowAll: () => void;
}

/** They stay in the end corner, because Google's logo must stay visible in the other. */
export function MapControls({ pinCount, onShowList, onShowAll }: MapControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('scans.map.pinCount', { count: pinCount });
  return (
    <View style={styles.controls}>
      <Chip
        label={label}
        aria-label={`${t('scans.map.list')}, ${label}`}
        leading={<Icon icon={List} size={iconSizes.l} />}
        style={styles.button}
        onPress={onShowList}
      />
      <IconButton
        icon={Maximize}
        label={t('scans.map.showAll')}
        variant="floating"
        style={styles.button}
        onPress={onShowAll}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    end: spacing.xl,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  button: { borderWidth: 1, borderColor: colors.border, boxShadow: shadows.floating },
}));
