import { projectPoint, type WorldPoint } from '../geo/mercator';
import type { Waypoint } from '../records';
import { isInWindow, type DetailWindow } from './detailWindow';
import { getWorldSize } from './viewport';

export interface ProjectedWaypoint extends WorldPoint {
  waypoint: Waypoint;
}

const MAX_DOT_COUNT = 300;
/** In points. Dots of a recorded path that are nearer would merge into a band over the line. */
const HIDDEN_DOT_SPACING = 14;
const VISIBLE_DOT_SPACING = 1;

/** Returns the waypoints that have a dot. */
export function projectDots(waypoints: Waypoint[], showHidden: boolean): ProjectedWaypoint[] {
  return waypoints
    .filter(({ hidden }) => showHidden || !hidden)
    .map((waypoint) => {
      const { x, y } = projectPoint(waypoint);
      return { x, y, waypoint };
    });
}

/** Keeps dots `spacing` world units apart along the route, or further to stay within `maxCount`. */
function thinDots(
  dots: ProjectedWaypoint[],
  spacing: number,
  maxCount: number,
): ProjectedWaypoint[] {
  const keptDots: ProjectedWaypoint[] = [];
  let previous: ProjectedWaypoint | undefined;
  for (const dot of dots) {
    if (previous && (dot.x - previous.x) ** 2 + (dot.y - previous.y) ** 2 < spacing ** 2) continue;
    keptDots.push(dot);
    previous = dot;
  }
  return keptDots.length > maxCount ? thinDots(keptDots, 2 * spacing, maxCount) : keptDots;
}

/** Returns at most `MAX_DOT_COUNT` dots inside `window`. Those with `hidden: false` come first. */
export function selectDots(dots: readonly ProjectedWaypoint[], window: DetailWindow): Waypoint[] {
  const worldSize = getWorldSize(window.zoom);
  const windowDots = dots.filter((dot) => isInWindow(window, dot));
  const visibleDots = thinDots(
    windowDots.filter(({ waypoint }) => !waypoint.hidden),
    VISIBLE_DOT_SPACING / worldSize,
    MAX_DOT_COUNT - 1,
  );
  const hiddenDots = thinDots(
    windowDots.filter(({ waypoint }) => waypoint.hidden),
    HIDDEN_DOT_SPACING / worldSize,
    // Thinning never removes the first dot, so this must be at least 1.
    MAX_DOT_COUNT - visibleDots.length,
  );
  return [...visibleDots, ...hiddenDots].map(({ waypoint }) => waypoint);
}
