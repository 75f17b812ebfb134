import type { Place } from '../records';
import type { Leg } from '../route/route';
import { findShortestSplits } from './shortestSplits';
import { getLeadInPenaltyM, getMovePenaltiesM } from './splitPenalties';

/** Limits how far back earlier recordings are split again: waypoints times places. */
const MAX_EARLIER_PAIR_COUNT = 100_000;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/**
 * Returns the route with a recording split at the places that it passed. `recordedIds` are the
 * waypoints of that recording. Places and waypoints both keep their order; within that, each place
 * goes where the route is shortest, which for a place beside the path is the closest approach.
 *
 * A split is the number of the tour's waypoints that precede a place.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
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
