import { createTestDatabase } from '../../../test/database';
import { buildTour } from '../../../test/factories';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { listStaleTourIds, markToursStale } from '../../db/tourSummaries';
import { refreshStaleToursGradually } from './staleTours';

const tours = [buildTour(), buildTour(), buildTour()];

/** Makes each tour exceed the time limit of its transaction. */
async function createStaleDatabase() {
  const database = await createTestDatabase({ tours });
  const tourIds = tours.map(({ id }) => id);
  await database.runTransaction((transaction) => markToursStale(transaction, tourIds));
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1000));
  return database;
}

afterEach(() => jest.restoreAllMocks());

test('derives every stale tour across several transactions', async () => {
  const database = await createStaleDatabase();
  await refreshStaleToursGradually(database);
  expect(await listStaleTourIds(database)).toEqual([]);
});

test('notifies subscribers once for all transactions', async () => {
  const database = await createStaleDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await refreshStaleToursGradually(database);

  expect(listener.mock.calls).toEqual([[new Set([LOGBOOK_TOPIC])]]);
});
