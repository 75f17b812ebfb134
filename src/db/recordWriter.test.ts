import { createTestDatabase } from '../../test/database';
import { buildDiaryEntry, buildPlaces, buildTour, buildWaypoint } from '../../test/factories';
import { applyPatches, deleteRecord, restoreRecord } from '../services/edits';
import { getLiveRecord } from './recordReader';
import { storeRemoteRecords, writeRecords } from './recordWriter';
import { getTourSummary } from './tourSummaries';

async function createSyncedDatabase(records) {
  const database = await createTestDatabase();
  await writeRecords(database, (transaction) => storeRemoteRecords(transaction, records));
  return database;
}

const selectOutbox = (database) => database.getAll('SELECT record_id, base FROM outbox');

test('a record comes back exactly as it was stored', async () => {
  const tour = buildTour({ name: `'); DROP TABLE tours; -- "🚲"\n\\` });
  const waypoint = buildWaypoint({ tourId: tour.id, lat: 47.644548416137695, lon: 1e-7 });
  const database = await createTestDatabase({ tours: [tour], waypoints: [waypoint] });

  expect(await getLiveRecord(database, 'tours', tour.id)).toEqual(tour);
  expect(await getLiveRecord(database, 'waypoints', waypoint.id)).toEqual(waypoint);
});

test('a new record is queued without a merge base', async () => {
  const tour = buildTour();

  const database = await createTestDatabase({ tours: [tour] });

  expect(await selectOutbox(database)).toEqual([{ record_id: tour.id, base: null }]);
});

test('the merge base stays the synced version over several edits', async () => {
  const tour = buildTour();
  const database = await createSyncedDatabase({ tours: [tour] });

  await applyPatches(database, { tours: [{ id: tour.id, name: 'First' }] });
  await applyPatches(database, { tours: [{ id: tour.id, name: 'Second' }] });

  expect(await selectOutbox(database)).toEqual([
    { record_id: tour.id, base: JSON.stringify(tour) },
  ]);
});

test('a patch that changes no field is not queued', async () => {
  const tour = buildTour();
  const database = await createSyncedDatabase({ tours: [tour] });

  await applyPatches(database, { tours: [{ id: tour.id, name: tour.name }] });

  expect(await selectOutbox(database)).toEqual([]);
});

test('a patch is stamped after an updatedAt that lies in the future', async () => {
  const tour = buildTour({ updatedAt: '2999-01-01T00:00:00.000Z' });
  const database = await createTestDatabase({ tours: [tour] });

  await applyPatches(database, { tours: [{ id: tour.id, name: 'Renamed' }] });

  const { updatedAt } = await getLiveRecord(database, 'tours', tour.id);
  expect(updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test('undo patches leave a later edit of another field in place', async () => {
  const tour = buildTour({ name: 'Before' });
  const database = await createTestDatabase({ tours: [tour] });
  const undoPatches = await applyPatches(database, { tours: [{ id: tour.id, name: 'After' }] });
  await applyPatches(database, { tours: [{ id: tour.id, notes: 'Later' }] });

  await applyPatches(database, undoPatches);

  expect(await getTourSummary(database, tour.id)).toMatchObject({ name: 'Before', notes: 'Later' });
});

test('moving a place to another tour updates the summary of the tour that it left', async () => {
  const tours = [buildTour(), buildTour()];
  const places = buildPlaces(tours[0].id, [{}]);
  const database = await createTestDatabase({ tours, places });

  await applyPatches(database, { places: [{ id: places[0].id, tourId: tours[1].id }] });

  expect(await getTourSummary(database, tours[0].id)).toMatchObject({ placeCount: 0 });
});

describe('a diary entry of a place', () => {
  const tour = buildTour();
  const places = buildPlaces(tour.id, [{}]);
  const entry = buildDiaryEntry({ placeId: places[0].id });

  test('counts as deleted with the tour', async () => {
    const database = await createTestDatabase({ tours: [tour], places, diary: [entry] });

    await deleteRecord(database, 'tours', tour.id);

    expect(await getLiveRecord(database, 'diary', entry.id)).toBeNull();
  });

  test('comes back unchanged when the tour is restored', async () => {
    const database = await createTestDatabase({ tours: [tour], places, diary: [entry] });
    await deleteRecord(database, 'tours', tour.id);

    await restoreRecord(database, 'tours', tour.id);

    expect(await getLiveRecord(database, 'diary', entry.id)).toEqual(entry);
  });
});
