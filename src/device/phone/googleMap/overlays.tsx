import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

import { CASING_WIDTH, DOT_RADIUS, mapColors } from '../../../config/mapStyle';
import { getMetersPerPoint } from '../../../domain/map/viewport';
import type { MapDot, MapLine, MapMarker } from '../../map';
import { toLatLng, toLatLon } from './coordinates';

const DOT_Z_INDEX = 100;
const MARKER_TRACKING_DURATION_MS = 500;

export const GoogleLine = memo(function GoogleLine({ points, color, width, zIndex }: MapLine) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={mapColors.casing}
        strokeWidth={width + 2 * CASING_WIDTH}
        zIndex={2 * zIndex}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={2 * zIndex + 1}
      />
    </>
  );
});

/** A circle needs no bitmap, unlike a marker, but its radius is in meters. */
export function GoogleDot({ dot, zoom }: { dot: MapDot; zoom: number }) {
  return (
    <Circle
      center={toLatLng(dot.position)}
      radius={DOT_RADIUS * getMetersPerPoint({ center: dot.position, zoom })}
      fillColor={mapColors.dot}
      strokeColor={mapColors.casing}
      strokeWidth={1}
      zIndex={DOT_Z_INDEX}
    />
  );
}

/** Draws `marker.content` once. The parent remounts it when `marker.contentKey` changes. */
export function GoogleMarker({ marker }: { marker: MapMarker }) {
  const { anchor, size, onDragEnd } = marker;
  // Tracking redraws the bitmap on every frame, but without it the bitmap is taken before layout.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={toLatLng(marker.position)}
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={marker.onPress}
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(toLatLon(event.nativeEvent.coordinate))}
    >
      {/* Android sizes the bitmap by the first native child, so this view must not be flattened. */}
      <View collapsable={false} style={size}>
        {marker.content}
      </View>
    </Marker>
  );
}
