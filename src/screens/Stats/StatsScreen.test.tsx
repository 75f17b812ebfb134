import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlaces, buildTour } from '../../../test/factories';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { setSearchQuery, toggleFacetValue } from '../../stores/filterStore';
import { updateSettings } from '../../stores/settingsStore';

const alps = buildTour({ name: 'Alps', type: 'bike' });
const baltic = buildTour({
  name: 'Baltic',
  type: 'boat',
  startDate: '2023-06-01',
  endDate: '2023-06-02',
});
const places = [
  ...buildPlaces(alps.id, [
    { kind: 'sight', lat: 48, lon: 11 },
    { kind: 'sight', lat: 48, lon: 12 },
  ]),
  ...buildPlaces(baltic.id, [{ kind: 'sight', lat: 59.437, lon: 24.754 }]),
];

function renderStats(tours = [alps, baltic]) {
  return renderApp({ route: 'Stats', records: { tours, places } });
}

// BarChart starts timers that it never clears.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

test('an empty logbook has nothing to count', async () => {
  await renderStats([]);

  expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
});

test.each([
  'Bike: 1 tour · 3 days · 2 places · 74.4 km',
  '2023: 1 tour · 2 days · 1 place · 0 km',
  '2024: 74.4 km',
  'Sight: 3 places',
  '2 countries',
  'Estonia: 1 tour · 1 place',
])('shows %s', async (label) => {
  await renderStats();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('distances are in the chosen unit', async () => {
  updateSettings({ unit: 'mi' });
  await renderStats();

  expect(await screen.findByTestId('total-distance')).toHaveTextContent('46.2 mi');
});

test.each(['Sight: 1 place', '1 country'])('the filter reduces a count to %s', async (label) => {
  toggleFacetValue('year', '2023');
  await renderStats();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('the places of a deleted tour are not counted', async () => {
  await renderStats([alps, { ...baltic, deleted: true }]);

  expect(await screen.findByLabelText('Sight: 2 places')).toBeOnTheScreen();
});

test('the search text can be cleared', async () => {
  setSearchQuery('baltic');
  await renderStats();

  fireEvent.press(await screen.findByRole('button', { name: 'Clear search for baltic' }));

  expect(await screen.findByLabelText('2 tours')).toBeOnTheScreen();
});

test.each([/^Boat:/, /^2023: 1 tour/, '2023: 0 km', /^Estonia:/])(
  'the figure %s leads to its tours',
  async (name) => {
    await renderStats();

    fireEvent.press(await screen.findByRole('button', { name }));
    fireEvent.press(await screen.findByRole('button', { name: /Baltic/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: baltic.id } });
  },
);
