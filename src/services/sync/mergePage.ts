import type { Transaction } from '../../db/database';
import { dequeueRecords, getAncestries, listEditedOwnerIds, rebaseRecords } from '../../db/outbox';
import { getRecords } from '../../db/recordReader';
import { storeLocalRecords, storeRemoteRecords } from '../../db/recordWriter';
import { addRemoteDeletion, pruneRemoteDeletions } from '../../db/remoteDeletions';
import { createId } from '../../device/createId';
import { COLLECTIONS } from '../../domain/records';
import type { Collection, DiaryEntry, LogRecord, RecordSet } from '../../domain/records';
import { buildConflictingCopies } from '../../domain/sync/conflictingCopies';
import { hasSameFields } from '../../domain/sync/merge';
import { resolvePulledRecord } from '../../domain/sync/resolve';

interface MergeContext {
  /** The device's last push if it got a 409, which an earlier attempt may not have. */
  refusedPush: RecordSet | null;
  /** True if the server has purged tombstones since the device last held every change. */
  hasMissedPurge: boolean;
}

function indexById(records: readonly LogRecord[]): Map<string, LogRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

function isSameVersion(left: LogRecord | undefined, right: LogRecord): boolean {
  return left?.updatedAt === right.updatedAt && hasSameFields(left, right);
}

/** Must run before the merge, after which a pending edit of a deleted record looks like a delete. */
async function recordRemoteDeletions(transaction: Transaction, page: RecordSet): Promise<void> {
  for (const collection of ['tours', 'places'] as const) {
    const tombstoneIds = page[collection].filter(({ deleted }) => deleted).map(({ id }) => id);
    if (tombstoneIds.length === 0) continue;
    const storedRecords = await getRecords(transaction, collection, tombstoneIds);
    const liveRecords = storedRecords.filter(({ deleted }) => !deleted);
    if (liveRecords.length === 0) continue;
    const editedIds = (await listEditedOwnerIds(transaction))[collection];
    for (const { id } of liveRecords) {
      if (editedIds.has(id)) await addRemoteDeletion(transaction, collection, id);
    }
  }
}

/** Stores the pulled records of one collection, and returns the conflicting copies that arise. */
async function mergeCollection(
  transaction: Transaction,
  collection: Collection,
  remoteRecords: readonly LogRecord[],
  { refusedPush, hasMissedPurge }: MergeContext,
): Promise<DiaryEntry[]> {
  const remoteIds = remoteRecords.map((record) => record.id);
  const storedById = indexById(await getRecords(transaction, collection, remoteIds));
  const ancestries = await getAncestries(transaction, collection, [...storedById.keys()]);
  const sentById = indexById(refusedPush?.[collection] ?? []);
  const nowMs = Date.now();
  const changedRecords: LogRecord[] = [];
  const settledRecords: LogRecord[] = [];
  const newBases: LogRecord[] = [];
  const copies: DiaryEntry[] = [];

  for (const remote of remoteRecords) {
    const local = storedById.get(remote.id);
    if (!local) {
      changedRecords.push(remote);
      continue;
    }
    // The device's own version coming back shows that an unanswered push was accepted.
    const ancestry = isSameVersion(sentById.get(remote.id), remote)
      ? { base: remote, origin: null }
      : (ancestries.get(remote.id) ?? null);
    const { record, losingText } = resolvePulledRecord(ancestry, local, remote, {
      nowMs,
      hasMissedPurge,
    });

    if (!isSameVersion(local, record)) changedRecords.push(record);
    if (record !== remote) newBases.push(remote);
    else if (ancestry) settledRecords.push(remote);
    if (losingText !== null) {
      const entries = buildConflictingCopies(record, losingText, nowMs);
      copies.push(...entries.map((entry) => ({ id: createId(), ...entry })));
    }
  }

  await storeRemoteRecords(transaction, { [collection]: changedRecords });
  await dequeueRecords(transaction, collection, settledRecords);
  await rebaseRecords(transaction, collection, newBases);
  return copies;
}

/** Merges a pulled page into the local records, and returns the number of conflicting copies. */
export async function mergePage(
  transaction: Transaction,
  page: RecordSet,
  context: MergeContext,
): Promise<number> {
  await recordRemoteDeletions(transaction, page);
  let copyCount = 0;
  for (const collection of COLLECTIONS) {
    if (page[collection].length === 0) continue;
    const copies = await mergeCollection(transaction, collection, page[collection], context);
    if (copies.length > 0) await storeLocalRecords(transaction, { diary: copies });
    copyCount += copies.length;
  }
  await pruneRemoteDeletions(transaction);
  return copyCount;
}
