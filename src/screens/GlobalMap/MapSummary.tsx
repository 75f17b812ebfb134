import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { createCountStat, StatRow } from '../../components/StatRow';
import { spacing } from '../../config/theme';
import type { TourSummary } from '../../domain/route/summary';
import { sumTours } from '../../domain/stats/totals';
import { formatDistanceValue } from '../../format/numbers';
import type { FilteredTours } from '../../hooks/useFilteredTours';
import { useSettingsStore } from '../../stores/settingsStore';
import { NoMatchesState } from '../Filter/NoMatchesState';

interface MapSummaryProps {
  status: FilteredTours['status'];
  tours: TourSummary[];
  isLogbookEmpty: boolean;
  hasRoutes: boolean;
  onRetry: () => void;
}

function Totals({ tours }: { tours: TourSummary[] }) {
  const unit = useSettingsStore((settings) => settings.unit);
  const { tourCount, placeCount, distanceM } = sumTours(tours);
  return (
    <StatRow
      style={styles.totals}
      stats={[
        createCountStat(tourCount, 'tour'),
        createCountStat(placeCount, 'place'),
        { value: formatDistanceValue(distanceM, unit), label: unit },
      ]}
    />
  );
}

/** The totals of the tours on the map, or the reason why there are none. */
export function MapSummary({ status, tours, isLogbookEmpty, hasRoutes, onRetry }: MapSummaryProps) {
  const navigation = useNavigation();
  const [firstTour] = tours;

  if (status === 'pending') {
    return (
      <View style={styles.totals}>
        <Skeleton height={44} />
      </View>
    );
  }
  if (status === 'error') {
    return <ErrorState isCompact title="Couldn’t load your map" onRetry={onRetry} />;
  }
  if (isLogbookEmpty) {
    return (
      <EmptyState
        isCompact
        icon="earth"
        title="No tours yet"
        message="Every tour you log appears here."
      >
        <Button label="New tour" icon="plus" onPress={() => navigation.navigate('TourEdit')} />
      </EmptyState>
    );
  }
  if (!firstTour) return <NoMatchesState />;
  if (!hasRoutes) {
    return (
      <EmptyState
        isCompact
        icon="map-marker-plus"
        title="No places yet"
        message={`Add a place to “${firstTour.name}” to put it on the map.`}
      >
        <Button
          label="Open tour"
          onPress={() => navigation.navigate('TourDetail', { tourId: firstTour.id })}
        />
      </EmptyState>
    );
  }
  return <Totals tours={tours} />;
}

const styles = StyleSheet.create({
  totals: { paddingVertical: 15, paddingHorizontal: spacing.md },
});
