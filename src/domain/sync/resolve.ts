import type { LogRecord } from '../records';
import { isLater, mergeRecord } from './merge';

/** What the outbox knows of the history of a record with unsent changes. */
export interface Ancestry {
  /** The last synced version. */
  base: LogRecord | null;
  /** The earliest local version of a record that has no base. */
  origin: LogRecord | null;
}

export interface Resolution {
  /** The version to store. It is the pulled record itself if nothing remains to be pushed. */
  record: LogRecord;
  /** Diary text or notes that lost the merge and exist nowhere else. */
  losingText: string | null;
}

function getText(record: LogRecord | null): string {
  if (record && 'text' in record) return record.text;
  return record && 'notes' in record ? record.notes : '';
}

function mergeVersions(
  { base, origin }: Ancestry,
  local: LogRecord,
  remote: LogRecord,
  nowMs: number,
): Resolution {
  const ancestor = base ?? (origin && !isLater(origin, remote) ? origin : null);
  const record = mergeRecord(ancestor, local, remote, nowMs);
  const winningText = getText(record);
  const isLocalLosing = winningText !== getText(local);
  const text = getText(isLocalLosing ? local : remote);

  // A text that the winner saw and replaced is no loss. The other device need not have seen origin.
  const isReplaced = text === getText(isLocalLosing ? base : ancestor);
  const isKept = base ? winningText === text : winningText.includes(text);
  return { record, losingText: text === '' || isReplaced || isKept ? null : text };
}

/** Decides what a pulled record does to the stored one. `ancestry` is null without an outbox row. */
export function resolvePulledRecord(
  ancestry: Ancestry | null,
  local: LogRecord,
  remote: LogRecord,
  { nowMs, hasMissedPurge }: { nowMs: number; hasMissedPurge: boolean },
): Resolution {
  // Another device may have uploaded the record again, unchanged, after its tombstone was purged.
  if (hasMissedPurge && !ancestry && local.deleted) return { record: remote, losingText: null };

  // The server has lost a version that it once held, so the synced version is not an ancestor.
  const syncedVersion = ancestry ? ancestry.base : local;
  if (syncedVersion && isLater(syncedVersion, remote)) {
    return mergeVersions({ base: null, origin: null }, local, remote, nowMs);
  }

  if (!ancestry) return { record: remote, losingText: null };
  return mergeVersions(ancestry, local, remote, nowMs);
}
