import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { iconSizes, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this text scale, a value beside the title would split the title's words. */
const MAX_INLINE_VALUE_SCALE = 1.4;

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
}

/** A list row. It is a control when `onPress` is given. */
export function Row({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={iconSizes.l} color="mutedText" />,
  style,
  ...props
}: RowProps) {
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_SCALE;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="body"
          weight={subtitle ? 'semibold' : 'medium'}
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color="secondaryText" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {value && !isValueInline && <Text color="mutedText">{value}</Text>}
      </View>
      {value && isValueInline && (
        <Text color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    minHeight: sizes.button,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m + spacing.xxs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%', marginEnd: -spacing.s },
});
