import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakes/device';
import { SNAPSHOT_URI } from '../../../test/fakes/map';
import { renderWithMap } from '../../../test/renderWithMap';
import { Surroundings } from './Surroundings';

/** Snapshots are cached by position, so each test passes its own `lat`. */
function renderSurroundings(lat, device = createFakeDevice()) {
  const place = buildPlace({ name: 'Jökulsárlón', lat, lon: -16.1794 });
  return renderWithMap(<Surroundings place={place} color="#FB923C" height={360} />, device);
}

function loadTiles(device) {
  return act(async () => device.map.getView().onTilesLoad());
}

afterEach(() => jest.useRealTimers());

test('the snapshot replaces the map once the tiles have loaded', async () => {
  await loadTiles(renderSurroundings(60));
  expect(screen.getByLabelText('Satellite view of Jökulsárlón')).toHaveProp('source', {
    uri: SNAPSHOT_URI,
  });
  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
});

test('a second visit shows the snapshot at once, even offline', async () => {
  const device = renderSurroundings(61);
  await loadTiles(device);
  screen.unmount();
  device.network.setOnline(false);
  renderSurroundings(61, device);
  expect(screen.getByLabelText('Satellite view of Jökulsárlón')).toBeOnTheScreen();
});

test('offline, the placeholder shows the coordinates', () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  renderSurroundings(64.0481, device);
  expect(screen.getByText('64.0481, −16.1794')).toBeOnTheScreen();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a failed snapshot can be retried', async () => {
  const device = renderSurroundings(62);
  device.map.takeSnapshot.mockRejectedValueOnce(new Error('E_SNAPSHOT'));
  await loadTiles(device);
  fireEvent.press(screen.getByText(/Try again/));
  await loadTiles(device);
  expect(screen.getByLabelText('Satellite view of Jökulsárlón')).toBeOnTheScreen();
});

test('tiles that never load time out', () => {
  jest.useFakeTimers();
  renderSurroundings(63);
  act(() => jest.advanceTimersByTime(12_000));
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
});
