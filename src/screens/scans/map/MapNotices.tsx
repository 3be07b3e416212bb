import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

interface MapNoticesProps {
  /** The last reported height. It is 0 while no notice is shown. */
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Joins the notices into one raised panel, since their fill alone lacks contrast with the map. */
export function MapNotices({ height, onHeightChange, children }: MapNoticesProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.panel, height > 0 && styles.raisedPanel]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { marginHorizontal: spacing.xl, borderRadius: radii.card },
  raisedPanel: { backgroundColor: colors.fill, boxShadow: shadows.floating },
}));
