import { formatDate, formatDateRange, formatInstant, formatTime } from './dates';

test('formatDate adds the weekday and omits the year on request', () => {
  expect(formatDate('2026-07-02', { hasYear: false, hasWeekday: true })).toMatch(/^Thu,? 2 Jul$/);
});

test.each([
  ['2026-07-02', '2026-07-11', '2 – 11 Jul 2026'],
  ['2028-02-01', '2028-02-29', '1 – 29 Feb 2028'],
  ['2026-06-28', '2026-07-03', '28 Jun – 3 Jul 2026'],
  ['2026-07-02', '2026-07-02', '2 Jul 2026'],
  ['2026-07-02', null, 'From 2 Jul 2026'],
  [null, '2026-07-11', 'Until 11 Jul 2026'],
  [null, null, 'No date'],
])('formatDateRange formats %s to %s as "%s"', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test('formatDateRange keeps both years across New Year when hasYear is false', () => {
  const text = formatDateRange('2025-12-28', '2026-01-03', { hasYear: false });

  expect(text).toBe('28 Dec 2025 – 3 Jan 2026');
});

test('formatInstant uses the date and time of timeZone', () => {
  expect(formatInstant('2026-07-04T22:30:00.000Z', 'Asia/Tokyo')).toBe('5 Jul 2026, 07:30');
});

test('formatTime writes midnight as 00 on a 24-hour clock', () => {
  expect(formatTime('00:05')).toBe('00:05');
});
