import { PLACE_KINDS, type Place, type PlaceKind } from '../records';
import { getLegDistancesM, type Leg } from './route';

interface KindCount {
  kind: PlaceKind;
  count: number;
}

interface LongestLeg {
  from: Place;
  to: Place;
  distanceM: number;
}

/** Returns the kinds that occur among `places`, the most frequent first. */
export function countPlacesByKind(places: readonly Place[]): KindCount[] {
  return PLACE_KINDS.map((kind) => ({
    kind,
    count: places.filter((place) => place.kind === kind).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

/** Only a leg between two places counts. */
export function findLongestLeg(legs: readonly Leg[]): LongestLeg | null {
  let longest: LongestLeg | null = null;
  for (const [index, distanceM] of getLegDistancesM(legs).entries()) {
    const from = legs[index]?.place;
    const to = legs[index + 1]?.place;
    if (from && to && (!longest || distanceM > longest.distanceM))
      longest = { from, to, distanceM };
  }
  return longest;
}
