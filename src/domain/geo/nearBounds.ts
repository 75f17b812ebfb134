import type { Bounds } from './bounds';
import { toDegrees, toRadians, wrapLongitude, type LatLon } from './coordinates';
import { EARTH_RADIUS_M } from './distance';

/** Tests whether a point lies within `bounds`, grown by `marginM` on every side. */
export function isNearBounds({ lat, lon }: LatLon, bounds: Bounds, marginM: number): boolean {
  const latMargin = toDegrees(marginM / EARTH_RADIUS_M);
  if (lat < bounds.south - latMargin || lat > bounds.north + latMargin) return false;
  const halfWidth = (bounds.east - bounds.west) / 2;
  const lonOffset = Math.abs(wrapLongitude(lon - bounds.west - halfWidth));
  return lonOffset <= halfWidth + latMargin / Math.cos(toRadians(lat));
}
