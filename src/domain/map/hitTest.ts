import type { LatLon } from '../geo/coordinates';
import { getSegmentApproach } from '../geo/distance';
import type { LinePart } from './lines';
import { getMetersPerPoint } from './viewport';

/** Half of a 44 pt touch target. A native polyline only reacts within its own stroke. */
const HIT_RADIUS = 22;

/** Returns the part nearest to a press at `position`, if it is within reach of a finger. */
export function findPressedPart(
  parts: readonly LinePart[],
  position: LatLon,
  zoom: number,
): LinePart | null {
  let nearestPart: LinePart | null = null;
  let minDistanceM = HIT_RADIUS * getMetersPerPoint({ center: position, zoom });
  for (const part of parts) {
    for (let index = 1; index < part.points.length; index += 1) {
      const from = part.points[index - 1]!;
      const { distanceM } = getSegmentApproach(position, from, part.points[index]!);
      if (distanceM > minDistanceM) continue;
      minDistanceM = distanceM;
      nearestPart = part;
    }
  }
  return nearestPart;
}
