import { buildPlace, buildTour } from '../../../test/factories';
import { getDefaultVisitDate, proposePlaceName } from './placeDefaults';

const HONOLULU = { lat: 21.3069, lon: -157.8583 };
const tour = buildTour({ startDate: '2024-08-01' });

test('proposePlaceName numbers a new stop', () => {
  expect(proposePlaceName(HONOLULU, [buildPlace()])).toBe('Stop 2');
});

test('proposePlaceName skips a number that is in use', () => {
  expect(proposePlaceName(HONOLULU, [buildPlace({ name: 'Stop 2' })])).toBe('Stop 3');
});

test('proposePlaceName reuses the name of a place at that position', () => {
  expect(proposePlaceName(HONOLULU, [buildPlace({ name: 'Hotel', ...HONOLULU })])).toBe('Hotel');
});

test('getDefaultVisitDate is the local day of the previous departure', () => {
  const previousPlace = buildPlace({ ...HONOLULU, leftAt: '2024-08-05T04:00:00.000Z' });

  expect(getDefaultVisitDate(tour, previousPlace)).toBe('2024-08-04');
});

test.each([null, buildPlace()])('getDefaultVisitDate falls back to the start (%#)', (place) => {
  expect(getDefaultVisitDate(tour, place)).toBe('2024-08-01');
});
