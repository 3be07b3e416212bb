import type { LucideIcon } from 'lucide-react-native';

import { iconSizes, useTheme, type ColorName } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = iconSizes.xl, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} aria-hidden style={{ flexShrink: 0 }} />;
}
