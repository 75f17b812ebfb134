import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { MapMarker } from '../../device/map';
import { getBounds } from '../../domain/geo/bounds';
import { roundPosition, type LatLon } from '../../domain/geo/coordinates';
import { ROUTE_CLUSTER_RADIUS } from '../../domain/map/clusters';
import { fitBounds } from '../../domain/map/fit';
import { isPositionVisible, type MapFrame } from '../../domain/map/viewport';
import type { Tour } from '../../domain/records';
import { getRoutePlaces, getRoutePoints, type Leg } from '../../domain/route/route';
import { getDrawnLine } from '../../domain/route/summary';
import { playHaptic } from '../haptics';
import { MapSurface } from './MapSurface';
import { createMarkerContent, MARKER_BOX_SIZE } from './PlaceMarker';
import { NO_PADDING, useMapCamera } from './useMapCamera';
import { usePlaceMarkers } from './usePlaceMarkers';
import { useRouteLines } from './useRouteOverlays';

/** Shows a town and its surroundings, so that the pin can be checked and moved. */
const PIN_ZOOM = 10;
const PIN_Z_INDEX = 2;

interface PinMapProps {
  tour: Pick<Tour, 'id' | 'color'>;
  legs: readonly Leg[];
  /** The place that the pin stands for, which therefore gets no marker of its own. */
  placeId?: string;
  position: LatLon | null;
  color: string;
  symbol: string;

  /** Called for a press, a long-press and a drag. `name` is that of a pressed place or point of interest. */
  onPositionChange: (position: LatLon, name: string | null) => void;
}

/** One movable pin over the tour's route and places. The camera stays where it is when the pin is removed. */
export function PinMap({ tour, legs, placeId, position, ...props }: PinMapProps) {
  const drawnLine = useMemo(() => getDrawnLine(getRoutePoints(legs)), [legs]);
  const [getFirstCamera] = useState(
    () => (frame: MapFrame) =>
      position ? { center: position, zoom: PIN_ZOOM } : fitBounds(getBounds(drawnLine), frame),
  );
  const camera = useMapCamera(NO_PADDING, getFirstCamera);
  const { viewport } = camera;
  const lines = useRouteLines(tour, drawnLine, viewport);
  const [pinnedPosition, setPinnedPosition] = useState(position);

  const revealPosition = useEffectEvent(() => {
    if (!position || !viewport) return;
    camera.releaseFit();
    const isSetOnMap = position.lat === pinnedPosition?.lat && position.lon === pinnedPosition.lon;
    if (isSetOnMap && isPositionVisible(viewport, position, MARKER_BOX_SIZE / 2)) return;
    const zoom = isSetOnMap ? viewport.camera.zoom : Math.max(viewport.camera.zoom, PIN_ZOOM);
    camera.animateCamera({ center: position, zoom });
  });
  const hasViewport = viewport !== null;
  useEffect(() => revealPosition(), [position?.lat, position?.lon, hasViewport]);

  function movePin(target: LatLon, name: string | null = null) {
    const roundedPosition = roundPosition(target);
    playHaptic('light');
    setPinnedPosition(roundedPosition);
    props.onPositionChange(roundedPosition, name);
  }

  const otherPlaces = useMemo(
    () => getRoutePlaces(legs).filter(({ id }) => id !== placeId),
    [legs, placeId],
  );
  const { markers } = usePlaceMarkers({
    camera,
    places: otherPlaces,
    clusterRadius: ROUTE_CLUSTER_RADIUS,
    describeGroup: ([firstPlace]) => ({ ...firstPlace, color: firstPlace.color ?? tour.color }),
    onPlacePress: (place) => movePin(place, place.name),
  });

  const appearance = { color: props.color, symbol: props.symbol };
  const pin: MapMarker | null = position && {
    id: 'pin',
    position,
    accessibilityLabel: 'Pin',
    zIndex: PIN_Z_INDEX,
    onDragEnd: movePin,
    ...createMarkerContent({ appearance, isSelected: true }),
  };

  return (
    <MapSurface
      {...camera.surfaceProps}
      lines={lines}
      markers={pin ? [...markers, pin] : markers}
      onPress={movePin}
      onLongPress={movePin}
    />
  );
}
