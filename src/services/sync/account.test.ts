import { createTestDatabase } from '../../../test/database';
import { buildPlace, buildTour } from '../../../test/factories';
import { createFakeSyncServer, TEST_EMAIL } from '../../../test/fakes/syncServer';
import { createDevice, createSyncedPair } from '../../../test/sync/device';
import { storeRemoteRecords } from '../../db/recordWriter';
import { hasEverSynced } from '../../db/syncState';
import { detachAccount, findPreviousAccount } from './account';

const OTHER_EMAIL = 'other@example.com';
const tour = buildTour();
const logbook = { tours: [tour], places: [buildPlace({ tourId: tour.id })] };

describe('findPreviousAccount', () => {
  test('names the other account and counts the unsent changes', async () => {
    const { server, first } = await createSyncedPair(logbook);
    await first.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
    const { userId } = server.createSession(OTHER_EMAIL);
    expect(await findPreviousAccount(first.database, userId)).toEqual({
      email: TEST_EMAIL,
      unsentCount: 1,
    });
  });

  test('names the other account when a first sync has delivered only children', async () => {
    const { database } = await createDevice(createFakeSyncServer());
    await database.runTransaction((transaction) =>
      storeRemoteRecords(transaction, { places: logbook.places }),
    );
    expect(await findPreviousAccount(database, 'other-user')).toMatchObject({ email: TEST_EMAIL });
  });

  test('returns an account without an address once this device has deleted it', async () => {
    const { first } = await createSyncedPair(logbook);
    await detachAccount(first.database);
    expect(await findPreviousAccount(first.database, 'other-user')).toMatchObject({ email: null });
  });

  test('returns null for the same account', async () => {
    const { server, first } = await createSyncedPair(logbook);
    expect(await findPreviousAccount(first.database, server.createSession().userId)).toBeNull();
  });

  test('returns null on a device that has never synced', async () => {
    expect(await findPreviousAccount(await createTestDatabase(logbook), 'user')).toBeNull();
  });
});

describe('signing in to another account', () => {
  test('with "add" uploads every record to it', async () => {
    const { server, first } = await createSyncedPair(logbook);
    await first.signIn(OTHER_EMAIL, 'add');
    await first.sync();
    expect(server.getRecords(OTHER_EMAIL)).toMatchObject(logbook);
  });

  test('with "remove" uploads nothing, not even an unanswered push', async () => {
    const { server, first } = await createSyncedPair(logbook);
    await first.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
    server.refuseNext('push', null);
    await expect(first.sync()).rejects.toMatchObject({ status: null });
    server.requests.length = 0;

    await first.signIn(OTHER_EMAIL, 'remove');
    await first.sync();

    expect(server.requests).toEqual([{ method: 'pull', body: null }]);
    expect(await first.read()).toMatchObject({ tours: [], places: [] });
  });

  test('with "remove" leaves no free page that holds the records', async () => {
    const { first } = await createSyncedPair({ tours: [{ ...tour, notes: 'x'.repeat(50_000) }] });
    await first.signIn(OTHER_EMAIL, 'remove');
    expect(await first.database.getAll('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
  });
});

describe('after the account is deleted', () => {
  test('the device counts as never synced', async () => {
    const { first } = await createSyncedPair(logbook);
    await detachAccount(first.database);
    expect(await hasEverSynced(first.database)).toBe(false);
  });

  test('signing in with "remove" erases the records', async () => {
    const { first } = await createSyncedPair(logbook);
    await detachAccount(first.database);
    await first.signIn(OTHER_EMAIL, 'remove');
    expect(await first.read()).toMatchObject({ tours: [], places: [] });
  });

  test('the account created again under that address receives every record', async () => {
    const { server, second } = await createSyncedPair(logbook);
    await server.api.deleteAccount(server.createSession().token);
    await second.signIn();
    await second.sync();
    expect(server.getRecords()).toMatchObject(logbook);
  });
});
