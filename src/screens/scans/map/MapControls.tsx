import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, IconButton } from '@/components/ui';
import { shadows, spacing } from '@/theme';

interface MapControlsProps {
  pinCount: number;
  onShowList: () => void;
  onShowAll: () => void;
}

/** They keep to the end corner, because Google's logo must stay visible in the other. */
export function MapControls({ pinCount, onShowList, onShowAll }: MapControlsProps) {
  const { t } = useTranslation();
  const label = t('scans.map.pinCount', { count: pinCount });
  return (
    <View style={styles.controls}>
      <Chip
        label={label}
        aria-label={`${t('scans.map.list')}, ${label}`}
        leading={<Icon icon={List} size={18} />}
        style={styles.listButton}
        onPress={onShowList}
      />
      <IconButton
        icon={Maximize}
        label={t('scans.map.showAll')}
        variant="floating"
        onPress={onShowAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    end: spacing.xl,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  listButton: { borderWidth: 0, boxShadow: shadows.floating },
});
