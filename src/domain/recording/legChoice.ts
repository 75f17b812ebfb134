import type { LatLon } from '../geo/coordinates';
import { getDistanceM, getSegmentApproach } from '../geo/distance';
import { UNKNOWN_INSTANT, type Place, type Waypoint } from '../records';
import { getLegDistanceToM, getLegInsertion } from '../route/insertion';
import type { Leg } from '../route/route';

/** The path has reached a place once it comes this close. */
export const ARRIVAL_RADIUS_M = 200;
/** A place added this close to the device is the place where the traveller is. */
export const NEARBY_RADIUS_M = 1000;

/** A path without times was drawn or imported, and may be a plan. */
export function hasRecordedWaypoint(waypoints: readonly Waypoint[]): boolean {
  return waypoints.some(({ recordedAt }) => recordedAt !== UNKNOWN_INSTANT);
}

/** Among legs that are equally near `position`, prefers the first one from `minIndex` on. */
function findNearestLegIndex(legs: readonly Leg[], position: LatLon, minIndex: number): number {
  const departureIndex = legs.findIndex(
    ({ place }, index) =>
      index >= minIndex && place && getDistanceM(place, position) <= ARRIVAL_RADIUS_M,
  );
  if (departureIndex >= 0) return departureIndex;

  const distancesM = legs.map((_, index) => getLegDistanceToM(legs, index, position));
  const maxDistanceM = Math.min(...distancesM) + ARRIVAL_RADIUS_M;
  const isNearest = distancesM.map((distanceM) => distanceM <= maxDistanceM);
  const nextIndex = isNearest.indexOf(true, minIndex);
  return nextIndex >= 0 ? nextIndex : isNearest.lastIndexOf(true);
}

/**
 * Returns the leg of the last of the places that directly follow the leg at `legIndex` and lie near
 * `position`, such as a hotel some way from the car park. Returns -1 if there is none.
 */
function findNearbyFollowingLegIndex(
  legs: readonly Leg[],
  legIndex: number,
  position: LatLon,
): number {
  let index = legIndex;
  while (legs[index + 1] && getDistanceM(legs[index + 1]!.place!, position) <= NEARBY_RADIUS_M) {
    index += 1;
  }
  return index > legIndex ? index : -1;
}

/** Returns the index of the leg in which a recording starts whose first fix is at `position`. */
export function findStartLegIndex(legs: readonly Leg[], position: LatLon): number {
  const lastRecordedIndex = legs.map((leg) => hasRecordedWaypoint(leg.waypoints)).lastIndexOf(true);
  const followingIndex =
    lastRecordedIndex < 0 ? -1 : findNearbyFollowingLegIndex(legs, lastRecordedIndex, position);
  if (followingIndex >= 0) return followingIndex;

  const index = findNearestLegIndex(legs, position, Math.max(lastRecordedIndex, 0));
  const { waypoints } = legs[index]!;
  if (index >= lastRecordedIndex || waypoints.length === 0) return index;

  // The nearest leg is recorded already. On a return along it, the latest path continues instead.
  const isBeyondPath = getLegInsertion(legs, index, position).waypointCount === waypoints.length;
  const pathEndM = getDistanceM(legs[lastRecordedIndex]!.waypoints.at(-1)!, position);
  const legEndM = getDistanceM(legs[index + 1]!.place!, position);
  return isBeyondPath && pathEndM > legEndM + NEARBY_RADIUS_M ? index : lastRecordedIndex;
}

/**
 * Returns the earliest of `laterPlaces` whose radius the step enters. Only entering counts:
 * otherwise a loop would reach its end place with its first step.
 */
export function findReachedPlace(
  laterPlaces: readonly Place[],
  from: LatLon,
  to: LatLon,
): Place | undefined {
  return laterPlaces.find(
    (place) =>
      getDistanceM(from, place) > ARRIVAL_RADIUS_M &&
      getSegmentApproach(place, from, to).distanceM <= ARRIVAL_RADIUS_M,
  );
}

/** Returns the last of `laterPlaces` that was added, since `knownPlaceIds`, near the step. */
export function findAddedPlace(
  laterPlaces: readonly Place[],
  knownPlaceIds: readonly string[],
  from: LatLon,
  to: LatLon,
): Place | undefined {
  return laterPlaces
    .filter((place) => !knownPlaceIds.includes(place.id))
    .filter((place) => getSegmentApproach(place, from, to).distanceM <= NEARBY_RADIUS_M)
    .at(-1);
}
