import type { Bounds } from '../geo/bounds';
import type { LatLon } from '../geo/coordinates';
import { intersectsWindow, type DetailWindow } from './detailWindow';
import { projectBounds } from './fit';
import {
  LOGBOOK_VERTEX_BUDGET,
  rankLine,
  selectLineParts,
  type LinePart,
  type RankedLine,
} from './lines';
import { getWorldSize, type WorldRect } from './viewport';

/** A tour's stored lines, each parsed and ranked when it is first drawn. */
export interface TourLine {
  tourId: string;
  bounds: Bounds;
  rect: WorldRect;
  getOverview(): RankedLine;
  getDetail(): RankedLine;
}

/** Below this size on the screen, in points, the overview is as good as the detailed line. */
const MIN_DETAILED_EXTENT = 96;
/** With more lines than this in view, the vertex budget leaves each little more than its overview. */
const MAX_DETAILED_LINE_COUNT = 60;

function createLazyLine(tourId: string, json: string): () => RankedLine {
  let line: RankedLine | undefined;
  return () => (line ??= rankLine(tourId, JSON.parse(json) as LatLon[]));
}

export function createTourLine(
  tourId: string,
  bounds: Bounds,
  json: { overview: string; line: string },
): TourLine {
  return {
    tourId,
    bounds,
    rect: projectBounds(bounds),
    getOverview: createLazyLine(tourId, json.overview),
    getDetail: createLazyLine(tourId, json.line),
  };
}

function getExtent({ rect }: TourLine): number {
  return Math.max(rect.maxX - rect.minX, rect.maxY - rect.minY);
}

/** Returns what the global map draws inside `window`. The largest tours get the most detail. */
export function selectLogbookParts(
  tourLines: readonly TourLine[],
  window: DetailWindow,
): LinePart[] {
  const minDetailedExtent = MIN_DETAILED_EXTENT / getWorldSize(window.zoom);
  const lines = tourLines
    .filter(({ rect }) => intersectsWindow(window, rect))
    .sort((first, second) => getExtent(second) - getExtent(first))
    .map((tourLine, index) =>
      index < MAX_DETAILED_LINE_COUNT && getExtent(tourLine) >= minDetailedExtent
        ? tourLine.getDetail()
        : tourLine.getOverview(),
    );
  return selectLineParts(lines, window, LOGBOOK_VERTEX_BUDGET);
}
