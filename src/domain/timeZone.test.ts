import { getTimeZone, toInstant, toLocalDateTime } from './timeZone';

const CALAIS = { lat: 50.9513, lon: 1.8587 };
const DOVER = { lat: 51.1279, lon: 1.3134 };

test.each([
  [CALAIS, 'Europe/Paris'],
  [DOVER, 'Europe/London'],
  [{ lat: 21.3069, lon: -157.8583 }, 'Pacific/Honolulu'],
  [{ lat: 30, lon: -40 }, 'Etc/GMT+3'],
])('getTimeZone(%j) is %s', (position, expectedTimeZone) => {
  expect(getTimeZone(position)).toBe(expectedTimeZone);
});

test('getTimeZone falls back to the longitude when the device does not know the zone', () => {
  jest.isolateModules(() => {
    jest.doMock('@photostructure/tz-lookup', () => () => 'Europe/Atlantis');
    expect(require('./timeZone').getTimeZone({ lat: 50, lon: 30 })).toBe('Etc/GMT-2');
  });
  jest.dontMock('@photostructure/tz-lookup');
});

test('leaving Calais at 12:20 is 35 minutes before reaching Dover at 11:55', () => {
  const leftAt = toInstant({ date: '2024-07-04', time: '12:20' }, getTimeZone(CALAIS));
  const arrivedAt = toInstant({ date: '2024-07-04', time: '11:55' }, getTimeZone(DOVER));

  expect(Date.parse(arrivedAt) - Date.parse(leftAt)).toBe(35 * 60_000);
});

describe.each([
  ['winter time', 'Europe/Berlin', '2024-03-31', '01:30', '2024-03-31T00:30:00.000Z'],
  ['summer time', 'Europe/Berlin', '2024-03-31', '03:30', '2024-03-31T01:30:00.000Z'],
  ['the end of summer time', 'Europe/Berlin', '2024-10-27', '03:00', '2024-10-27T02:00:00.000Z'],
  ['a quarter-hour offset', 'Asia/Kathmandu', '2024-01-01', '00:15', '2023-12-31T18:30:00.000Z'],
  ['an earlier day', 'Pacific/Honolulu', '2023-12-31', '23:00', '2024-01-01T09:00:00.000Z'],
  ['a time that Europe skips', 'Asia/Tokyo', '2024-03-31', '02:30', '2024-03-30T17:30:00.000Z'],
])('%s', (_name, timeZone, date, time, instant) => {
  test('toInstant', () => {
    expect(toInstant({ date, time }, timeZone)).toBe(instant);
  });

  test('toLocalDateTime', () => {
    expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time });
  });
});

test('toInstant keeps seconds and milliseconds', () => {
  const instant = toInstant({ date: '2024-07-04', time: '23:59:59.999' }, 'Asia/Tokyo');

  expect(instant).toBe('2024-07-04T14:59:59.999Z');
});
