import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  textStyles,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** Titles are already large, so they scale less than body text, as the system's own titles do. */
const TITLE_VARIANTS: TextVariant[] = ['display', 'pageTitle', 'heading'];
export const MAX_TITLE_SCALE = 1.4;

export function Text({
  variant = 'default',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? MAX_TITLE_SCALE : undefined}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
