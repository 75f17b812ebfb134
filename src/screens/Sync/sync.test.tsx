import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/database';
import { buildPlace, buildPlaces, buildTour } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { connectFakeServer, renderSignedInApp } from '../../../test/sync/appServer';
import { createDevice, readAllRecords } from '../../../test/sync/device';
import { countOutboxRecords } from '../../db/outboxFailures';
import { storeRemoteRecords } from '../../db/recordWriter';
import { updateTour } from '../../services/tours';
import { useSyncStatusStore } from '../../stores/syncStatusStore';

const tour = buildTour();
const records = { tours: [tour] };
let server;

beforeEach(() => (server = connectFakeServer({ pageSize: 1 })));

function syncNow() {
  return act(() => useSyncStatusStore.getState().syncNow());
}

test('the badge counts the queued changes until the network returns', async () => {
  const { device } = await renderSignedInApp(server, { records, isOnline: false });
  await screen.findByRole('button', { name: 'Pending sync · 1' });

  act(() => device.network.setOnline(true));

  await waitFor(() => expect(screen.queryByText(/^Pending sync/)).toBeNull());
  expect(server.getRecords().tours).toEqual([tour]);
});

test('a first sync shows its progress and the tours that have arrived', async () => {
  await (await createDevice(server, { tours: [tour, buildTour({ name: 'Corsica' })] })).sync();
  server.passNext('pull');
  server.delayNextResponse('pull', () => new Promise(() => {}));

  await renderSignedInApp(server);

  expect(await screen.findByText('Getting your logbook · 1')).toBeOnTheScreen();
  expect(await screen.findAllByTestId('tour-row')).toHaveLength(1);
});

test('a write is pushed without the user asking', async () => {
  const { database } = await renderSignedInApp(server, { records });
  await syncNow();
  await act(() => updateTour(database, tour.id, { name: 'Dolomites' }));
  await waitFor(() => expect(server.getRecords().tours[0].name).toBe('Dolomites'));
});

test('an idle cycle leaves the status as it was, so nothing renders', async () => {
  await renderSignedInApp(server, { records });
  await syncNow();
  const status = useSyncStatusStore.getState();
  await syncNow();
  expect(useSyncStatusStore.getState()).toEqual(status);
});

test('tours left stale by a kill are derived at start-up', async () => {
  const database = await createTestDatabase(records);
  const places = buildPlaces(tour.id, [{}, {}]);
  await database.runTransaction((transaction) => storeRemoteRecords(transaction, { places }));
  await renderApp({ database });
  expect(await screen.findByText(/2 places/)).toBeOnTheScreen();
});

test('a 401 opens Sign-in, and keeps the records and the outbox', async () => {
  server.refuseNext('pull', 401);
  const { database, device } = await renderSignedInApp(server, { records });

  await screen.findByText(/^Sign in again/);

  expect(await device.tokenStorage.getToken()).toBeNull();
  expect((await readAllRecords(database)).tours).toEqual([tour]);
  expect((await countOutboxRecords(database)).pendingCount).toBe(1);
});

test('a tour deleted elsewhere is offered for restoring, with its edit', async () => {
  const otherDevice = await createDevice(server, records);
  await otherDevice.sync();
  const { database, device } = await renderSignedInApp(server);
  await syncNow();
  act(() => device.network.setOnline(false));
  await act(() => updateTour(database, tour.id, { name: 'Dolomites' }));
  await otherDevice.edit({ tours: [{ id: tour.id, deleted: true }] });
  await otherDevice.sync();
  act(() => device.network.setOnline(true));

  await pressControl('Restore');

  await waitFor(() =>
    expect(server.getRecords().tours).toMatchObject([{ name: 'Dolomites', deleted: false }]),
  );
});

describe('the Account section', () => {
  test('turning sync on while signed out opens Sign-in', async () => {
    await renderApp({ route: 'Settings' });
    fireEvent.press(await screen.findByRole('switch', { name: /^Sync/ }));
    await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  });

  test('turning sync off stops all requests', async () => {
    const { device } = await renderSignedInApp(server, { route: 'Settings', isOnline: false });
    fireEvent.press(await screen.findByRole('switch', { name: /^Sync/ }));
    await screen.findByText('Sync is off');
    await act(async () => device.network.setOnline(true));
    expect(server.requests).toEqual([]);
  });
});

describe('the Sync screen', () => {
  const route = 'SyncStatus';

  test('"Sync now" does not wait for the back-off', async () => {
    server.refuseNext('pull', 429, { retryAfterMs: 3_600_000 });
    await renderSignedInApp(server, { route, records });
    await screen.findByText('1 change waits for the server');
    await pressControl('Sync now');
    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  });

  test('lists a failed record with its reason, and opens it', async () => {
    const places = [buildPlace({ tourId: tour.id, name: '' })];
    await renderSignedInApp(server, { route, records: { ...records, places } });
    await pressControl(/Enter a name/);
    expect(getCurrentRoute()).toMatchObject({
      name: 'PlaceEdit',
      params: { placeId: places[0].id },
    });
  });

  test('sign-out warns of unsent changes', async () => {
    await renderSignedInApp(server, { route, records, isOnline: false });
    await screen.findByText('1 change waits for a connection');
    await pressControl('Sign out');
    expect(await screen.findByText(/^1 change hasn’t reached your account/)).toBeOnTheScreen();
  });

  test('sign-out ends the session and keeps the logbook', async () => {
    const { database, device, token } = await renderSignedInApp(server, { route, records });
    await screen.findByText('Up to date');
    await pressControl('Sign out');
    await pressControl('Sign out');
    await screen.findByText('Signed out');

    expect(await device.tokenStorage.getToken()).toBeNull();
    await expect(server.api.pull(token, null)).rejects.toMatchObject({ status: 401 });
    expect((await readAllRecords(database)).tours).toEqual([tour]);
  });

  test('deleting the account empties the server and keeps the logbook', async () => {
    const { database } = await renderSignedInApp(server, { route, records });
    await screen.findByText('Up to date');
    await pressControl('Delete account');
    await pressControl('Delete account');
    await screen.findByText(/^Account deleted/);

    expect(server.getRecords().tours).toEqual([]);
    expect((await readAllRecords(database)).tours).toEqual([tour]);
  });

  test('a failed account deletion is reported', async () => {
    await renderSignedInApp(server, { route });
    server.refuseNext('deleteAccount', null);
    await pressControl('Delete account');
    await pressControl('Delete account');
    expect(await screen.findByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
  });
});
