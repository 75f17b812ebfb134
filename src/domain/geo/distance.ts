import { toRadians, wrapLongitude, type LatLon } from './coordinates';

export const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Returns the haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getLineLengthM(points: readonly LatLon[]): number {
  let lengthM = 0;
  let previous: LatLon | undefined;
  for (const point of points) {
    if (previous) lengthM += getDistanceM(previous, point);
    previous = point;
  }
  return lengthM;
}

/** Returns the distance between two points of a route, or 0 at the route's ends. */
export function getGapM(from: LatLon | null | undefined, to: LatLon | null | undefined): number {
  return from && to ? getDistanceM(from, to) : 0;
}

/** Returns how much longer a route becomes when `point` goes between its two neighbours. */
export function getAddedDistanceM(
  previous: LatLon | null | undefined,
  point: LatLon,
  next: LatLon | null | undefined,
): number {
  return getGapM(previous, point) + getGapM(point, next) - getGapM(previous, next);
}

export interface SegmentApproach {
  distanceM: number;
  /** The position of the closest point: 0 at `from`, 1 at `to`. */
  fraction: number;
}

/** Finds the point of a segment closest to `target`, in a flat projection centred on `target`. */
export function getSegmentApproach(target: LatLon, from: LatLon, to: LatLon): SegmentApproach {
  const lonScale = Math.cos(toRadians(target.lat));
  const startX = wrapLongitude(from.lon - target.lon) * lonScale;
  const startY = from.lat - target.lat;
  const deltaX = wrapLongitude(to.lon - from.lon) * lonScale;
  const deltaY = to.lat - from.lat;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  const distance = Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
  return { distanceM: distance * METERS_PER_DEGREE, fraction };
}
