import { buildDiaryEntry, buildPlaces, buildTour, buildWaypoint } from '../../../test/factories';
import { createFakeSyncServer } from '../../../test/fakes/syncServer';
import { createDevice, createSyncedPair, setClock, syncInOrder } from '../../../test/sync/device';
import { getLiveRecord } from '../../db/recordReader';
import { listRemoteDeletions } from '../../db/remoteDeletions';
import { answerRemoteDeletions } from './remoteDeletions';

const EARLIER = '2026-03-01T10:00:00.000Z';
const LATER = '2026-03-01T11:00:00.000Z';

const tour = buildTour({ notes: 'Packed.' });
const [place, otherPlace] = buildPlaces(tour.id, [{ name: 'Munich' }, { name: 'Venice' }]);
const waypoint = buildWaypoint({ tourId: tour.id });
const entry = buildDiaryEntry({ tourId: tour.id });
const logbook = {
  tours: [tour],
  places: [place, otherPlace],
  waypoints: [waypoint],
  diary: [entry],
};

afterEach(() => jest.restoreAllMocks());

/** Edits one record on two devices, of which `remote` reaches the server first. */
async function editOnBoth(collection, { id }, remote, local) {
  const pair = await createSyncedPair(logbook);
  for (const [device, { at = EARLIER, ...fields }] of [
    [pair.first, remote],
    [pair.second, local],
  ]) {
    setClock(at);
    await device.edit({ [collection]: [{ id, ...fields }] });
  }
  await syncInOrder(pair.first, pair.second, pair.first);
  const records = await pair.first.read();
  expect(await pair.second.read()).toEqual(records);
  const merged = records[collection].find((record) => record.id === id);
  return { ...pair, merged, copies: records.diary.filter((record) => record.id !== entry.id) };
}

describe('a pulled record without an outbox row', () => {
  test('replaces the stored one, even from a device whose clock is behind', async () => {
    const { first, second } = await createSyncedPair(logbook);
    setClock('2001-01-01T00:00:00.000Z');
    await first.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });

    await syncInOrder(first, second);

    expect((await second.read()).tours[0].name).toBe('Dolomites');
  });
});

describe('a pulled record with an outbox row', () => {
  test('keeps a change to a different field from each side', async () => {
    const { merged } = await editOnBoth('tours', tour, { name: 'Dolomites' }, { tags: ['hot'] });
    expect(merged).toMatchObject({ name: 'Dolomites', tags: ['hot'] });
  });

  test.each([
    ['the later local edit', EARLIER, LATER, 'Local'],
    ['the later remote edit', LATER, EARLIER, 'Remote'],
    ['the server on a tie', LATER, LATER, 'Remote'],
  ])('gives a field changed on both sides to %s', async (_, remoteTime, localTime, name) => {
    const remote = { name: 'Remote', at: remoteTime };
    const { merged } = await editOnBoth('tours', tour, remote, { name: 'Local', at: localTime });
    expect(merged.name).toBe(name);
  });

  test('keeps a note through a later reorder', async () => {
    const { merged } = await editOnBoth(
      'places',
      place,
      { notes: 'Beer' },
      { order: 5, at: LATER },
    );
    expect(merged).toMatchObject({ notes: 'Beer', order: 5 });
  });

  test('does not revive a deleted place through a later reorder', async () => {
    const { merged } = await editOnBoth(
      'places',
      place,
      { deleted: true },
      { order: 5, at: LATER },
    );
    expect(merged.deleted).toBe(true);
  });
});

test.each([
  ['tours', tour, { startDate: '2024-08-05' }, { endDate: '2024-08-04' }],
  ['places', place, { arrivedAt: LATER }, { leftAt: EARLIER }],
  ['places', place, { lat: 1 }, { lon: 2 }],
  ['waypoints', waypoint, { afterPlaceId: place.id }, { seq: 7 }],
])('fields that belong together merge as one: %s %#', async (collection, record, remote, local) => {
  const { merged } = await editOnBoth(collection, record, remote, { ...local, at: LATER });
  expect(merged).toEqual({ ...record, ...local, updatedAt: expect.any(String) });
});

test('a merge result stays queued, stamped after both sides, with the remote as its base', async () => {
  const { server, first, second } = await createSyncedPair(logbook);
  setClock(LATER);
  await first.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
  await first.sync();
  setClock(EARLIER);
  await second.edit({ tours: [{ id: tour.id, type: 'hike' }] });
  server.refuseNext('push', 503);

  await expect(second.sync()).rejects.toMatchObject({ status: 503 });

  const [{ base }] = await second.database.getAll('SELECT base FROM outbox');
  expect(JSON.parse(base)).toEqual((await first.read()).tours[0]);
  expect((await second.read()).tours[0].updatedAt).toBe('2026-03-01T11:00:00.001Z');
});

describe('text changed on both sides', () => {
  test.each([
    ['tours', tour, 'notes', { tourId: tour.id, placeId: null }],
    ['places', place, 'notes', { tourId: null, placeId: place.id }],
    ['diary', entry, 'text', { tourId: tour.id, placeId: null }],
  ])('keeps the losing text of %s in the diary', async (collection, record, field, owner) => {
    const local = { [field]: 'Sun', at: LATER };
    const { merged, copies } = await editOnBoth(collection, record, { [field]: 'Rain' }, local);
    expect(merged[field]).toBe('Sun');
    expect(copies).toMatchObject([{ ...owner, text: 'Conflicting copy\n\nRain', deleted: false }]);
  });

  test('dates the copy by the local day of the place', async () => {
    const arrivalInTokyo = { lat: 35.68, lon: 139.77, arrivedAt: '2024-08-03T23:00:00.000Z' };
    const local = { ...arrivalInTokyo, notes: 'Sun', at: LATER };
    const { copies } = await editOnBoth('places', place, { notes: 'Rain' }, local);
    expect(copies).toMatchObject([{ date: '2024-08-04' }]);
  });

  test('splits a losing text that exceeds a diary entry', async () => {
    const notes = '🚲'.repeat(25_000);
    const { copies } = await editOnBoth('tours', tour, { notes }, { notes: 'Short', at: LATER });
    const parts = copies.map(({ text }) => text.replace(/^Conflicting copy \(\d of 3\)\n\n/, ''));
    expect(parts.join('')).toBe(notes);
  });

  test('makes no copy when both wrote the same', async () => {
    const { copies } = await editOnBoth('tours', tour, { notes: 'Sun' }, { notes: 'Sun' });
    expect(copies).toEqual([]);
  });
});

test.each([
  ['here', { deleted: true, at: LATER }, { text: 'Sun' }],
  ['elsewhere', { text: 'Sun' }, { deleted: true, at: LATER }],
])('a diary entry edited %s outlives a later delete', async (_, remote, local) => {
  const { merged } = await editOnBoth('diary', entry, remote, local);
  expect(merged).toMatchObject({ text: 'Sun', deleted: false });
});

describe('a tour or place with pending edits that was deleted elsewhere', () => {
  const deletion = { deleted: true };

  test('stays deleted, and is listed for the user', async () => {
    const { second, merged } = await editOnBoth('tours', tour, deletion, {
      name: 'New',
      at: LATER,
    });
    expect(merged.deleted).toBe(true);
    expect(await listRemoteDeletions(second.database)).toEqual([
      { collection: 'tours', id: tour.id, name: 'New' },
    ]);
  });

  test('is restored with the edits', async () => {
    const { first, second } = await editOnBoth('places', place, deletion, { notes: 'Beer' });

    const deletions = await listRemoteDeletions(second.database);
    await answerRemoteDeletions(second.database, deletions, 'restore');
    await syncInOrder(second, first);

    expect(await getLiveRecord(first.database, 'places', place.id)).toMatchObject({
      notes: 'Beer',
    });
  });

  test('is listed when the edit is a new diary entry under it', async () => {
    const { first, second } = await createSyncedPair(logbook);
    await first.edit({ tours: [{ id: tour.id, deleted: true }] });
    await second.add({ diary: [buildDiaryEntry({ placeId: place.id })] });

    await syncInOrder(first, second);

    expect(await listRemoteDeletions(second.database)).toMatchObject([{ id: tour.id }]);
  });

  test('is forgotten once another device has restored it', async () => {
    const { first, second } = await editOnBoth('tours', tour, deletion, { name: 'New' });
    await first.edit({ tours: [{ id: tour.id, deleted: false }] });
    await syncInOrder(first, second);

    await second.edit({ tours: [{ id: tour.id, deleted: true }] });

    expect(await listRemoteDeletions(second.database)).toEqual([]);
  });

  test('is not listed when both devices deleted it', async () => {
    const { second } = await editOnBoth('tours', tour, deletion, deletion);
    expect(await listRemoteDeletions(second.database)).toEqual([]);
  });
});

describe('the same file imported on two devices', () => {
  async function importOnBoth(firstTour, secondTour) {
    const server = createFakeSyncServer();
    const first = await createDevice(server, { tours: [firstTour] });
    return { server, first, second: await createDevice(server, { tours: [secondTour] }) };
  }

  test('is uploaded once', async () => {
    const { server, first, second } = await importOnBoth(tour, tour);
    await syncInOrder(first, second);
    expect(server.requests.filter(({ method }) => method === 'push')).toHaveLength(1);
  });

  test('keeps the edits that each made before syncing', async () => {
    const { server, first, second } = await importOnBoth(tour, tour);
    await first.edit({ tours: [{ id: tour.id, name: 'Dolomites' }] });
    await second.edit({ tours: [{ id: tour.id, notes: 'Rewritten.' }] });

    await syncInOrder(first, second);

    expect(server.getRecords()).toMatchObject({
      tours: [{ name: 'Dolomites', notes: 'Rewritten.' }],
      diary: [],
    });
  });

  test('does not bring back what was cleared since the file was written', async () => {
    const datedTour = { ...tour, tags: ['hot'], startDate: '2024-08-01', endDate: '2024-08-05' };
    const { server, first, second } = await importOnBoth(datedTour, datedTour);
    const clearedFields = { tags: [], notes: '', startDate: null, endDate: null };
    await first.edit({ tours: [{ id: tour.id, ...clearedFields }] });

    await syncInOrder(first, second);

    expect(server.getRecords().tours).toMatchObject([clearedFields]);
  });

  test('does not bring back a diary entry that was rewritten and then deleted', async () => {
    const { server, first, second } = await importOnBoth(tour, tour);
    for (const device of [first, second]) await device.add({ diary: [entry] });
    await first.edit({ diary: [{ id: entry.id, text: 'Rewritten.', deleted: true }] });

    await syncInOrder(first, second);

    expect(server.getRecords().diary.filter(({ deleted }) => !deleted)).toEqual([]);
  });

  test('keeps what only the later file holds when that copy is edited', async () => {
    const laterTour = { ...tour, name: 'Dolomites', updatedAt: LATER };
    const { server, first, second } = await importOnBoth(tour, laterTour);
    await second.edit({ tours: [{ id: tour.id, tags: ['hot'] }] });

    await syncInOrder(first, second);

    expect(server.getRecords().tours).toMatchObject([{ name: 'Dolomites', tags: ['hot'] }]);
  });

  test('keeps both texts of two different versions', async () => {
    const laterTour = { ...tour, notes: 'Unpacked', updatedAt: LATER };
    const { server, first, second } = await importOnBoth(laterTour, tour);

    await syncInOrder(first, second);

    expect(server.getRecords()).toMatchObject({
      tours: [{ notes: 'Unpacked' }],
      diary: [{ text: 'Conflicting copy\n\nPacked.' }],
    });
  });
});
