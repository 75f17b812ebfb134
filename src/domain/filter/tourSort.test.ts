import { buildTourSummary } from '../../../test/tourSummaries';
import { sortTours } from './tourSort';

// prettier-ignore
const tours = [
  buildTourSummary({ name: 'Tour 10', startDate: null, endDate: null, distanceM: 2, placeCount: 9 }),
  buildTourSummary({ name: 'Tour 2', startDate: '2023-01-01', distanceM: 30, placeCount: 1 }),
  buildTourSummary({ name: 'Ängelholm', startDate: null, endDate: '2024-01-01', distanceM: 1, placeCount: 10 }),
];

test.each([
  ['date-desc', ['Ängelholm', 'Tour 2', 'Tour 10']],
  ['date-asc', ['Tour 2', 'Ängelholm', 'Tour 10']],
  ['name-asc', ['Ängelholm', 'Tour 2', 'Tour 10']],
  ['name-desc', ['Tour 10', 'Tour 2', 'Ängelholm']],
  ['distance-desc', ['Tour 2', 'Tour 10', 'Ängelholm']],
  ['distance-asc', ['Ängelholm', 'Tour 10', 'Tour 2']],
  ['places-desc', ['Ängelholm', 'Tour 10', 'Tour 2']],
  ['places-asc', ['Tour 2', 'Tour 10', 'Ängelholm']],
] as const)('sortTours orders by %s', (sort, expectedNames) => {
  expect(sortTours(tours, sort, 'en-GB').map((tour) => tour.name)).toEqual(expectedNames);
});

test('sortTours follows the alphabet of the locale', () => {
  expect(sortTours(tours, 'name-asc', 'sv-SE').at(-1)?.name).toBe('Ängelholm');
});

test('sortTours puts the latest added of equal tours first', () => {
  const earlier = buildTourSummary({ createdAt: '2024-01-01T00:00:00.000Z' });
  const later = buildTourSummary({ createdAt: '2024-01-02T00:00:00.000Z' });

  expect(sortTours([earlier, later], 'date-asc')).toEqual([later, earlier]);
});
