import { splitIntoBatches } from '../domain/batches';
import { COLLECTIONS, type Collection, type LogRecord, type RecordSet } from '../domain/records';
import { runBulkTransaction } from './bulkTransaction';
import type { Database, Transaction } from './database';
import { updateSearchIndex } from './searchIndex';
import { getRouteTopic, LOGBOOK_TOPIC, OUTBOX_TOPIC } from './topics';

/** The number of records that JavaScript serialises or indexes in one step. */
const BATCH_SIZE = 500;
/** About 10 MB of waypoints, which SQLite holds in memory until they are inserted. */
export const STATEMENT_RECORD_COUNT = 30_000;

type Checkpoint = (recordCount: number) => Promise<void>;

const LAST_ROW_IDS_QUERY = COLLECTIONS.map(
  (table) => `SELECT '${table}' AS collection, coalesce(max(rowid), 0) AS lastRowId FROM ${table}`,
).join(' UNION ALL ');

/**
 * Runs `work` in a bulk transaction, and then queues every row that it has added. `work` must erase
 * no row, since SQLite could use that rowid again.
 */
export function writeRecordsInBulk<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runBulkTransaction(database, async (transaction) => {
    const lastRowIds = await transaction.getAll<{ collection: Collection; lastRowId: number }>(
      LAST_ROW_IDS_QUERY,
    );
    const result = await work(transaction);
    for (const { collection, lastRowId } of lastRowIds) {
      // The index supplies the ids in key order, in which the outbox takes them fastest.
      await transaction.run(
        `INSERT OR IGNORE INTO outbox (collection, record_id)
         SELECT ?, id FROM ${collection} WHERE rowid > ? ORDER BY id`,
        [collection, lastRowId],
      );
    }
    return result;
  });
}

/**
 * Inserts `records` with one statement. For each statement SQLite copies every page that it changes,
 * and with random ids even a small batch changes most pages of the index.
 */
async function insertRows(
  transaction: Transaction,
  collection: Collection,
  records: readonly LogRecord[],
  checkpoint: Checkpoint,
): Promise<void> {
  await transaction.run('CREATE TEMP TABLE staged_batches (batch TEXT)');
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    await transaction.run('INSERT INTO staged_batches VALUES (?)', [JSON.stringify(batch)]);
    await checkpoint(batch.length);
  }
  await transaction.run(
    `INSERT INTO ${collection} (id, data)
     SELECT value ->> 'id', value FROM staged_batches, json_each(batch)`,
  );
  await transaction.run('DROP TABLE staged_batches');
}

/**
 * Stores whole tours whose ids no row has, and so looks nothing up. It must run inside
 * `writeRecordsInBulk`, which queues them. The caller must store the summary of each tour.
 */
export async function insertNewRecords(
  transaction: Transaction,
  records: RecordSet,
  checkpoint: Checkpoint,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    for (const rows of splitIntoBatches<LogRecord>(records[collection], STATEMENT_RECORD_COUNT)) {
      await insertRows(transaction, collection, rows, checkpoint);
    }
    for (const batch of splitIntoBatches<LogRecord>(records[collection], BATCH_SIZE)) {
      await updateSearchIndex(transaction, { [collection]: batch });
      await checkpoint(0);
    }
  }
  records.tours.forEach((tour) => transaction.markChanged(getRouteTopic(tour.id)));
  transaction.markChanged(LOGBOOK_TOPIC);
  transaction.markChanged(OUTBOX_TOPIC);
}
