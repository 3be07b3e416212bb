import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ItemColour, ItemType } from '@/api/types';
import { ItemTile } from '@/components/shared/ItemTile';
import { Field, Icon, Illustration, Text, Touchable } from '@/components/ui';
import { createThemedStyles, getItemColor, iconSizes, radii, spacing, useTheme } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const ITEM_TYPES: ItemType[] = [
  'suitcase',
  'bag',
  'backpack',
  'camera',
  'bike',
  'scooter',
  'other',
];
const ILLUSTRATION_SIZE = 52;
/** Above this text scale, four labels no longer fit in a row. */
const MAX_FOUR_COLUMN_SCALE = 1.15;

interface TypePickerProps {
  value: ItemType;
  /** The colour of the selected illustration. */
  colour: ItemColour | null;
  onChange: (type: ItemType) => void;
}

export function TypePicker({ value, colour, onChange }: TypePickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_FOUR_COLUMN_SCALE ? '45%' : '21%';
  const isColourLowContrast = colour === (isDark ? 'black' : 'white');

  function selectType(type: ItemType) {
    playSelectionHaptic();
    onChange(type);
  }

  return (
    <Field label={t('items.form.type')}>
      <View role="radiogroup" aria-label={t('items.form.type')} style={styles.grid}>
        {ITEM_TYPES.map((type) => {
          const isSelected = type === value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectType(type)}
              style={[styles.option, { flexBasis }, isSelected && styles.selectedOption]}
            >
              {isSelected && isColourLowContrast ? (
                <ItemTile item={{ type, colour, photoId: null }} size={ILLUSTRATION_SIZE} />
              ) : (
                <Illustration
                  name={type}
                  size={ILLUSTRATION_SIZE}
                  color={getItemColor(isSelected ? colour : null)}
                />
              )}
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'link' : 'secondaryText'}
                align="center"
              >
                {t(`common.itemTypes.${type}`)}
              </Text>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={Check} size={iconSizes.xs} color="onPrimary" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.s,
    borderRadius: radii.itemTile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
