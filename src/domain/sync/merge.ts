import { FIELD_PAIRS, getChangedFields, getNextUpdatedAt } from '../changes';
import type { LogRecord } from '../records';

export function isLater(left: LogRecord, right: LogRecord): boolean {
  return Date.parse(left.updatedAt) > Date.parse(right.updatedAt);
}

/** Returns the names of the fields that differ, each with the other of its pair. */
function listChangedFields(before: LogRecord, after: LogRecord): string[] {
  return Object.keys(getChangedFields(before, after)).filter((field) => field !== 'updatedAt');
}

export function hasSameFields(left: LogRecord, right: LogRecord): boolean {
  return listChangedFields(left, right).length === 0;
}

function isEmpty(record: LogRecord, field: string): boolean {
  const fields = FIELD_PAIRS.find((pair) => pair.includes(field)) ?? [field];
  return Object.entries(record)
    .filter(([name]) => fields.includes(name))
    .every(([, value]) => value === null || value.length === 0);
}

/** Without a base, a field counts as changed on each side that has a value for it. */
function listEditedFields(base: LogRecord | null, version: LogRecord, other: LogRecord): string[] {
  if (base) return listChangedFields(base, version);
  return listChangedFields(other, version).filter((field) => !isEmpty(version, field));
}

/**
 * Merges two versions of a record field by field. `base` is their common ancestor, if one is known.
 * Returns `remote` itself if `local` adds nothing to it, and otherwise a version later than both.
 */
export function mergeRecord<R extends LogRecord>(
  base: R | null,
  local: R,
  remote: R,
  nowMs: number,
): R {
  const localFields = listEditedFields(base, local, remote);
  const remoteFields = listEditedFields(base, remote, local);
  const winningFields = isLater(local, remote)
    ? localFields
    : localFields.filter((field) => !remoteFields.includes(field));
  const winningEntries = Object.entries(local).filter(([field]) => winningFields.includes(field));
  const merged: R = { ...remote, ...Object.fromEntries(winningEntries) };

  if ('text' in merged && local.deleted !== remote.deleted) {
    const liveSideFields = local.deleted ? remoteFields : localFields;
    if (liveSideFields.some((field) => field !== 'deleted')) merged.deleted = false;
  }

  if (hasSameFields(merged, remote)) return remote;
  return { ...merged, updatedAt: getNextUpdatedAt(nowMs, local.updatedAt, remote.updatedAt) };
}
