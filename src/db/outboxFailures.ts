import { COLLECTIONS, type Collection, type LogRecord } from '../domain/records';
import type { Connection, Transaction } from './database';
import { selectJson } from './recordReader';
import { OUTBOX_TOPIC } from './topics';

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

export interface FailedRecord {
  collection: Collection;
  record: LogRecord;
  reason: string;
}

export async function countOutboxRecords(connection: Connection): Promise<OutboxCounts> {
  const [counts] = await connection.getAll<OutboxCounts>(
    'SELECT count(*) - count(failure) AS pendingCount, count(failure) AS failedCount FROM outbox',
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

/** Holds a record back from pushes until it is edited or `clearFailures` is called. */
export async function markRecordFailed(
  transaction: Transaction,
  collection: Collection,
  id: string,
  reason: string,
): Promise<void> {
  await transaction.run('UPDATE outbox SET failure = ? WHERE collection = ? AND record_id = ?', [
    reason,
    collection,
    id,
  ]);
  transaction.markChanged(OUTBOX_TOPIC);
}

export async function clearFailures(transaction: Transaction): Promise<void> {
  await transaction.run('UPDATE outbox SET failure = NULL WHERE failure IS NOT NULL');
  transaction.markChanged(OUTBOX_TOPIC);
}

export function listFailedRecords(connection: Connection, limit: number): Promise<FailedRecord[]> {
  const queries = COLLECTIONS.map(
    (collection) =>
      `SELECT json_object('collection', collection, 'record', json(data), 'reason', failure) AS data
       FROM outbox CROSS JOIN ${collection} ON id = record_id
       WHERE collection = '${collection}' AND failure IS NOT NULL`,
  );
  return selectJson(connection, `${queries.join(' UNION ALL ')} LIMIT ?`, [limit]);
}
