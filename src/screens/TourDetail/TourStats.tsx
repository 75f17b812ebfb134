import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { getLegibleColor } from '../../config/colorMath';
import { PLACE_KIND_INFO, TOUR_TYPE_INFO } from '../../config/symbols';
import { colors, radii, spacing } from '../../config/theme';
import { getRoutePlaces, type Leg } from '../../domain/route/route';
import { countPlacesByKind, findLongestLeg } from '../../domain/route/routeStats';
import type { TourSummary } from '../../domain/route/summary';
import { getTourDayCount } from '../../domain/tourDates';
import { formatDateRange } from '../../format/dates';
import { formatDistance, formatNumber } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';

interface TourStatsProps {
  tour: TourSummary;
  legs: Leg[];
}

export function TourStats({ tour, legs }: TourStatsProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const longestLeg = useMemo(() => findLongestLeg(legs), [legs]);
  const dayCount = getTourDayCount(tour);
  const type = TOUR_TYPE_INFO[tour.type];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <ListRow
          icon={type.icon}
          iconColor={tour.color}
          title={formatDateRange(tour.startDate, tour.endDate)}
          subtitle={[type.label, ...tour.tags].join(' · ')}
        />
        {dayCount !== null && tour.distanceM > 0 && (
          <ListRow
            icon="speedometer"
            iconColor={tour.color}
            title={`${formatDistance(tour.distanceM / dayCount, unit)} a day`}
            subtitle="On average"
          />
        )}
        {longestLeg && (
          <ListRow
            icon="map-marker-distance"
            iconColor={tour.color}
            title={`Longest leg: ${formatDistance(longestLeg.distanceM, unit)}`}
            subtitle={`${longestLeg.from.name} to ${longestLeg.to.name}`}
          />
        )}
      </View>
      <KindCounts tour={tour} legs={legs} />
      {tour.notes !== '' && (
        <>
          <SectionHeading title="Notes" />
          <Card variant="raised">
            <Text selectable>{tour.notes}</Text>
          </Card>
        </>
      )}
    </ScrollView>
  );
}

function KindCounts({ tour, legs }: TourStatsProps) {
  const kindCounts = countPlacesByKind(getRoutePlaces(legs));
  const maxCount = kindCounts[0]?.count;
  if (maxCount === undefined) return null;

  const color = getLegibleColor(tour.color);
  return (
    <>
      <SectionHeading title="Places by kind" />
      {kindCounts.map(({ kind, count }) => {
        const { icon, label } = PLACE_KIND_INFO[kind];
        const width = `${(100 * count) / maxCount}%` as const;
        return (
          <Row key={kind} accessible role="group" aria-label={`${label}: ${count}`}>
            <Icon name={icon} size={20} color={color} />
            <Text variant="label" style={styles.kindLabel}>
              {label}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width, backgroundColor: color }]} />
            </View>
            <Text variant="label" align="right" style={styles.count}>
              {formatNumber(count)}
            </Text>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  kindLabel: { flex: 5 },
  track: { flex: 6, borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: 8, borderRadius: radii.pill },
  count: { minWidth: 28 },
});
