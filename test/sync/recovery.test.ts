// Purges and restored backups, as devices meet them on the fake server and on the real one.
import { buildDiaryEntry, buildPlace, buildTour, buildWaypoint } from '../factories';
import { createFakeSyncServer } from '../fakes/syncServer';
import { createDevice, syncInOrder } from './device';
import { SERVER_START_TIMEOUT_MS, startRealServer } from './realServer';

const EMPTY = { tours: [], places: [], waypoints: [], diary: [] };
const tour = buildTour();
const place = buildPlace({ tourId: tour.id });
const entry = buildDiaryEntry({ placeId: place.id });
const waypoints = [buildWaypoint({ tourId: tour.id })];
const logbook = { tours: [tour], places: [place], waypoints, diary: [entry] };

let realServer;

beforeAll(async () => {
  realServer = await startRealServer();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => realServer?.stop());

function resetRealServer() {
  realServer.reset();
  return realServer;
}

describe.each([
  ['the fake', () => createFakeSyncServer({ pageSize: 1 })],
  ['the server', resetRealServer],
])('%s', (_, getEmptyServer) => {
  let server;
  let first;
  let second;

  beforeEach(async () => {
    server = getEmptyServer();
    first = await createDevice(server, logbook);
    second = await createDevice(server);
    await syncInOrder(first, second);
  });

  /** `first` deletes the record and the server purges it, while `second` stays offline. */
  async function purgeRecord(collection, { id }) {
    await first.edit({ [collection]: [{ id, deleted: true }] });
    await first.sync();
    server.advanceDays(91);
    server.purge();
  }

  describe('after a purge', () => {
    test('a device that missed the delete removes the tour and its children', async () => {
      await purgeRecord('tours', tour);
      await second.sync();
      expect(await second.read()).toEqual(EMPTY);
    });

    test('a device drops its old tombstones and keeps the rest', async () => {
      await purgeRecord('places', place);
      await first.sync();
      expect(await first.read()).toEqual({ ...EMPTY, tours: [tour], waypoints });
    });

    test.each([
      ['tours', tour],
      ['places', place],
      ['diary', entry],
    ])('a pending edit brings the purged record of %s back whole', async (collection, record) => {
      await purgeRecord(collection, record);
      await second.edit({ diary: [{ id: entry.id, text: 'Written offline' }] });

      await syncInOrder(second, first);

      expect(await first.read()).toMatchObject({
        ...logbook,
        diary: [{ text: 'Written offline' }],
      });
    });

    test('a pending delete does not bring a purged tour back', async () => {
      await purgeRecord('tours', tour);
      await second.edit({ places: [{ id: place.id, deleted: true }] });
      await second.sync();
      expect(await server.getRecords()).toEqual(EMPTY);
    });

    test('a tour that was created and deleted offline stays restorable', async () => {
      await purgeRecord('tours', tour);
      const newTour = buildTour({ deleted: true });
      await second.add({ tours: [newTour] });
      await second.sync();
      expect((await second.read()).tours).toEqual([newTour]);
    });

    test('an edit on a device that missed the delete of another record is uploaded', async () => {
      await purgeRecord('diary', entry);
      await second.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });

      await syncInOrder(second, first);

      expect(await first.read()).toMatchObject({ tours: [{ name: 'Dolomites' }], diary: [] });
    });
  });

  describe('after the server is restored from a backup', () => {
    const newEntry = buildDiaryEntry({ tourId: tour.id });

    async function loseRecentChanges() {
      const restoreBackup = server.createBackup();
      await second.sync();
      await second.add({ diary: [newEntry] });
      await second.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
      await second.sync();
      restoreBackup();
    }

    async function expectRecovered() {
      const { tours, diary } = await server.getRecords();
      expect(tours).toMatchObject([{ name: 'Dolomites' }]);
      expect(diary).toContainEqual(newEntry);
    }

    test('a device whose cursor is ahead uploads what was lost', async () => {
      await loseRecentChanges();
      await second.sync();
      await expectRecovered();
    });

    test('an earlier text does not bring back a diary entry whose delete is pending', async () => {
      const restoreBackup = server.createBackup();
      await first.edit({ diary: [{ id: entry.id, text: 'Rewritten.' }] });
      await first.sync();
      await first.edit({ diary: [{ id: entry.id, deleted: true }] });
      restoreBackup();

      await first.sync();

      expect((await server.getRecords()).diary.filter(({ deleted }) => !deleted)).toEqual([]);
    });

    test('signing in again uploads what was lost, even if the server has moved on', async () => {
      await loseRecentChanges();
      server.advanceDays(1);
      await first.edit({ places: [{ id: place.id, name: 'Bolzano' }] });
      await first.sync();

      await second.signIn();
      await second.sync();

      await expectRecovered();
    });

    test('a purge does not remove from the devices what was lost', async () => {
      await first.edit({ places: [{ id: place.id, deleted: true }] });
      await first.sync();
      server.advanceDays(90);
      await loseRecentChanges();
      server.advanceDays(1);
      server.purge();

      await second.sync();

      await expectRecovered();
    });

    test('a lost delete is sent again', async () => {
      const restoreBackup = server.createBackup();
      await first.edit({ places: [{ id: place.id, deleted: true }] });
      await first.sync();
      restoreBackup();

      await syncInOrder(first, second);

      expect((await second.read()).places).toMatchObject([{ deleted: true }]);
    });

    test('a lost delete is sent again in an account that had an earlier purge', async () => {
      await purgeRecord('diary', entry);
      await syncInOrder(first, second);
      const restoreBackup = server.createBackup();
      await first.edit({ places: [{ id: place.id, deleted: true }] });
      await first.sync();
      restoreBackup();

      await syncInOrder(first, second);

      expect((await second.read()).places).toMatchObject([{ deleted: true }]);
    });

    test('a device that signed in after the backup uploads what was lost', async () => {
      const restoreBackup = server.createBackup();
      const third = await createDevice(server, { diary: [newEntry] });
      await third.sync();
      restoreBackup();

      await third.signIn();
      await syncInOrder(third, first);

      expect((await first.read()).diary).toContainEqual(newEntry);
    });
  });
});
