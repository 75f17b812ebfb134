import Supercluster from 'supercluster';

import type { LatLon } from '../geo/coordinates';
import { unprojectPoint } from '../geo/mercator';
import type { Place } from '../records';
import type { DetailWindow } from './detailWindow';
import { TILE_SIZE } from './viewport';

export type MapPlace = Pick<Place, 'id' | 'tourId' | 'name' | 'symbol' | 'color' | 'lat' | 'lon'>;

/** One marker: a single place, or a cluster of places. */
export interface PlaceGroup<Item extends MapPlace = MapPlace> {
  /** The group's earliest place in the indexed list. No two groups of a selection share it. */
  firstPlace: Item;
  position: LatLon;
  placeCount: number;
  isSingleTour: boolean;
  clusterId: number | null;
}

interface GroupProperties {
  firstIndex: number;
  tourId: string | null;
}

export interface PlaceIndex<Item extends MapPlace> {
  places: readonly Item[];
  clusters: Supercluster<GroupProperties, GroupProperties>;
}

/** The distances, in points, within which markers merge. */
export const ROUTE_CLUSTER_RADIUS = 28;
export const LOGBOOK_CLUSTER_RADIUS = 48;

/** Places that overlap at this zoom are a few meters apart, so they are listed instead. */
const MAX_EXPANSION_ZOOM = 18;
/** One of the 150 markers that a map draws is kept for the selected place. */
const MAX_GROUP_COUNT = 149;
/** Clustering goes on above the highest zoom, so that no two markers ever coincide. */
const MAX_CLUSTER_ZOOM = 20;

export function indexPlaces<Item extends MapPlace>(
  places: readonly Item[],
  radius: number,
): PlaceIndex<Item> {
  const clusters = new Supercluster<GroupProperties, GroupProperties>({
    radius,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ firstIndex, tourId }) => ({ firstIndex, tourId }),
    reduce(cluster, member) {
      cluster.firstIndex = Math.min(cluster.firstIndex, member.firstIndex);
      if (cluster.tourId !== member.tourId) cluster.tourId = null;
    },
  });
  clusters.load(
    places.map(({ lat, lon, tourId }, firstIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { firstIndex, tourId },
    })),
  );
  return { places, clusters };
}

export function createSingleGroup<Item extends MapPlace>(place: Item): PlaceGroup<Item> {
  return { firstPlace: place, position: place, placeCount: 1, isSingleTour: true, clusterId: null };
}

/** Returns the groups inside `window`, clustered more coarsely while there are too many. */
export function selectPlaceGroups<Item extends MapPlace>(
  { places, clusters }: PlaceIndex<Item>,
  window: DetailWindow,
): PlaceGroup<Item>[] {
  const { lat: north, lon: west } = unprojectPoint({ x: window.minX, y: window.minY });
  const { lat: south, lon: east } = unprojectPoint({ x: window.maxX, y: window.maxY });
  let zoom = Math.min(window.zoom, MAX_CLUSTER_ZOOM);
  let features = clusters.getClusters([west, south, east, north], zoom);
  while (features.length > MAX_GROUP_COUNT && zoom > 0) {
    zoom -= 1;
    features = clusters.getClusters([west, south, east, north], zoom);
  }

  return features.map(({ properties, geometry }) => {
    const firstPlace = places[properties.firstIndex]!;
    if (!('cluster' in properties)) return createSingleGroup(firstPlace);
    const isSingleTour = properties.tourId !== null;
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      firstPlace,
      // The centroid of one tour's places would lie beside its line.
      position: isSingleTour ? firstPlace : { lat, lon },
      placeCount: properties.point_count,
      isSingleTour,
      clusterId: properties.cluster_id,
    };
  });
}

export function listClusterPlaces<Item extends MapPlace>(
  { places, clusters }: PlaceIndex<Item>,
  clusterId: number,
): Item[] {
  return clusters
    .getLeaves(clusterId, Infinity)
    .map(({ properties }) => properties.firstIndex)
    .sort((first, second) => first - second)
    .map((index) => places[index]!);
}

/** Returns the zoom at which the cluster splits, or null when zooming in would not open it. */
export function getExpansionZoom(index: PlaceIndex<MapPlace>, clusterId: number): number | null {
  const zoom = index.clusters.getClusterExpansionZoom(clusterId);
  return zoom <= MAX_EXPANSION_ZOOM ? zoom : null;
}
