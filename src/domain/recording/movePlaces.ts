import { UNKNOWN_INSTANT } from '../records';
import { getRoutePlaces, type Leg } from '../route/route';
import { findCheapestGapIndexes } from './cheapestGaps';
import { getMovePenaltiesM, MIN_PENALTY_M } from './movePenalties';
import { isEditedAfter, isPinned } from './pinnedPlaces';

/** Bounds the work on earlier recordings: their waypoints times the tour's places. */
const MAX_EARLIER_PAIR_COUNT = 100_000;

function getEarlierWaypointLimit(legs: readonly Leg[]): number {
  return Math.floor(MAX_EARLIER_PAIR_COUNT / legs.length);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/**
 * Moves the places, in order, to where the route is shortest; the waypoints keep their sequence.
 * A new recording lies from `startIndex` up to `endIndex` of the tour's waypoints. The path before it
 * is split again too, since it can hold planned places that only the new recording visits.
 */
function movePlaces(legs: readonly Leg[], startIndex: number, endIndex: number): Leg[] {
  const waypoints = legs.flatMap((leg) => leg.waypoints);
  const path = { waypoints, startIndex, endIndex };
  const places = getRoutePlaces(legs);
  const minIndex = Math.max(0, startIndex - getEarlierWaypointLimit(legs));

  // A split index is the number of waypoints that precede a place. Each one here has a gap.
  let waypointCount = 0;
  const currentIndexes = legs.slice(0, -1).map((leg) => (waypointCount += leg.waypoints.length));
  const splitIndexes = [...new Set([...currentIndexes, ...listIntegers(minIndex, endIndex)])].sort(
    (left, right) => left - right,
  );
  const range = {
    gaps: splitIndexes.map((index) => ({ from: waypoints[index - 1], to: waypoints[index] })),
    firstGapIndex: splitIndexes.indexOf(minIndex),
    lastGapIndex: splitIndexes.indexOf(endIndex),
  };

  const placesToInsert = places.map((place, placeIndex) => {
    const currentIndex = currentIndexes[placeIndex]!;
    const movePenaltiesM = isPinned(place, places, path, currentIndex)
      ? null
      : getMovePenaltiesM(legs[placeIndex + 1]!, range, splitIndexes.indexOf(currentIndex));
    // A place logged between two recordings was probably visited between them, however far off.
    const isLoggedInBetween = startIndex > 0 && isEditedAfter(place, path, startIndex - 1);
    const penaltiesM = splitIndexes.map((splitIndex, gapIndex) => {
      if (splitIndex === currentIndex) return 0;
      const isInRange = splitIndex >= minIndex && splitIndex <= endIndex;
      if (!movePenaltiesM || !isInRange || isEditedAfter(place, path, splitIndex)) return Infinity;
      const isFree = isLoggedInBetween && splitIndex === startIndex && currentIndex >= endIndex;
      return isFree ? MIN_PENALTY_M : movePenaltiesM[gapIndex]!;
    });
    return { position: place, penaltiesM };
  });

  const gapIndexes = findCheapestGapIndexes(range.gaps, placesToInsert);
  const legStarts = [0, ...gapIndexes.map((gapIndex) => splitIndexes[gapIndex])];
  return legs.map(({ place }, legIndex) => ({
    place,
    waypoints: waypoints.slice(legStarts[legIndex], legStarts[legIndex + 1]),
  }));
}

/** Moves the places along the recording that has the waypoints `recordedIds`. */
export function movePlacesAlongRecording(
  legs: readonly Leg[],
  recordedIds: ReadonlySet<string>,
): Leg[] {
  const isRecordedByIndex = legs.flatMap((leg) =>
    leg.waypoints.map(({ id }) => recordedIds.has(id)),
  );
  return movePlaces(legs, isRecordedByIndex.indexOf(true), isRecordedByIndex.lastIndexOf(true) + 1);
}

/** Moves the place `placeId`, as if it had been planned in advance, and the places around it. */
export function movePlacesAround(legs: readonly Leg[], placeId: string): Leg[] {
  const legIndex = legs.findIndex((leg) => leg.place?.id === placeId);
  const countWaypoints = (someLegs: readonly Leg[]): number =>
    someLegs.reduce((count, leg) => count + leg.waypoints.length, 0);
  const endIndex = Math.min(
    countWaypoints(legs),
    countWaypoints(legs.slice(0, legIndex)) + Math.floor(getEarlierWaypointLimit(legs) / 2),
  );
  const plannedLegs = legs.map((leg, index) =>
    index === legIndex ? { ...leg, place: { ...leg.place!, updatedAt: UNKNOWN_INSTANT } } : leg,
  );
  return movePlaces(plannedLegs, endIndex, endIndex);
}
