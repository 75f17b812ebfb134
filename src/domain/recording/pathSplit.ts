import type { LatLon } from '../geo/coordinates';
import { getDistanceM, getLineLengthM, getSegmentApproach } from '../geo/distance';
import type { Waypoint } from '../records';
import { getRoutePoints, type Leg } from '../route/route';
import { ARRIVAL_RADIUS_M, NEARBY_RADIUS_M } from './legChoice';

/** Returns how many points of `path` precede its closest approach to `place`, within min..max. */
function findClosestSplit(path: Waypoint[], place: LatLon, min: number, max: number): number {
  let closest = { distanceM: Infinity, count: max };
  for (let count = Math.max(min, 1); count <= Math.min(max, path.length - 1); count += 1) {
    const { distanceM, fraction } = getSegmentApproach(place, path[count - 1]!, path[count]!);
    if (distanceM >= closest.distanceM) continue;
    const isAtEnd = fraction === 1 && count < max;
    const isAtStart = fraction === 0 && count > min;
    closest = { distanceM, count: isAtEnd ? count + 1 : isAtStart ? count - 1 : count };
  }
  return closest.count;
}

/** Returns the index of the first point after `entryIndex` that is outside the place's radius. */
function findExitIndex(path: Waypoint[], place: LatLon, entryIndex: number): number {
  let index = entryIndex;
  while (path[index] && getDistanceM(path[index]!, place) <= ARRIVAL_RADIUS_M) index += 1;
  return index;
}

/** Deals `path` out to the legs: `starts[i]` of its points come before leg `i`. */
function distributePath(legs: readonly Leg[], path: Waypoint[], starts: number[]): Leg[] {
  const pathPoints = new Set(path);
  return legs.map(({ place, waypoints }, index) => {
    const firstIndex = waypoints.findIndex((waypoint) => pathPoints.has(waypoint));
    const others = waypoints.filter((waypoint) => !pathPoints.has(waypoint));
    const earlierCount = firstIndex < 0 ? others.length : firstIndex;
    const share = path.slice(starts[index], starts[index + 1]);
    return {
      place,
      waypoints: [...others.slice(0, earlierCount), ...share, ...others.slice(earlierCount)],
    };
  });
}

/**
 * Returns the route with a finished recording split at its closest approach to each place that it
 * reached or skipped. `recordedIds` are the waypoints of that recording.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const shares = legs.map((leg) => leg.waypoints.filter(({ id }) => recordedIds.has(id)));
  const path = shares.flat();
  const [firstPoint] = path;
  if (!firstPoint) return [...legs];
  const hasShare = shares.map((share) => share.length > 0);
  const firstLegIndex = hasShare.indexOf(true);
  const lastLegIndex = hasShare.lastIndexOf(true);
  let pointCount = 0;
  let starts = shares.map((share) => (pointCount += share.length) - share.length);

  const getLengthM = (candidate: number[]): number =>
    getLineLengthM(getRoutePoints(distributePath(legs, path, candidate)));

  function splitIfShorter(legIndex: number, count: number): boolean {
    const candidate = starts.map((start, index) => (index === legIndex ? count : start));
    const isShorter = getLengthM(candidate) < getLengthM(starts);
    if (isShorter) starts = candidate;
    return isShorter;
  }

  for (let index = firstLegIndex + 1; index <= lastLegIndex; index += 1) {
    const place = legs[index]!.place!;
    const entry = starts[index]!;
    const end = starts[index + 1] ?? path.length;
    // A place that was reached keeps the pass that reached it; a skipped one takes the closest.
    starts[index] = hasShare[index]
      ? findClosestSplit(path, place, entry, Math.min(findExitIndex(path, place, entry), end))
      : findClosestSplit(path, place, starts[index - 1]!, end);
  }

  // Beyond the last leg, a place that was passed is told from one still ahead by the length.
  for (let index = lastLegIndex + 1; legs[index]?.waypoints.length === 0; index += 1) {
    const count = findClosestSplit(path, legs[index]!.place!, starts[index - 1]!, path.length);
    if (!splitIfShorter(index, count)) break;
  }

  // A recording that began far from its first leg's place may have been on the way to it.
  const { place, waypoints } = legs[firstLegIndex]!;
  const isFarFromPlace = place && getDistanceM(place, firstPoint) > NEARBY_RADIUS_M;
  if (isFarFromPlace && place.kind !== 'start' && waypoints[0] === firstPoint) {
    const end = starts[firstLegIndex + 1] ?? path.length;
    splitIfShorter(firstLegIndex, findClosestSplit(path, place, 0, end));
  }
  return distributePath(legs, path, starts);
}
