import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, spacing } from '../config/theme';
import type { Tour } from '../domain/records';
import { formatDateRange } from '../format/dates';
import { formatCount, formatDistance } from '../format/numbers';
import { useSettingsStore } from '../stores/settingsStore';
import { Card } from './Card';
import { SymbolTile } from './IconTile';
import { RouteSketch } from './RouteSketch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TourRowProps {
  tour: Pick<Tour, 'name' | 'color' | 'symbol' | 'startDate' | 'endDate'> & {
    distanceM: number;
    placeCount: number;
    sketch: string;
  };
  onPress?: () => void;
  /** False under a heading that already names the year. */
  hasYear?: boolean;
  /** Replaces the plain name, for example with highlighted matches. It is never truncated. */
  titleContent?: ReactNode;
  /** Shown under the figures. */
  badge?: ReactNode;
  /** Shown inside the card, below the pressable part, so it may hold buttons. */
  children?: ReactNode;
}

export function TourRow({ tour, onPress, hasYear, titleContent, badge, children }: TourRowProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const content = (
    <>
      <SymbolTile symbol={tour.symbol} color={tour.color} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={titleContent ? undefined : 2}>
          {titleContent ?? tour.name}
        </Text>
        <Text variant="metadata">{formatDateRange(tour.startDate, tour.endDate, { hasYear })}</Text>
        <Text variant="metadata">
          <Text variant="metadata" color={colors.text} style={styles.distance}>
            {formatDistance(tour.distanceM, unit)}
          </Text>
          {` · ${formatCount(tour.placeCount, 'place')}`}
        </Text>
        {badge}
      </View>
      <RouteSketch sketch={tour.sketch} color={tour.color} />
    </>
  );

  return (
    <Card testID="tour-row" style={styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.summary}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.summary}>{content}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 1 },
  distance: { fontFamily: fonts.semiBold },
});
