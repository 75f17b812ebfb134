import { buildPlaceFields } from '../../../test/factories';
import { getEditedFields, toFormValues, toPlaceFields, validatePlaceForm } from './placeForm';

const calais = buildPlaceFields({
  lat: 50.9513,
  lon: 1.8587,
  arrivedAt: '2024-07-04T10:20:45.123Z',
});

test('toFormValues shows times in the zone of the place', () => {
  expect(toFormValues(calais).arrivedAt).toEqual({ date: '2024-07-04', time: '12:20' });
});

test('toPlaceFields trims the name and removes NUL', () => {
  const values = { ...toFormValues(calais), name: ' Cal\0ais ' };

  expect(toPlaceFields(values, null).name).toBe('Calais');
});

test('getEditedFields holds only the edited field', () => {
  const values = { ...toFormValues(calais), notes: 'Ferry' };

  expect(getEditedFields(values, calais)).toEqual({ notes: 'Ferry' });
});

test('getEditedFields keeps the seconds of an arrival when the departure is edited', () => {
  const values = { ...toFormValues(calais), leftAt: { date: '2024-07-04', time: '13:00' } };

  expect(getEditedFields(values, calais)).toEqual({
    arrivedAt: '2024-07-04T10:20:45.123Z',
    leftAt: '2024-07-04T11:00:00.000Z',
  });
});

test('getEditedFields keeps the clock time when the position moves into another zone', () => {
  const values = { ...toFormValues(calais), lat: '51.1279', lon: '1.3134' };

  expect(getEditedFields(values, calais).arrivedAt).toBe('2024-07-04T11:20:00.000Z');
});

test('validatePlaceForm accepts a stay across the repeated hour of autumn', () => {
  const place = {
    ...calais,
    arrivedAt: '2024-10-27T00:45:00.000Z',
    leftAt: '2024-10-27T01:15:00.000Z',
  };

  expect(validatePlaceForm(toFormValues(place), place)).toEqual({});
});

test.each([
  [{ name: ' ' }, { name: 'Enter a name.' }],
  [{ lat: '' }, { lat: 'Enter a latitude, such as 48.137.' }],
  [{ lon: 'east' }, { lon: 'Enter a longitude, such as 11.575.' }],
  [{ lat: '200' }, { lat: 'Latitude must be between −90 and 90.' }],
  [
    { leftAt: { date: '2024-07-04', time: '12:00' } },
    { leftAt: 'The departure can’t be before the arrival.' },
  ],
])('validatePlaceForm rejects %j', (overrides, expectedErrors) => {
  expect(validatePlaceForm({ ...toFormValues(calais), ...overrides }, null)).toEqual(
    expectedErrors,
  );
});
