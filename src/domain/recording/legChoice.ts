import type { LatLon } from '../geo/coordinates';
import { getDistanceM, getSegmentApproach } from '../geo/distance';
import type { Place } from '../records';
import { getLegDistanceToM } from '../route/insertion';
import type { Leg } from '../route/route';

/** The path has reached a place once it comes this close. */
export const ARRIVAL_RADIUS_M = 200;
/** A place added this close to the device is the place where the traveller is. */
export const NEARBY_RADIUS_M = 1000;

/** Among equally good legs, takes the first that is not behind what has been recorded already. */
function pickNextLegIndex(legs: readonly Leg[], indexes: number[]): number {
  const lastRecordedIndex = legs.map((leg) => leg.waypoints.length > 0).lastIndexOf(true);
  return indexes.find((index) => index >= lastRecordedIndex) ?? indexes.at(-1) ?? 0;
}

/** Returns the index of the leg nearest the first fix of a recording. */
export function findStartLegIndex(legs: readonly Leg[], position: LatLon): number {
  const indexes = legs.map((_, index) => index);
  const departureIndexes = indexes.filter((index) => {
    const place = legs[index]?.place;
    return place && getDistanceM(place, position) <= ARRIVAL_RADIUS_M;
  });
  if (departureIndexes.length > 0) return pickNextLegIndex(legs, departureIndexes);

  const distancesM = indexes.map((index) => getLegDistanceToM(legs, index, position));
  const maxDistanceM = Math.min(...distancesM) + ARRIVAL_RADIUS_M;
  return pickNextLegIndex(
    legs,
    indexes.filter((index) => distancesM[index]! <= maxDistanceM),
  );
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

/** Returns the last of `laterPlaces` that was added, since `knownPlaceIds`, near `position`. */
export function findAddedPlace(
  laterPlaces: readonly Place[],
  knownPlaceIds: readonly string[],
  position: LatLon,
): Place | undefined {
  return laterPlaces
    .filter((place) => !knownPlaceIds.includes(place.id))
    .filter((place) => getDistanceM(place, position) <= NEARBY_RADIUS_M)
    .at(-1);
}
