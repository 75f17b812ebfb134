import { COLLECTIONS, type Collection, type Instant } from '../domain/records';
import type { Connection, Transaction } from './database';
import { updateSyncState } from './syncState';
import { getRouteTopic, LOGBOOK_TOPIC, OUTBOX_TOPIC } from './topics';

/** Device-only tables that hold the user's text or data derived from it, and that no restore needs. */
const DRAFT_AND_CACHE_TABLES = ['diary_drafts', 'place_countries', 'photo_lookups'];

async function selectIds(
  connection: Connection,
  query: string,
  values: string[] = [],
): Promise<string[]> {
  const rows = await connection.getAll<{ id: string }>(query, values);
  return rows.map((row) => row.id);
}

export function listLiveTourIds(connection: Connection): Promise<string[]> {
  return selectIds(connection, 'SELECT id FROM live_tours');
}

export async function eraseDraftsAndCaches(transaction: Transaction): Promise<void> {
  for (const table of DRAFT_AND_CACHE_TABLES) await transaction.run(`DELETE FROM ${table}`);
}

/** Removes every record, tombstone and pending change for good. Triggers remove the derived data. */
export async function eraseLogbook(transaction: Transaction): Promise<void> {
  for (const tourId of await selectIds(transaction, 'SELECT id FROM tours')) {
    transaction.markChanged(getRouteTopic(tourId));
  }
  // Children go first, which leaves the triggers of their parents nothing to update.
  const tables = [
    ...[...COLLECTIONS].reverse(),
    'outbox',
    'remote_deletions',
    'stale_tours',
    'tour_summaries',
    'tour_lines',
  ];
  for (const table of tables) await transaction.run(`DELETE FROM ${table}`);
  await eraseDraftsAndCaches(transaction);
  await updateSyncState(transaction, { isAccountDeleted: false });
  transaction.markChanged(LOGBOOK_TOPIC);
  transaction.markChanged(OUTBOX_TOPIC);
}

/**
 * Erased rows stay readable in free pages and in the log until this runs, outside a transaction.
 * It never rejects: the erasure is committed, and must not be reported as failed.
 */
export async function compactDatabase(connection: Connection): Promise<void> {
  try {
    await connection.run('VACUUM');
    await connection.getAll('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch (error) {
    console.warn('compactDatabase failed.', error);
  }
}

/** Lists the records that were deleted before `cutoff`, and the children of those. */
export async function listExpiredIds(
  connection: Connection,
  cutoff: Instant,
): Promise<Record<Collection, string[]>> {
  const isExpired = '(deleted AND updated_at < ?1)';
  const tours = `SELECT id FROM tours WHERE ${isExpired}`;
  const selectChildren = (collection: Collection): string =>
    `SELECT id FROM ${collection} WHERE ${isExpired} OR tour_id IN (${tours})`;
  const diary = `${selectChildren('diary')} OR place_id IN (${selectChildren('places')})`;
  return {
    tours: await selectIds(connection, tours, [cutoff]),
    places: await selectIds(connection, selectChildren('places'), [cutoff]),
    waypoints: await selectIds(connection, selectChildren('waypoints'), [cutoff]),
    diary: await selectIds(connection, diary, [cutoff]),
  };
}
