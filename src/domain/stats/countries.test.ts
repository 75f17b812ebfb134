import { findCountry, getFlagEmoji } from './countries';

test.each([
  ['Innsbruck', 47.269, 11.404, 'Austria'],
  ['Amsterdam', 52.37, 4.9, 'Netherlands'],
  ['the lagoon of Venice', 45.42, 12.35, 'Italy'],
  ['the sea below the North Cape', 71.19, 25.78, 'Norway'],
  ['St Peter’s Square', 41.9022, 12.4568, 'Vatican City'],
  ['Edinburgh', 55.95, -3.19, 'United Kingdom'],
  ['Tenerife', 28.29, -16.63, 'Spain'],
  ['Honolulu', 21.3, -157.85, 'United States'],
  ['Nuuk', 64.18, -51.72, 'Greenland'],
  ['Kowloon', 22.32, 114.17, 'Hong Kong'],
  ['Pristina', 42.66, 21.16, 'Kosovo'],
  ['Simferopol', 44.95, 34.1, 'Ukraine'],
  ['Kyrenia', 35.33, 33.32, 'Cyprus'],
  ['Akrotiri', 34.6, 32.98, 'Cyprus'],
  ['Taveuni, at 180°', -16.8, 180, 'Fiji'],
])('%s (%d, %d) is in %s', (_name, lat, lon, expectedName) => {
  expect(findCountry({ lat, lon })?.name).toBe(expectedName);
});

test('the open sea is in no country', () => {
  expect(findCountry({ lat: 40, lon: -40 })).toBeNull();
});

test('getFlagEmoji spells the code in regional indicators', () => {
  expect(getFlagEmoji('IS')).toBe('🇮🇸');
});
