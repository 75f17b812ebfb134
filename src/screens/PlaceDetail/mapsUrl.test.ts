import { buildPlace } from '../../../test/factories';
import { getMapsUrl } from './mapsUrl';

const place = buildPlace({ name: 'B&B (Vík)', lat: 63.42, lon: -19.01 });

test.each([
  ['ios', 'https://maps.apple.com/?ll=63.42,-19.01&q=B%26B%20(V%C3%ADk)'],
  ['android', 'geo:63.42,-19.01?q=63.42,-19.01(B%26B%20V%C3%ADk)'],
] as const)('getMapsUrl escapes the name on %s', (platform, expectedUrl) => {
  expect(getMapsUrl(place, platform)).toBe(expectedUrl);
});
