import type { Database, Transaction } from './database';

/** A negative `cache_size` is in KiB. SQLite allocates the pages only as it needs them. */
const BULK_CACHE_SIZE = -64 * 1024;

/**
 * Runs a transaction with a larger page cache. Random ids touch every page of an index, which the
 * default of 2 MB would write out and read back for nearly every row.
 */
export function runBulkTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const [previous] = await transaction.getAll<{ cache_size: number }>('PRAGMA cache_size');
    await transaction.run(`PRAGMA cache_size = ${BULK_CACHE_SIZE}`);
    try {
      return await work(transaction);
    } finally {
      if (previous) await transaction.run(`PRAGMA cache_size = ${previous.cache_size}`);
    }
  });
}
