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

export function summarizeRoute(legs: readonly Leg[]): RouteSummary & RouteOutline {
  const points = getRoutePoints(legs);
  const drawnLine = getDrawnLine(points);
  const line = simplifyLine(drawnLine, MAX_LINE_VERTEX_COUNT);
  const overview = simplifyLine(line, MAX_OVERVIEW_VERTEX_COUNT);
  return {
    distanceM: getLineLengthM(points),
    placeCount: legs.length - 1,
    sketch: createSketch(overview),
    bounds: getBounds(drawnLine),
    line,
    overview,
  };
}
