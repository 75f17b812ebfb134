import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlassSurface } from '../../components/GlassSurface';
import { IconButton } from '../../components/IconButton';
import { MapScrim } from '../../components/map/MapScrim';
import { Row } from '../../components/Row';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { getMapLayers } from '../../db/mapLayers';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFilteredTours } from '../../hooks/useFilteredTours';
import type { ScreenProps } from '../../navigation/routes';
import { FilterChips } from '../Filter/FilterChips';
import { LogbookMap } from './LogbookMap';
import { MapSummary } from './MapSummary';

const INITIAL_SUMMARY_HEIGHT = 76;

export function GlobalMapScreen({ navigation }: ScreenProps<'GlobalMap'>) {
  const insets = useSafeAreaInsets();
  const { tours, allTours, status: toursStatus, reload } = useFilteredTours();
  const layersQuery = useDatabaseQuery([LOGBOOK_TOPIC, 'mapLayers'], getMapLayers, {
    // The lines hold functions, so they never compare equal.
    structuralSharing: false,
  });
  const status = layersQuery.isSuccess ? toursStatus : layersQuery.status;
  const [summaryHeight, setSummaryHeight] = useState(INITIAL_SUMMARY_HEIGHT);

  const tourById = useMemo(() => new Map(tours.map((tour) => [tour.id, tour])), [tours]);
  const layers = useMemo(
    () => ({
      lines: layersQuery.data?.lines.filter(({ tourId }) => tourById.has(tourId)) ?? [],
      places: layersQuery.data?.places.filter(({ tourId }) => tourById.has(tourId)) ?? [],
    }),
    [layersQuery.data, tourById],
  );

  const headerTop = insets.top + spacing.sm;
  const summaryBottom = insets.bottom + spacing.lg;
  const padding = {
    top: headerTop + sizes.touchTarget,
    bottom: summaryBottom + summaryHeight + spacing.xs,
  };

  return (
    <View style={styles.screen}>
      {status === 'success' && <LogbookMap tourById={tourById} layers={layers} padding={padding} />}
      <MapScrim />
      <Row gap={0} style={[styles.header, { top: headerTop }]}>
        <IconButton icon="chevron-left" label="Back" variant="glass" onPress={navigation.goBack} />
        <View style={styles.chips}>
          {allTours.length > 0 && <FilterChips showsSearch isOverMap />}
        </View>
      </Row>
      <GlassSurface
        style={[styles.summary, { bottom: summaryBottom }]}
        onLayout={({ nativeEvent }) => setSummaryHeight(Math.round(nativeEvent.layout.height))}
      >
        <MapSummary
          status={status}
          tours={tours}
          isLogbookEmpty={allTours.length === 0}
          hasRoutes={layers.lines.length > 0}
          onRetry={() => {
            reload();
            void layersQuery.refetch();
          }}
        />
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
  header: { position: 'absolute', left: spacing.gutter, right: 0, pointerEvents: 'box-none' },
  chips: { flex: 1 },
  summary: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.card,
  },
});
