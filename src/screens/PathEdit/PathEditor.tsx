import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { RouteHandle } from '../../components/map/handleMarker';
import { RouteMap, type RouteMapHandle } from '../../components/map/RouteMap';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geo/coordinates';
import { projectPoint } from '../../domain/geo/mercator';
import { projectDots } from '../../domain/map/dots';
import { selectHandles } from '../../domain/map/handles';
import type { Viewport } from '../../domain/map/viewport';
import { getRoutePlaces, type Leg } from '../../domain/route/route';
import type { TourSummary } from '../../domain/route/summary';
import { formatCount, formatDistance } from '../../format/numbers';
import { useSettingsStore } from '../../stores/settingsStore';
import { ClearLegSheet } from './ClearLegSheet';
import { usePathEdits } from './usePathEdits';

interface PathEditorProps {
  tour: TourSummary;
  legs: Leg[];
}

function getHint(hasSelection: boolean, hasWaypoints: boolean, isThinned: boolean): string {
  if (hasSelection) return 'Hold and drag this waypoint, or tap where it belongs.';
  if (!hasWaypoints) return 'Tap the map along the way you took. The line follows.';
  if (isThinned) return 'Tap the map to add a waypoint. Zoom in to see them all.';
  return 'Tap the map to add a waypoint, or tap one to change it.';
}

export function PathEditor({ tour, legs }: PathEditorProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const edits = usePathEdits(tour.id);
  const mapRef = useRef<RouteMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const waypoints = useMemo(() => legs.flatMap((leg) => leg.waypoints), [legs]);
  const points = useMemo(() => projectDots(waypoints, true), [waypoints]);
  const handles = useMemo(
    () => viewport && selectHandles(points, getRoutePlaces(legs).map(projectPoint), viewport),
    [points, legs, viewport],
  );
  const selected = waypoints.find(({ id }) => id === selectedId);
  const handleWaypoints = new Set([...(handles?.waypoints ?? []), ...(selected ? [selected] : [])]);

  const routeHandles = [...handleWaypoints].map((waypoint, index): RouteHandle => ({
    id: waypoint.id,
    position: waypoint,
    accessibilityLabel: `Waypoint ${index + 1}`,
    isSelected: waypoint === selected,
    onPress: () => setSelectedId(waypoint === selected ? null : waypoint.id),
    onDragEnd: (position) => edits.move(waypoint, position),
  }));

  function handleMapPress(position: LatLon): void {
    if (selected) edits.move(selected, position);
    else edits.add(position);
    setSelectedId(null);
  }

  const footer = (
    <>
      <Text variant="metadata" align="center" aria-live="polite" style={styles.hint}>
        {getHint(Boolean(selected), waypoints.length > 0, handles?.isThinned ?? false)}
      </Text>
      <Row gap={spacing.sm}>
        {selected ? (
          <>
            <Button
              label="Cancel"
              variant="secondary"
              style={styles.fill}
              onPress={() => setSelectedId(null)}
            />
            <Button
              label="Delete"
              aria-label="Delete waypoint"
              icon="trash-can-outline"
              variant="danger"
              style={styles.fill}
              onPress={() => edits.remove([selected])}
            />
          </>
        ) : (
          <>
            <Button
              label="Undo"
              icon="undo"
              variant="secondary"
              isDisabled={!edits.canUndo}
              style={styles.fill}
              onPress={edits.undo}
            />
            <Button
              label="Clear a leg"
              variant="secondary"
              isDisabled={waypoints.length === 0}
              style={styles.fill}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title="Correct the path"
      subtitle={`${formatDistance(tour.distanceM, unit)} · ${formatCount(waypoints.length, 'waypoint')}`}
      isScrollable={false}
      footer={footer}
    >
      <View style={styles.fill}>
        <RouteMap
          ref={mapRef}
          tour={tour}
          legs={legs}
          onViewportChange={setViewport}
          onPress={handleMapPress}
          handles={routeHandles}
          holdsCamera
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Show the whole route"
          variant="glass"
          style={styles.fitButton}
          onPress={() => mapRef.current?.fitRoute()}
        />
      </View>
      <ClearLegSheet
        isOpen={isSheetOpen}
        legs={legs}
        onClear={(leg) => edits.remove(leg.waypoints)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Two lines high, so that the map keeps its size when the hint changes.
  hint: { minHeight: 36 },
  fitButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
});
