import { act, screen, waitFor } from '@testing-library/react-native';

import { buildTour } from '../../../test/factories';
import { createFakeLocation } from '../../../test/fakes/location';
import { pressControl } from '../../../test/interactions';
import { createRecordingFixture } from '../../../test/recordingFixture';
import { renderApp } from '../../../test/renderApp';
import { getRecording, saveRecording } from '../../db/recording';
import { RECORDING_TIMEOUT_MS } from '../../domain/recording/recording';
import { deleteAllData } from '../../services/cleanup';
import { deleteRecord } from '../../services/edits';

async function pressRecord({ type = 'car', ...access } = {}) {
  const tour = buildTour({ type });
  const location = createFakeLocation(access);
  const records = { tours: [tour] };
  await renderApp({
    route: 'TourDetail',
    params: { tourId: tour.id },
    records,
    device: { location },
  });
  await pressControl('Record');
  return location;
}

test('the purpose is explained before the system asks', async () => {
  const location = await pressRecord({ foreground: 'askable' });

  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();
  expect(location.access.foreground).toBe('askable');
});

test.each([
  ['a denied permission', { foreground: 'blocked' }],
  ['location services that are off', { isServiceEnabled: false }],
  ['an approximate location', { isPrecise: false }],
])('%s: the app links to the system settings and does not record', async (_, access) => {
  const location = await pressRecord(access);

  await pressControl('Open settings');

  await waitFor(() => expect(location).toMatchObject({ openSettingsCount: 1, request: null }));
});

test('with foreground permission alone it records and says what will be missed', async () => {
  await pressRecord({ background: 'blocked' });

  expect(await screen.findByText(/the path will have a gap/)).toBeOnTheScreen();
});

test('a hike offers the finer preset', async () => {
  const location = await pressRecord({ type: 'hike' });

  await pressControl('Start recording');

  await screen.findByRole('button', { name: 'Stop' });
  expect(location.request).toMatchObject({ intervalS: 15, minMoveM: 25 });
});

test('the list shows which tour is recording', async () => {
  const { database, location } = await createRecordingFixture([]);

  await renderApp({ database, device: { location } });

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

test.each([
  ['the tour', (database, tour) => deleteRecord(database, 'tours', tour.id)],
  ['all data', (database) => deleteAllData(database)],
])('deleting %s stops the location updates at once', async (_, deleteData) => {
  const { database, location, tour } = await createRecordingFixture([]);
  await renderApp({ database, device: { location } });
  await screen.findByText('Recording');

  await act(() => deleteData(database, tour));

  await waitFor(() => expect(location.request).toBeNull());
});

test('deleting a tour whose recording has timed out removes the notice', async () => {
  const { database, location, tour } = await createRecordingFixture([]);
  const recording = { ...(await getRecording(database)), status: 'timedOut' };
  await database.runTransaction((transaction) => saveRecording(transaction, recording));
  await renderApp({ database, device: { location } });
  await screen.findByRole('button', { name: 'View' });

  await act(() => deleteRecord(database, 'tours', tour.id));

  await waitFor(async () => expect(await getRecording(database)).toBeNull());
});

test('after the timeout the tour offers to continue', async () => {
  const { database, location, tour } = await createRecordingFixture([]);
  const startedAtMs = Date.now() - RECORDING_TIMEOUT_MS;
  const recording = { ...(await getRecording(database)), startedAtMs };
  await database.runTransaction((transaction) => saveRecording(transaction, recording));
  await renderApp({
    route: 'TourDetail',
    params: { tourId: tour.id },
    database,
    device: { location },
  });

  await pressControl('Continue recording');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
