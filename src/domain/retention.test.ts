import { getRemainingDayCount } from './retention';

test.each([
  ['2026-06-01T11:00:00.000Z', 90],
  ['2026-05-31T11:00:00.000Z', 89],
  ['2026-03-03T13:00:00.000Z', 1],
  ['2099-01-01T00:00:00.000Z', 90],
])('a record deleted at %s has %d days left', (deletedAt, expected) => {
  expect(getRemainingDayCount(deletedAt, Date.parse('2026-06-01T12:00:00Z'))).toBe(expected);
});
