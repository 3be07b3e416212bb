import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Adds 16 points of padding and a 12-point gap between the children. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.xl, gap: spacing.l },
}));
