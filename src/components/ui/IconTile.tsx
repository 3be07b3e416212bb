import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, sizes, tones, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'info',
  size = sizes.smallTile,
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const borderRadius = isRound ? radii.pill : Math.max(radii.smallTile, size / 4);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.max(iconSizes.l, size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
