import { COLLECTIONS, type Collection, type LogRecord, type RecordSet } from '../domain/records';
import type { Ancestry } from '../domain/sync/resolve';
import type { Connection, SqlValue, Transaction } from './database';
import { selectJson } from './recordReader';
import { OUTBOX_TOPIC } from './topics';

const HAS_KEY = 'collection = ? AND record_id IN (SELECT value FROM json_each(?))';

export interface BatchLimits {
  recordCount: number;
  byteCount: number;
}

/** Returns the next queued records, parents first, or null if there are none. */
export async function readOutboxBatch(
  connection: Connection,
  limits: BatchLimits,
): Promise<RecordSet | null> {
  const batch: RecordSet = { tours: [], places: [], waypoints: [], diary: [] };
  let { recordCount, byteCount } = limits;
  for (const collection of COLLECTIONS) {
    const [row] = await connection.getAll<{ items: string | null; total: number | null }>(
      `SELECT group_concat(data) FILTER (WHERE total <= ?) AS items, max(total) AS total
       FROM (
         SELECT data, sum(octet_length(data)) OVER (ROWS UNBOUNDED PRECEDING) AS total
         FROM outbox CROSS JOIN ${collection} ON id = record_id
         WHERE collection = ? AND failure IS NULL LIMIT ?
       )`,
      [byteCount, collection, recordCount],
    );
    batch[collection] = JSON.parse(`[${row?.items ?? ''}]`);
    recordCount -= batch[collection].length;
    byteCount -= row?.total ?? 0;
    if (recordCount === 0 || byteCount <= 0) break;
  }
  return recordCount < limits.recordCount ? batch : null;
}

/** Returns the ancestry of each queued record among `ids`, by id. */
export async function getAncestries(
  connection: Connection,
  collection: Collection,
  ids: readonly string[],
): Promise<Map<string, Ancestry>> {
  const rows = await selectJson<Ancestry & { id: string }>(
    connection,
    `SELECT json_object('id', record_id, 'base', json(base), 'origin', json(origin)) AS data
     FROM outbox WHERE ${HAS_KEY}`,
    [collection, JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, ...ancestry }) => [id, ancestry]));
}

/** Splits `sentRecords` by whether the stored record has been edited since it was sent. */
export async function partitionSentRecords(
  connection: Connection,
  collection: Collection,
  sentRecords: readonly LogRecord[],
): Promise<{ unchanged: LogRecord[]; edited: LogRecord[] }> {
  const versions = Object.fromEntries(sentRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  const rows = await connection.getAll<{ id: string }>(
    `SELECT stored.id FROM json_each(?) AS sent
     CROSS JOIN ${collection} AS stored ON stored.id = sent.key WHERE updated_at <> sent.value`,
    [JSON.stringify(versions)],
  );
  const editedIds = new Set(rows.map((row) => row.id));
  return {
    unchanged: sentRecords.filter(({ id }) => !editedIds.has(id)),
    edited: sentRecords.filter(({ id }) => editedIds.has(id)),
  };
}

export async function dequeueRecords(
  transaction: Transaction,
  collection: Collection,
  records: readonly LogRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const idsJson = JSON.stringify(records.map((record) => record.id));
  await transaction.run(`DELETE FROM outbox WHERE ${HAS_KEY}`, [collection, idsJson]);
  transaction.markChanged(OUTBOX_TOPIC);
}

/** Queues the stored version of each of `bases`, with that as its merge base. */
export async function rebaseRecords(
  transaction: Transaction,
  collection: Collection,
  bases: readonly LogRecord[],
): Promise<void> {
  if (bases.length === 0) return;
  await transaction.run(
    `INSERT OR REPLACE INTO outbox (collection, record_id, base)
     SELECT ?, value ->> 'id', value FROM json_each(?)`,
    [collection, JSON.stringify(bases)],
  );
  transaction.markChanged(OUTBOX_TOPIC);
}

/** Queues the records that match the SQL `condition` as unknown to the server. */
export async function requeueRecords(
  transaction: Transaction,
  collection: Collection,
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<void> {
  await transaction.run(
    `INSERT INTO outbox (collection, record_id) SELECT '${collection}', id FROM ${collection}
     WHERE ${condition}
     ON CONFLICT DO UPDATE SET origin = coalesce(base, origin), base = NULL, failure = NULL`,
    parameters,
  );
  transaction.markChanged(OUTBOX_TOPIC);
}

function selectPendingEdits(collection: Collection, column: string): string {
  return `SELECT ${column} FROM outbox CROSS JOIN ${collection} ON id = record_id
          WHERE collection = '${collection}' AND NOT deleted AND ${column} IS NOT NULL`;
}

/** Returns the tours and places that have pending edits, other than deletes, in or under them. */
export async function listEditedOwnerIds(
  connection: Connection,
): Promise<Record<'tours' | 'places', Set<string>>> {
  const selectIds = async (queries: string[]): Promise<Set<string>> => {
    const rows = await connection.getAll<{ id: string }>(queries.join(' UNION '));
    return new Set(rows.map((row) => row.id));
  };
  const diaryPlaceIds = selectPendingEdits('diary', 'place_id');
  return {
    tours: await selectIds([
      selectPendingEdits('tours', 'id'),
      selectPendingEdits('places', 'tour_id'),
      selectPendingEdits('waypoints', 'tour_id'),
      selectPendingEdits('diary', 'tour_id'),
      `SELECT tour_id FROM places WHERE id IN (${diaryPlaceIds})`,
    ]),
    places: await selectIds([selectPendingEdits('places', 'id'), diaryPlaceIds]),
  };
}
