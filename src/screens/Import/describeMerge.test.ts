import { describeMerge, describeMergeTotals } from './describeMerge';

const none = { tours: 0, places: 0, waypoints: 0, diary: 0 };
const noChanges = { added: none, replaced: none, unchanged: none, restored: none, deleted: none };

test('added tours stand for their children', () => {
  const counts = {
    ...noChanges,
    added: { ...none, tours: 1, places: 8 },
    replaced: { ...none, diary: 2 },
  };

  expect(describeMerge(counts, true)).toBe(
    'Adds 1 tour and updates 2 diary entries. The newer edit wins.',
  );
});

test('a deletion is named', () => {
  expect(describeMerge({ ...noChanges, deleted: { ...none, places: 1 } }, true)).toMatch(
    /^Deletes 1 place\./,
  );
});

test('records that stay deleted are no change', () => {
  expect(describeMerge({ ...noChanges, restored: { ...none, tours: 1 } }, false)).toBeNull();
});

test.each([
  [true, 'Records: 0 added, 3 restored, 0 replaced, 0 unchanged'],
  [false, 'Records: 0 added, 0 replaced, 3 unchanged'],
])('the totals follow the switch when it is %s', (restoresDeleted, expected) => {
  const counts = { ...noChanges, restored: { ...none, tours: 1, places: 2 } };

  expect(describeMergeTotals(counts, restoresDeleted)).toBe(expected);
});
