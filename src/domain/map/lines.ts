import type { LatLon } from '../geo/coordinates';
import { projectPoint, type WorldPoint } from '../geo/mercator';
import { rankVertices } from '../geo/simplify';
import { intersectsWindow, type DetailWindow } from './detailWindow';
import { getWorldSize } from './viewport';

/** A line prepared once, so that simplifying it for a camera is a filter. */
export interface RankedLine {
  tourId: string;
  positions: LatLon[];
  points: WorldPoint[];
  ranks: Float64Array;
}

/** An unbroken, simplified stretch of a line inside the window. */
export interface LinePart {
  id: string;
  tourId: string;
  points: LatLon[];
}

interface Run {
  line: RankedLine;
  indexes: number[];
}

/** The phone draws each line twice, for its casing, so these are half of what a map is handed. */
export const ROUTE_VERTEX_BUDGET = 2_500;
export const LOGBOOK_VERTEX_BUDGET = 10_000;
/** Lines are selected for this many points around the screen, so that a pan finds them drawn. */
export const LINE_WINDOW_MARGIN = 400;

/** The deviation from the real route that is not noticeable, in points. */
const TOLERANCE = 0.6;
/** Half the vertex budget at most goes to the ends of runs, which cannot be simplified away. */
const MIN_VERTEX_COUNT_PER_RUN = 4;

/** `positions` must have unwrapped longitudes. */
export function rankLine(tourId: string, positions: LatLon[]): RankedLine {
  const points = positions.map(projectPoint);
  return { tourId, positions, points, ranks: rankVertices(points) };
}

function findVisibleRuns(line: RankedLine, window: DetailWindow): Run[] {
  const { points, ranks } = line;
  const minRank = TOLERANCE / getWorldSize(window.zoom);
  const runs: Run[] = [];
  let run: Run | null = null;
  let previousIndex = 0;
  for (let index = 1; index < points.length; index += 1) {
    if (ranks[index]! < minRank) continue;
    const from = points[previousIndex]!;
    const to = points[index]!;
    const isVisible = intersectsWindow(window, {
      minX: Math.min(from.x, to.x),
      minY: Math.min(from.y, to.y),
      maxX: Math.max(from.x, to.x),
      maxY: Math.max(from.y, to.y),
    });
    if (isVisible && !run) {
      run = { line, indexes: [previousIndex] };
      runs.push(run);
    }
    if (isVisible) run?.indexes.push(index);
    else run = null;
    previousIndex = index;
  }
  return runs;
}

/** Returns the rank that a run's inner vertex must exceed for `runs` to meet the budget. */
function getRankCutoff(runs: Run[], maxVertexCount: number): number {
  const innerRanks = runs.flatMap(({ line, indexes }) =>
    indexes.slice(1, -1).map((index) => line.ranks[index]!),
  );
  const excessCount = innerRanks.length + 2 * runs.length - maxVertexCount;
  return excessCount > 0 ? Float64Array.from(innerRanks).sort()[excessCount - 1]! : -1;
}

/** Clips `lines` to `window` and keeps their most significant vertices, `maxVertexCount` in all. */
export function selectLineParts(
  lines: readonly RankedLine[],
  window: DetailWindow,
  maxVertexCount: number,
): LinePart[] {
  const runs = lines
    .flatMap((line) => findVisibleRuns(line, window))
    .slice(0, Math.floor(maxVertexCount / MIN_VERTEX_COUNT_PER_RUN));
  const rankCutoff = getRankCutoff(runs, maxVertexCount);
  let partIndex = 0;
  return runs.map(({ line, indexes }, runIndex) => {
    partIndex = runs[runIndex - 1]?.line === line ? partIndex + 1 : 0;
    const keptIndexes = indexes.filter(
      (index, offset) =>
        offset === 0 || offset === indexes.length - 1 || line.ranks[index]! > rankCutoff,
    );
    return {
      id: `${line.tourId}:${partIndex}`,
      tourId: line.tourId,
      points: keptIndexes.map((index) => line.positions[index]!),
    };
  });
}
