import type { Database } from '../db/database';
import { storeLocalRecords, writeRecords } from '../db/recordWriter';
import type { Tour, TourFields } from '../domain/records';
import { applyPatches } from './edits';

/** The form chooses `id` when it opens, so saving twice stores one tour. */
export async function createTour(
  database: Database,
  id: string,
  fields: TourFields,
): Promise<void> {
  const now = new Date().toISOString();
  const tour: Tour = { id, ...fields, createdAt: now, updatedAt: now, deleted: false };
  await writeRecords(database, (transaction) => storeLocalRecords(transaction, { tours: [tour] }));
}

export async function updateTour(
  database: Database,
  id: string,
  changedFields: Partial<TourFields>,
): Promise<void> {
  await applyPatches(database, { tours: [{ id, ...changedFields }] });
}
