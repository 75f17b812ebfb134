import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { PlaceKindBar } from '../../components/PlaceKindBar';
import { SectionHeading } from '../../components/SectionHeading';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import { spacing } from '../../config/theme';
import { getRoutePlaces, type Leg } from '../../domain/route/route';
import { countPlacesByKind, findLongestLeg } from '../../domain/route/routeStats';
import type { TourSummary } from '../../domain/route/summary';
import { getTourDayCount } from '../../domain/tourDates';
import { formatDateRange } from '../../format/dates';
import { formatDistance } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';

interface TourStatsProps {
  tour: TourSummary;
  legs: Leg[];
}

export function TourStats({ tour, legs }: TourStatsProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const longestLeg = useMemo(() => findLongestLeg(legs), [legs]);
  const kindCounts = countPlacesByKind(getRoutePlaces(legs));
  const maxPlaceCount = Math.max(...kindCounts.map(({ count }) => count));
  const dayCount = getTourDayCount(tour);
  const type = TOUR_TYPE_INFO[tour.type];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ListRow
        icon="calendar-blank-outline"
        iconColor={tour.color}
        title={formatDateRange(tour.startDate, tour.endDate)}
        subtitle={type.label}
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
      {kindCounts.length > 0 && <SectionHeading title="Places by kind" style={styles.heading} />}
      {kindCounts.map(({ kind, count }) => (
        <PlaceKindBar
          key={kind}
          kind={kind}
          placeCount={count}
          maxPlaceCount={maxPlaceCount}
          color={tour.color}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
