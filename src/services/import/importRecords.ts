import { runBulkTransaction } from '../../db/bulkTransaction';
import type { Database, Transaction } from '../../db/database';
import { areRecordsNew } from '../../db/recordReader';
import { insertNewRecords, storeLocalRecords } from '../../db/recordWriter';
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
  groupByTour,
  joinTours,
  listBatches,
  type ImportContent,
  type TourRecords,
} from './importContent';
import { planMerge } from './merge';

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

/** `records` holds whole tours with new ids, so their routes need not be read back. */
async function storeNewTours(
  transaction: Transaction,
  records: RecordSet,
  checkpoint: Checkpoint,
): Promise<void> {
  for (const { collection, batch } of listBatches(records)) {
    await insertNewRecords(transaction, { [collection]: batch });
    await checkpoint(batch.length);
  }
  const uncountedCheckpoint = (): Promise<void> => checkpoint(0);
  const content = await groupByTour(records, uncountedCheckpoint);
  for (const { tours, places, waypoints } of content.tours) {
    const legs = buildRoute(places, waypoints);
    await storeTourSummary(transaction, tours[0].id, legs, uncountedCheckpoint);
  }
}

/** Adds copies of `tours` in one transaction, and returns the ids of the new tours. */
export function importAsNew(
  database: Database,
  tours: readonly TourRecords[],
  options: TaskOptions & { createId: () => string },
): Promise<string[]> {
  return runBulkTransaction(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(tours)), options);
    const tourIds: string[] = [];
    for (const records of joinTours(tours)) {
      const copies = await copyRecords(records, options.createId, checkpoint);
      await storeNewTours(transaction, copies, checkpoint);
      tourIds.push(...copies.tours.map((tour) => tour.id));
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
  return runBulkTransaction(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(tours)), options);
    for (const records of joinTours(tours)) await storeNewTours(transaction, records, checkpoint);
    return tours.map((records) => records.tours[0].id);
  });
}

/** Merges by id in one transaction. It compares afresh, since a sync may follow the preview. */
export function importByMerge(
  database: Database,
  content: ImportContent,
  options: TaskOptions & { restoresDeleted: boolean },
): Promise<void> {
  return runBulkTransaction(database, async (transaction) => {
    const checkpoint = createCheckpoint(sumCounts(countTourRecords(content.tours)), options);
    for (const records of joinTours(content.tours)) {
      const isNew = await areRecordsNew(transaction, records);
      if (isNew) await storeNewTours(transaction, records, checkpoint);
      else await mergeRecords(transaction, records, options.restoresDeleted, checkpoint);
    }
    await mergeRecords(transaction, content.tombstones, options.restoresDeleted, checkpoint);
  });
}
