import { useMemo, useState } from 'react';

import type { MapMarker } from '../../device/map';
import {
  createSingleGroup,
  getExpansionZoom,
  indexPlaces,
  listClusterPlaces,
  selectPlaceGroups,
  type MapPlace,
  type PlaceGroup,
} from '../../domain/map/clusters';
import { fitCluster } from '../../domain/map/fit';
import { selectLabelIds } from '../../domain/map/labels';
import { toScreenPoint } from '../../domain/map/viewport';
import { useSettingsStore } from '../../stores/settingsStore';
import { playHaptic } from '../haptics';
import { createMarkerContent } from './PlaceMarker';
import { useDetailWindow, type MapCamera } from './useMapCamera';

const WINDOW_MARGIN = 64;
/** A marker this near to a cluster, in points, covers it. */
const COVER_DISTANCE = 8;

/** How a marker for one place, or for several places of one tour, looks. */
export interface GroupDescription {
  color: string;
  symbol: string;
  name: string;
}

interface PlaceMarkerOptions<Item extends MapPlace> {
  camera: MapCamera;
  places: readonly Item[];
  clusterRadius: number;
  selectedPlace: Item | undefined;
  describeGroup: (group: PlaceGroup<Item>) => GroupDescription;
  onPlacePress: (place: Item) => void;
  onClusterPress?: () => void;
}

function getAccessibilityLabel(group: PlaceGroup, name: string): string {
  if (group.placeCount === 1) return name;
  return group.isSingleTour ? `${group.placeCount} places: ${name}` : `${group.placeCount} places`;
}

/**
 * Clusters and labels `places` for the current viewport. A pressed cluster is zoomed into, or, if
 * its places coincide, returned as `listedPlaces` for the caller to show in a callout.
 */
export function usePlaceMarkers<Item extends MapPlace>(options: PlaceMarkerOptions<Item>) {
  const { camera, places, clusterRadius, selectedPlace, describeGroup } = options;
  const { viewport } = camera;
  const showLabels = useSettingsStore((settings) => settings.showLabels);
  const window = useDetailWindow(viewport, WINDOW_MARGIN);
  const index = useMemo(() => indexPlaces(places, clusterRadius), [places, clusterRadius]);
  const groups = useMemo(() => (window ? selectPlaceGroups(index, window) : []), [index, window]);
  const [list, setList] = useState<{ source: readonly Item[]; places: Item[] } | null>(null);
  const listedPlaces = list?.source === places ? list.places : [];
  const closeList = () => setList(null);
  if (!viewport) return { markers: [], listedPlaces, closeList };

  const selectedGroup = selectedPlace && createSingleGroup(selectedPlace);
  const otherGroups = groups.filter(
    (group) => group.placeCount > 1 || group.firstPlace.id !== selectedPlace?.id,
  );
  const entries = [...(selectedGroup ? [selectedGroup] : []), ...otherGroups].map((group) => {
    const { name, color, symbol } = describeGroup(group);
    return {
      group,
      id: `${group.placeCount > 1 ? 'cluster' : 'place'}:${group.firstPlace.id}`,
      text: group.isSingleTour ? name : '',
      appearance: group.isSingleTour ? { color, symbol } : null,
      ...toScreenPoint(viewport, group.position),
    };
  });
  const labelIds = selectLabelIds(showLabels ? entries : []);

  function handlePress(pressed: (typeof entries)[number]) {
    playHaptic('light');
    closeList();
    // The selected place is drawn over its own cluster, which must stay reachable.
    const coveredCluster = entries.find(
      ({ group, x, y }) =>
        group.placeCount > 1 && Math.hypot(x - pressed.x, y - pressed.y) < COVER_DISTANCE,
    );
    const { group } = (pressed.group === selectedGroup && coveredCluster) || pressed;
    if (group.clusterId === null) return options.onPlacePress(group.firstPlace);

    options.onClusterPress?.();
    const clusterPlaces = listClusterPlaces(index, group.clusterId);
    const zoom = getExpansionZoom(index, group.clusterId);
    if (zoom === null) setList({ source: places, places: clusterPlaces });
    else if (viewport) camera.animateCamera(fitCluster(clusterPlaces, zoom, viewport));
  }

  const markers = entries.map((entry): MapMarker => {
    const { id, group, text, appearance } = entry;
    const isSelected = group === selectedGroup;
    const label = labelIds.has(id) ? text : null;
    return {
      id,
      position: group.position,
      accessibilityLabel: getAccessibilityLabel(group, text),
      zIndex: isSelected ? 3 : 1,
      onPress: () => handlePress(entry),
      ...createMarkerContent({ appearance, placeCount: group.placeCount, label, isSelected }),
    };
  });

  return { markers, listedPlaces, closeList };
}
