import { splitIntoBatches } from '../../domain/batches';
import { countRecords, sumCounts, type RecordCounts } from '../../domain/exportFormat';
import { COLLECTIONS } from '../../domain/records';
import type { Collection, LogRecord, RecordSet, Tour } from '../../domain/records';
import type { Checkpoint } from '../progress';

/** The number of records that one step of an import handles. */
export const IMPORT_BATCH_SIZE = 500;
/** A waypoint has no text to index, and SQLite journals each touched page once for a statement. */
const WAYPOINT_BATCH_SIZE = 2000;

export interface TourRecords extends RecordSet {
  tours: [Tour];
}

export interface ImportContent {
  /** The file's live records, by tour. */
  tours: TourRecords[];
  tombstones: RecordSet;
}

export function createRecordSet(): RecordSet {
  return { tours: [], places: [], waypoints: [], diary: [] };
}

export function addRecord(records: RecordSet, collection: Collection, record: LogRecord): void {
  (records[collection] as LogRecord[]).push(record);
}

/** A waypoint's parent is its tour, not the place that it follows. */
export function getParentId(record: LogRecord): string | null {
  if ('placeId' in record) return record.placeId ?? record.tourId;
  return 'tourId' in record ? record.tourId : null;
}

/** A record under a deleted parent counts as deleted, and is left out. */
export async function groupByTour(file: RecordSet, checkpoint: Checkpoint): Promise<ImportContent> {
  const content: ImportContent = { tours: [], tombstones: createRecordSet() };
  const groupByParentId = new Map<string | null, TourRecords>();

  for (const tour of file.tours) {
    if (tour.deleted) {
      content.tombstones.tours.push(tour);
      continue;
    }
    const group: TourRecords = { ...createRecordSet(), tours: [tour] };
    content.tours.push(group);
    groupByParentId.set(tour.id, group);
  }

  for (const collection of ['places', 'waypoints', 'diary'] as const) {
    for (const batch of splitIntoBatches<LogRecord>(file[collection], IMPORT_BATCH_SIZE)) {
      for (const record of batch) {
        const group = groupByParentId.get(getParentId(record));
        if (record.deleted) addRecord(content.tombstones, collection, record);
        if (record.deleted || !group) continue;
        addRecord(group, collection, record);
        if (collection === 'places') groupByParentId.set(record.id, group);
      }
      await checkpoint(batch.length);
    }
  }
  return content;
}

export function countTourRecords(tours: readonly TourRecords[]): RecordCounts {
  const counts = countRecords(createRecordSet());
  for (const records of tours) {
    for (const collection of COLLECTIONS) counts[collection] += records[collection].length;
  }
  return counts;
}

/** Groups small tours, so that a statement handles at least `minRecordCount` records. */
export function groupTours(tours: readonly TourRecords[], minRecordCount: number): TourRecords[][] {
  const groups: TourRecords[][] = [];
  let recordCount = Infinity;
  for (const records of tours) {
    if (recordCount >= minRecordCount) {
      groups.push([]);
      recordCount = 0;
    }
    groups.at(-1)!.push(records);
    recordCount += sumCounts(countRecords(records));
  }
  return groups;
}

export function joinTours(tours: readonly TourRecords[]): RecordSet {
  return {
    tours: tours.flatMap((records) => records.tours),
    places: tours.flatMap((records) => records.places),
    waypoints: tours.flatMap((records) => records.waypoints),
    diary: tours.flatMap((records) => records.diary),
  };
}

/** Lists the records in batches of one collection each, parents first. */
export function listBatches(records: RecordSet): { collection: Collection; batch: LogRecord[] }[] {
  return COLLECTIONS.flatMap((collection) => {
    const batchSize = collection === 'waypoints' ? WAYPOINT_BATCH_SIZE : IMPORT_BATCH_SIZE;
    const batches = splitIntoBatches<LogRecord>(records[collection], batchSize);
    return batches.map((batch) => ({ collection, batch }));
  });
}
