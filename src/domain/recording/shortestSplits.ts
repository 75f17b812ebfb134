import type { LatLon } from '../geo/coordinates';
import { getGapM } from '../geo/distance';

/** A position in a path at which places can be inserted. An end of the path has one neighbour. */
export interface Gap {
  from: LatLon | undefined;
  to: LatLon | undefined;
}

export interface PlaceToInsert {
  position: LatLon;
  /** For each gap, a cost on top of the added distance. `Infinity` rules the gap out. */
  penaltiesM: number[];
}

/** The cheapest way to insert the places up to one, if that place takes a given gap. */
interface Solution {
  costM: number;
  gapIndex: number;
  /** The distance from the place to the end of its gap. */
  exitM: number;
  previous: Solution | null;
}

function getCheaper(best: Solution | null, candidate: Solution | null): Solution | null {
  return candidate && (!best || candidate.costM < best.costM) ? candidate : best;
}

/**
 * Returns a gap index for each of `places`, so that they stay in order and the sum of the added
 * distance and the penalties is least. Several places can share a gap.
 */
export function findShortestSplits(
  gaps: readonly Gap[],
  places: readonly PlaceToInsert[],
): number[] {
  const gapLengthsM = gaps.map(({ from, to }) => getGapM(from, to));
  const noPlaces: Solution = { costM: 0, gapIndex: -1, exitM: 0, previous: null };
  let previousSolutions: (Solution | null)[] = [];

  for (const [placeIndex, { position, penaltiesM }] of places.entries()) {
    const previousPlaceM = getGapM(places[placeIndex - 1]?.position, position);
    let earlier = placeIndex === 0 ? noPlaces : null;
    previousSolutions = gaps.map(({ from, to }, gapIndex) => {
      earlier = getCheaper(earlier, previousSolutions[gapIndex - 1] ?? null);
      const penaltyM = penaltiesM[gapIndex]!;
      if (penaltyM === Infinity) return null;

      const shared = previousSolutions[gapIndex];
      const sharedGapM = shared ? shared.costM - shared.exitM + previousPlaceM : Infinity;
      const ownGapM = earlier
        ? earlier.costM - gapLengthsM[gapIndex]! + getGapM(from, position)
        : Infinity;
      const exitM = getGapM(position, to);
      const costM = Math.min(sharedGapM, ownGapM) + exitM + penaltyM;
      return {
        costM,
        gapIndex,
        exitM,
        previous: shared && sharedGapM < ownGapM ? shared : earlier,
      };
    });
  }

  const gapIndexes: number[] = [];
  let solution = previousSolutions.reduce(getCheaper, null);
  for (; solution?.previous; solution = solution.previous) gapIndexes.unshift(solution.gapIndex);
  return gapIndexes;
}
