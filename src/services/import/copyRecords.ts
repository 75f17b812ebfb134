import { splitIntoBatches } from '../../domain/batches';
import type { Instant, LogRecord, RecordSet } from '../../domain/records';
import type { Checkpoint } from '../progress';
import { addRecord, createRecordSet, IMPORT_BATCH_SIZE, listBatches } from './importContent';

type IdMap = ReadonlyMap<string, string>;

/** The new ids sort as the old ones do, because an id breaks ties in `order` and `seq`. */
async function createIdMap(
  records: RecordSet,
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<IdMap> {
  const oldIds = new Set<string>();
  for (const { batch } of listBatches(records)) {
    for (const record of batch) {
      oldIds.add(record.id);
      // It may name a place that the file lacks. Its waypoints must remain one leg.
      if ('afterPlaceId' in record && record.afterPlaceId) oldIds.add(record.afterPlaceId);
    }
    await checkpoint(0);
  }
  const batches = splitIntoBatches([...oldIds].sort(), IMPORT_BATCH_SIZE);
  const newIds: string[] = [];
  for (const batch of batches) {
    await checkpoint(0);
    newIds.push(...batch.map(() => createId()));
  }
  newIds.sort();
  await checkpoint(0);
  return new Map(batches.flat().map((oldId, index) => [oldId, newIds[index] ?? oldId]));
}

function copyRecord(record: LogRecord, newIds: IdMap, now: Instant): LogRecord {
  const getNewId = (oldId: string): string => newIds.get(oldId) ?? oldId;
  // After a date in the future, every later edit of the copy would be stamped in the future too.
  const updatedAt = record.updatedAt < now ? record.updatedAt : now;
  const copy = { ...record, id: getNewId(record.id), updatedAt };
  if ('tourId' in copy) copy.tourId &&= getNewId(copy.tourId);
  if ('placeId' in copy) copy.placeId &&= getNewId(copy.placeId);
  if ('afterPlaceId' in copy) copy.afterPlaceId &&= getNewId(copy.afterPlaceId);
  return copy;
}

/** Returns independent copies of whole tours, with every id and every reference re-created. */
export async function copyRecords(
  records: RecordSet,
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<RecordSet> {
  const newIds = await createIdMap(records, createId, checkpoint);
  const now = new Date().toISOString();
  const copies = createRecordSet();
  for (const { collection, batch } of listBatches(records)) {
    for (const record of batch) addRecord(copies, collection, copyRecord(record, newIds, now));
    await checkpoint(0);
  }
  return copies;
}
