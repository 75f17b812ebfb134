import { getDistanceM, getSegmentApproach } from '../geo/distance';
import type { Place, Waypoint } from '../records';
import { getRoutePlaces, type Leg } from '../route/route';
import { ARRIVAL_RADIUS_M, NEARBY_RADIUS_M } from './legChoice';
import { findShortestSplits, type Gap } from './shortestSplits';

/** Keeps a place in its gap when another gap is as good. */
const MOVE_PENALTY_M = 1;

interface PathGap extends Gap {
  /** The number of the tour's waypoints that precede the gap. */
  split: number;
  /** Whether the gap lies in the recording or at one of its ends. */
  isRecorded: boolean;
}

function getDistanceToGapM(place: Place, { from, to }: Gap): number {
  return getSegmentApproach(place, (from ?? to)!, (to ?? from)!).distanceM;
}

/** A place that the path starts at or has reached keeps that pass, unless another is much shorter. */
function getPassPenaltiesM(place: Place, gaps: PathGap[], currentIndex: number): number[] {
  const distanceM = getDistanceToGapM(place, gaps[currentIndex]!);
  if (distanceM > NEARBY_RADIUS_M) return gaps.map(() => MOVE_PENALTY_M);
  const radiusM = distanceM + ARRIVAL_RADIUS_M;
  const exitIndex = gaps.findIndex(
    ({ to }, index) => index >= currentIndex && (!to || getDistanceM(to, place) > radiusM),
  );
  const isInPass = (index: number): boolean =>
    index >= currentIndex && (exitIndex < 0 || index <= exitIndex);
  return gaps.map((_, index) => (isInPass(index) ? MOVE_PENALTY_M : radiusM));
}

function getMovePenaltiesM(leg: Leg, gaps: PathGap[], currentIndex: number): number[] {
  const place = leg.place!;
  const firstIndex = gaps.findIndex((gap) => gap.isRecorded);
  const lastIndex = gaps.map((gap) => gap.isRecorded).lastIndexOf(true);
  if (currentIndex < lastIndex && leg.waypoints.length > 0) {
    return getPassPenaltiesM(place, gaps, currentIndex);
  }
  const isSkipped = currentIndex > firstIndex && currentIndex < lastIndex;
  // The further from the path any other place lies, the more likely it is still to come.
  return gaps.map((gap, index) =>
    isSkipped || index === lastIndex ? MOVE_PENALTY_M : getDistanceToGapM(place, gap),
  );
}

/** A place stays in its gap or moves into the recording. A start that comes first stays first. */
function getPenaltiesM(leg: Leg, gaps: PathGap[], split: number): number[] {
  const currentIndex = gaps.findIndex((gap) => gap.split === split);
  const isMovable = leg.place!.kind !== 'start' || split > 0;
  return getMovePenaltiesM(leg, gaps, currentIndex).map((penaltyM, index) => {
    if (index === currentIndex) return 0;
    return isMovable && gaps[index]!.isRecorded ? penaltyM : Infinity;
  });
}

/**
 * A path that moves before all places saves its distance from the place that it starts beside. Only
 * a greater saving shows that it leads to the first place, rather than home from the last.
 */
function getLeadInPenaltyM(legs: readonly Leg[], firstPoint: Waypoint): number {
  if (legs.slice(0, 2).some((leg) => leg.waypoints.length > 0)) return 0;
  const distanceM = Math.min(
    ...getRoutePlaces(legs).map((place) => getDistanceM(place, firstPoint)),
  );
  return distanceM <= NEARBY_RADIUS_M ? 2 * distanceM : 0;
}

/**
 * Returns the route with a recording split at the places that it passed. `recordedIds` are the
 * waypoints of that recording. Places and waypoints both keep their order; within that, each place
 * goes where the route is shortest, which for a place beside the path is the closest approach.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const path = legs.flatMap((leg) => leg.waypoints);
  const isRecordedByIndex = path.map((waypoint) => recordedIds.has(waypoint.id));
  const firstSplit = isRecordedByIndex.indexOf(true);
  const lastSplit = isRecordedByIndex.lastIndexOf(true) + 1;
  if (firstSplit < 0) return [...legs];

  let waypointCount = 0;
  const currentSplits = legs.slice(0, -1).map((leg) => (waypointCount += leg.waypoints.length));
  const recordedSplits = Array.from(
    { length: lastSplit - firstSplit + 1 },
    (_, offset) => firstSplit + offset,
  );
  const gaps = [...new Set([...currentSplits, ...recordedSplits])]
    .sort((left, right) => left - right)
    .map((split) => ({
      split,
      from: path[split - 1],
      to: path[split],
      isRecorded: split >= firstSplit && split <= lastSplit,
    }));

  const places = legs.slice(1).map((leg, index) => ({
    position: leg.place!,
    penaltiesM: getPenaltiesM(leg, gaps, currentSplits[index]!),
  }));
  // A cost on every gap but the first is the same as a bonus on the first.
  if (places[0]) places[0].penaltiesM[0]! -= getLeadInPenaltyM(legs, path[0]!);
  const starts = [0, ...findShortestSplits(gaps, places).map((index) => gaps[index]!.split)];
  return legs.map(({ place }, index) => ({
    place,
    waypoints: path.slice(starts[index], starts[index + 1]),
  }));
}
