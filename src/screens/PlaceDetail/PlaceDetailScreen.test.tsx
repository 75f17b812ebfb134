import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildPlace, buildTour } from '../../../test/factories';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import type { Place } from '../../domain/records';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderPlace(overrides: Partial<Place> = {}) {
  const tour = buildTour();
  const place = buildPlace({ tourId: tour.id, lat: 35.68, lon: 139.77, ...overrides });
  const records = { tours: [tour], places: [place] };
  await renderApp({ route: 'PlaceDetail', params: { placeId: place.id }, records });
  return { tour };
}

test('shows the times in the zone of the place, and the stay', async () => {
  await renderPlace({ arrivedAt: '2024-07-04T05:10:00.000Z', leftAt: '2024-07-04T08:45:00.000Z' });

  expect(await screen.findByLabelText('Arrived: 4 Jul, 14:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stay: 3 h 35 min')).toBeOnTheScreen();
});

test('"Copy coordinates" copies the pair', async () => {
  await renderPlace();

  fireEvent.press(await screen.findByText('Copy coordinates'));

  expect(await screen.findByText('Coordinates copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('35.68, 139.77');
});

test('"Open in Maps" says so when no app takes the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity'));
  await renderPlace();

  fireEvent.press(await screen.findByText('Open in Maps'));

  expect(await screen.findByText(/Couldn’t find a maps app/)).toBeOnTheScreen();
});

test('the tour’s name opens the tour', async () => {
  const { tour } = await renderPlace();

  fireEvent.press(await screen.findByRole('link', { name: tour.name }));

  await screen.findByRole('tab', { name: 'Places' });
  expect(getCurrentRoute()?.params).toEqual({ tourId: tour.id });
});

test('deleting the place in its editor also closes this screen', async () => {
  await renderPlace();
  fireEvent.press(await screen.findByRole('button', { name: 'Edit place' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Delete place' }));

  await screen.findByText('Place deleted');
  expect(getCurrentRoute()?.name).toBe('Tours');
});

test('says so when the place is deleted', async () => {
  await renderPlace({ deleted: true });

  expect(await screen.findByText('This place was deleted')).toBeOnTheScreen();
});
