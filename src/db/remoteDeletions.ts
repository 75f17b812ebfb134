import type { Connection, Transaction } from './database';

export const REMOTE_DELETIONS_TOPIC = 'remoteDeletions';

/** A tour or place that another device deleted while it had pending edits in or under it. */
export interface RemoteDeletion {
  collection: 'tours' | 'places';
  id: string;
  name: string;
}

export async function addRemoteDeletion(
  transaction: Transaction,
  collection: RemoteDeletion['collection'],
  id: string,
): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO remote_deletions VALUES (?, ?)', [collection, id]);
  transaction.markChanged(REMOTE_DELETIONS_TOPIC);
}

/** Forgets the deletions of records that are live again, which a later delete would bring back. */
export async function pruneRemoteDeletions(transaction: Transaction): Promise<void> {
  const prunedRows = await transaction.getAll(
    `DELETE FROM remote_deletions
     WHERE NOT EXISTS (SELECT 1 FROM tours WHERE id = record_id AND deleted)
       AND NOT EXISTS (SELECT 1 FROM places WHERE id = record_id AND deleted)
     RETURNING record_id`,
  );
  if (prunedRows.length > 0) transaction.markChanged(REMOTE_DELETIONS_TOPIC);
}

/** Returns the deletions that still stand, tours first. */
export function listRemoteDeletions(connection: Connection): Promise<RemoteDeletion[]> {
  const queries = ['tours', 'places'].map(
    (collection) =>
      `SELECT collection, id, data ->> 'name' AS name
       FROM remote_deletions CROSS JOIN ${collection} ON id = record_id
       WHERE collection = '${collection}' AND deleted`,
  );
  return connection.getAll(queries.join(' UNION ALL '));
}

export async function dismissRemoteDeletion(
  transaction: Transaction,
  { collection, id }: RemoteDeletion,
): Promise<void> {
  await transaction.run('DELETE FROM remote_deletions WHERE collection = ? AND record_id = ?', [
    collection,
    id,
  ]);
  transaction.markChanged(REMOTE_DELETIONS_TOPIC);
}
