import { getDistanceM } from '../geo/distance';
import { UNKNOWN_INSTANT, type Place, type Waypoint } from '../records';
import { getRoutePlaces, type Leg } from '../route/route';
import { findCheapestGapIndexes } from './cheapestGaps';
import { getMovePenaltiesM } from './movePenalties';

// A split is the number of the tour's waypoints that precede a place.

/** Bounds the work on earlier recordings: their waypoints times the tour's places. */
const MAX_EARLIER_PAIR_COUNT = 100_000;

function getEarlierWaypointLimit(legs: readonly Leg[]): number {
  return Math.floor(MAX_EARLIER_PAIR_COUNT / legs.length);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Such a path would be as short before the first place as after the last, where it belongs. */
function isReturnToFirstPlace(path: Waypoint[], places: Place[]): boolean {
  const [start, end] = [path[0]!, path.at(-1)!];
  const radiusM = getDistanceM(start, end) / 2;
  return getDistanceM(start, places.at(-1)!) < radiusM && getDistanceM(end, places[0]!) < radiusM;
}

/**
 * Moves the places, in order, to where the route is shortest; the waypoints keep their sequence.
 * A new recording lies from `startSplit` to `endSplit`. The path before it is split again too, since
 * it can hold planned places that only the new recording visits.
 */
function movePlaces(legs: readonly Leg[], startSplit: number, endSplit: number): Leg[] {
  const path = legs.flatMap((leg) => leg.waypoints);
  const places = getRoutePlaces(legs);
  const minSplit = Math.max(0, startSplit - getEarlierWaypointLimit(legs));

  let waypointCount = 0;
  const currentSplits = legs.slice(0, -1).map((leg) => (waypointCount += leg.waypoints.length));
  const splits = [...new Set([...currentSplits, ...listIntegers(minSplit, endSplit)])].sort(
    (left, right) => left - right,
  );
  const range = {
    gaps: splits.map((split) => ({ from: path[split - 1], to: path[split] })),
    firstGapIndex: splits.indexOf(minSplit),
    lastGapIndex: splits.indexOf(endSplit),
  };

  /** Whether `place` was edited after the path at `split` existed, so that the user decided on it. */
  function isEditedAfter(place: Place, split: number): boolean {
    return split < startSplit && place.updatedAt >= path[split]!.recordedAt;
  }

  function isPinned(place: Place, currentSplit: number): boolean {
    if (isEditedAfter(place, currentSplit)) return true;
    if (currentSplit > 0) return false;
    return place.kind === 'start' || (place === places[0] && isReturnToFirstPlace(path, places));
  }

  const placesToInsert = places.map((place, placeIndex) => {
    const currentSplit = currentSplits[placeIndex]!;
    const movePenaltiesM = isPinned(place, currentSplit)
      ? null
      : getMovePenaltiesM(legs[placeIndex + 1]!, range, splits.indexOf(currentSplit));
    const penaltiesM = splits.map((split, gapIndex) => {
      if (split === currentSplit) return 0;
      const isAllowed = split >= minSplit && split <= endSplit && !isEditedAfter(place, split);
      return movePenaltiesM && isAllowed ? movePenaltiesM[gapIndex]! : Infinity;
    });
    return { position: place, penaltiesM };
  });

  const gapIndexes = findCheapestGapIndexes(range.gaps, placesToInsert);
  const legStarts = [0, ...gapIndexes.map((gapIndex) => splits[gapIndex])];
  return legs.map(({ place }, legIndex) => ({
    place,
    waypoints: path.slice(legStarts[legIndex], legStarts[legIndex + 1]),
  }));
}

/** Moves the places along a recording, whose waypoints `recordedIds` are contiguous in `legs`. */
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
  const endSplit = Math.min(
    countWaypoints(legs),
    countWaypoints(legs.slice(0, legIndex)) + Math.floor(getEarlierWaypointLimit(legs) / 2),
  );
  const plannedLegs = legs.map((leg, index) =>
    index === legIndex ? { ...leg, place: { ...leg.place!, updatedAt: UNKNOWN_INSTANT } } : leg,
  );
  return movePlaces(plannedLegs, endSplit, endSplit);
}
