import { splitIntoBatches } from '../batches';
import { getBounds, type Bounds } from '../geo/bounds';
import { unwrapLongitudes, type LatLon } from '../geo/coordinates';
import { getLineLengthM } from '../geo/distance';
import { densifyGreatCircles } from '../geo/greatCircle';
import { projectPoint } from '../geo/mercator';
import { simplifyLine } from '../geo/simplify';
import type { Tour } from '../records';
import { getRoutePoints, type Leg } from './route';

const MAX_LINE_VERTEX_COUNT = 500;
const MAX_OVERVIEW_VERTEX_COUNT = 32;
const SKETCH_SIZE = 100;
const POINTS_PER_STEP = 3000;

export interface RouteSummary {
  distanceM: number;
  placeCount: number;
  /** SVG polyline points ("x,y x,y"), centred in a 100 × 100 box; empty for an empty route. */
  sketch: string;
}

export interface RouteOutline {
  bounds: Bounds | null;
  /** The simplified route, with great circles and unwrapped longitudes. */
  line: LatLon[];
  /** `line`, simplified further for a tour that is small on the screen. */
  overview: LatLon[];
}

export type TourSummary = Tour & RouteSummary;

/** What the points of a route that have been passed so far add up to. */
type RouteTrace = Pick<RouteSummary & RouteOutline, 'distanceM' | 'bounds' | 'line'>;

const EMPTY_TRACE: RouteTrace = { distanceM: 0, bounds: null, line: [] };

/** Returns the line that every view draws: great circles, taking the short way over 180°. */
export function getDrawnLine(points: readonly LatLon[]): LatLon[] {
  return unwrapLongitudes(densifyGreatCircles(points));
}

function createSketch(vertices: LatLon[]): string {
  const bounds = getBounds(vertices);
  if (!bounds) return '';
  const min = projectPoint({ lat: bounds.north, lon: bounds.west });
  const max = projectPoint({ lat: bounds.south, lon: bounds.east });
  const extent = Math.max(max.x - min.x, max.y - min.y) || 1;
  const scaleOffset = (offset: number): number => Math.round(SKETCH_SIZE * (0.5 + offset / extent));
  return vertices
    .map(projectPoint)
    .map(({ x, y }) => [x - (min.x + max.x) / 2, y - (min.y + max.y) / 2].map(scaleOffset).join())
    .join(' ');
}

function extendTrace({ distanceM, bounds, line }: RouteTrace, points: LatLon[]): RouteTrace {
  // The line ends at the previous point, whose unwrapped longitude the new vertices continue.
  const joinedPoints = [...line.slice(-1), ...points];
  const vertices = getDrawnLine(joinedPoints);
  const corners = bounds
    ? [
        { lat: bounds.south, lon: bounds.west },
        { lat: bounds.north, lon: bounds.east },
      ]
    : [];
  return {
    distanceM: distanceM + getLineLengthM(joinedPoints),
    bounds: getBounds([...corners, ...vertices]),
    line: simplifyLine([...line.slice(0, -1), ...vertices], MAX_LINE_VERTEX_COUNT),
  };
}

function summarizeTrace(trace: RouteTrace, legs: readonly Leg[]): RouteSummary & RouteOutline {
  const overview = simplifyLine(trace.line, MAX_OVERVIEW_VERTEX_COUNT);
  return { ...trace, placeCount: legs.length - 1, sketch: createSketch(overview), overview };
}

export function summarizeRoute(legs: readonly Leg[]): RouteSummary & RouteOutline {
  const batches = splitIntoBatches(getRoutePoints(legs), POINTS_PER_STEP);
  return summarizeTrace(batches.reduce(extendTrace, EMPTY_TRACE), legs);
}

/** Gives the result of `summarizeRoute`, and awaits `checkpoint` between steps of bounded size. */
export async function summarizeRouteInSteps(
  legs: readonly Leg[],
  checkpoint?: () => Promise<void>,
): Promise<RouteSummary & RouteOutline> {
  let trace = EMPTY_TRACE;
  for (const points of splitIntoBatches(getRoutePoints(legs), POINTS_PER_STEP)) {
    await checkpoint?.();
    trace = extendTrace(trace, points);
  }
  return summarizeTrace(trace, legs);
}
