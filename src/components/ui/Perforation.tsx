import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

const NOTCH_SIZE = 20;

/** The tear line of a boarding pass, for a `Card` that lies on the page background. */
export function Perforation() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.strongBorder} strokeDasharray="4 4" />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.page,
  },
  line: { flex: 1 },
}));
