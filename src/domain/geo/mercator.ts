import { toDegrees, toRadians, type LatLon } from './coordinates';

/** Web Mercator: the world spans 0..1 on both axes, and y grows southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.051129;

export function projectPoint({ lat, lon }: LatLon): WorldPoint {
  const sine = Math.sin(toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat))));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  return { lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))), lon: (x - 0.5) * 360 };
}
