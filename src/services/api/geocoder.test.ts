import { mockGeocoder } from '../../../test/fakes/geocoder';
import { searchAddresses } from './geocoder';

const NO_HINTS = { near: null, languageCode: null };

test('searchAddresses returns the results of the server', async () => {
  const results = [{ name: 'Munich', address: 'Bavaria', lat: 48.1372, lon: 11.5756 }];
  mockGeocoder(() => results);

  expect(await searchAddresses('mun', NO_HINTS)).toEqual(results);
});

test('searchAddresses sends the position rounded to 0.1 degrees', async () => {
  const requests = mockGeocoder(() => []);

  await searchAddresses(' café ', { near: { lat: 48.137154, lon: -11.57612 }, languageCode: 'de' });

  expect(requests).toEqual([{ q: 'café', lang: 'de', lat: '48.1', lon: '-11.6' }]);
});

test('searchAddresses omits the hints that are unknown', async () => {
  const requests = mockGeocoder(() => []);

  await searchAddresses('mun', NO_HINTS);

  expect(requests).toEqual([{ q: 'mun' }]);
});

test('searchAddresses truncates the query to the limit of the server', async () => {
  const requests = mockGeocoder(() => []);

  await searchAddresses('😀'.repeat(300), NO_HINTS);

  expect(requests).toEqual([{ q: '😀'.repeat(200) }]);
});

test('searchAddresses sends nothing once it is aborted', async () => {
  const requests = mockGeocoder(() => []);

  await expect(
    searchAddresses('mun', { ...NO_HINTS, signal: AbortSignal.abort() }),
  ).rejects.toThrow('canceled');
  expect(requests).toEqual([]);
});
