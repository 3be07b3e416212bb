import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, spacing, useTheme } from '@/theme';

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
      <View style={[styles.notch, styles.mirrored]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    // Covers the card's border, unless the card clips its content.
    marginHorizontal: -1,
  },
  notch: {
    width: NOTCH_SIZE / 2,
    height: NOTCH_SIZE,
    borderTopRightRadius: NOTCH_SIZE / 2,
    borderBottomRightRadius: NOTCH_SIZE / 2,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  line: { flex: 1 },
}));
