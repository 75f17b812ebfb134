import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import { applyAlpha } from '../../config/colorMath';
import { colors, sizes, spacing } from '../../config/theme';
import type { TourGroup } from '../../domain/stats/totals';
import { buildYearSeries } from '../../domain/stats/yearSeries';
import { formatDistance } from '../../format/numbers';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSettingsStore } from '../../stores/settingsStore';
import { YearBars } from './YearBars';

const CARD_PADDING = spacing.sm;
const CARD_BORDER_WIDTH = 1;
const MIN_COLUMN_WIDTH = sizes.touchTarget + spacing.xs;
const SCROLL_THROTTLE_MS = 16;
const FADE_COLORS = [colors.card, applyAlpha(colors.card, 0)] as const;

interface YearChartProps {
  years: TourGroup<number | null>[];
  onYearPress: (group: TourGroup<number>) => void;
}

/** If the columns overflow, half of one stays visible to show that the chart scrolls. */
function getColumnWidth(availableWidth: number, columnCount: number): number {
  const fittingCount = availableWidth / MIN_COLUMN_WIDTH;
  const visibleCount =
    columnCount <= fittingCount ? columnCount : Math.floor(fittingCount - 0.5) + 0.5;
  return availableWidth / visibleCount;
}

export function YearChart({ years, onYearPress }: YearChartProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const isNarrow = useIsNarrowWindow();
  const scrollRef = useRef<ScrollView>(null);
  const [hasEarlierYears, setHasEarlierYears] = useState(false);
  const availableWidth =
    useWindowDimensions().width - 2 * (spacing.gutter + CARD_BORDER_WIDTH + CARD_PADDING);
  const columns = useMemo(() => buildYearSeries(years), [years]);
  if (!columns.some((column) => column.group?.totals.distanceM)) return null;
  const columnWidth = getColumnWidth(availableWidth, columns.length);
  const isScrollable = columns.length * MIN_COLUMN_WIDTH > availableWidth;

  return (
    <>
      <SectionHeading
        title="Distance per year"
        detail={isScrollable && !isNarrow ? `since ${columns[0]?.year} · ${unit}` : unit}
      />
      <Card style={styles.card}>
        <ScrollView
          ref={scrollRef}
          testID="year-chart"
          horizontal
          indicatorStyle="white"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) => setHasEarlierYears(nativeEvent.contentOffset.x > 0)}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          <View>
            <YearBars columns={columns} columnWidth={columnWidth} unit={unit} />
            {/* The library's bars have no accessible name, and a low one is too small to tap. */}
            <View style={styles.targets}>
              {columns.map(({ group }, index) =>
                group ? (
                  <Touchable
                    key={index}
                    aria-label={`${group.key}: ${formatDistance(group.totals.distanceM, unit)}`}
                    hasHaptic
                    onPress={() => onYearPress(group)}
                    style={{ width: columnWidth }}
                  />
                ) : (
                  <View key={index} style={{ width: columnWidth }} />
                ),
              )}
            </View>
          </View>
        </ScrollView>
        {/* The label of a half-visible column would otherwise read as a smaller number. */}
        {hasEarlierYears && (
          <LinearGradient
            colors={FADE_COLORS}
            locations={[0.4, 1]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[styles.fade, { width: columnWidth * 0.6 }]}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderWidth: CARD_BORDER_WIDTH },
  fade: {
    position: 'absolute',
    top: CARD_PADDING,
    bottom: CARD_PADDING,
    left: CARD_PADDING,
    pointerEvents: 'none',
  },
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
