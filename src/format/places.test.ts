import { buildPlace } from '../../test/factories';
import { formatPosition, formatTimeZone, formatVisit } from './places';

const TOKYO = { lat: 35.68, lon: 139.77 };

test.each([
  [null, null, null],
  ['2024-07-03T16:10:00.000Z', null, '4 Jul, 01:10'],
  [null, '2024-07-04T05:00:00.000Z', '4 Jul, 14:00'],
  ['2024-07-03T16:10:00.000Z', '2024-07-04T05:00:00.000Z', '4 Jul, 01:10'],
  ['2024-07-02T09:00:00.000Z', '2024-07-03T23:00:00.000Z', '2 – 4 Jul'],
])('formatVisit from %s to %s in Tokyo is %s', (arrivedAt, leftAt, expectedText) => {
  expect(formatVisit(buildPlace({ ...TOKYO, arrivedAt, leftAt }))).toBe(expectedText);
});

test('formatPosition writes four decimals and a minus sign', () => {
  expect(formatPosition({ lat: 64.04812, lon: -16.1794 })).toBe('64.0481, −16.1794');
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+3', 'UTC−3'],
  ['Etc/GMT-11', 'UTC+11'],
  ['Etc/GMT', 'UTC'],
])('formatTimeZone(%s) is %s', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone)).toBe(expectedText);
});
