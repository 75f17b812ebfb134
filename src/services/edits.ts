import type { Database } from '../db/database';
import { patchRecords, writeRecords } from '../db/recordWriter';
import type { RecordPatches } from '../domain/changes';
import type { Collection } from '../domain/records';

/** Applies `patches` and returns the patches that undo them, to be passed to this function. */
export function applyPatches(database: Database, patches: RecordPatches): Promise<RecordPatches> {
  return writeRecords(database, (transaction) => patchRecords(transaction, patches));
}

/** Tombstones this record alone; its children count as deleted with it. */
export async function deleteRecord(
  database: Database,
  collection: Collection,
  id: string,
): Promise<void> {
  await applyPatches(database, { [collection]: [{ id, deleted: true }] });
}

export async function restoreRecord(
  database: Database,
  collection: Collection,
  id: string,
): Promise<void> {
  await applyPatches(database, { [collection]: [{ id, deleted: false }] });
}
