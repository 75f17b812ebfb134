import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/theme';
import type { TourTab } from './TourSheetHeader';

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 } as const;

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const ESTIMATED_FOOTER_HEIGHT = sizes.button + 2 * spacing.md + 1;
const ESTIMATED_HEADER_HEIGHT = 133;
const HALF_HEIGHT_RATIO = 0.46;
const MIN_CONTENT_HEIGHT = 130;

/** The sheet's height at each value of `SHEET_INDEX`. */
type SheetHeights = [collapsed: number, half: number, expanded: number];

export interface SheetLayout {
  /** The height of the area that the map and the sheet share. */
  containerHeight: number;
  heights: SheetHeights;
  /** The distance from the container's top to the sheet's, which follows a drag. */
  sheetTop: SharedValue<number>;
  index: number;
  setIndex: (index: number) => void;
  /** The parts of the map that the top bar and the sheet cover. */
  mapPadding: { top: number; bottom: number };
  onContainerLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

function getHeights(containerHeight: number, topInset: number, headerHeight: number): SheetHeights {
  const expanded = containerHeight - topInset;
  const preferredHalf = Math.round(containerHeight * HALF_HEIGHT_RATIO);
  // Large text on a small screen must not make two heights equal.
  const half = Math.min(expanded - 1, Math.max(preferredHalf, headerHeight + MIN_CONTENT_HEIGHT));
  return [Math.min(headerHeight, half - 1), half, expanded];
}

/** Starts from estimates, so that the map can fit the route before anything is measured. */
export function useSheetLayout(initialTab: TourTab): SheetLayout {
  const insets = useSafeAreaInsets();
  const estimatedHeight = useWindowDimensions().height - insets.bottom - ESTIMATED_FOOTER_HEIGHT;
  const [containerHeight, setContainerHeight] = useState(estimatedHeight);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [index, setIndex] = useState<number>(
    initialTab === 'places' ? SHEET_INDEX.half : SHEET_INDEX.expanded,
  );

  const top = insets.top + TOP_BAR_HEIGHT;
  const heights = useMemo(
    () => getHeights(containerHeight, top, headerHeight),
    [containerHeight, top, headerHeight],
  );
  const sheetTop = useSharedValue(containerHeight - heights[SHEET_INDEX.half]);
  const bottom =
    index === SHEET_INDEX.collapsed ? heights[SHEET_INDEX.collapsed] : heights[SHEET_INDEX.half];
  const mapPadding = useMemo(() => ({ top, bottom }), [top, bottom]);

  return {
    containerHeight,
    heights,
    sheetTop,
    index,
    setIndex,
    mapPadding,
    onContainerLayout: ({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height),
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
  };
}
