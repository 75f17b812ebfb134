import { getChangedFields, getNextUpdatedAt } from '../changes';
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

/**
 * Merges two versions of a record field by field. `base` is their common ancestor; without one,
 * every differing field counts as changed on both sides, so the later version wins whole.
 * Returns `remote` itself if `local` adds nothing to it, and otherwise a version later than both.
 */
export function mergeRecord<R extends LogRecord>(
  base: R | null,
  local: R,
  remote: R,
  nowMs: number,
): R {
  const localFields = listChangedFields(base ?? remote, local);
  const remoteFields = listChangedFields(base ?? local, remote);
  const winningFields = isLater(local, remote)
    ? localFields
    : localFields.filter((field) => !remoteFields.includes(field));
  const winningEntries = Object.entries(local).filter(([field]) => winningFields.includes(field));
  const merged: R = { ...remote, ...Object.fromEntries(winningEntries) };

  // Without a base, a different text may be an old one, which must not undo a delete.
  if (base && 'text' in merged && local.deleted !== remote.deleted) {
    const liveSideFields = local.deleted ? remoteFields : localFields;
    if (liveSideFields.some((field) => field !== 'deleted')) merged.deleted = false;
  }

  if (hasSameFields(merged, remote)) return remote;
  return { ...merged, updatedAt: getNextUpdatedAt(nowMs, local.updatedAt, remote.updatedAt) };
}
