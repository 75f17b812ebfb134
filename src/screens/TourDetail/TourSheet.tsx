import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '../../config/theme';
import { SHEET_INDEX, type SheetLayout } from './useSheetLayout';

/** A touch that moves less than this many points stays a press on the tabs. */
const PAN_ACTIVATION_OFFSET: [number, number] = [-8, 8];

const GRABBER_TARGET_HEIGHT = 25;
/** Upwards only: the header below is a later sibling, which wins the hit test. */
const GRABBER_HIT_SLOP = { top: sizes.touchTarget - GRABBER_TARGET_HEIGHT };

const HeaderContext = createContext<ReactNode>(null);

/** BottomSheet takes its handle as a component type, which would remount if it were a closure. */
function SheetHandle() {
  return useContext(HeaderContext);
}

interface TourSheetProps {
  layout: SheetLayout;
  /** Stays visible when the sheet is collapsed. */
  header: ReactNode;
  children: ReactNode;
}

/**
 * Only the header drags the sheet. DraggableFlatList has a pan gesture of its own, which cannot be
 * related to the sheet's, so the two are given separate areas.
 */
export function TourSheet({ layout, header, children }: TourSheetProps) {
  const { containerHeight, heights, sheetTop, index, setIndex } = layout;
  const [collapsedHeight] = heights;
  // The sheet lays its content out for the highest index, which would leave a list's end off screen.
  const visibleAreaStyle = useAnimatedStyle(() => ({
    height: Math.max(0, containerHeight - sheetTop.get() - collapsedHeight),
  }));
  const isExpanded = index === SHEET_INDEX.expanded;

  // Changing the `index` prop makes BottomSheet write a shared value while it renders.
  const [initialIndex] = useState(index);
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    sheetRef.current?.snapToIndex(index);
  }, [index]);

  const handle = (
    <View style={styles.header} onLayout={layout.onHeaderLayout}>
      <Pressable
        role="button"
        aria-label={isExpanded ? 'Show the map' : 'Expand the panel'}
        hitSlop={GRABBER_HIT_SLOP}
        onPress={() => setIndex(isExpanded ? SHEET_INDEX.half : index + 1)}
        style={styles.grabberTarget}
      >
        <View style={styles.grabber} />
      </Pressable>
      {header}
    </View>
  );

  return (
    <HeaderContext value={handle}>
      <BottomSheet
        ref={sheetRef}
        index={initialIndex}
        snapPoints={heights}
        animatedPosition={sheetTop}
        animationConfigs={motion.sheetSpring}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        activeOffsetY={PAN_ACTIVATION_OFFSET}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        // The defaults make the whole sheet one element, which hides its rows from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
        onChange={(nextIndex) => setIndex(nextIndex)}
      >
        <Animated.View style={visibleAreaStyle}>{children}</Animated.View>
      </BottomSheet>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  grabberTarget: {
    height: GRABBER_TARGET_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  grabber: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
});
