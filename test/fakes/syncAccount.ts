import { COLLECTIONS } from '../../src/domain/records';
import type { Collection, LogRecord, RecordSet } from '../../src/domain/records';
import type { PullPage } from '../../src/services/sync/syncApi';

const TOMBSTONE_LIFETIME_MS = 90 * 86_400_000;

interface Row {
  collection: Collection;
  record: LogRecord;
  changedAt: string;
}

/** The fake server's rows and cursors for one user. */
export interface SyncAccount {
  userId: string;
  email: string;
  /** In the order of `changedAt`. */
  rows: Row[];
  cursor: string;
  purgedThrough: string | null;
}

export function formatCursor(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('Z', '000Z');
}

function advanceCursor(account: SyncAccount, nowMs: number): string {
  account.cursor = formatCursor(Math.max(nowMs, Date.parse(account.cursor) + 1));
  return account.cursor;
}

export function toRecordSet(rows: Row[]): RecordSet {
  const entries = COLLECTIONS.map((name) => [
    name,
    rows.filter((row) => row.collection === name).map((row) => ({ ...row.record })),
  ]);
  return Object.fromEntries(entries);
}

export function readPage(account: SyncAccount, since: string | null, pageSize: number): PullPage {
  const changes = account.rows.filter((row) => row.changedAt > (since ?? ''));
  const rows = changes.slice(0, pageSize);
  const hasMore = changes.length > pageSize;
  const nextSince = hasMore ? rows.at(-1)!.changedAt : account.cursor;
  return { ...toRecordSet(rows), nextSince, hasMore, purgedThrough: account.purgedThrough };
}

export function storeRecords(account: SyncAccount, records: RecordSet, nowMs: number): void {
  for (const collection of COLLECTIONS) {
    for (const record of records[collection]) {
      const changedAt = advanceCursor(account, nowMs);
      const index = account.rows.findIndex((row) => row.record.id === record.id);
      if (index >= 0 && account.rows[index]!.record.updatedAt >= record.updatedAt) continue;
      if (index >= 0) account.rows.splice(index, 1);
      account.rows.push({ collection, record: { ...record }, changedAt });
    }
  }
}

/** Removes expired tombstones and their children, and returns what it removed. */
export function purgeTombstones(account: SyncAccount, nowMs: number): LogRecord[] {
  const expiry = formatCursor(nowMs - TOMBSTONE_LIFETIME_MS);
  const purged = new Map<string | null, LogRecord>();
  for (const name of COLLECTIONS) {
    for (const { record, changedAt } of account.rows.filter((row) => row.collection === name)) {
      const hasPurgedParent =
        ('tourId' in record && purged.has(record.tourId)) ||
        ('placeId' in record && purged.has(record.placeId));
      if (hasPurgedParent || (record.deleted && changedAt < expiry)) purged.set(record.id, record);
    }
  }
  account.rows = account.rows.filter((row) => !purged.has(row.record.id));
  if (purged.size > 0) account.purgedThrough = advanceCursor(account, nowMs);
  return [...purged.values()];
}
