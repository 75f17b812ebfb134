import { splitIntoBatches } from '../domain/batches';
import { getChangedFields, getNextUpdatedAt, type RecordPatches } from '../domain/changes';
import { COLLECTIONS, type Collection, type LogRecord, type RecordSet } from '../domain/records';
import type { Database, Transaction } from './database';
import { getRecords } from './recordReader';
import { updateSearchIndex } from './searchIndex';
import { LOGBOOK_TOPIC, OUTBOX_TOPIC } from './topics';
import { markToursStale, refreshChangedTours } from './tourSummaries';

const BATCH_SIZE = 2000;

/** Runs `work` and brings the derived data of the tours it changed up to date, all or nothing. */
export function writeRecords<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const result = await work(transaction);
    await refreshChangedTours(transaction);
    return result;
  });
}

/** Marks the routes that now hold the records `ids` as stale, before those records change. */
async function markChangedRecords(
  transaction: Transaction,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  if (collection !== 'waypoints') transaction.markChanged(LOGBOOK_TOPIC);
  if (collection !== 'places' && collection !== 'waypoints') return;
  const rows = await transaction.getAll<{ tourId: string }>(
    `SELECT DISTINCT tour_id AS tourId FROM ${collection}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  await markToursStale(
    transaction,
    rows.map((row) => row.tourId),
  );
}

async function upsertRows(
  transaction: Transaction,
  collection: Collection,
  records: readonly LogRecord[],
): Promise<void> {
  await transaction.run(
    `INSERT INTO ${collection} (id, data) SELECT value ->> 'id', value FROM json_each(?)
     WHERE true ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [JSON.stringify(records)],
  );
}

/** Writes records as they are on the server: it neither stamps nor queues them. */
export async function storeRemoteRecords(
  transaction: Transaction,
  records: Partial<RecordSet>,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    for (const batch of splitIntoBatches<LogRecord>(records[collection] ?? [], BATCH_SIZE)) {
      await markChangedRecords(
        transaction,
        collection,
        batch.map((record) => record.id),
      );
      await upsertRows(transaction, collection, batch);
    }
  }
  const routePoints = [...(records.places ?? []), ...(records.waypoints ?? [])];
  await markToursStale(transaction, [...new Set(routePoints.map((point) => point.tourId))]);
  await updateSearchIndex(transaction, records);
}

/** Writes records with the `updatedAt` they carry, and queues them for sync. */
export async function storeLocalRecords(
  transaction: Transaction,
  records: Partial<RecordSet>,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    const ids = (records[collection] ?? []).map((record) => record.id);
    for (const batch of splitIntoBatches(ids, BATCH_SIZE)) {
      // A stored record without an outbox row is the synced version, so it becomes the merge base.
      await transaction.run(
        `INSERT INTO outbox (collection, record_id, base)
         SELECT ?, item.value, stored.data
         FROM json_each(?) AS item LEFT JOIN ${collection} AS stored ON stored.id = item.value
         WHERE true ON CONFLICT DO UPDATE SET failure = NULL`,
        [collection, JSON.stringify(batch)],
      );
      transaction.markChanged(OUTBOX_TOPIC);
    }
  }
  await storeRemoteRecords(transaction, records);
}

/**
 * Changes fields of stored records, stamps and queues those that differ, and returns the patches
 * that undo it. A patch for an unknown record is an error.
 */
export async function patchRecords(
  transaction: Transaction,
  patches: RecordPatches,
): Promise<RecordPatches> {
  const nowMs = Date.now();
  const undoPatches: RecordPatches = {};
  for (const collection of COLLECTIONS) {
    const collectionPatches: { id: string }[] = patches[collection] ?? [];
    if (collectionPatches.length === 0) continue;
    const ids = collectionPatches.map((patch) => patch.id);
    const storedRecords = await getRecords(transaction, collection, ids);
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    const patchedRecords: LogRecord[] = [];
    const collectionUndoPatches: { id: string }[] = [];

    for (const patch of collectionPatches) {
      const stored = storedById.get(patch.id);
      if (!stored) throw new Error(`Cannot patch ${collection}: no record has id ${patch.id}`);
      const patched = { ...stored, ...patch };
      const previousFields = getChangedFields(patched, stored);
      if (Object.keys(previousFields).length === 0) continue;
      patchedRecords.push({
        ...patched,
        updatedAt: getNextUpdatedAt(nowMs, stored.updatedAt),
      });
      collectionUndoPatches.push({ ...previousFields, id: patch.id });
    }

    await storeLocalRecords(transaction, { [collection]: patchedRecords });
    undoPatches[collection] = collectionUndoPatches;
  }
  return undoPatches;
}

/** Removes rows and their outbox rows for good, leaving no tombstone. Children are not removed. */
export async function eraseRecords(
  transaction: Transaction,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids, BATCH_SIZE)) {
    const idsJson = JSON.stringify(batch);
    await markChangedRecords(transaction, collection, batch);
    await transaction.run(
      `DELETE FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))`,
      [idsJson],
    );
    await transaction.run(
      'DELETE FROM outbox WHERE collection = ? AND record_id IN (SELECT value FROM json_each(?))',
      [collection, idsJson],
    );
    transaction.markChanged(OUTBOX_TOPIC);
  }
}
