import { getChangedFields, getNextUpdatedAt } from './changes';

test('getNextUpdatedAt is later than a previous instant that lies in the future', () => {
  expect(getNextUpdatedAt(0, '2030-01-01T00:00:00.000Z')).toBe('2030-01-01T00:00:00.001Z');
});

test('getChangedFields leaves out equal tags', () => {
  expect(getChangedFields({ name: 'A', tags: ['x'] }, { name: 'B', tags: ['x'] })).toEqual({
    name: 'B',
  });
});

test('getChangedFields includes both fields of a pair when one changes', () => {
  expect(getChangedFields({ lat: 1, lon: 2 }, { lat: 5, lon: 2 })).toEqual({ lat: 5, lon: 2 });
});
