import type { LatLon } from '../geo/coordinates';
import { getGapM } from '../geo/distance';

/** Two consecutive points of a path. At an end of the path, one of them is missing. */
export interface Gap {
  from: LatLon | undefined;
  to: LatLon | undefined;
}

interface PlaceToInsert {
  position: LatLon;
  /** For each gap, a cost on top of the added distance. `Infinity` rules the gap out. */
  penaltiesM: number[];
}

/** The cheapest way to insert all places up to one, given that this place takes `gapIndex`. */
interface Solution {
  costM: number;
  gapIndex: number;
  /** The distance from the place to the end of its gap. */
  exitM: number;
  /** The solution for the preceding place. */
  parent: Solution | null;
}

const EMPTY_SOLUTION: Solution = { costM: 0, gapIndex: -1, exitM: 0, parent: null };

function getCheaperSolution(left: Solution | null, right: Solution | null): Solution | null {
  return right && (!left || right.costM < left.costM) ? right : left;
}

/**
 * Returns a gap index for each of `places`, so that they stay in order and the sum of the added
 * distance and the penalties is least. Several places can share a gap.
 */
export function findCheapestGapIndexes(
  gaps: readonly Gap[],
  places: readonly PlaceToInsert[],
): number[] {
  const gapLengthsM = gaps.map(({ from, to }) => getGapM(from, to));
  let parentsByGap: (Solution | null)[] = [];

  for (const [placeIndex, { position, penaltiesM }] of places.entries()) {
    const previousPlaceM = getGapM(places[placeIndex - 1]?.position, position);
    let earlierGapParent = placeIndex === 0 ? EMPTY_SOLUTION : null;
    parentsByGap = gaps.map(({ from, to }, gapIndex) => {
      earlierGapParent = getCheaperSolution(earlierGapParent, parentsByGap[gapIndex - 1] ?? null);
      const penaltyM = penaltiesM[gapIndex]!;
      if (penaltyM === Infinity) return null;

      const sameGapParent = parentsByGap[gapIndex] ?? null;
      const sameGapCostM = sameGapParent
        ? sameGapParent.costM - sameGapParent.exitM + previousPlaceM
        : Infinity;
      const ownGapCostM = earlierGapParent
        ? earlierGapParent.costM - gapLengthsM[gapIndex]! + getGapM(from, position)
        : Infinity;
      const exitM = getGapM(position, to);
      const costM = Math.min(sameGapCostM, ownGapCostM) + exitM + penaltyM;
      const parent = sameGapCostM < ownGapCostM ? sameGapParent : earlierGapParent;
      return { costM, gapIndex, exitM, parent };
    });
  }

  const gapIndexes: number[] = [];
  let solution = parentsByGap.reduce(getCheaperSolution, null);
  for (; solution?.parent; solution = solution.parent) gapIndexes.unshift(solution.gapIndex);
  return gapIndexes;
}
