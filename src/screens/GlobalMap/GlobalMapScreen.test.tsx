import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestDatabase } from '../../../test/database';
import { buildLeg, buildPlaces, buildTour } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { toggleFacetValue } from '../../stores/filterStore';
import { updateSettings } from '../../stores/settingsStore';

const alps = buildTour({ name: 'Alps', type: 'bike', color: '#EF4444' });
const coast = buildTour({ name: 'Coast', type: 'car', color: '#3B82F6' });
const MUNICH = { name: 'Munich', lat: 48, lon: 11 };
const places = [
  ...buildPlaces(alps.id, [MUNICH, { name: 'Freising', lat: 48, lon: 11.2 }]),
  ...buildPlaces(coast.id, [
    { name: 'Brest', lat: 48.4, lon: -4.5, color: '#22C55E' },
    { name: 'Porto', lat: 41.1, lon: -8.6, arrivedAt: '2024-08-03T23:30:00.000Z' },
  ]),
];

async function renderGlobalMap(records = { tours: [alps, coast], places }) {
  const { device } = await renderApp({ route: 'GlobalMap', records });
  await screen.findAllByTestId('map-marker');
  return device.map;
}

/** The lines load after the markers. */
async function renderBothLines() {
  const map = await renderGlobalMap();
  await waitFor(() => expect(map.getView().lines).toHaveLength(2));
  return map;
}

test('the totals follow the chosen unit', async () => {
  updateSettings({ unit: 'mi' });
  await renderGlobalMap({ tours: [alps], places: places.slice(0, 2) });
  expect(screen.getByLabelText('9.2 mi')).toBeOnTheScreen();
});

test("a place's color overrides its tour's", async () => {
  const { markers } = (await renderGlobalMap()).getView();
  const marker = markers.find(({ accessibilityLabel }) => accessibilityLabel === 'Brest');
  expect(marker.content.props.appearance.color).toBe('#22C55E');
});

test("a callout shows the day of arrival in the place's time zone", async () => {
  await renderGlobalMap();
  await pressControl('Porto');
  expect(screen.getByText('Coast · 4 Aug 2024')).toBeOnTheScreen();
});

test('a pressed cluster opens into its places', async () => {
  await renderGlobalMap();
  await pressControl('2 places: Alps');
  expect(screen.getByRole('button', { name: 'Freising' })).toBeOnTheScreen();
});

test('a cluster on one coordinate lists its places, and each leads to its screen', async () => {
  const [hotel] = buildPlaces(coast.id, [{ ...MUNICH, name: 'Hotel' }]);
  await renderGlobalMap({ tours: [alps, coast], places: [places[0], hotel] });
  await pressControl('2 places');
  await pressControl(/^Hotel, Coast/);
  expect(getCurrentRoute()).toMatchObject({ name: 'PlaceDetail', params: { placeId: hotel.id } });
});

test('a tour that fills the screen is drawn with every bend', async () => {
  const bends = Array.from({ length: 60 }, (_, index) => ({
    lat: 48 + (index % 2) * 0.02,
    lon: 11 + (index + 1) * 0.003,
  }));
  const waypoints = buildLeg(alps.id, places[0].id, bends);
  const map = await renderGlobalMap({ tours: [alps], places: places.slice(0, 2), waypoints });
  await waitFor(() => expect(map.getView().lines[0].points).toEqual(expect.arrayContaining(bends)));
});

test('a pressed line is highlighted, and the others are dimmed', async () => {
  const map = await renderBothLines();
  act(() => map.getView().onPress({ lat: 44.8, lon: -6.7 }, null));
  expect(map.getView().lines).toMatchObject([
    { color: coast.color, width: 6 },
    { color: 'rgba(239, 68, 68, 0.35)', width: 4 },
  ]);
});

test('the filter removes lines, and fits the rest after a gesture', async () => {
  const map = await renderBothLines();
  act(() => map.getView().onCameraMoveStart(true));
  act(() => toggleFacetValue('type', 'bike'));
  await waitFor(() => expect(map.getView().lines).toMatchObject([{ color: alps.color }]));
  expect(map.getView().camera.center.lon).toBeCloseTo(11.1);
});

test('a filter without results can be cleared', async () => {
  await renderGlobalMap();
  act(() => toggleFacetValue('type', 'boat'));
  await pressControl('Clear filter');
  expect(screen.getByLabelText('2 tours')).toBeOnTheScreen();
});

test('the style switch changes the map', async () => {
  const map = await renderGlobalMap();
  await pressControl('Map style');
  fireEvent.press(await screen.findByText('Hybrid'));
  expect(map.getView().mapStyle).toBe('hybrid');
});

test('an empty logbook leads to a new tour', async () => {
  await renderApp({ route: 'GlobalMap' });
  await screen.findByText('Every tour you log appears here.');
  await pressControl('New tour');
  expect(getCurrentRoute().name).toBe('TourEdit');
});

test('a failed load can be retried', async () => {
  const database = await createTestDatabase({ tours: [alps, coast], places });
  await database.run('ALTER TABLE tour_lines RENAME TO missing_lines');
  await renderApp({ route: 'GlobalMap', database });
  await screen.findByText('Couldn’t load your map');
  await database.run('ALTER TABLE missing_lines RENAME TO tour_lines');
  await pressControl('Try again');
  expect(await screen.findByLabelText('2 tours')).toBeOnTheScreen();
});

describe('with tours too far apart for one view', () => {
  const fiji = buildTour({ name: 'Fiji' });
  const records = {
    tours: [alps, coast, fiji],
    places: [...places, ...buildPlaces(fiji.id, [{ name: 'Suva', lat: -18, lon: 178 }])],
  };

  // The preset's window is wide enough for two thirds of the globe.
  beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } }));

  test('a button leads to the other tours', async () => {
    const map = await renderGlobalMap(records);
    await pressControl('1 more tour elsewhere');
    expect(map.getView().camera.center.lon).toBeCloseTo(178);
  });

  test('a filter that leaves one region removes the button', async () => {
    await renderGlobalMap(records);
    act(() => toggleFacetValue('color', coast.color));
    expect(screen.queryByText(/elsewhere/)).toBeNull();
  });
});
