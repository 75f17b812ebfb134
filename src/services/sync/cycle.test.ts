import { buildDiaryEntry, buildLeg, buildPlaces, buildTour } from '../../../test/factories';
import { createFakeSyncServer } from '../../../test/fakes/syncServer';
import { createDevice, createSyncedPair, KillError, syncInOrder } from '../../../test/sync/device';
import { listFailedRecords } from '../../db/outboxFailures';
import { getTourSummary, listStaleTourIds, markToursStale } from '../../db/tourSummaries';

const tour = buildTour();
const places = buildPlaces(tour.id, [
  { lat: 48, lon: 11 },
  { lat: 48, lon: 12 },
]);
const logbook = { tours: [tour], places, diary: [buildDiaryEntry({ placeId: places[0].id })] };

function editTour(device, fields) {
  return device.edit({ tours: [{ id: tour.id, ...fields }] });
}

function listBodies(server, method) {
  return server.requests.filter((request) => request.method === method).map(({ body }) => body);
}

describe('a cycle', () => {
  test('carries every record to the other device, with its derived distance', async () => {
    const { first, second } = await createSyncedPair(logbook, { pageSize: 1 });
    expect(await second.read()).toEqual(await first.read());
    expect((await getTourSummary(second.database, tour.id)).distanceM).toBeCloseTo(74_400, -2);
  });

  test('without changes makes one request and notifies nobody', async () => {
    const { server, first } = await createSyncedPair(logbook);
    const listener = jest.fn();
    first.database.subscribe(listener);

    await first.sync();

    expect(server.requests).toHaveLength(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test('without changes leaves the stale tour of a recording alone', async () => {
    const { first } = await createSyncedPair(logbook);
    await first.database.runTransaction((transaction) => markToursStale(transaction, [tour.id]));
    await first.sync();
    expect(await listStaleTourIds(first.database)).toEqual([tour.id]);
  });

  test('pushes parents first, 2,000 records at a time', async () => {
    const server = createFakeSyncServer();
    const waypoints = buildLeg(tour.id, null, Array(2000).fill({ lat: 48, lon: 11 }));
    await (await createDevice(server, { ...logbook, waypoints })).sync();

    const counts = listBodies(server, 'push').map((push) =>
      [push.tours, push.places, push.waypoints, push.diary].map((records) => records.length),
    );
    expect(counts).toEqual([
      [1, 2, 1997, 0],
      [0, 0, 3, 1],
    ]);
  });

  test('fills a push by size as well', async () => {
    const server = createFakeSyncServer();
    const tours = Array.from({ length: 25 }, () => buildTour({ notes: '🚲'.repeat(100_000) }));
    await (await createDevice(server, { tours })).sync();

    const sizes = listBodies(server, 'push').map((push) => Buffer.byteLength(JSON.stringify(push)));
    expect(Math.max(...sizes)).toBeLessThan(8_000_000);
    expect(server.getRecords().tours).toHaveLength(25);
  });

  test('pulls again after a 409', async () => {
    const { server, first, second } = await createSyncedPair(logbook);
    await editTour(first, { name: 'Dolomites' });
    await editTour(second, { type: 'hike' });
    server.delayNextResponse('pull', first.sync);

    await second.sync();

    expect(server.getRecords().tours).toMatchObject([{ name: 'Dolomites', type: 'hike' }]);
  });

  test('reports its progress after each page but the last', async () => {
    const { server } = await createSyncedPair(logbook, { pageSize: 1 });
    const onPullProgress = jest.fn();
    await (await createDevice(server)).sync({ onPullProgress });
    expect(onPullProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  test('uploads a record that was created and deleted offline as a tombstone', async () => {
    const { first, second } = await createSyncedPair({});
    await first.add({ tours: [tour] });
    await editTour(first, { deleted: true });
    await syncInOrder(first, second);
    expect((await second.read()).tours).toMatchObject([{ deleted: true }]);
  });
});

describe('a record edited while its push is in flight', () => {
  test('is pushed again', async () => {
    const { server, first } = await createSyncedPair(logbook);
    await editTour(first, { name: 'Sent' });
    server.delayNextResponse('push', () => editTour(first, { name: 'Typed later' }));

    await first.sync();

    expect(server.getRecords().tours[0].name).toBe('Typed later');
  });

  test('has what was sent as its base, so that a reverting edit counts', async () => {
    const { server, first, second } = await createSyncedPair(logbook);
    await editTour(first, { name: 'Sent' });
    server.delayNextResponse('push', async () => {
      await editTour(first, { name: tour.name });
      await second.sync();
      await editTour(second, { type: 'hike' });
      await second.sync();
    });

    await first.sync();

    expect(server.getRecords().tours).toMatchObject([{ name: tour.name, type: 'hike' }]);
  });
});

describe('a push whose response is lost', () => {
  async function loseResponse() {
    const pair = await createSyncedPair(logbook);
    await editTour(pair.first, { notes: 'Sent' });
    pair.server.dropNextResponse('push');
    await expect(pair.first.sync()).rejects.toMatchObject({ status: null });
    await editTour(pair.first, { notes: tour.notes });
    return pair;
  }

  test('is sent again unchanged, before the next pull', async () => {
    const { server, first } = await loseResponse();
    await first.sync();
    expect(server.requests[2]).toEqual({ method: 'push', body: server.requests[1].body });
  });

  test('does not override a later edit when the session has changed', async () => {
    const { server, first } = await loseResponse();
    await first.signIn();
    await first.sync();
    expect(server.getRecords().tours[0].notes).toBe(tour.notes);
  });
});

test('a kill while a page is stored resumes at that page', async () => {
  const { server, first } = await createSyncedPair(logbook, { pageSize: 1 });
  const device = await createDevice(server);
  let pageCount = 0;
  device.killWhen((sql) => sql.startsWith('UPDATE sync_state') && ++pageCount === 2);
  await expect(device.sync()).rejects.toThrow(KillError);
  device.restart();
  const [, secondPageCursor] = listBodies(server, 'pull');
  expect((await device.read()).places).toEqual([]);
  server.requests.length = 0;

  await device.sync();

  expect(listBodies(server, 'pull')[0]).toBe(secondPageCursor);
  expect(await device.read()).toEqual(await first.read());
});

describe('a 422', () => {
  async function pushInvalidPlace() {
    const server = createFakeSyncServer();
    const device = await createDevice(server, { ...logbook, places: [places[0], invalidPlace] });
    await device.sync();
    return { server, device };
  }
  const invalidPlace = { ...places[1], lat: 200 };

  test('marks the named record as failed, with the reason', async () => {
    const { device } = await pushInvalidPlace();
    expect(await listFailedRecords(device.database, 10)).toEqual([
      { collection: 'places', record: invalidPlace, reason: expect.stringMatching(/^lat: /) },
    ]);
  });

  test('lets the other records through', async () => {
    const { server } = await pushInvalidPlace();
    expect(server.getRecords()).toMatchObject({ ...logbook, places: [places[0]] });
  });

  test('is retried once the record is edited', async () => {
    const { server, device } = await pushInvalidPlace();
    await device.edit({ places: [{ id: invalidPlace.id, lat: 20 }] });
    await device.sync();
    expect(server.getRecords().places).toHaveLength(2);
  });

  test('that names no record fails the cycle and keeps the outbox', async () => {
    const server = createFakeSyncServer();
    const device = await createDevice(server, logbook);
    server.refuseNext('push', 422, { fieldErrors: [{ path: 'since', message: 'Invalid' }] });
    await expect(device.sync()).rejects.toMatchObject({ status: 422 });
    expect(await device.countOutbox()).toEqual({ pendingCount: 4, failedCount: 0 });
  });
});

describe('a 413', () => {
  test('halves the batch until it fits', async () => {
    const { second } = await createSyncedPair(logbook, { maxPushSize: 1 });
    expect((await second.read()).places).toHaveLength(2);
  });

  test('for a single record marks it as failed', async () => {
    const { first } = await createSyncedPair({ tours: [tour] }, { maxPushSize: 0 });
    expect(await first.countOutbox()).toEqual({ pendingCount: 0, failedCount: 1 });
  });
});

test.each([null, 401, 429, 503])(
  'status %s keeps the outbox for the next cycle',
  async (status) => {
    const { server, first } = await createSyncedPair(logbook);
    await editTour(first, { name: 'Dolomites' });
    server.refuseNext('push', status);
    await expect(first.sync()).rejects.toMatchObject({ status });

    await first.sync();

    expect(server.getRecords().tours[0].name).toBe('Dolomites');
  },
);
