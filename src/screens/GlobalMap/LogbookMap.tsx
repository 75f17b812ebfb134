import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { MapCallout } from '../../components/map/MapCallout';
import { MapSurface } from '../../components/map/MapSurface';
import { useMapCamera } from '../../components/map/useMapCamera';
import { usePlaceMarkers } from '../../components/map/usePlaceMarkers';
import { applyAlpha } from '../../config/colorMath';
import { sizes } from '../../config/theme';
import type { MapLayers } from '../../db/mapLayers';
import type { MapLine } from '../../device/map';
import type { LatLon } from '../../domain/geo/coordinates';
import { LOGBOOK_CLUSTER_RADIUS } from '../../domain/map/clusters';
import { fitAllBounds } from '../../domain/map/fit';
import { findPressedPart } from '../../domain/map/hitTest';
import type { MapFrame, Padding } from '../../domain/map/viewport';
import type { TourSummary } from '../../domain/route/summary';
import { useFilterStore } from '../../stores/filterStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { CONTROLS_HEIGHT, MapControls } from './MapControls';
import { NextRegionButton } from './NextRegionButton';
import { useCalloutItems } from './useCalloutItems';
import { useLogbookParts } from './useLogbookParts';
import { useRegions } from './useRegions';

const HIGHLIGHT_EXTRA_WIDTH = 2;
const DIMMED_OPACITY = 0.35;

type Selection =
  | { type: 'place'; placeId: string }
  | { type: 'tour'; tourId: string; position: LatLon }
  | { type: 'none' };

interface LogbookMapProps {
  /** Holds the tour of every line and place in `layers`. */
  tourById: ReadonlyMap<string, TourSummary>;
  layers: MapLayers;
  padding: Padding;
}

export function LogbookMap({ tourById, layers, padding }: LogbookMapProps) {
  const lineWidth = useSettingsStore((settings) => settings.lineWidth);
  const { createPlaceItem, createTourItem } = useCalloutItems();
  const getTour = ({ tourId }: { tourId: string }) => tourById.get(tourId)!;
  const { boxes, otherTourCount, selectNextRegion } = useRegions(layers.lines);
  const getFitCamera = useCallback(
    (frame: MapFrame) => fitAllBounds(boxes, frame, CONTROLS_HEIGHT),
    [boxes],
  );
  const top = padding.top + (otherTourCount > 0 ? sizes.touchTarget : 0);
  const camera = useMapCamera({ ...padding, top }, getFitCamera);
  const parts = useLogbookParts(layers.lines, camera.viewport);

  const [selection, setSelection] = useState<Selection>({ type: 'none' });
  const selectedTour = selection.type === 'tour' ? tourById.get(selection.tourId) : undefined;
  const selectedPlace =
    selection.type === 'place'
      ? layers.places.find(({ id }) => id === selection.placeId)
      : undefined;

  const { markers, listedPlaces, closeList } = usePlaceMarkers({
    camera,
    places: layers.places,
    clusterRadius: LOGBOOK_CLUSTER_RADIUS,
    selectedPlace,
    describeGroup(group) {
      const [firstPlace] = group;
      const tour = getTour(firstPlace);
      const isWholeTour = group.length > 1 && group.length === tour.placeCount;
      return isWholeTour ? tour : { ...firstPlace, color: firstPlace.color ?? tour.color };
    },
    onPlacePress: (place) => setSelection({ type: 'place', placeId: place.id }),
    onClusterPress: () => setSelection({ type: 'none' }),
  });

  const filter = useFilterStore();
  const showFilteredTours = useEffectEvent(camera.fitCamera);
  useEffect(() => showFilteredTours(), [filter]);

  function showNextRegion() {
    camera.resumeFit();
    selectNextRegion();
  }

  function handleMapPress(position: LatLon) {
    const part = camera.viewport && findPressedPart(parts, position, camera.viewport.camera.zoom);
    if (part) playHaptic('light');
    setSelection(part ? { type: 'tour', tourId: part.tourId, position } : { type: 'none' });
    closeList();
  }

  const lines = parts.map(({ id, points, tourId }): MapLine => {
    const { color } = getTour({ tourId });
    if (tourId === selectedTour?.id) {
      return { id, points, color, width: lineWidth + HIGHLIGHT_EXTRA_WIDTH, zIndex: 2 };
    }
    const drawnColor = selectedTour ? applyAlpha(color, DIMMED_OPACITY) : color;
    return { id, points, color: drawnColor, width: lineWidth, zIndex: 1 };
  });
  const calloutPlaces = selectedPlace ? [selectedPlace] : listedPlaces;

  return (
    <>
      <MapSurface
        {...camera.surfaceProps}
        lines={lines}
        markers={markers}
        onPress={handleMapPress}
      />
      {layers.lines.length > 0 && (
        <MapControls bottom={padding.bottom} onFitPress={camera.fitCamera} />
      )}
      {otherTourCount > 0 && (
        <NextRegionButton tourCount={otherTourCount} top={padding.top} onPress={showNextRegion} />
      )}
      {calloutPlaces[0] && (
        <MapCallout
          camera={camera}
          position={calloutPlaces[0]}
          items={calloutPlaces.map((place) => createPlaceItem(place, getTour(place)))}
        />
      )}
      {selectedTour && selection.type === 'tour' && (
        <MapCallout
          camera={camera}
          position={selection.position}
          items={[createTourItem(selectedTour)]}
        />
      )}
    </>
  );
}
