import { useMemo, useState } from 'react';

import type { MapMarker } from '../../device/map';
import {
  getExpansionZoom,
  projectPlaces,
  selectPlaceGroups,
  type MapPlace,
  type PlaceGroup,
} from '../../domain/map/clusters';
import { fitCluster } from '../../domain/map/fit';
import { layoutLabels } from '../../domain/map/labels';
import { toScreenPoint } from '../../domain/map/viewport';
import { useSettingsStore } from '../../stores/settingsStore';
import { playHaptic } from '../haptics';
import { createMarkerContent } from './PlaceMarker';
import { useDetailWindow, type MapCamera } from './useMapCamera';

/** Keeps the clusters that the window's edge cuts through off the screen. */
const WINDOW_MARGIN = 96;
/** A marker this near to a cluster, in points, covers it. */
const COVER_DISTANCE = 8;

/** How a marker for one place, or for several places of one tour, looks. */
interface GroupDescription {
  color: string;
  symbol: string;
  name: string;
}

interface PlaceMarkerOptions<Item extends MapPlace> {
  camera: MapCamera;
  places: readonly Item[];
  clusterRadius: number;
  selectedPlace?: Item;
  describeGroup: (group: PlaceGroup<Item>) => GroupDescription;
  onPlacePress: (place: Item) => void;
  onClusterPress?: () => void;
}

function getAccessibilityLabel(placeCount: number, name: string): string {
  if (placeCount === 1) return name;
  return name ? `${placeCount} places: ${name}` : `${placeCount} places`;
}

/**
 * Clusters and labels `places` for the current viewport. A pressed cluster is zoomed into, or, if
 * its places coincide, returned as `listedPlaces` for the caller to show in a callout.
 */
export function usePlaceMarkers<Item extends MapPlace>(options: PlaceMarkerOptions<Item>) {
  const { camera, places, clusterRadius, selectedPlace, describeGroup } = options;
  const { viewport } = camera;
  const showLabels = useSettingsStore((settings) => settings.showLabels);
  const detailWindow = useDetailWindow(viewport, WINDOW_MARGIN);
  const projectedPlaces = useMemo(() => projectPlaces(places), [places]);
  const groups = useMemo(
    () => (detailWindow ? selectPlaceGroups(projectedPlaces, detailWindow, clusterRadius) : []),
    [projectedPlaces, detailWindow, clusterRadius],
  );
  const [list, setList] = useState<{ source: readonly Item[]; places: Item[] } | null>(null);
  const listedPlaces = list?.source === places ? list.places : [];
  const closeList = () => setList(null);
  if (!viewport) return { markers: [], listedPlaces, closeList };

  const selectedGroups: PlaceGroup<Item>[] = selectedPlace ? [[selectedPlace]] : [];
  const otherGroups = groups.filter(
    (group) => group.length > 1 || group[0].id !== selectedPlace?.id,
  );
  const entries = [...selectedGroups, ...otherGroups].map((group) => {
    const [firstPlace] = group;
    const isSingleTour = group.every(({ tourId }) => tourId === firstPlace.tourId);
    const { name, color, symbol } = describeGroup(group);
    return {
      group,
      id: `${group.length > 1 ? 'cluster' : 'place'}:${firstPlace.id}`,
      text: isSingleTour ? name : '',
      appearance: isSingleTour ? { color, symbol } : null,
      isSelected: selectedGroups.includes(group),
      ...toScreenPoint(viewport, firstPlace),
    };
  });
  const labelById = layoutLabels(showLabels ? entries : [], viewport.size.width);

  const handlePress = (pressed: (typeof entries)[number]) => {
    playHaptic('light');
    closeList();
    // The selected place is drawn over its own cluster, which must stay reachable.
    const coveredCluster = entries.find(
      ({ group, x, y }) =>
        group.length > 1 && Math.hypot(x - pressed.x, y - pressed.y) < COVER_DISTANCE,
    );
    const { group } = coveredCluster ?? pressed;
    if (group.length === 1) return options.onPlacePress(group[0]);

    options.onClusterPress?.();
    const zoom = getExpansionZoom(group, clusterRadius);
    if (zoom === null) setList({ source: places, places: group });
    else camera.animateCamera(fitCluster(group, zoom, viewport));
  };

  const markers = entries.map((entry): MapMarker => {
    const { id, group, text, appearance, isSelected } = entry;
    const placeCount = group.length;
    return {
      id,
      position: group[0],
      accessibilityLabel: getAccessibilityLabel(placeCount, text),
      zIndex: isSelected ? 3 : 1,
      onPress: () => handlePress(entry),
      ...createMarkerContent({ appearance, placeCount, label: labelById.get(id), isSelected }),
    };
  });

  return { markers, listedPlaces, closeList };
}
