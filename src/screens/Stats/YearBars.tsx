import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Text } from '../../components/Text';
import type { DistanceUnit } from '../../config/settings';
import { colors, spacing } from '../../config/theme';
import type { YearColumn } from '../../domain/stats/yearSeries';
import { formatDistanceValue } from '../../format/numbers';

const CHART_HEIGHT = 124;
const MAX_BAR_WIDTH = 64;
const MIN_BAR_GAP = 11;
/** Leaves room for the label above the highest bar. */
const HEADROOM_FACTOR = 1.12;
/** The share of the highest bar that keeps a short or empty year visible. */
const MIN_BAR_FRACTION = 0.03;

interface YearBarsProps {
  columns: YearColumn[];
  columnWidth: number;
  unit: DistanceUnit;
}

function ColumnLabel({ text, color }: { text: string; color?: string }) {
  return (
    <Text
      variant="caption"
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

export const YearBars = memo(function YearBars({ columns, columnWidth, unit }: YearBarsProps) {
  const maxDistanceM = Math.max(...columns.map(({ group }) => group?.totals.distanceM ?? 0));
  const barWidth = Math.min(columnWidth - MIN_BAR_GAP, MAX_BAR_WIDTH);
  const width = columns.length * columnWidth;

  const bars = columns.map(({ year, group }): barDataItem => {
    const distanceM = group?.totals.distanceM ?? 0;
    const barColor = distanceM === maxDistanceM ? colors.highlight : colors.primary;
    const valueText = group ? formatDistanceValue(distanceM, unit) : '';
    return {
      value: Math.max(distanceM / maxDistanceM, MIN_BAR_FRACTION),
      frontColor: group ? barColor : colors.raised,
      topLabelComponent: () => <ColumnLabel text={valueText} color={colors.text} />,
      labelComponent: () => <ColumnLabel text={String(year ?? '…')} />,
    };
  });

  return (
    <View aria-hidden style={[styles.chart, { width }]}>
      <BarChart
        data={bars}
        width={width}
        height={CHART_HEIGHT}
        maxValue={HEADROOM_FACTOR}
        // The library applies initialSpacing twice, so each bar is centred in a full-width column.
        barWidth={columnWidth}
        barStyle={{ width: barWidth, left: (columnWidth - barWidth) / 2 }}
        spacing={0}
        initialSpacing={0}
        endSpacing={0}
        barBorderRadius={8}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { paddingBottom: spacing.sm, overflow: 'hidden' },
  label: { marginBottom: spacing.xs },
});
