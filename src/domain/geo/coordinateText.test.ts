import { parseCoordinate, parseCoordinatePair, stringifyCoordinatePair } from './coordinateText';

test.each([
  ['48.137', 48.137],
  ['48,137', 48.137],
  [' 48 ', 48],
  ['48.', 48],
  ['-33.9', -33.9],
  ['−33,9', -33.9],
  ['–33.9', -33.9],
  ['33.9° S', -33.9],
  ['n 48.5', 48.5],
  [`48°08'13.2"N`, 48.137],
  ['48.123456789', 48.123456789],
  ['-0', 0],
  ['200', 200],
])('parseCoordinate reads %j as latitude %d', (text, expectedLat) => {
  expect(parseCoordinate(text, 'lat')).toBe(expectedLat);
});

test.each(['', '-', 'Munich', '1e2', '48.1.2', '11° E', '-33 S', `48°61'`, '48, 11'])(
  'parseCoordinate rejects %j as a latitude',
  (text) => {
    expect(parseCoordinate(text, 'lat')).toBeNull();
  },
);

test.each([
  '48.137, -11.575',
  '48.137,-11.575',
  '48.137 −11.575',
  '48,137, -11,575',
  '48,137 -11,575',
  '48,137; -11,575',
  '48,137,-11,575',
  '48.137/-11.575',
  '(48.137, -11.575)',
  '48,137° N, 11,575° W',
  `48°08'13.2"N 11°34'30.0"W`,
])('parseCoordinatePair reads %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 48.137, lon: -11.575 });
});

test.each(['48,137', '48,1,11', '48.137,', 'Route 66', '11.5 E, 48.1 N', '1, 2, 3'])(
  'parseCoordinatePair rejects %j',
  (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  },
);

test('stringifyCoordinatePair writes no exponent', () => {
  expect(stringifyCoordinatePair({ lat: -51.4778, lon: 1e-7 })).toBe('-51.4778, 0');
});
