import { getDistanceM, getSegmentApproach } from '../geo/distance';
import type { Place } from '../records';
import type { Leg } from '../route/route';
import type { Gap } from './cheapestGaps';
import { ARRIVAL_RADIUS_M, NEARBY_RADIUS_M } from './legChoice';

/** Keeps a place in its gap when another gap is as good. */
export const MIN_PENALTY_M = 1;

/** The gaps of a tour's path, in order. Places can move to those from the first to the last index. */
export interface GapRange {
  gaps: Gap[];
  firstGapIndex: number;
  lastGapIndex: number;
}

function getDistanceToGapM(place: Place, { from, to }: Gap): number {
  return getSegmentApproach(place, (from ?? to)!, (to ?? from)!).distanceM;
}

/**
 * A place within `NEARBY_RADIUS_M` of its gap moves freely along that pass, which ends where the
 * path leaves `radiusM` around it. Any other gap costs `radiusM`.
 */
function getPassPenaltiesM(place: Place, gaps: Gap[], currentGapIndex: number): number[] {
  const distanceM = getDistanceToGapM(place, gaps[currentGapIndex]!);
  if (distanceM > NEARBY_RADIUS_M) return gaps.map(() => MIN_PENALTY_M);
  const radiusM = distanceM + ARRIVAL_RADIUS_M;
  const exitGapIndex = gaps.findIndex(
    ({ to }, gapIndex) => gapIndex >= currentGapIndex && (!to || getDistanceM(to, place) > radiusM),
  );
  const isInPass = (gapIndex: number): boolean =>
    gapIndex >= currentGapIndex && (exitGapIndex < 0 || gapIndex <= exitGapIndex);
  return gaps.map((_, gapIndex) => (isInPass(gapIndex) ? MIN_PENALTY_M : radiusM));
}

/** Returns, for each gap, how much shorter the route must get for the place of `leg` to move there. */
export function getMovePenaltiesM(
  leg: Leg,
  { gaps, firstGapIndex, lastGapIndex }: GapRange,
  currentGapIndex: number,
): number[] {
  const place = leg.place!;
  if (currentGapIndex < lastGapIndex && leg.waypoints.length > 0) {
    return getPassPenaltiesM(place, gaps, currentGapIndex);
  }
  const isSkipped = currentGapIndex > firstGapIndex && currentGapIndex < lastGapIndex;
  if (isSkipped) return gaps.map(() => MIN_PENALTY_M);
  // A place outside the range may be unvisited, so any gap but the last costs its distance from it.
  return gaps.map((gap, gapIndex) =>
    gapIndex === lastGapIndex ? MIN_PENALTY_M : getDistanceToGapM(place, gap),
  );
}
