import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { iconSizes, radii, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { label: 'onPrimary', background: 'primary' },
  tinted: { label: 'link', background: 'tint' },
  outline: { label: 'link', background: 'card', border: 'strongBorder' },
  neutral: { label: 'text', background: 'card', border: 'border' },
  ghost: { label: 'link' },
  danger: { label: 'onPrimary', background: 'lost' },
  dangerTinted: { label: 'dangerText', background: 'dangerFill', border: 'dangerBorder' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** `compact` is 44 points high; `pill` is compact with round ends. */
  shape?: 'regular' | 'compact' | 'pill';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'regular',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, background, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          size={shape === 'regular' ? iconSizes.xl : iconSizes.l}
          color={labelColor}
        />
      )}
      <Text
        variant={shape === 'regular' ? 'button' : 'label'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.s,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button },
  compact: { gap: spacing.s, paddingHorizontal: spacing.l },
  pill: { gap: spacing.s, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
