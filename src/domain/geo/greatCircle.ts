import { toDegrees, toRadians, type LatLon } from './coordinates';
import { EARTH_RADIUS_M, getDistanceM } from './distance';

const MAX_SEGMENT_LENGTH_M = 100_000;
/** A step of less than this many degrees in latitude and longitude together is a short segment. */
const SHORT_STEP_DEGREES = toDegrees(MAX_SEGMENT_LENGTH_M / EARTH_RADIUS_M);

function toUnitVector({ lat, lon }: LatLon): { x: number; y: number; z: number } {
  const radius = Math.cos(toRadians(lat));
  return {
    x: radius * Math.cos(toRadians(lon)),
    y: radius * Math.sin(toRadians(lon)),
    z: Math.sin(toRadians(lat)),
  };
}

function interpolateGreatCircle(from: LatLon, to: LatLon, fraction: number): LatLon {
  const angle = getDistanceM(from, to) / EARTH_RADIUS_M;
  const fromWeight = Math.sin((1 - fraction) * angle);
  const toWeight = Math.sin(fraction * angle);
  const start = toUnitVector(from);
  const end = toUnitVector(to);
  const x = fromWeight * start.x + toWeight * end.x;
  const y = fromWeight * start.y + toWeight * end.y;
  const z = fromWeight * start.z + toWeight * end.z;
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lon: toDegrees(Math.atan2(y, x)) };
}

/** Adds points to long segments, so that straight lines between them follow the great circle. */
export function densifyGreatCircles(points: readonly LatLon[]): LatLon[] {
  const densePoints: LatLon[] = [];
  let previous: LatLon | undefined;
  for (const point of points) {
    if (
      previous &&
      Math.abs(point.lat - previous.lat) + Math.abs(point.lon - previous.lon) >= SHORT_STEP_DEGREES
    ) {
      const stepCount = Math.ceil(getDistanceM(previous, point) / MAX_SEGMENT_LENGTH_M);
      for (let step = 1; step < stepCount; step += 1) {
        densePoints.push(interpolateGreatCircle(previous, point, step / stepCount));
      }
    }
    densePoints.push(point);
    previous = point;
  }
  return densePoints;
}
