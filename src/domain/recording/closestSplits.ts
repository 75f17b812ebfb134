import type { LatLon } from '../geo/coordinates';
import { getAddedDistanceM, getSegmentApproach } from '../geo/distance';

/** Two splits beside one point are equally close. This weight lets the shorter route win. */
const ADDED_DISTANCE_WEIGHT = 0.001;

/**
 * Returns, for each split of the non-empty `path`, how far it is from `place`. A split is the
 * number of points that precede the place, from 0 to `path.length`.
 */
export function getSplitDistancesM(path: readonly LatLon[], place: LatLon): number[] {
  return Array.from({ length: path.length + 1 }, (_, split) => {
    const from = path[split - 1];
    const to = path[split];
    const { distanceM } = getSegmentApproach(place, (from ?? to)!, (to ?? from)!);
    return distanceM + ADDED_DISTANCE_WEIGHT * getAddedDistanceM(from, place, to);
  });
}

/** Returns the first index of the least value in `minIndex..maxIndex`. */
export function findMinIndex(values: number[], minIndex: number, maxIndex: number): number {
  let bestIndex = minIndex;
  for (let index = minIndex + 1; index <= maxIndex; index += 1) {
    if (values[index]! < values[bestIndex]!) bestIndex = index;
  }
  return bestIndex;
}

/**
 * Chooses one split for each place, so that the places stay in order and the sum of
 * `costsByPlace[placeIndex][split]` is least.
 */
export function findOrderedSplits(costsByPlace: number[][]): number[] {
  // totalsByPlace[placeIndex][split] is the least sum up to that place, if it takes that split.
  const totalsByPlace: number[][] = [];
  for (const costs of costsByPlace) {
    const previousTotals = totalsByPlace.at(-1);
    let minPreviousTotal = Infinity;
    const totals = costs.map((cost, split) => {
      minPreviousTotal = Math.min(minPreviousTotal, previousTotals?.[split] ?? 0);
      return minPreviousTotal + cost;
    });
    totalsByPlace.push(totals);
  }

  const splits: number[] = [];
  for (const totals of totalsByPlace.reverse()) {
    splits.unshift(findMinIndex(totals, 0, splits[0] ?? totals.length - 1));
  }
  return splits;
}
