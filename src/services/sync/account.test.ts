import { createTestDatabase } from '../../../test/database';
import { buildPlace, buildTour } from '../../../test/factories';
import { TEST_EMAIL } from '../../../test/fakes/syncServer';
import { createSyncedPair } from '../../../test/sync/device';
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
});

describe('after the account is deleted', () => {
  test('the device counts as never synced', async () => {
    const { first } = await createSyncedPair(logbook);
    await detachAccount(first.database);
    expect(await hasEverSynced(first.database)).toBe(false);
  });

  test('the account created again under that address receives every record', async () => {
    const { server, second } = await createSyncedPair(logbook);
    await server.api.deleteAccount(server.createSession().token);
    await second.signIn();
    await second.sync();
    expect(server.getRecords()).toMatchObject(logbook);
  });
});
