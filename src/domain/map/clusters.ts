import { projectPoint, type WorldPoint } from '../geo/mercator';
import type { Place } from '../records';
import { isInWindow, type DetailWindow } from './detailWindow';
import { getWorldSize } from './viewport';

export type MapPlace = Pick<Place, 'id' | 'tourId' | 'name' | 'symbol' | 'color' | 'lat' | 'lon'>;

/** One marker, which stands at the first of its places. */
export type PlaceGroup<Item extends MapPlace = MapPlace> = [Item, ...Item[]];

interface Cluster<Item extends MapPlace> extends WorldPoint {
  places: PlaceGroup<Item>;
}

interface ProjectedPlace<Item extends MapPlace> extends WorldPoint {
  place: Item;
}

/** The distances, in points, within which markers merge. */
export const ROUTE_CLUSTER_RADIUS = 32;
export const LOGBOOK_CLUSTER_RADIUS = 52;

/** Places that overlap at this zoom are a few meters apart, so they are listed instead. */
const MAX_EXPANSION_ZOOM = 18;
/** One of the 150 markers that a map draws is kept for the selected place. */
const MAX_GROUP_COUNT = 149;

/** Each place joins an earlier cluster within `radius` world units, or else starts one. */
function clusterPlaces<Item extends MapPlace>(
  places: readonly ProjectedPlace<Item>[],
  radius: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  // A cluster is listed in every grid cell that its radius reaches, so a place reads only its own.
  const clustersByCell = new Map<number, Cluster<Item>[]>();
  const cellSize = 2 * radius;
  const columnCount = Math.ceil(1 / cellSize) + 2;
  const getCell = (x: number, y: number) =>
    Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);

  for (const { x, y, place } of places) {
    const nearCluster = clustersByCell
      .get(getCell(x, y))
      ?.find((cluster) => (cluster.x - x) ** 2 + (cluster.y - y) ** 2 < radius ** 2);
    if (nearCluster) {
      nearCluster.places.push(place);
      continue;
    }
    const cluster: Cluster<Item> = { x, y, places: [place] };
    clusters.push(cluster);
    const firstCell = getCell(x - radius, y - radius);
    for (const offset of [0, 1, columnCount, columnCount + 1]) {
      const cellClusters = clustersByCell.get(firstCell + offset);
      if (cellClusters) cellClusters.push(cluster);
      else clustersByCell.set(firstCell + offset, [cluster]);
    }
  }
  return clusters;
}

export function projectPlaces<Item extends MapPlace>(
  places: readonly Item[],
): ProjectedPlace<Item>[] {
  return places.map((place) => {
    const { x, y } = projectPoint(place);
    return { x, y, place };
  });
}

/**
 * Returns the groups inside `window`, with a larger `radius` while there are too many. Only the
 * window is clustered, because an index of all zoom levels takes seconds for 20,000 places.
 */
export function selectPlaceGroups<Item extends MapPlace>(
  places: readonly ProjectedPlace<Item>[],
  window: DetailWindow,
  radius: number,
): PlaceGroup<Item>[] {
  const windowPlaces = places.filter((point) => isInWindow(window, point));
  const clusters = clusterPlaces(windowPlaces, radius / getWorldSize(window.zoom));
  if (clusters.length > MAX_GROUP_COUNT)
    return selectPlaceGroups(windowPlaces, window, 1.5 * radius);
  return clusters.map((cluster) => cluster.places);
}

/** Returns the zoom at which `group` splits, or null when zooming in would not open it. */
export function getExpansionZoom(group: PlaceGroup, radius: number): number | null {
  const origin = projectPoint(group[0]);
  const maxDistance = group
    .map(projectPoint)
    .reduce((max, { x, y }) => Math.max(max, Math.hypot(x - origin.x, y - origin.y)), 0);
  const zoom = Math.ceil(Math.log2(radius / (maxDistance * getWorldSize(0))));
  return zoom <= MAX_EXPANSION_ZOOM ? zoom : null;
}
