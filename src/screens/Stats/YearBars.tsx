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

function ColumnLabel({ text, color, width }: { text: string; color?: string; width: number }) {
  return (
    <Text
      variant="caption"
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      style={[styles.label, { width, maxWidth: width }]}
    >
      {text}
    </Text>
  );
}

export function YearBars({ columns, columnWidth, unit }: YearBarsProps) {
  const maxDistanceM = Math.max(...columns.map(({ group }) => group?.totals.distanceM ?? 0));
  const barWidth = Math.min(columnWidth - MIN_BAR_GAP, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;
  const width = columns.length * columnWidth;

  const bars = columns.map(({ year, group }): barDataItem => {
    const distanceM = group?.totals.distanceM ?? 0;
    const barColor = distanceM === maxDistanceM ? colors.highlight : colors.primary;
    const valueText = group ? formatDistanceValue(distanceM, unit) : '';
    return {
      value: Math.max(distanceM / maxDistanceM, MIN_BAR_FRACTION),
      frontColor: group ? barColor : colors.raised,
      topLabelComponent: () => (
        <ColumnLabel text={valueText} color={colors.text} width={columnWidth} />
      ),
      labelComponent: () => <ColumnLabel text={String(year ?? '…')} width={columnWidth} />,
    };
  });

  return (
    <View aria-hidden style={[styles.chart, { width }]}>
      <BarChart
        data={bars}
        width={width}
        height={CHART_HEIGHT}
        maxValue={HEADROOM_FACTOR}
        barWidth={barWidth}
        spacing={barGap}
        initialSpacing={barGap / 2}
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
}

const styles = StyleSheet.create({
  chart: { paddingBottom: spacing.sm, overflow: 'hidden' },
  label: { marginBottom: spacing.xs },
});
