import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemColour } from '@/api/types';
import { Card, Field, Touchable } from '@/components/ui';
import {
  createThemedStyles,
  iconSizes,
  itemColors,
  lightColors,
  radii,
  sizes,
  spacing,
} from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const ITEM_COLOURS = Object.keys(itemColors) as ItemColour[];
const LIGHT_COLOURS: ItemColour[] = ['white', 'beige', 'yellow'];
const OUTLINED_COLOURS: ItemColour[] = ['white', 'black'];
const SWATCH_SIZE = 34;

interface ColourPickerProps {
  value: ItemColour | null;
  onChange: (colour: ItemColour | null) => void;
}

/** The colour is optional, so pressing the selected swatch clears it. */
export function ColourPicker({ value, onChange }: ColourPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function toggleColour(colour: ItemColour) {
    playSelectionHaptic();
    onChange(colour === value ? null : colour);
  }

  return (
    <Field
      label={t('items.form.colour')}
      labelNote={value ? t(`common.itemColours.${value}`) : t('common.optional')}
    >
      <Card role="radiogroup" aria-label={t('items.form.colour')} style={styles.grid}>
        {ITEM_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(`common.itemColours.${colour}`)}
            aria-checked={colour === value}
            onPress={() => toggleColour(colour)}
            style={styles.option}
          >
            <View style={[styles.ring, colour === value && styles.selectedRing]}>
              <View
                style={[
                  styles.swatch,
                  OUTLINED_COLOURS.includes(colour) && styles.outlinedSwatch,
                  { backgroundColor: itemColors[colour] },
                ]}
              >
                {colour === value && (
                  <Check
                    aria-hidden
                    size={iconSizes.l}
                    strokeWidth={3}
                    color={lightColors[LIGHT_COLOURS.includes(colour) ? 'text' : 'onPrimary']}
                  />
                )}
              </View>
            </View>
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs, padding: spacing.s },
  option: { width: '16.66%', alignItems: 'center' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.accent },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlinedSwatch: { borderWidth: 1, borderColor: colors.inputBorder },
}));
