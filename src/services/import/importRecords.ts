import { insertNewRecords, STATEMENT_RECORD_COUNT, writeRecordsInBulk } from '../../db/bulkWriter';
import type { Database, Transaction } from '../../db/database';
import { areRecordsNew } from '../../db/recordReader';
import { storeLocalRecords } from '../../db/recordWriter';
import { refreshChangedTours, storeTourSummary } from '../../db/tourSummaries';
import { countRecords, sumCounts } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { buildRoute } from '../../domain/route/route';
import { createCheckpoint, type Checkpoint, type TaskOptions } from '../progress';
import { copyRecords } from './copyRecords';
import {
  addRecord,
  countTourRecords,
  createRecordSet,
  groupTours,
  joinTours,
  listBatches,
  type ImportContent,
  type TourRecords,
} from './importContent';
import { MERGE_RECORD_COUNT, planMerge } from './merge';

async function mergeRecords(
  transaction: Transaction,
  records: RecordSet,
  restoresDeleted: boolean,
  checkpoint: Checkpoint,
): Promise<void> {
  const steps = await planMerge(transaction, records, checkpoint);
  const changes = createRecordSet();
  for (const { collection, outcome, record } of steps) {
    const isDeclined = outcome === 'restored' && !restoresDeleted;
    if (record && !isDeclined) addRecord(changes, collection, record);
  }
  for (const { collection, batch } of listBatches(changes)) {
    await storeLocalRecords(transaction, { [collection]: batch });
    await checkpoint(batch.length);
  }
  await refreshChangedTours(transaction, () => checkpoint(0));
  await checkpoint(steps.length - sumCounts(countRecords(changes)));
}

/** The ids of `tours` are new, so their routes need not be read back. */
async function storeNewTours(
  transaction: Transaction,
  tours: readonly TourRecords[],
  checkpoint: Checkpoint,
): Promise<void> {
  for (const group of groupTours(tours, STATEMENT_RECORD_COUNT)) {
    await insertNewRecords(transaction, joinTours(group), checkpoint);
    for (const records of group) {
      const legs = buildRoute(records.places, records.waypoints);
      await storeTourSummary(transaction, records.tours[0].id, legs, () => checkpoint(0));
    }
  }
}

/** Adds copies of `tours` in one transaction, and returns the ids of the new tours. */
export function importAsNew(
  database: Database,
  tours: readonly TourRecords[],
  options: TaskOptions & { createId: () => string },
): Promise<string[]> {
  return writeRecordsInBulk(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(tours)), options);
    const tourIds: string[] = [];
    // Only the copies of one group are in memory at a time.
    for (const group of groupTours(tours, STATEMENT_RECORD_COUNT)) {
      const copies: TourRecords[] = [];
      for (const records of group) {
        const copy = await copyRecords(records, options.createId, checkpoint);
        copies.push(copy);
        tourIds.push(copy.tours[0].id);
      }
      await storeNewTours(transaction, copies, checkpoint);
    }
    return tourIds;
  });
}

/** Adds tours whose ids are new already, as those built from GPX are, and returns their ids. */
export function importNewTours(
  database: Database,
  tours: readonly TourRecords[],
  options: TaskOptions,
): Promise<string[]> {
  return writeRecordsInBulk(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(tours)), options);
    await storeNewTours(transaction, tours, checkpoint);
    return tours.map((records) => records.tours[0].id);
  });
}

/** Merges by id in one transaction. It compares afresh, since a sync may follow the preview. */
export function importByMerge(
  database: Database,
  content: ImportContent,
  options: TaskOptions & { restoresDeleted: boolean },
): Promise<void> {
  return writeRecordsInBulk(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(content.tours)), options);
    // New tours are stored last, so that the lookups search indexes that they have not yet enlarged.
    const newTours: TourRecords[] = [];
    for (const group of groupTours(content.tours, MERGE_RECORD_COUNT)) {
      const records = joinTours(group);
      if (await areRecordsNew(transaction, records)) newTours.push(...group);
      else await mergeRecords(transaction, records, options.restoresDeleted, checkpoint);
      await checkpoint(0);
    }
    await storeNewTours(transaction, newTours, checkpoint);
    await mergeRecords(transaction, content.tombstones, options.restoresDeleted, checkpoint);
  });
}
