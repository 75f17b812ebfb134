import recordCases from '../../server/tests/record_cases.json';
import { buildPlace, buildTour } from '../../test/factories';
import {
  findFieldErrors,
  getFormErrors,
  isInstant,
  RECORD_SCHEMAS,
  tourFieldsSchema,
} from './schemas';

function expandValue(value) {
  if (value?.count === undefined) {
    return Array.isArray(value) ? value.map(expandValue) : value;
  }
  const copies = Array(value.count).fill(value.repeat);
  return Array.isArray(value.repeat) ? copies.flat() : copies.join('');
}

// The server runs the same table, so that the two sets of rules cannot drift apart.
test.each(recordCases.cases)('$collection: $name', ({ collection, overrides, errorField }) => {
  const fields = Object.entries(overrides).map(([field, value]) => [field, expandValue(value)]);
  const record = { ...recordCases.baseRecords[collection], ...Object.fromEntries(fields) };

  const [error] = findFieldErrors(RECORD_SCHEMAS[collection], record);

  expect(error?.path ?? null).toBe(errorField);
});

test('findFieldErrors lists errors in the order of the fields', () => {
  const place = buildPlace({ updatedAt: 'soon', lat: 200, name: '' });

  const errors = findFieldErrors(RECORD_SCHEMAS.places, place);

  expect(errors.map((error) => error.path)).toEqual(['name', 'lat', 'updatedAt']);
});

test('getFormErrors puts an end before the start on the end date', () => {
  const tour = buildTour({ startDate: '2024-05-24', endDate: '2024-05-21' });

  expect(getFormErrors(tourFieldsSchema, tour)).toEqual({
    endDate: 'The end can’t be before the start.',
  });
});

test.each(['0001-01-01T00:00:00.000Z', '2024-02-29T12:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'isInstant accepts %s',
  (value) => expect(isInstant(value)).toBe(true),
);

test.each([
  '0000-01-01T00:00:00.000Z',
  '2024-00-01T00:00:00.000Z',
  '2024-13-01T00:00:00.000Z',
  '2024-01-00T00:00:00.000Z',
  '2024-01-32T00:00:00.000Z',
  '2023-02-29T00:00:00.000Z',
  '2024-04-31T00:00:00.000Z',
  '2024-01-01T24:00:00.000Z',
  '2024-01-01T00:60:00.000Z',
  '2024-01-01T00:00:60.000Z',
])('isInstant refuses %s', (value) => expect(isInstant(value)).toBe(false));
