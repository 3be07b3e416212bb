import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_CYCLE_MS = 1000;

interface PulseProps {
  isActive?: boolean;
  minOpacity?: number;
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and scales its children in a loop. Reanimated skips the loop under reduced motion. */
export function Pulse({
  isActive = true,
  minOpacity = 1,
  maxScale = 1,
  style,
  children,
}: PulseProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isActive ? withRepeat(withTiming(1, { duration: HALF_CYCLE_MS }), -1, true) : 0);
  }, [isActive, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, minOpacity]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, maxScale]) }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
