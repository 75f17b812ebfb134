import { wrapLongitude, type LatLon } from './coordinates';

/** `west <= east` always holds, so a box that spans 180° has a longitude outside −180..180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the box around a line whose longitudes are unwrapped, or null for an empty line. */
export function getBounds(points: readonly LatLon[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  }
  return bounds;
}

/** Grows `bounds` the short way to include `point`. */
export function extendBounds(bounds: Bounds | null, { lat, lon }: LatLon): Bounds {
  if (!bounds) return { south: lat, west: lon, north: lat, east: lon };
  const centerLon = (bounds.west + bounds.east) / 2;
  const nearestLon = centerLon + wrapLongitude(lon - centerLon);
  return {
    south: Math.min(bounds.south, lat),
    west: Math.min(bounds.west, nearestLon),
    north: Math.max(bounds.north, lat),
    east: Math.max(bounds.east, nearestLon),
  };
}
