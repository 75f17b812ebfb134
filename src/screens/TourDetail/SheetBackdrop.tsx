import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../config/theme';
import type { SheetLayout } from './useSheetLayout';

/** Fades the map out as the sheet expands, or parts of markers would show around the top bar. */
export function SheetBackdrop({ layout }: { layout: SheetLayout }) {
  const { containerHeight, sheetTop } = layout;
  const [, halfHeight, expandedHeight] = layout.heights;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      containerHeight - sheetTop.get(),
      [halfHeight, expandedHeight],
      [0, 1],
      'clamp',
    ),
  }));
  return <Animated.View style={[styles.backdrop, fadeStyle]} />;
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
