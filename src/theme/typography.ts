import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Android does not select a bundled font by `fontWeight`, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing };
}

export const textStyles = {
  display: createTextStyle(36, 40, 'extraBold', -1),
  pageTitle: createTextStyle(30, 36, 'extraBold', -0.8),
  heading: createTextStyle(24, 30, 'extraBold', -0.5),
  cardTitle: createTextStyle(17, 22, 'bold', -0.25),
  body: createTextStyle(16, 22, 'regular', -0.15),
  button: createTextStyle(16, 22, 'semibold', -0.15),
  default: createTextStyle(14, 20, 'regular'),
  label: createTextStyle(14, 20, 'semibold'),
  section: createTextStyle(14, 20, 'bold'),
  small: createTextStyle(13, 18, 'regular'),
  caption: createTextStyle(12, 16, 'medium'),
  chip: createTextStyle(12, 16, 'bold'),
  code: createTextStyle(14, 20, 'bold', 0.6),
};

export type TextVariant = keyof typeof textStyles;
