import type { WorldPoint } from '../geo/mercator';
import type { Waypoint } from '../records';
import type { ProjectedWaypoint } from './dots';
import { getWorldRect, getWorldSize, type Viewport } from './viewport';

/** In points. Handles closer than this could not be told apart by a thumb. */
const MIN_SPACING = 36;
const MAX_HANDLE_COUNT = 80;
/** From this zoom on a handle may cover a place, so that a waypoint on it can be reached. */
const MIN_ZOOM_OVER_PLACES = 16;

interface HandleSelection {
  waypoints: Waypoint[];
  /** Whether some visible waypoints have no handle until the user zooms in. */
  isThinned: boolean;
}

/** Chooses the visible waypoints that get a handle. Among neighbours, the earlier one wins. */
export function selectHandles(
  points: readonly ProjectedWaypoint[],
  placePoints: readonly WorldPoint[],
  viewport: Viewport,
): HandleSelection {
  const { minX, minY, maxX, maxY } = getWorldRect(viewport);
  const spacing = MIN_SPACING / getWorldSize(viewport.camera.zoom);
  const chosen: ProjectedWaypoint[] = [];
  const obstacles = viewport.camera.zoom < MIN_ZOOM_OVER_PLACES ? [...placePoints] : [];
  let visibleCount = 0;

  for (const point of points) {
    // The view may show a copy of the world, one turn to the east or west.
    const x = point.x - Math.floor(point.x - minX);
    if (x > maxX || point.y < minY || point.y > maxY) continue;
    visibleCount += 1;
    if (chosen.length === MAX_HANDLE_COUNT) break;
    const isNear = (other: WorldPoint): boolean =>
      Math.abs(other.x - point.x) < spacing && Math.abs(other.y - point.y) < spacing;
    // The latest handle is nearly always the one that rules a point out.
    const latest = chosen.at(-1);
    if ((latest && isNear(latest)) || obstacles.some(isNear)) continue;
    chosen.push(point);
    obstacles.push(point);
  }
  return {
    waypoints: chosen.map(({ waypoint }) => waypoint),
    isThinned: visibleCount > chosen.length,
  };
}
