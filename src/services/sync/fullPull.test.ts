import { buildDiaryEntry, buildPlace, buildTour, buildWaypoint } from '../../../test/factories';
import { createDevice, createSyncedPair, syncInOrder } from '../../../test/sync/device';

const EMPTY = { tours: [], places: [], waypoints: [], diary: [] };
const tour = buildTour();
const place = buildPlace({ tourId: tour.id });
const entry = buildDiaryEntry({ placeId: place.id });
const waypoints = [buildWaypoint({ tourId: tour.id })];
const logbook = { tours: [tour], places: [place], waypoints, diary: [entry] };

/** `first` deletes the record and the server purges it, while `second` stays offline. */
async function purgeRecord(collection, { id }) {
  const pair = await createSyncedPair(logbook, { pageSize: 1 });
  await pair.first.edit({ [collection]: [{ id, deleted: true }] });
  await pair.first.sync();
  pair.server.advanceDays(91);
  pair.server.purge();
  return pair;
}

describe('after a purge', () => {
  test('a device that missed the delete removes the tour and its children', async () => {
    const { second } = await purgeRecord('tours', tour);
    await second.sync();
    expect(await second.read()).toEqual(EMPTY);
  });

  test('a device drops its old tombstones and keeps the rest', async () => {
    const { first } = await purgeRecord('places', place);
    await first.sync();
    expect(await first.read()).toEqual({ ...EMPTY, tours: [tour], waypoints });
  });

  test.each([
    ['tours', tour],
    ['places', place],
    ['diary', entry],
  ])('a pending edit brings the purged record of %s back whole', async (collection, record) => {
    const { first, second } = await purgeRecord(collection, record);
    await second.edit({ diary: [{ id: entry.id, text: 'Written offline' }] });

    await syncInOrder(second, first);

    expect(await first.read()).toMatchObject({ ...logbook, diary: [{ text: 'Written offline' }] });
  });

  test('a pending delete does not bring a purged tour back', async () => {
    const { server, second } = await purgeRecord('tours', tour);
    await second.edit({ places: [{ id: place.id, deleted: true }] });
    await second.sync();
    expect(server.getRecords()).toEqual(EMPTY);
  });

  test('a tour that was created and deleted offline stays restorable', async () => {
    const { second } = await purgeRecord('tours', tour);
    const newTour = buildTour({ deleted: true });
    await second.add({ tours: [newTour] });
    await second.sync();
    expect((await second.read()).tours).toEqual([newTour]);
  });

  test('an interrupted full pull removes nothing that it has not yet reached', async () => {
    const { server, second } = await purgeRecord('diary', entry);
    server.passNext('pull');
    server.passNext('pull');
    server.refuseNext('pull', null);
    await expect(second.sync()).rejects.toMatchObject({ status: null });

    await second.sync();

    expect(await second.read()).toEqual({ ...logbook, diary: [] });
  });

  test('a first sync pulls everything once', async () => {
    const { server } = await purgeRecord('diary', entry);
    server.requests.length = 0;
    await (await createDevice(server)).sync();
    expect(server.requests.filter(({ body }) => body === null)).toHaveLength(1);
  });
});

test('a purge during a first sync removes what the earlier pages delivered', async () => {
  const { server, first } = await createSyncedPair(logbook, { pageSize: 1 });
  const device = await createDevice(server);
  server.delayNextResponse('pull', async () => {
    await first.edit({ tours: [{ id: tour.id, deleted: true }] });
    await first.sync();
    server.advanceDays(91);
    server.purge();
  });

  await device.sync();

  expect(await device.read()).toEqual(EMPTY);
});

describe('after the server is restored from a backup', () => {
  const newEntry = buildDiaryEntry({ tourId: tour.id });

  async function loseRecentChanges(pair) {
    const restoreBackup = pair.server.createBackup();
    await pair.second.sync();
    await pair.second.add({ diary: [newEntry] });
    await pair.second.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
    await pair.second.sync();
    restoreBackup();
    return pair;
  }

  function expectRecovered(server) {
    expect(server.getRecords().tours).toMatchObject([{ name: 'Dolomites' }]);
    expect(server.getRecords().diary).toContainEqual(newEntry);
  }

  test('a device whose cursor is ahead uploads what was lost', async () => {
    const { server, second } = await loseRecentChanges(await createSyncedPair(logbook));
    await second.sync();
    expectRecovered(server);
  });

  test('an earlier text does not bring back a diary entry whose delete is pending', async () => {
    const { server, first } = await createSyncedPair(logbook);
    const restoreBackup = server.createBackup();
    await first.edit({ diary: [{ id: entry.id, text: 'Rewritten.' }] });
    await first.sync();
    await first.edit({ diary: [{ id: entry.id, deleted: true }] });
    restoreBackup();

    await first.sync();

    expect(server.getRecords().diary.filter(({ deleted }) => !deleted)).toEqual([]);
  });

  test('signing in again uploads what was lost, even if the server has moved on', async () => {
    const { server, first, second } = await loseRecentChanges(await createSyncedPair(logbook));
    server.advanceDays(1);
    await first.edit({ places: [{ id: place.id, name: 'Bolzano' }] });
    await first.sync();

    await second.signIn();
    await second.sync();

    expectRecovered(server);
  });

  test('a purge does not remove from the devices what was lost', async () => {
    const pair = await createSyncedPair(logbook);
    await pair.first.edit({ places: [{ id: place.id, deleted: true }] });
    await pair.first.sync();
    pair.server.advanceDays(90);
    const { server, second } = await loseRecentChanges(pair);
    server.advanceDays(1);
    server.purge();

    await second.sync();

    expectRecovered(server);
  });
});
