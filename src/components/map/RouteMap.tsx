import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACE_KIND_INFO } from '../../config/symbols';
import { roundPosition, type LatLon } from '../../domain/geo/coordinates';
import { ROUTE_CLUSTER_RADIUS } from '../../domain/map/clusters';
import { fitLine } from '../../domain/map/fit';
import {
  isPositionVisible,
  type MapFrame,
  type Padding,
  type Viewport,
} from '../../domain/map/viewport';
import type { Place, Tour } from '../../domain/records';
import { getRoutePlaces, getRoutePoints, type Leg } from '../../domain/route/route';
import { getDrawnLine } from '../../domain/route/summary';
import { createHandleMarker, type RouteHandle } from './handleMarker';
import { MapCallout } from './MapCallout';
import { MapSurface } from './MapSurface';
import { NO_PADDING, useMapCamera } from './useMapCamera';
import { usePlaceMarkers } from './usePlaceMarkers';
import { useRouteLines, useWaypointDots } from './useRouteOverlays';

export interface RouteMapHandle {
  fitRoute(): void;
  /** Centers the map on `position`. The zoom stays, unless it is below `minZoom`. */
  focusPosition(position: LatLon, minZoom?: number): void;
}

interface RouteMapProps {
  ref?: Ref<RouteMapHandle>;
  tour: Pick<Tour, 'id' | 'color'>;
  /** Must keep its identity between renders: the line is prepared again whenever it changes. */
  legs: readonly Leg[];
  selectedPlaceId?: string | null;
  padding?: Padding;
  handles?: RouteHandle[];
  /** Leaves the camera where it is when the route changes, for editing it. */
  holdsCamera?: boolean;
  /** The traveller's position while the tour is being recorded. */
  livePosition?: LatLon | null;
  onPlacePress?: (place: Place) => void;
  /** `poiName` is set when the press hit one of the map's points of interest. */
  onPress?: (position: LatLon, poiName: string | null) => void;
  onLongPress?: (position: LatLon, poiName: string | null) => void;
  onViewportChange?: (viewport: Viewport) => void;
}

/**
 * One tour's route. It stays fitted to the route until the user moves the camera, and fits it
 * again when a place is added out of view.
 */
export function RouteMap({ ref, tour, legs, padding = NO_PADDING, ...props }: RouteMapProps) {
  const places = useMemo(() => getRoutePlaces(legs), [legs]);
  const drawnLine = useMemo(() => getDrawnLine(getRoutePoints(legs)), [legs]);
  const camera = useMapCamera(
    padding,
    useCallback((frame: MapFrame) => fitLine(drawnLine, frame), [drawnLine]),
  );
  const { viewport } = camera;
  const lines = useRouteLines(tour, drawnLine, viewport);
  const dots = useWaypointDots(legs, viewport);
  const getColor = (place: Place) => place.color ?? tour.color;
  const { markers, listedPlaces, closeList } = usePlaceMarkers({
    camera,
    places,
    clusterRadius: ROUTE_CLUSTER_RADIUS,
    selectedPlace: places.find(({ id }) => id === props.selectedPlaceId),
    describeGroup: ([firstPlace]) => ({ ...firstPlace, color: getColor(firstPlace) }),
    onPlacePress: (place) => props.onPlacePress?.(place),
  });

  useImperativeHandle(ref, () => ({
    fitRoute: camera.fitCamera,
    focusPosition({ lat, lon }, minZoom = 0) {
      if (!viewport) return;
      camera.animateCamera({ center: { lat, lon }, zoom: Math.max(minZoom, viewport.camera.zoom) });
    },
  }));

  const knownPlacesRef = useRef(places);
  const revealNewPlaces = useEffectEvent(() => {
    const knownIds = new Set(knownPlacesRef.current.map(({ id }) => id));
    knownPlacesRef.current = places;
    const newPlaces = places.filter(({ id }) => !knownIds.has(id));
    if (viewport && newPlaces.some((place) => !isPositionVisible(viewport, place)))
      camera.fitCamera();
  });
  useEffect(() => revealNewPlaces(), [places]);

  const reportViewport = useEffectEvent((current: Viewport) => {
    if (props.holdsCamera) camera.releaseFit();
    props.onViewportChange?.(current);
  });
  useEffect(() => {
    if (viewport) reportViewport(viewport);
  }, [viewport]);

  const handles = [...(props.handles ?? [])];
  if (props.livePosition) {
    const position = props.livePosition;
    handles.push({ id: 'live', position, accessibilityLabel: 'You are here', isSelected: true });
  }

  return (
    <View style={styles.container}>
      <MapSurface
        {...camera.surfaceProps}
        lines={lines}
        dots={dots}
        markers={[...markers, ...handles.map(createHandleMarker)]}
        onPress={(position, poiName) => {
          if (listedPlaces.length > 0) closeList();
          else props.onPress?.(roundPosition(position), poiName);
        }}
        onLongPress={(position) => props.onLongPress?.(roundPosition(position), null)}
      />
      {listedPlaces[0] && (
        <MapCallout
          camera={camera}
          position={listedPlaces[0]}
          items={listedPlaces.map((place) => ({
            id: place.id,
            title: place.name,
            subtitle: PLACE_KIND_INFO[place.kind].label,
            color: getColor(place),
            symbol: place.symbol,
            onPress() {
              closeList();
              props.onPlacePress?.(place);
            },
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
