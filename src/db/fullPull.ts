import { COLLECTIONS, type Collection, type RecordSet } from '../domain/records';
import type { Connection, Transaction } from './database';
import { listEditedOwnerIds, requeueRecords } from './outbox';
import { getLiveRecord } from './recordReader';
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

function unmarkIds(transaction: Transaction, collection: Collection, ids: string[]): Promise<void> {
  return transaction.run(
    `DELETE FROM unconfirmed_records WHERE collection = ? AND record_id IN ${IDS}`,
    [collection, JSON.stringify(ids)],
  );
}

export async function unmarkRecords(transaction: Transaction, records: RecordSet): Promise<void> {
  for (const collection of COLLECTIONS) {
    const ids = records[collection].map((record) => record.id);
    await unmarkIds(transaction, collection, ids);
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

async function eraseListedRecords(
  transaction: Transaction,
  listIds: (collection: Collection) => Promise<string[]>,
): Promise<void> {
  // Children go first, because listIds may find them through their parents.
  for (const collection of [...COLLECTIONS].reverse()) {
    const ids = await listIds(collection);
    await eraseRecords(transaction, collection, ids);
    await unmarkIds(transaction, collection, ids);
    // Erasing its children has marked a tour as stale, which would give it a summary again.
    if (collection === 'tours') {
      await transaction.run(`DELETE FROM stale_tours WHERE tour_id IN ${IDS}`, [
        JSON.stringify(ids),
      ]);
    }
  }
}

export function eraseMarkedRecords(transaction: Transaction): Promise<void> {
  return eraseListedRecords(transaction, (collection) => listMarkedIds(transaction, collection));
}

/** Lists the marked tours that are deleted and have no pending edits under them. */
export async function listMarkedDeletedTourIds(connection: Connection): Promise<string[]> {
  const rows = await connection.getAll<{ id: string }>(
    `SELECT id FROM tours WHERE id IN (${selectMarkedIds('tours')}) AND deleted`,
  );
  if (rows.length === 0) return [];
  const editedIds = (await listEditedOwnerIds(connection)).tours;
  return rows.map((row) => row.id).filter((id) => !editedIds.has(id));
}

const IS_IN_TOUR: Record<Collection, string> = {
  tours: 'id = ?1',
  places: 'tour_id = ?1',
  waypoints: 'tour_id = ?1',
  diary: 'tour_id = ?1 OR place_id IN (SELECT id FROM places WHERE tour_id = ?1)',
};

/** Erases the marked records of a deleted tour, unless the tour has been restored meanwhile. */
export async function eraseDeletedTour(transaction: Transaction, tourId: string): Promise<void> {
  if (await getLiveRecord(transaction, 'tours', tourId)) return;
  await eraseListedRecords(transaction, async (collection) => {
    const rows = await transaction.getAll<{ id: string }>(
      `SELECT id FROM ${collection} WHERE (${IS_IN_TOUR[collection]})
       AND EXISTS (${selectMarkedIds(collection)} AND record_id = ${collection}.id)`,
      [tourId],
    );
    return rows.map((row) => row.id);
  });
}
