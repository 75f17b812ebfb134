import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildPlaces, buildTour } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildNamedPosition, createRouteFixture } from '../../../test/routeFixture';
import { getLiveRecord } from '../../db/recordReader';
import { deleteRecord } from '../../services/edits';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';

const THREE_PLACES = [
  buildNamedPosition('Aalen', 0),
  buildNamedPosition('Bonn', 10),
  buildNamedPosition('Celle', 30),
];

async function renderTour(items: Parameters<typeof createRouteFixture>[0] = THREE_PLACES) {
  const fixture = await createRouteFixture(items);
  const { database, tour } = fixture;
  const { device } = await renderApp({
    route: 'TourDetail',
    params: { tourId: tour.id },
    database,
  });
  await screen.findByRole('tab', { name: 'Places' });
  return { ...fixture, device };
}

const getRow = (name: string) => screen.getByRole('button', { name: `${name}, Stop` });

function moveRow(name: string, actionName: string) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('shows the distance of each leg in the chosen unit', async () => {
  updateSettings({ unit: 'mi' });
  await renderTour();

  expect(screen.getAllByText(/^[\d.]+ mi$/)).toHaveLength(2);
  expect(screen.getByText('6.2 mi')).toBeOnTheScreen();
  expect(screen.getByText('12.4 mi')).toBeOnTheScreen();
});

test('offers a place on the path before the first place and after the last', async () => {
  await renderTour([0, buildNamedPosition('Bonn', 10), 15]);

  expect(screen.getByLabelText('Add a place here, before the first place')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a place here, after Bonn')).toBeOnTheScreen();
});

test('a row does not repeat a kind that is also the name', async () => {
  await renderTour([{ name: 'Start', kind: 'start' }]);

  expect(await screen.findByTestId('place-row')).toHaveAccessibleName('Start');
});

test('a tour with only waypoints has a distance and no places', async () => {
  await renderTour([0, 5]);

  expect(screen.getByLabelText('5 km')).toBeOnTheScreen();
  expect(screen.getByText('A path without places')).toBeOnTheScreen();
});

test('the fit button is hidden when the sheet leaves no room for it', async () => {
  await renderTour();
  const fitButton = screen.getByLabelText('Show the whole route');

  fireEvent(fitButton, 'layout', { nativeEvent: { layout: { height: 340 } } });

  expect(screen.queryByLabelText('Show the whole route')).toBeNull();
});

test('pressing a marker selects its row', async () => {
  await renderTour();

  fireEvent.press(within(screen.getByTestId('map')).getByLabelText('Bonn'));

  expect(getRow('Bonn')).toBeSelected();
});

test('pressing a row centres the map on the place', async () => {
  const { device, places } = await renderTour();

  fireEvent.press(getRow('Celle'));

  expect(device.map.getView().camera.center.lon).toBe(places[2]?.lon);
});

test('pressing the selected row opens the place', async () => {
  const { places } = await renderTour();
  fireEvent.press(getRow('Bonn'));

  fireEvent.press(getRow('Bonn'));

  await screen.findByRole('heading', { name: 'Bonn' });
  expect(getCurrentRoute()).toMatchObject({ params: { placeId: places[1]?.id } });
});

test('the accessibility action "Move up" stores the new order', async () => {
  const { describeRoute } = await renderTour();

  moveRow('Celle', 'moveUp');

  await screen.findByText('Moved to position 2 of 3');
  expect(await describeRoute()).toEqual(['Aalen', 'Celle', 'Bonn']);
});

test('the first row cannot move up', async () => {
  await renderTour();

  expect(getRow('Aalen')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('Undo restores the order in the list', async () => {
  await renderTour();
  moveRow('Aalen', 'moveDown');

  await pressControl('Undo');

  await waitFor(() => expect(screen.getAllByTestId('place-row')[0]).toHaveTextContent(/Aalen/));
});

test('a reorder that cannot be stored is reported and taken back', async () => {
  const { database } = await renderTour();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

  moveRow('Aalen', 'moveDown');

  await screen.findByText('Couldn’t change the order.');
  expect(screen.getAllByTestId('place-row')[0]).toHaveTextContent(/Aalen/);
});

test('a long-press on the map opens the form with a proposed name', async () => {
  const { device } = await renderTour();

  act(() => device.map.getView().onLongPress?.({ lat: 1, lon: 2 }));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Stop 4');
});

test('the Stats tab counts the places by kind', async () => {
  const tour = buildTour();
  const places = buildPlaces(tour.id, [{ kind: 'sight' }, { kind: 'sight' }]);
  const records = { tours: [tour], places };
  await renderApp({ route: 'TourDetail', params: { tourId: tour.id }, records });

  await pressControl('Stats', 'tab');

  expect(await screen.findByLabelText('Sight: 2 places')).toBeOnTheScreen();
});

test('the Notes tab shows the tags and the notes', async () => {
  const tour = buildTour({ tags: ['summer'], notes: 'Pack less.' });
  await renderApp({ route: 'TourDetail', params: { tourId: tour.id }, records: { tours: [tour] } });

  await pressControl('Notes', 'tab');

  expect(await screen.findByText('Pack less.')).toBeOnTheScreen();
  expect(screen.getByText('summer')).toBeOnTheScreen();
});

test('the Notes tab leads to the form of the tour', async () => {
  const { tour } = await renderTour();
  await pressControl('Notes', 'tab');

  await pressControl('Edit tour');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(tour.name);
});

test('the menu changes the map style', async () => {
  await renderTour();
  await pressControl('Tour menu');
  await pressControl(/Map style/);

  fireEvent.press(await screen.findByRole('radio', { name: /Hybrid/ }));

  expect(useSettingsStore.getState().mapStyle).toBe('hybrid');
});

test('the menu deletes the tour after a confirmation', async () => {
  const { database, tour } = await renderTour();
  await pressControl('Tour menu');
  await pressControl(/Delete tour/);

  await pressControl(/^Delete$/);

  await screen.findByText('Tour deleted');
  expect(getCurrentRoute()?.name).toBe('Tours');
  expect(await getLiveRecord(database, 'tours', tour.id)).toBeNull();
});

test('says so when the tour is deleted while it is open', async () => {
  const { database, tour } = await renderTour();

  await act(() => deleteRecord(database, 'tours', tour.id));

  expect(await screen.findByText('This tour was deleted')).toBeOnTheScreen();
});

test('shows a skeleton until the tour has loaded', async () => {
  const { database, tour } = await createRouteFixture(THREE_PLACES);
  await renderApp({ database });
  const tourRow = await screen.findByRole('button', { name: new RegExp(tour.name) });
  jest.spyOn(database, 'getAll').mockReturnValue(new Promise(() => undefined));

  fireEvent.press(tourRow);

  expect(await screen.findAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
});

test('a failed load can be retried', async () => {
  const { database, tour } = await createRouteFixture(THREE_PLACES);
  await database.run('ALTER TABLE tour_summaries RENAME TO missing_summaries');
  await renderApp({ route: 'TourDetail', params: { tourId: tour.id }, database });
  await screen.findByText('Couldn’t open this tour');
  await database.run('ALTER TABLE missing_summaries RENAME TO tour_summaries');

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Bonn, Stop' })).toBeOnTheScreen();
});
