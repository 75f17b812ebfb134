import { runBulkTransaction } from '../db/bulkTransaction';
import type { Database } from '../db/database';
import {
  compactDatabase,
  eraseDraftsAndCaches,
  eraseLogbook,
  listExpiredIds,
  listLiveTourIds,
} from '../db/erasure';
import { eraseRecords, patchRecords } from '../db/recordWriter';
import { hasEverSynced } from '../db/syncState';
import { refreshChangedTours } from '../db/tourSummaries';
import type { RecordPatches } from '../domain/changes';
import { getRetentionCutoff } from '../domain/retention';

/**
 * Erases the logbook of a device that has never synced, and returns null. Otherwise it tombstones
 * every tour, so that the other devices follow, and returns the patches that undo it.
 * The last export stays in the cache until the next launch: the app that it was shared with may
 * not have read it yet, and it may now be the only copy.
 */
export async function deleteAllData(database: Database): Promise<RecordPatches | null> {
  const undoPatches = await runBulkTransaction(database, async (transaction) => {
    if (!(await hasEverSynced(transaction))) {
      await eraseLogbook(transaction);
      return null;
    }
    await eraseDraftsAndCaches(transaction);
    const tourIds = await listLiveTourIds(transaction);
    return patchRecords(transaction, { tours: tourIds.map((id) => ({ id, deleted: true })) });
  });
  if (!undoPatches) await compactDatabase(database);
  return undoPatches;
}

/** A device that has synced leaves this to the server, whose purge reaches it by a full pull. */
export function purgeExpiredRecords(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await hasEverSynced(transaction)) return;
    const ids = await listExpiredIds(transaction, getRetentionCutoff(Date.now()));
    if (Object.values(ids).every((list) => list.length === 0)) return;
    await eraseRecords(transaction, 'diary', ids.diary);
    await eraseRecords(transaction, 'waypoints', ids.waypoints);
    await eraseRecords(transaction, 'places', ids.places);
    // Before the tours go, because erasing a tour is what removes its derived data.
    await refreshChangedTours(transaction);
    await eraseRecords(transaction, 'tours', ids.tours);
  });
}
