import { formatCount, formatDistance, formatDuration } from './numbers';

test.each([
  [0, 'km', '0 km'],
  [74_403, 'km', '74.4 km'],
  [99_970, 'km', '100 km'],
  [1_082_400, 'km', '1,082 km'],
  [74_403, 'mi', '46.2 mi'],
  [150_000, 'mi', '93.2 mi'],
])('formatDistance formats %d m in %s as "%s"', (distanceM, unit, expected) => {
  expect(formatDistance(distanceM, unit)).toBe(expected);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1940, '1,940 entries'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [215, '3 h 35 min'],
  [1440, '1 d'],
  [3150, '2 d 4 h'],
])('formatDuration formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
