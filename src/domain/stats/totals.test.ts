import { buildTourSummary } from '../../../test/tourSummaries';
import { computeTourStats } from './totals';

test('totals sum tours, days, distance and places', () => {
  const tour = buildTourSummary({ distanceM: 1500, placeCount: 4 });

  expect(computeTourStats([tour, tour]).totals).toEqual({
    tourCount: 2,
    dayCount: 6,
    distanceM: 3000,
    placeCount: 8,
  });
});

test('a tour across New Year counts once, wholly for its first year', () => {
  const tour = buildTourSummary({ startDate: '2023-12-30', endDate: '2024-01-02', distanceM: 9 });

  expect(computeTourStats([tour]).years).toMatchObject([
    { key: 2023, totals: { tourCount: 1, dayCount: 4, distanceM: 9 } },
  ]);
});

test.each([
  ['the start of daylight saving', '2024-03-30', '2024-04-01'],
  ['the end of daylight saving', '2024-10-26', '2024-10-28'],
  ['a leap day', '2024-02-28', '2024-03-01'],
])('a tour across %s has whole days', (_event, startDate, endDate) => {
  expect(computeTourStats([buildTourSummary({ startDate, endDate })]).totals.dayCount).toBe(3);
});

test('a tour with only an end date has that year and no days', () => {
  const tour = buildTourSummary({ startDate: null, endDate: '2022-01-01' });

  expect(computeTourStats([tour]).years).toMatchObject([{ key: 2022, totals: { dayCount: 0 } }]);
});

test('years run from the latest to the undated', () => {
  const tours = [null, '2020-01-01', '2024-01-01'].map((startDate) =>
    buildTourSummary({ startDate, endDate: null }),
  );

  expect(computeTourStats(tours).years.map((group) => group.key)).toEqual([2024, 2020, null]);
});

test('types are ordered by their total distance', () => {
  const drive = buildTourSummary({ type: 'car', distanceM: 5 });
  const hike = buildTourSummary({ type: 'hike', distanceM: 3 });

  const { types } = computeTourStats([drive, hike, hike]);

  expect(types.map((group) => group.key)).toEqual(['hike', 'car']);
});

test('the longest tour has the greatest distance', () => {
  const tours = [2, 7, 3].map((distanceM) => buildTourSummary({ distanceM }));

  expect(computeTourStats(tours).longestTour).toBe(tours[1]);
});

test('there is no longest tour while none has a distance', () => {
  expect(computeTourStats([buildTourSummary()]).longestTour).toBeNull();
});
