import { findCheapestGapIndexes } from './cheapestGaps';

const atLongitude = (lon) => ({ lat: 0, lon });
const path = [0, 1, 2, 3].map(atLongitude);
const gaps = [0, 1, 2, 3, 4].map((split) => ({ from: path[split - 1], to: path[split] }));
const buildPlace = (lon, penaltiesM = gaps.map(() => 0)) => ({
  position: atLongitude(lon),
  penaltiesM,
});

test('each place takes the gap that it lies in', () => {
  expect(
    findCheapestGapIndexes(
      gaps,
      [-1, 0.5, 2.5].map((lon) => buildPlace(lon)),
    ),
  ).toEqual([0, 1, 3]);
});

test('places share a gap', () => {
  expect(findCheapestGapIndexes(gaps, [buildPlace(1.2), buildPlace(1.8)])).toEqual([2, 2]);
});

test('places stay in order, although the path passes the second one first', () => {
  const [first, second] = findCheapestGapIndexes(gaps, [buildPlace(2.5), buildPlace(0.5)]);

  expect(first).toBeLessThanOrEqual(second);
});

test('an infinite penalty rules a gap out', () => {
  const place = buildPlace(1.2, [0, 0, Infinity, 0, 0]);

  expect(findCheapestGapIndexes(gaps, [place])).toEqual([1]);
});
