import { getDistanceM, getSegmentApproach } from '../geo/distance';
import type { Place, Waypoint } from '../records';
import { getRoutePlaces, type Leg } from '../route/route';
import { ARRIVAL_RADIUS_M, NEARBY_RADIUS_M } from './legChoice';
import type { Gap } from './shortestSplits';

/** Keeps a place in its gap when another gap is as good. */
const MOVE_PENALTY_M = 1;

/** The gaps of a tour's path, in order. Those from `firstIndex` to `lastIndex` can take places. */
export interface GapRange {
  gaps: Gap[];
  firstIndex: number;
  lastIndex: number;
}

function getDistanceToGapM(place: Place, { from, to }: Gap): number {
  return getSegmentApproach(place, (from ?? to)!, (to ?? from)!).distanceM;
}

/** A place that the path starts at or has reached keeps that pass, unless another is much shorter. */
function getPassPenaltiesM(place: Place, gaps: Gap[], currentIndex: number): number[] {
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

/** Returns, for each gap, how much shorter the route must get for the place of `leg` to move there. */
export function getMovePenaltiesM(
  leg: Leg,
  { gaps, firstIndex, lastIndex }: GapRange,
  currentIndex: number,
): number[] {
  const place = leg.place!;
  if (currentIndex < lastIndex && leg.waypoints.length > 0) {
    return getPassPenaltiesM(place, gaps, currentIndex);
  }
  const isSkipped = currentIndex > firstIndex && currentIndex < lastIndex;
  // The further from the path any other place lies, the more likely it is still to come.
  return gaps.map((gap, index) =>
    isSkipped || index === lastIndex ? MOVE_PENALTY_M : getDistanceToGapM(place, gap),
  );
}

/**
 * A path that moves before all places saves its distance from the place that it starts beside. Only
 * a greater saving shows that it leads to the first place, rather than home from the last.
 */
export function getLeadInPenaltyM(legs: readonly Leg[], firstPoint: Waypoint): number {
  if (legs.slice(0, 2).some((leg) => leg.waypoints.length > 0)) return 0;
  const distancesM = getRoutePlaces(legs).map((place) => getDistanceM(place, firstPoint));
  const distanceM = Math.min(...distancesM);
  return distanceM <= NEARBY_RADIUS_M ? 2 * distanceM : 0;
}
