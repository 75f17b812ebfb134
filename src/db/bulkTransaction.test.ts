import { createTestDatabase } from '../../test/database';
import { runBulkTransaction } from './bulkTransaction';

async function getJournalMode(connection) {
  const [row] = await connection.getAll('PRAGMA journal_mode');
  return row.journal_mode;
}

test('uses a rollback journal', async () => {
  const database = await createTestDatabase();

  expect(await runBulkTransaction(database, getJournalMode)).toBe('delete');
});

test('returns to the write-ahead log after a commit', async () => {
  const database = await createTestDatabase();

  await runBulkTransaction(database, async () => undefined);

  expect(await getJournalMode(database)).toBe('wal');
});

test('returns to the write-ahead log after a failure', async () => {
  const database = await createTestDatabase();

  const transaction = runBulkTransaction(database, () => Promise.reject(new Error('disk full')));

  await expect(transaction).rejects.toThrow('disk full');
  expect(await getJournalMode(database)).toBe('wal');
});
