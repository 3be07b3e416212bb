import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  colors: readonly [start: string, end: string];
  direction?: 'vertical' | 'horizontal';
  /** Below 1, what lies behind the gradient shows through at its start. */
  startOpacity?: number;
}

/** Fills its parent. Render it before the parent's other children. */
export function Gradient({
  colors: [startColor, endColor],
  direction = 'vertical',
  startOpacity = 1,
}: GradientProps) {
  const gradientId = useId();
  const isVertical = direction === 'vertical';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isVertical ? 0 : 1}
            y2={isVertical ? 1 : 0}
          >
            <Stop offset={0} stopColor={startColor} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
