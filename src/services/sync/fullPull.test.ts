import { buildDiaryEntry, buildPlace, buildTour, buildWaypoint } from '../../../test/factories';
import { createDevice, createSyncedPair } from '../../../test/sync/device';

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
