import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { Pulse } from './Pulse';

const RING_RADII = [49.5, 40, 30.5];

interface RingsProps {
  size: number;
  color?: ColorName;
  /** A colour outside the theme, such as an item's. It replaces `color`. */
  tintColor?: string;
  isPulsing?: boolean;
  children?: ReactNode;
}

/** Three concentric radio waves behind `children`. */
export function Rings({
  size,
  color = 'primary',
  tintColor,
  isPulsing = false,
  children,
}: RingsProps) {
  const { colors, isDark } = useTheme();
  const ringColor = tintColor ?? colors[color];
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Pulse isActive={isPulsing} maxScale={1.08} minOpacity={0.6} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill={ringColor}
              fillOpacity={isDark ? 0.09 : 0.05}
              stroke={ringColor}
              strokeOpacity={0.16}
              strokeWidth={100 / size}
            />
          ))}
        </Svg>
      </Pulse>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
