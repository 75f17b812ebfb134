import { getInsertChanges, getReorderChanges } from './placeOrder';

const buildOrderedPlaces = (...orders) => orders.map((order) => ({ id: `at-${order}`, order }));

test('getInsertChanges shifts the later places only as far as the next gap', () => {
  expect(getInsertChanges(buildOrderedPlaces(0, 1, 5), 1)).toEqual({
    order: 1,
    changes: [{ id: 'at-1', order: 2 }],
  });
});

test('getReorderChanges reuses the values in use, so a deleted place keeps its gap', () => {
  expect(getReorderChanges(buildOrderedPlaces(0, 3, 2))).toEqual([
    { id: 'at-3', order: 2 },
    { id: 'at-2', order: 3 },
  ]);
});
