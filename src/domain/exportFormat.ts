import { COLLECTIONS, type Collection, type RecordSet } from './records';
import { RECORD_SCHEMAS } from './schemas';

/** Import refuses a larger file, so export never writes one. */
export const MAX_FILE_BYTES = 200_000_000;

export type RecordCounts = Record<Collection, number>;

/** Returns the fields of a collection's records, in the order in which an export lists them. */
export function getFieldNames(collection: Collection): string[] {
  return Object.keys(RECORD_SCHEMAS[collection].fields);
}

export function countRecords({ tours, places, waypoints, diary }: RecordSet): RecordCounts {
  return {
    tours: tours.length,
    places: places.length,
    waypoints: waypoints.length,
    diary: diary.length,
  };
}

export function sumCounts(counts: RecordCounts): number {
  return COLLECTIONS.reduce((sum, collection) => sum + counts[collection], 0);
}
