import type { LatLon } from '../geo/coordinates';
import { getDistanceM, getLineLengthM } from '../geo/distance';
import type { Waypoint } from '../records';
import { getRoutePoints, type Leg } from '../route/route';
import { findMinIndex, findOrderedSplits, getSplitDistancesM } from './closestSplits';
import { ARRIVAL_RADIUS_M, NEARBY_RADIUS_M } from './legChoice';

/** A place that was reached keeps that pass, unless another brings the other places much closer. */
function getReachedPlaceCosts(path: Waypoint[], place: LatLon, entryIndex: number): number[] {
  let exitIndex = entryIndex;
  while (path[exitIndex] && getDistanceM(path[exitIndex]!, place) <= ARRIVAL_RADIUS_M)
    exitIndex += 1;
  return getSplitDistancesM(path, place).map((distanceM, split) =>
    split >= entryIndex && split <= exitIndex ? distanceM : distanceM + ARRIVAL_RADIUS_M,
  );
}

/** Distributes `path` among the legs: `starts[i]` of its points come before leg `i`. */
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

  /** Moves the place of a leg to its closest approach between its neighbours, if that is shorter. */
  function splitIfShorter(legIndex: number): boolean {
    const distancesM = getSplitDistancesM(path, legs[legIndex]!.place!);
    const split = findMinIndex(
      distancesM,
      starts[legIndex - 1]!,
      starts[legIndex + 1] ?? path.length,
    );
    const candidate = starts.map((start, index) => (index === legIndex ? split : start));
    const isShorter = getLengthM(candidate) < getLengthM(starts);
    if (isShorter) starts = candidate;
    return isShorter;
  }

  const costsByPlace = legs.slice(firstLegIndex + 1, lastLegIndex + 1).map(({ place }, offset) => {
    const index = firstLegIndex + 1 + offset;
    return hasShare[index]
      ? getReachedPlaceCosts(path, place!, starts[index]!)
      : getSplitDistancesM(path, place!);
  });
  starts.splice(firstLegIndex + 1, costsByPlace.length, ...findOrderedSplits(costsByPlace));

  // Beyond the last leg, a place that was passed is told from one still ahead by the length.
  for (let index = lastLegIndex + 1; legs[index]?.waypoints.length === 0; index += 1) {
    if (!splitIfShorter(index)) break;
  }

  // A recording that began far from the places before it may have been on the way to them.
  for (let index = firstLegIndex; index > 0; index -= 1) {
    const { place, waypoints } = legs[index]!;
    const isOrigin = place!.kind === 'start' || getDistanceM(place!, firstPoint) <= NEARBY_RADIUS_M;
    const hasEarlierPath = waypoints.length > 0 && waypoints[0] !== firstPoint;
    if (isOrigin || hasEarlierPath || !splitIfShorter(index)) break;
  }
  return distributePath(legs, path, starts);
}
