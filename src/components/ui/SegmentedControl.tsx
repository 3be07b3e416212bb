import { View } from 'react-native';

import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The segments share one line, in a header also with its title. */
const MAX_LABEL_SCALE = 1.3;
const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Spreads the segments over the parent's width. Otherwise the labels decide the width. */
  isFullWidth?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isFullWidth = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectOption(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={[styles.segment, isFullWidth && styles.growingSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.border },
  segment: { padding: THUMB_INSET },
  // Unlike CSS, React Native widens a content-sized parent to let such a child fill the free space.
  growingSegment: { flexGrow: 1 },
  thumb: {
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.l + spacing.xxs,
    borderRadius: radii.pill,
  },
  selectedThumb: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
