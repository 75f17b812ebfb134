import { createSqlJsDriver, createTestDatabase } from '../../test/database';
import { openDatabase } from './database';

const insertRow = (connection) => connection.run(`INSERT INTO stale_tours VALUES ('a')`);
const selectRows = (connection) => connection.getAll('SELECT tour_id FROM stale_tours');

async function failAfterInsert(transaction) {
  await insertRow(transaction);
  transaction.markChanged('topic');
  throw new Error('disk full');
}

test('a failed transaction changes nothing', async () => {
  const database = await createTestDatabase();

  await expect(database.runTransaction(failAfterInsert)).rejects.toThrow('disk full');

  expect(await selectRows(database)).toEqual([]);
});

test('a query during a transaction does not see its uncommitted rows', async () => {
  const database = await createTestDatabase();
  let pendingRows;

  const transaction = database.runTransaction(async (connection) => {
    await insertRow(connection);
    pendingRows = selectRows(database);
    throw new Error('cancelled');
  });

  await expect(transaction).rejects.toThrow('cancelled');
  expect(await pendingRows).toEqual([]);
});

test('subscribers learn only of committed topics', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction(failAfterInsert).catch(() => undefined);
  await database.runTransaction(async (transaction) => transaction.markChanged('committed'));

  expect(listener.mock.calls).toEqual([[new Set(['committed'])]]);
});

test('opening a migrated database again keeps its rows', async () => {
  const driver = await createSqlJsDriver();
  await insertRow(await openDatabase(driver));

  expect(await selectRows(await openDatabase(driver))).toEqual([{ tour_id: 'a' }]);
});

test('a database written by a newer version is refused', async () => {
  const driver = await createSqlJsDriver();
  await driver.execAsync('PRAGMA user_version = 999');

  await expect(openDatabase(driver)).rejects.toThrow('Database version 999 is newer');
});
