import { buildFixes, DETAIL } from '../../../test/recordingFixture';
import { toPosition } from '../../../test/routeFixture';
import { createFilterState, filterFixes } from './fixFilter';

function getAcceptedIndexes(fixes) {
  const { accepted } = filterFixes(createFilterState(), fixes, DETAIL);
  return accepted.map((fix) => fixes.indexOf(fix));
}

test('a fix is accepted only once the interval has passed', () => {
  const fixes = [0, 20, 40, 60, 80].map((seconds) => ({
    ...toPosition(seconds / 60),
    timestampMs: seconds * 1000,
    accuracyM: 5,
  }));

  expect(getAcceptedIndexes(fixes)).toEqual([0, 3]);
});

test('a fix that arrives slightly before the interval has passed is accepted', () => {
  const fixes = buildFixes([0, 1, 2]).map((fix, index) => ({
    ...fix,
    timestampMs: index * 59_000,
  }));

  expect(getAcceptedIndexes(fixes)).toEqual([0, 1, 2]);
});

test('a fix is accepted only once the device has moved the minimum distance', () => {
  expect(getAcceptedIndexes(buildFixes([0, 0.07, 0.14, 0.21, 0.28]))).toEqual([0, 3]);
});

test('a move within the sum of the two accuracies does not count', () => {
  const fixes = buildFixes([0, 0.08, 0.16]).map((fix) => ({ ...fix, accuracyM: 90 }));

  const { accepted } = filterFixes(createFilterState(), fixes, { intervalS: 15, minMoveM: 25 });

  expect(accepted).toEqual([fixes[0]]);
});

test('a single jump away and back is ignored', () => {
  expect(getAcceptedIndexes(buildFixes([0, 1, 2, [2, 40], 4, 5, 6]))).toEqual([0, 1, 2, 4, 5, 6]);
});

test('a U-turn at the speed already travelled is kept', () => {
  expect(getAcceptedIndexes(buildFixes([0, 1, 2, 3, 2, 1]))).toEqual([0, 1, 2, 3, 4, 5]);
});

test('a flight at 1,000 km/h is kept', () => {
  const fixes = buildFixes([0, 1, 2, 3, 4].map((minute) => (minute * 1000) / 60));

  expect(getAcceptedIndexes(fixes)).toEqual([0, 1, 2, 3, 4]);
});
