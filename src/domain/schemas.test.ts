import recordCases from '../../server/tests/record_cases.json';
import { buildPlace, buildTour } from '../../test/factories';
import { findFieldErrors, getFormErrors, RECORD_SCHEMAS, tourFieldsSchema } from './schemas';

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
