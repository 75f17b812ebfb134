import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { applyAlpha } from '../config/colorMath';
import { colors, radii, spacing } from '../config/theme';
import { Row } from './Row';

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stacks and pulses its shapes, as one element for a screen reader. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = radii.tile }: SkeletonBlockProps) {
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

/** The shape of a tile beside a title and a subtitle. */
export function SkeletonRow({ tileSize }: { tileSize: number }) {
  return (
    <Row>
      <SkeletonBlock width={tileSize} height={tileSize} />
      <View style={styles.texts}>
        <SkeletonBlock width="62%" height={14} />
        <SkeletonBlock width="40%" height={10} />
      </View>
    </Row>
  );
}

interface SkeletonProps {
  /** The number of blocks, stacked vertically. */
  count?: number;
  height?: number;
  width?: DimensionValue;
}

export function Skeleton({ count = 1, height = 90, width = '100%' }: SkeletonProps) {
  return (
    <SkeletonGroup style={{ width }}>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { backgroundColor: applyAlpha(colors.textSecondary, 0.16) },
  texts: { flex: 1, gap: spacing.sm },
});
