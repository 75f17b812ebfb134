import { buildDiaryEntry, buildPlace, buildTour, buildWaypoint } from '../../../test/factories';
import { createDevice, createSyncedPair, KillError } from '../../../test/sync/device';

const EMPTY = { tours: [], places: [], waypoints: [], diary: [] };
const tour = buildTour();
const place = buildPlace({ tourId: tour.id });
const entry = buildDiaryEntry({ placeId: place.id });
const waypoints = [buildWaypoint({ tourId: tour.id })];
const logbook = { tours: [tour], places: [place], waypoints, diary: [entry] };

// These cases intercept requests. test/sync/recovery.test.ts has those that run on both servers.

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
  test('a removed tour leaves no derived data', async () => {
    const { second } = await purgeRecord('tours', tour);
    await second.sync();
    expect(await second.database.getAll('SELECT * FROM tour_summaries')).toEqual([]);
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

describe('a purge of deleted tours', () => {
  const tours = [tour, buildTour()];

  /** Makes each tour exceed the time limit of its transaction. */
  async function purgeAllTours() {
    const { server, first } = await createSyncedPair({ ...logbook, tours });
    await first.edit({ tours: tours.map(({ id }) => ({ id, deleted: true })) });
    await first.sync();
    server.advanceDays(91);
    server.purge();
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1000));
    return { server, first };
  }

  afterEach(() => jest.restoreAllMocks());

  test('erases them in separate transactions', async () => {
    const { first } = await purgeAllTours();
    let erasureCount = 0;
    first.killWhen((sql) => sql.startsWith('DELETE FROM tours') && ++erasureCount === 2);

    await expect(first.sync()).rejects.toThrow(KillError);

    first.restart();
    expect((await first.read()).tours).toHaveLength(1);
  });

  test('spares a tour that is restored between those transactions', async () => {
    const { server, first } = await purgeAllTours();
    const [firstId] = tours.map(({ id }) => id).sort();
    let restoration;
    first.killWhen((sql) => {
      if (!sql.startsWith('DELETE FROM tours')) return false;
      restoration ??= first.edit({ tours: [{ id: firstId, deleted: false }] });
      return false;
    });

    await first.sync();

    expect(server.getRecords().tours).toMatchObject([{ id: firstId, deleted: false }]);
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
