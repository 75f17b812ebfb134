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
  /** `json` is the tour's detailed line, which is loaded only while the tour is large on screen. */
  parseDetail(json: string): RankedLine;
}

/** The JSON of detailed lines, by tour id. */
export type LineDetails = Readonly<Record<string, string>>;

/** Below this size on the screen, in points, the overview is as good as the detailed line. */
const MIN_DETAILED_EXTENT = 96;
/** With more lines than this in view, the vertex budget leaves each little more than its overview. */
const MAX_DETAILED_LINE_COUNT = 60;

/** The returned function keeps its last result. */
function createLineParser(tourId: string): (json: string) => RankedLine {
  let last: { json: string; line: RankedLine } | undefined;
  return (json) => {
    if (last?.json !== json) last = { json, line: rankLine(tourId, JSON.parse(json) as LatLon[]) };
    return last.line;
  };
}

export function createTourLine(tourId: string, bounds: Bounds, overviewJson: string): TourLine {
  const parseOverview = createLineParser(tourId);
  return {
    tourId,
    bounds,
    rect: projectBounds(bounds),
    getOverview: () => parseOverview(overviewJson),
    parseDetail: createLineParser(tourId),
  };
}

function getExtent({ rect }: TourLine): number {
  return Math.max(rect.maxX - rect.minX, rect.maxY - rect.minY);
}

/** Lists the lines inside `window`, the largest first. */
function listVisibleLines(tourLines: readonly TourLine[], window: DetailWindow): TourLine[] {
  return tourLines
    .filter(({ rect }) => intersectsWindow(window, rect))
    .sort((first, second) => getExtent(second) - getExtent(first));
}

/** Returns the tours that are large enough inside `window` to need their detailed line. */
export function selectDetailedTourIds(
  tourLines: readonly TourLine[],
  window: DetailWindow,
): string[] {
  const minExtent = MIN_DETAILED_EXTENT / getWorldSize(window.zoom);
  const largeLines = tourLines.filter((tourLine) => getExtent(tourLine) >= minExtent);
  return listVisibleLines(largeLines, window)
    .slice(0, MAX_DETAILED_LINE_COUNT)
    .map(({ tourId }) => tourId);
}

/** Returns what the global map draws inside `window`: a tour's overview, unless `details` has it. */
export function selectLogbookParts(
  tourLines: readonly TourLine[],
  details: LineDetails,
  window: DetailWindow,
): LinePart[] {
  const lines = listVisibleLines(tourLines, window).map((tourLine) => {
    const json = details[tourLine.tourId];
    return json === undefined ? tourLine.getOverview() : tourLine.parseDetail(json);
  });
  return selectLineParts(lines, window, LOGBOOK_VERTEX_BUDGET);
}
