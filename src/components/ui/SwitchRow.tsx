import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-width target and one accessible name. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();

  function toggleSwitch() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.floating,
  },
}));
