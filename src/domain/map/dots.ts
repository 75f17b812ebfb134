import { projectPoint, type WorldPoint } from '../geo/mercator';
import type { Waypoint } from '../records';
import { isInWindow, type DetailWindow } from './detailWindow';
import { getWorldSize } from './viewport';

interface ProjectedWaypoint extends WorldPoint {
  waypoint: Waypoint;
}

const MAX_DOT_COUNT = 300;
/** Dots nearer to each other than this, in points, would merge into a band that hides the line. */
const MIN_CELL_SIZE = 12;

/** Returns the waypoints that have a dot. Those with `hidden: false` come first, and so win a cell. */
export function projectDots(waypoints: Waypoint[], showHidden: boolean): ProjectedWaypoint[] {
  const visibleWaypoints = waypoints.filter(({ hidden }) => !hidden);
  const hiddenWaypoints = showHidden ? waypoints.filter(({ hidden }) => hidden) : [];
  return visibleWaypoints.concat(hiddenWaypoints).map((waypoint) => {
    const { x, y } = projectPoint(waypoint);
    return { x, y, waypoint };
  });
}

function keepFirstPerCell(dots: ProjectedWaypoint[], cellCount: number): ProjectedWaypoint[] {
  const occupiedCells = new Set<number>();
  return dots.filter(({ x, y }) => {
    const cell = Math.floor(y * cellCount) * cellCount + Math.floor(x * cellCount);
    return !occupiedCells.has(cell) && occupiedCells.add(cell);
  });
}

/** Thins the dots inside `window` evenly, to at most `MAX_DOT_COUNT`. */
export function selectDots(dots: readonly ProjectedWaypoint[], window: DetailWindow): Waypoint[] {
  let selectedDots = dots.filter((dot) => isInWindow(window, dot));
  let cellSize = MIN_CELL_SIZE;
  do {
    selectedDots = keepFirstPerCell(selectedDots, Math.ceil(getWorldSize(window.zoom) / cellSize));
    cellSize *= 2;
  } while (selectedDots.length > MAX_DOT_COUNT);
  return selectedDots.map(({ waypoint }) => waypoint);
}
