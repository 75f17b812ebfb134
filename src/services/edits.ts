import type { Database } from '../db/database';
import { getRecords } from '../db/recordReader';
import { patchRecords, writeRecords } from '../db/recordWriter';
import type { RecordPatches } from '../domain/changes';
import type { Collection } from '../domain/records';
import { splitPathAtRestoredPlace } from './legs';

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
  await writeRecords(database, async (transaction) => {
    const [place] = collection === 'places' ? await getRecords(transaction, collection, [id]) : [];
    await patchRecords(transaction, { [collection]: [{ id, deleted: false }] });
    if (place?.deleted) await splitPathAtRestoredPlace(transaction, place);
  });
}
