import type { Collection, Instant, RecordByCollection } from './records';

export type RecordPatch<C extends Collection> = { id: string } & Partial<
  Omit<RecordByCollection[C], 'updatedAt'>
>;

/** New values for some fields of existing records. */
export type RecordPatches = { [C in Collection]?: RecordPatch<C>[] };

/** Returns `max(now, each of previousInstants + 1 ms)`, which wins even if a clock went back. */
export function getNextUpdatedAt(nowMs: number, ...previousInstants: Instant[]): Instant {
  const lowerBoundsMs = previousInstants.map((instant) => Date.parse(instant) + 1);
  return new Date(Math.max(nowMs, ...lowerBoundsMs)).toISOString();
}

/** Compares two values of a record's field; `tags` is the only one that is not a primitive. */
function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || (Array.isArray(left) && JSON.stringify(left) === JSON.stringify(right));
}

/** Fields that only make sense together, so that an edit or a merge takes both or neither. */
const FIELD_PAIRS: readonly (readonly string[])[] = [
  ['startDate', 'endDate'],
  ['arrivedAt', 'leftAt'],
  ['lat', 'lon'],
  ['afterPlaceId', 'seq'],
];

/** Returns the fields of `after` that differ from `before`, each with the other of its pair. */
export function getChangedFields<T extends object>(before: T, after: T): Partial<T> {
  const fields = Object.keys(after) as (keyof T & string)[];
  const changedFields = fields
    .filter((field) => !isSameValue(before[field], after[field]))
    .flatMap((field) => FIELD_PAIRS.find((pair) => pair.includes(field)) ?? field);
  const entries = Object.entries(after).filter(([field]) => changedFields.includes(field));
  return Object.fromEntries(entries) as Partial<T>;
}
