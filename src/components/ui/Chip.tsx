import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** At the default text size. */
const MAX_WIDTH = 240;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ label, isSelected, leading, trailing, style, ...props }: ChipProps) {
  const styles = useStyles();
  const maxWidth = MAX_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, { maxWidth }, isSelected && styles.selectedChip, style]}
      {...props}
    >
      {leading}
      <Text
        variant="label"
        color={isSelected ? 'page' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
