import { describeDistance } from './statsText';

test.each([
  [0, 'Add places to a tour to see its distance'],
  [12, 'The first stretch of many'],
  [74, 'As far as 1 marathon'],
  [18_420, '46% of the way around the Earth'],
  [40_000, 'Once around the Earth'],
  [100_000, '2.5 times around the Earth'],
])('describeDistance words %d km as "%s"', (distanceKm, expected) => {
  expect(describeDistance(distanceKm * 1000)).toBe(expected);
});
