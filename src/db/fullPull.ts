import { COLLECTIONS, type Collection, type RecordSet } from '../domain/records';
import type { Connection, Transaction } from './database';
import { listEditedOwnerIds, requeueRecords } from './outbox';
import { eraseRecords } from './recordWriter';
import { updateSyncState } from './syncState';

const IDS = '(SELECT value FROM json_each(?))';

function selectMarkedIds(collection: Collection): string {
  return `SELECT record_id AS id FROM unconfirmed_records WHERE collection = '${collection}'`;
}

/** Marks every record that the server has held, and makes the next pull request everything. */
export async function beginFullPull(transaction: Transaction): Promise<void> {
  for (const collection of COLLECTIONS) {
    await transaction.run(
      `INSERT OR IGNORE INTO unconfirmed_records SELECT ?1, id FROM ${collection}
       WHERE id NOT IN (SELECT record_id FROM outbox WHERE collection = ?1 AND base IS NULL)`,
      [collection],
    );
  }
  await updateSyncState(transaction, { cursor: null });
}

export async function hasMarkedRecords(connection: Connection): Promise<boolean> {
  return (await connection.getAll('SELECT 1 FROM unconfirmed_records LIMIT 1')).length > 0;
}

export async function unmarkRecords(transaction: Transaction, records: RecordSet): Promise<void> {
  for (const collection of COLLECTIONS) {
    await transaction.run(
      `DELETE FROM unconfirmed_records WHERE collection = ? AND record_id IN ${IDS}`,
      [collection, JSON.stringify(records[collection].map((record) => record.id))],
    );
  }
}

export function unmarkAllRecords(transaction: Transaction): Promise<void> {
  return transaction.run('DELETE FROM unconfirmed_records');
}

async function keepMarkedRecords(
  transaction: Transaction,
  collection: Collection,
  condition: string,
  parameters: string[] = [],
): Promise<void> {
  const isKept = `id IN (${selectMarkedIds(collection)}) AND (${condition})`;
  await requeueRecords(transaction, collection, isKept, parameters);
  await transaction.run(
    `DELETE FROM unconfirmed_records WHERE collection = '${collection}'
     AND record_id IN (SELECT id FROM ${collection} WHERE ${isKept})`,
    parameters,
  );
}

async function listMarkedIds(connection: Connection, collection: Collection): Promise<string[]> {
  const rows = await connection.getAll<{ id: string }>(selectMarkedIds(collection));
  return rows.map((row) => row.id);
}

/** Queues, whole, each marked record that has pending edits in or under it. */
export async function keepEditedMarkedRecords(transaction: Transaction): Promise<void> {
  const editedIds = await listEditedOwnerIds(transaction);
  const getKeptIdsJson = async (collection: 'tours' | 'places'): Promise<string> => {
    const markedIds = await listMarkedIds(transaction, collection);
    return JSON.stringify(markedIds.filter((id) => editedIds[collection].has(id)));
  };
  const tourIds = await getKeptIdsJson('tours');
  const placeIds = await getKeptIdsJson('places');
  const isEdited = (collection: Collection): string =>
    `NOT deleted AND id IN (SELECT record_id FROM outbox WHERE collection = '${collection}')`;
  const isKeptPlace = `tour_id IN ${IDS} OR id IN ${IDS}`;

  await keepMarkedRecords(transaction, 'tours', `id IN ${IDS}`, [tourIds]);
  await keepMarkedRecords(transaction, 'places', isKeptPlace, [tourIds, placeIds]);
  await keepMarkedRecords(
    transaction,
    'waypoints',
    `tour_id IN ${IDS} OR ${isEdited('waypoints')}`,
    [tourIds],
  );
  await keepMarkedRecords(
    transaction,
    'diary',
    `tour_id IN ${IDS} OR place_id IN (SELECT id FROM places WHERE ${isKeptPlace})
     OR ${isEdited('diary')}`,
    [tourIds, tourIds, placeIds],
  );
}

/** Queues each marked record that is neither deleted nor under a deleted parent. */
export async function keepLiveMarkedRecords(transaction: Transaction): Promise<void> {
  for (const collection of COLLECTIONS) {
    await keepMarkedRecords(transaction, collection, `id IN (SELECT id FROM live_${collection})`);
  }
}

export async function eraseMarkedRecords(transaction: Transaction): Promise<void> {
  for (const collection of COLLECTIONS) {
    await eraseRecords(transaction, collection, await listMarkedIds(transaction, collection));
  }
  await unmarkAllRecords(transaction);
}
