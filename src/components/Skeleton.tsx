import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../config/theme';

interface SkeletonProps {
  /** The number of blocks, stacked vertically. */
  count?: number;
  height?: number;
  width?: DimensionValue;
}

export function Skeleton({ count = 1, height = 90, width = '100%' }: SkeletonProps) {
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { width }, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Animated.View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.raised },
});
