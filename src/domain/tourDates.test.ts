import { getTourDayCount, getTourYear } from './tourDates';

test('getTourDayCount counts both the first and the last day', () => {
  expect(getTourDayCount({ startDate: '2024-02-28', endDate: '2024-03-01' })).toBe(3);
});

test('getTourDayCount is null without both dates', () => {
  expect(getTourDayCount({ startDate: '2024-02-28', endDate: null })).toBeNull();
});

test('getTourYear falls back to the end date', () => {
  expect(getTourYear({ startDate: null, endDate: '2019-01-01' })).toBe(2019);
});
