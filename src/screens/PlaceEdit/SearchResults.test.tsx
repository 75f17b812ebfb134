import { act, screen } from '@testing-library/react-native';

import { mockGeocoder } from '../../../test/fakes/geocoder';
import { changeText, pressControl } from '../../../test/interactions';
import { renderPlaceEditor } from '../../../test/placeEditor';
import { apiClient } from '../../services/api/client';

const MUNICH = { name: 'Munich', address: 'Bavaria, Germany', lat: 48.13715449, lon: 11.5756 };

const searchFor = (query: string) => changeText('Search for a place or address', query);

afterEach(() => {
  apiClient.defaults.baseURL = undefined;
});

test('a result fills the name and the position', async () => {
  mockGeocoder(() => [MUNICH]);
  await renderPlaceEditor();
  await searchFor('mun');

  await pressControl(/Bavaria/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Munich');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.137154');
});

test('a result leaves a typed name alone', async () => {
  mockGeocoder(() => [MUNICH]);
  await renderPlaceEditor();
  await changeText('Name', 'Anna’s flat');
  await searchFor('mun');

  await pressControl(/Bavaria/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna’s flat');
});

test('results credit OpenStreetMap', async () => {
  mockGeocoder(() => [MUNICH]);
  await renderPlaceEditor();

  await searchFor('mun');

  expect(await screen.findByText(/OpenStreetMap/)).toBeOnTheScreen();
});

test('typing sends one request, biased towards the previous place', async () => {
  const requests = mockGeocoder(() => [MUNICH]);
  await renderPlaceEditor({ items: [{ name: 'Innsbruck', lat: 47.269, lon: 11.404 }] });
  jest.useFakeTimers();

  for (const query of ['m', 'mu', 'mun']) await searchFor(query);
  await screen.findByText('Munich');

  jest.useRealTimers();
  expect(requests).toEqual([{ q: 'mun', lang: 'en', lat: '47.3', lon: '11.4' }]);
});

test('pasted coordinates are offered without a request', async () => {
  const requests = mockGeocoder(() => []);
  await renderPlaceEditor();
  await searchFor('48.137, 11.575');

  await pressControl(/Use these coordinates/);

  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('11.575');
  expect(requests).toEqual([]);
});

test('offline, earlier places are still offered', async () => {
  mockGeocoder(() => [MUNICH]);
  const { device } = await renderPlaceEditor({ items: [{ name: 'Zürich', lat: 47.4, lon: 8.5 }] });
  act(() => device.network.setOnline(false));

  await searchFor('zurich');

  expect(await screen.findByText('Your place in Alps by Bike')).toBeOnTheScreen();
  expect(screen.getByText('Addresses need a connection')).toBeOnTheScreen();
});

test('says when nothing is found', async () => {
  mockGeocoder(() => []);
  await renderPlaceEditor();

  await searchFor('xyzzy');

  expect(await screen.findByText('No address found')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  mockGeocoder(() => {
    throw new Error('status 503');
  });
  await renderPlaceEditor();
  await searchFor('mun');
  await screen.findByText('Address search is unavailable');
  mockGeocoder(() => [MUNICH]);

  await pressControl('Try again');

  expect(await screen.findByText('Munich')).toBeOnTheScreen();
});

test('says when the build has no server', async () => {
  await renderPlaceEditor();

  await searchFor('mun');

  expect(await screen.findByText('This app has no address search')).toBeOnTheScreen();
});
