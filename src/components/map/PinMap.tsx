import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { MapMarker } from '../../device/map';
import { getBounds } from '../../domain/geo/bounds';
import { roundPosition, type LatLon } from '../../domain/geo/coordinates';
import { fitBounds } from '../../domain/map/fit';
import { isPositionVisible, type MapFrame, type Padding } from '../../domain/map/viewport';
import type { Tour } from '../../domain/records';
import { getRoutePoints, type Leg } from '../../domain/route/route';
import { getDrawnLine } from '../../domain/route/summary';
import { playHaptic } from '../haptics';
import { MapSurface } from './MapSurface';
import { createMarkerContent, MARKER_BOX_SIZE } from './PlaceMarker';
import { NO_PADDING, useMapCamera } from './useMapCamera';
import { useRouteLines } from './useRouteOverlays';

/** Shows a town and its surroundings, so that the pin can be checked and moved. */
const PIN_ZOOM = 10;

interface PinMapProps {
  tour: Pick<Tour, 'id' | 'color'>;
  legs: readonly Leg[];
  position: LatLon | null;
  color: string;
  symbol: string;
  padding?: Padding;
  /** Called for a press, a long-press and a drag. `poiName` names a pressed point of interest. */
  onPositionChange: (position: LatLon, poiName: string | null) => void;
}

/** One movable pin over the tour's route. The camera stays where it is when the pin is removed. */
export function PinMap({ tour, legs, position, padding = NO_PADDING, ...props }: PinMapProps) {
  const drawnLine = useMemo(() => getDrawnLine(getRoutePoints(legs)), [legs]);
  const [getFirstCamera] = useState(
    () => (frame: MapFrame) =>
      position ? { center: position, zoom: PIN_ZOOM } : fitBounds(getBounds(drawnLine), frame),
  );
  const camera = useMapCamera(padding, getFirstCamera);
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

  function movePin(target: LatLon, poiName: string | null = null) {
    const roundedPosition = roundPosition(target);
    playHaptic('light');
    setPinnedPosition(roundedPosition);
    props.onPositionChange(roundedPosition, poiName);
  }

  const appearance = { color: props.color, symbol: props.symbol };
  const pin: MapMarker | null = position && {
    id: 'pin',
    position,
    accessibilityLabel: 'Pin',
    zIndex: 1,
    onDragEnd: movePin,
    ...createMarkerContent({ appearance, isSelected: true }),
  };

  return (
    <MapSurface
      {...camera.surfaceProps}
      lines={lines}
      markers={pin ? [pin] : []}
      onPress={movePin}
      onLongPress={movePin}
    />
  );
}
