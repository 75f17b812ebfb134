import type { Database, Transaction } from './database';

/** A negative `cache_size` is in KiB. SQLite allocates the pages only as it needs them. */
const BULK_CACHE_SIZE = -64 * 1024;

/** Random ids touch every page of an index, which the usual cache would write out and read back. */
async function runWithLargeCache<Result>(
  transaction: Transaction,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const [previous] = await transaction.getAll<{ cache_size: number }>('PRAGMA cache_size');
  await transaction.run(`PRAGMA cache_size = ${BULK_CACHE_SIZE}`);
  try {
    return await work(transaction);
  } finally {
    if (previous) await transaction.run(`PRAGMA cache_size = ${previous.cache_size}`);
  }
}

/**
 * Runs a transaction that may add hundreds of megabytes. It uses a rollback journal, with which a
 * new page is written once. The write-ahead log would hold a second copy, and keep that size.
 */
export async function runBulkTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await database.getAll('PRAGMA journal_mode = DELETE');
  try {
    return await database.runTransaction((transaction) => runWithLargeCache(transaction, work));
  } finally {
    // A failure here must not replace the transaction's outcome. `openDatabase` sets the mode again.
    await database
      .getAll('PRAGMA journal_mode = WAL')
      .catch((error: unknown) => console.warn('Restoring journal_mode WAL failed.', error));
  }
}
