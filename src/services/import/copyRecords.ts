import { splitIntoBatches } from '../../domain/batches';
import type { Instant, LogRecord, RecordSet } from '../../domain/records';
import type { Checkpoint } from '../progress';
import { addRecord, createRecordSet, IMPORT_BATCH_SIZE, listBatches } from './importContent';

type IdMap = ReadonlyMap<string, string>;

const GROUPS_PER_CHECKPOINT = 10;

/**
 * Groups the ids so that two records whose tie in `order`, `date` or `seq` an id breaks share a
 * group. Sorting the ids of a long tour all at once would block the JavaScript thread.
 */
async function groupComparedIds(records: RecordSet, checkpoint: Checkpoint): Promise<string[][]> {
  const waypointIdsBySeq = new Map<number, string[]>();
  const otherIds = new Set(
    [...records.tours, ...records.places, ...records.diary].map((record) => record.id),
  );
  for (const batch of splitIntoBatches(records.waypoints, IMPORT_BATCH_SIZE)) {
    for (const { id, seq, afterPlaceId } of batch) {
      const group = waypointIdsBySeq.get(seq);
      if (group) group.push(id);
      else waypointIdsBySeq.set(seq, [id]);
      // It may name a place that the file lacks. Its waypoints must remain one leg.
      if (afterPlaceId) otherIds.add(afterPlaceId);
    }
    await checkpoint(0);
  }
  return [[...otherIds], ...waypointIdsBySeq.values()];
}

/** Within each group, the new ids sort as the old ones do. */
async function createIdMap(
  records: RecordSet,
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<IdMap> {
  const newIdByOldId = new Map<string, string>();
  const groups = await groupComparedIds(records, checkpoint);
  for (const batch of splitIntoBatches(groups, GROUPS_PER_CHECKPOINT)) {
    for (const oldIds of batch) {
      const newIds = oldIds.map(() => createId()).sort();
      oldIds.sort().forEach((oldId, index) => newIdByOldId.set(oldId, newIds[index]!));
    }
    await checkpoint(0);
  }
  return newIdByOldId;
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
export async function copyRecords<Records extends RecordSet>(
  records: Records,
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<Records> {
  const newIds = await createIdMap(records, createId, checkpoint);
  const now = new Date().toISOString();
  const copies = createRecordSet();
  for (const { collection, batch } of listBatches(records)) {
    for (const record of batch) addRecord(copies, collection, copyRecord(record, newIds, now));
    await checkpoint(0);
  }
  return copies as Records;
}
