import { createTestDatabase } from '../../test/database';
import { buildTour } from '../../test/factories';
import { insertNewRecords, writeRecordsInBulk } from './bulkWriter';
import { storeRemoteRecords } from './recordWriter';

function insertTour(database, tour, checkpoint = async () => undefined) {
  const records = { tours: [tour], places: [], waypoints: [], diary: [] };
  return writeRecordsInBulk(database, (transaction) =>
    insertNewRecords(transaction, records, checkpoint),
  );
}

const rejectCheckpoint = () => Promise.reject(new Error('cancelled'));

test('queues the added rows, and none that were synced before', async () => {
  const database = await createTestDatabase();
  await database.runTransaction((transaction) =>
    storeRemoteRecords(transaction, { tours: [buildTour()] }),
  );
  const tour = buildTour();

  await insertTour(database, tour);

  expect(await database.getAll('SELECT record_id AS id FROM outbox')).toEqual([{ id: tour.id }]);
});

test('stores none of the rows that a cancelled write had staged', async () => {
  const database = await createTestDatabase();
  await expect(insertTour(database, buildTour(), rejectCheckpoint)).rejects.toThrow('cancelled');
  const tour = buildTour();

  await insertTour(database, tour);

  expect(await database.getAll('SELECT id FROM tours')).toEqual([{ id: tour.id }]);
});
