import { getFieldNames } from '../../domain/exportFormat';
import type { Collection } from '../../domain/records';
import {
  findFieldErrors,
  isInstant,
  isLatitude,
  isLongitude,
  isSortKey,
  isUuid,
  RECORD_SCHEMAS,
  type FieldError,
} from '../../domain/schemas';
import type { JsonObject } from './normalizeRecord';

/** Every later edit is stamped after `updatedAt`, and no instant follows the year 9999. */
const UPDATED_AT_LIMIT = '9999';

/** The collection of each id that the file has listed so far. */
export type KnownIds = ReadonlyMap<unknown, Collection>;

function isStringWhere(value: unknown, isValid: (value: string) => boolean): boolean {
  return typeof value === 'string' && isValid(value);
}

function isNumberWhere(value: unknown, isValid: (value: number) => boolean): boolean {
  return typeof value === 'number' && isValid(value);
}

/**
 * Applies the rules of the waypoint schema without yup, whose overhead would be most of an import.
 * A test keeps the two in agreement.
 */
export function isValidWaypoint(record: JsonObject): boolean {
  return (
    isStringWhere(record.id, isUuid) &&
    isStringWhere(record.tourId, isUuid) &&
    (record.afterPlaceId === null || isStringWhere(record.afterPlaceId, isUuid)) &&
    isNumberWhere(record.seq, isSortKey) &&
    isNumberWhere(record.lat, isLatitude) &&
    isNumberWhere(record.lon, isLongitude) &&
    isStringWhere(record.recordedAt, isInstant) &&
    typeof record.hidden === 'boolean' &&
    isStringWhere(record.updatedAt, isInstant) &&
    typeof record.deleted === 'boolean'
  );
}

/** `afterPlaceId` is not checked: a route finds the position of a leg whose place is unknown. */
function findFileErrors(record: JsonObject, knownIds: KnownIds): FieldError[] {
  const errors: FieldError[] = [];
  function addError(field: string, message: string): void {
    errors.push({ field, path: field, value: record[field], message });
  }
  if (knownIds.has(record.id)) addError('id', 'The file uses this id twice.');
  if (record.tourId && knownIds.get(record.tourId) !== 'tours') {
    addError('tourId', 'The file has no tour with this id.');
  }
  if (record.placeId && knownIds.get(record.placeId) !== 'places') {
    addError('placeId', 'The file has no place with this id.');
  }
  if (typeof record.updatedAt === 'string' && record.updatedAt >= UPDATED_AT_LIMIT) {
    addError('updatedAt', `A change must be dated before the year ${UPDATED_AT_LIMIT}.`);
  }
  return errors;
}

/** Returns the error of the first failing field of a normalised record, in schema order. */
export function findRecordError(
  collection: Collection,
  record: JsonObject,
  knownIds: KnownIds,
): FieldError | undefined {
  const isKnownValid = collection === 'waypoints' && isValidWaypoint(record);
  const schemaErrors = isKnownValid ? [] : findFieldErrors(RECORD_SCHEMAS[collection], record);
  const errors = schemaErrors.concat(findFileErrors(record, knownIds));
  if (errors.length <= 1) return errors[0];
  const fields = getFieldNames(collection);
  return errors.sort((left, right) => fields.indexOf(left.field) - fields.indexOf(right.field))[0];
}
