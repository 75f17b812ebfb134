import { getLineLengthM } from '../geo/distance';
import type { Place } from '../records';
import { getRoutePoints, type Leg } from '../route/route';
import { findShortestSplits } from './shortestSplits';
import { getLeadInPenaltyM, getMovePenaltiesM } from './splitPenalties';

/** Limits how far back earlier recordings are split again: waypoints times places. */
const MAX_EARLIER_PAIR_COUNT = 100_000;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Moves only the places. A split is the number of the tour's waypoints that precede a place. */
function movePlaces(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const path = legs.flatMap((leg) => leg.waypoints);
  const isRecordedByIndex = path.map((waypoint) => recordedIds.has(waypoint.id));
  const startSplit = isRecordedByIndex.indexOf(true);
  const endSplit = isRecordedByIndex.lastIndexOf(true) + 1;
  if (startSplit < 0) return [...legs];

  // An earlier day may have taken places that only this recording shows to belong elsewhere.
  const minSplit = Math.max(0, startSplit - Math.floor(MAX_EARLIER_PAIR_COUNT / legs.length));
  let waypointCount = 0;
  const currentSplits = legs.slice(0, -1).map((leg) => (waypointCount += leg.waypoints.length));
  const splits = [...new Set([...currentSplits, ...listIntegers(minSplit, endSplit)])].sort(
    (left, right) => left - right,
  );
  const gaps = splits.map((split) => ({ from: path[split - 1], to: path[split] }));
  const range = { gaps, firstIndex: splits.indexOf(minSplit), lastIndex: splits.indexOf(endSplit) };

  function canMove(place: Place, currentSplit: number, split: number): boolean {
    const isFirstStart = place.kind === 'start' && currentSplit === 0;
    if (isFirstStart || split < minSplit || split > endSplit) return false;
    // On a path that it already had, the user has chosen or seen the place's position.
    return split >= startSplit || path[split]!.recordedAt > place.updatedAt;
  }

  const places = currentSplits.map((currentSplit, index) => {
    const leg = legs[index + 1]!;
    const movePenaltiesM = getMovePenaltiesM(leg, range, splits.indexOf(currentSplit));
    const leadInPenaltyM = index === 0 ? getLeadInPenaltyM(legs, path[0]!) : 0;
    const penaltiesM = splits.map((split, gapIndex) => {
      if (split === currentSplit) return 0;
      const isAllowed = canMove(leg.place!, currentSplit, split);
      return isAllowed ? movePenaltiesM[gapIndex]! + leadInPenaltyM : Infinity;
    });
    return { position: leg.place!, penaltiesM };
  });

  const starts = [0, ...findShortestSplits(gaps, places).map((gapIndex) => splits[gapIndex])];
  return legs.map(({ place }, index) => ({
    place,
    waypoints: path.slice(starts[index], starts[index + 1]),
  }));
}

/** Returns the route with the recording after all other waypoints, or null if it is there already. */
function moveRecordingToEnd(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] | null {
  const lastIndex = legs
    .map(({ waypoints }) => waypoints.some(({ id }) => !recordedIds.has(id)))
    .lastIndexOf(true);
  const earlyWaypoints = legs
    .slice(0, Math.max(lastIndex, 0))
    .flatMap(({ waypoints }) => waypoints.filter(({ id }) => recordedIds.has(id)));
  if (earlyWaypoints.length === 0) return null;
  return legs.map(({ place, waypoints }, index) => {
    if (index > lastIndex) return { place, waypoints };
    const others = waypoints.filter(({ id }) => !recordedIds.has(id));
    if (index < lastIndex) return { place, waypoints: others };
    const recorded = waypoints.filter(({ id }) => recordedIds.has(id));
    return { place, waypoints: [...others, ...earlyWaypoints, ...recorded] };
  });
}

/**
 * Returns the route with a recording split at the places that it passed. `recordedIds` are the
 * waypoints of that recording. The places keep their order; within that, each
 * goes where the route is shortest, which for a place beside the path is the closest approach.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const splitLegs = movePlaces(legs, recordedIds);
  // A recording that began in an earlier leg either fills that leg in or is the way back along it.
  const legsInTimeOrder = moveRecordingToEnd(legs, recordedIds);
  if (!legsInTimeOrder) return splitLegs;
  const alternative = movePlaces(legsInTimeOrder, recordedIds);
  // Both are measured from the same origin, or a way back would be shorter as the way to the start.
  const origin = getRoutePoints(legsInTimeOrder).slice(0, 1);
  const getLengthM = (route: Leg[]): number =>
    getLineLengthM([...origin, ...getRoutePoints(route)]);
  return getLengthM(alternative) < getLengthM(splitLegs) ? alternative : splitLegs;
}
