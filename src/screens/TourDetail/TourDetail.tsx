import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../../components/haptics';
import { IconButton } from '../../components/IconButton';
import { MapScrim } from '../../components/map/MapScrim';
import { RouteMap, type RouteMapHandle } from '../../components/map/RouteMap';
import { colors, sizes, spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import type { TourSummary } from '../../domain/route/summary';
import { useLivePosition } from '../../hooks/useRecording';
import { DiaryTimeline } from '../Diary/DiaryTimeline';
import { NoPlaces } from './NoPlaces';
import { PlaceList } from './PlaceList';
import { SheetBackdrop } from './SheetBackdrop';
import { TourFooter } from './TourFooter';
import { TourNotes } from './TourNotes';
import { TourSheet } from './TourSheet';
import { TourSheetHeader, type TourTab } from './TourSheetHeader';
import { TourStats } from './TourStats';
import { TourTopBar } from './TourTopBar';
import type { PlaceSelection } from './usePlaceScrolling';
import { SHEET_INDEX, useSheetLayout } from './useSheetLayout';

/** On less map than this, the fit button would cover the top bar. */
const MIN_MAP_HEIGHT_FOR_BUTTON = sizes.touchTarget + spacing.md;

interface TourDetailProps {
  tour: TourSummary;
  legs: Leg[];
  tab: TourTab;
  onTabChange: (tab: TourTab) => void;
}

export function TourDetail({ tour, legs, tab, onTabChange }: TourDetailProps) {
  const navigation = useNavigation();
  const mapRef = useRef<RouteMapHandle>(null);
  const layout = useSheetLayout(tab);
  const [selection, setSelection] = useState<PlaceSelection | null>(null);
  const livePosition = useLivePosition(tour.id);
  const hasPlaces = legs.length > 1;
  const hasRoute = hasPlaces || Boolean(legs[0]?.waypoints.length);

  const mapHeight = layout.containerHeight - layout.mapPadding.top - layout.mapPadding.bottom;

  function showTab(nextTab: TourTab): void {
    onTabChange(nextTab);
    if (nextTab !== 'places') layout.setIndex(SHEET_INDEX.expanded);
    else if (layout.index === SHEET_INDEX.collapsed) layout.setIndex(SHEET_INDEX.half);
  }

  function handleMarkerPress({ id: placeId }: Place): void {
    if (placeId === selection?.placeId) return navigation.navigate('PlaceDetail', { placeId });
    setSelection({ placeId, source: 'map' });
    showTab('places');
  }

  const handleRowPress = useCallback(
    (place: Place, isSelected: boolean) => {
      if (isSelected) return navigation.navigate('PlaceDetail', { placeId: place.id });
      setSelection({ placeId: place.id, source: 'list' });
      mapRef.current?.focusPosition(place);
    },
    [navigation],
  );

  function handleLongPress(position: LatLon): void {
    playHaptic('light');
    navigation.navigate('PlaceEdit', { tourId: tour.id, position });
  }

  return (
    <View style={styles.screen}>
      <View style={styles.screen} onLayout={layout.onContainerLayout}>
        <RouteMap
          ref={mapRef}
          tour={tour}
          legs={legs}
          padding={layout.mapPadding}
          livePosition={livePosition}
          selectedPlaceId={selection?.placeId}
          onPlacePress={handleMarkerPress}
          onPress={() => setSelection(null)}
          onLongPress={handleLongPress}
        />
        <MapScrim />
        <SheetBackdrop layout={layout} />
        <TourTopBar tour={tour} hasRoute={hasRoute} />
        {hasRoute && mapHeight >= MIN_MAP_HEIGHT_FOR_BUTTON && (
          <IconButton
            icon="fit-to-screen-outline"
            label="Show the whole route"
            variant="glass"
            style={[styles.fitButton, { bottom: layout.mapPadding.bottom + spacing.md }]}
            onPress={() => mapRef.current?.fitRoute()}
          />
        )}
        <TourSheet
          layout={layout}
          header={<TourSheetHeader tour={tour} tab={tab} onTabChange={showTab} />}
        >
          {tab === 'places' && hasPlaces && (
            <PlaceList
              tour={tour}
              legs={legs}
              selection={selection}
              onPlacePress={handleRowPress}
            />
          )}
          {tab === 'places' && !hasPlaces && <NoPlaces hasPath={hasRoute} />}
          {tab === 'diary' && <DiaryTimeline tourId={tour.id} />}
          {tab === 'notes' && <TourNotes tour={tour} />}
          {tab === 'stats' && <TourStats tour={tour} legs={legs} />}
        </TourSheet>
      </View>
      <TourFooter tour={tour} tab={tab} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fitButton: { position: 'absolute', right: spacing.gutter },
});
