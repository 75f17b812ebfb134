import type { Transaction } from '../../db/database';
import {
  dequeueRecords,
  partitionSentRecords,
  readOutboxBatch,
  rebaseRecords,
} from '../../db/outbox';
import { markRecordFailed } from '../../db/outboxFailures';
import { deletePendingPush, getPendingPush, storePendingPush } from '../../db/pendingPush';
import type { Push } from '../../db/pendingPush';
import { getSyncState, updateSyncState } from '../../db/syncState';
import { createId } from '../../device/createId';
import { COLLECTIONS } from '../../domain/records';
import { countRecords, sumCounts } from '../../domain/exportFormat';
import { hasStatus, type SyncApiError } from './syncApi';
import type { SyncContext } from './syncContext';

const MAX_BATCH_RECORD_COUNT = 2000;
// Well under the server's 8 MB, so that a weak connection finishes within the timeout, and well
// over the largest record: 100,000 characters of notes, at up to 6 bytes each.
const MAX_BATCH_BYTE_COUNT = 2_000_000;
const TOO_LARGE_REASON = 'It is too large for the server.';

/** Maps the path of a record in a push, such as `places[3]`, to the reason for refusing it. */
type Reasons = Map<string, string>;

function getReasons({ fieldErrors }: SyncApiError): Reasons {
  const reasons: Reasons = new Map();
  for (const { path, message } of fieldErrors) {
    const [, recordPath, field] = /^(\w+\[\d+\])\.?(.*)$/.exec(path) ?? [];
    if (!recordPath || reasons.has(recordPath)) continue;
    reasons.set(recordPath, field ? `${field}: ${message}` : message);
  }
  return reasons;
}

async function acknowledgePush(
  transaction: Transaction,
  push: Push,
  nextSince: string,
): Promise<void> {
  for (const collection of COLLECTIONS.filter((name) => push[name].length > 0)) {
    const records = await partitionSentRecords(transaction, collection, push[collection]);
    await dequeueRecords(transaction, collection, records.unchanged);
    await rebaseRecords(transaction, collection, records.edited);
  }
  await deletePendingPush(transaction);
  // The cursors differ if a sign-in has begun a full pull, which must not be skipped.
  if ((await getSyncState(transaction)).cursor === push.since) {
    await updateSyncState(transaction, { cursor: nextSince, completedCursor: nextSince });
  }
}

/** Drops a push of which nothing was stored. A record edited since then gets another attempt. */
async function discardPush(transaction: Transaction, push: Push, reasons: Reasons): Promise<void> {
  for (const collection of COLLECTIONS) {
    for (const [index, record] of push[collection].entries()) {
      const reason = reasons.get(`${collection}[${index}]`);
      if (reason === undefined) continue;
      const { edited } = await partitionSentRecords(transaction, collection, [record]);
      if (edited.length === 0) await markRecordFailed(transaction, collection, record.id, reason);
    }
  }
  await deletePendingPush(transaction);
}

type PushOutcome = 'answered' | 'staleCursor' | 'tooLarge';

/** `push` stays stored if this throws, and after a 409 until the next pull completes. */
async function sendPush(context: SyncContext, push: Push): Promise<PushOutcome> {
  const { database, api, token, signal } = context;
  const discard = (reasons: Reasons): Promise<void> =>
    database.runTransaction((transaction) => discardPush(transaction, push, reasons));
  try {
    const { nextSince } = await api.push(token, push, signal);
    await database.runTransaction((transaction) => acknowledgePush(transaction, push, nextSince));
    return 'answered';
  } catch (error) {
    if (hasStatus(error, 409)) return 'staleCursor';
    if (hasStatus(error, 413)) {
      const isDivisible = sumCounts(countRecords(push)) > 1;
      const paths = isDivisible ? [] : COLLECTIONS.map((collection) => `${collection}[0]`);
      await discard(new Map(paths.map((path) => [path, TOO_LARGE_REASON])));
      return isDivisible ? 'tooLarge' : 'answered';
    }
    if (!hasStatus(error, 422)) throw error;
    const reasons = getReasons(error);
    await discard(reasons);
    if (reasons.size === 0) throw error;
    return 'answered';
  }
}

async function preparePush(transaction: Transaction, recordCount: number): Promise<Push | null> {
  const limits = { recordCount, byteCount: MAX_BATCH_BYTE_COUNT };
  const batch = await readOutboxBatch(transaction, limits);
  if (!batch) return null;
  const { cursor } = await getSyncState(transaction);
  if (cursor === null) throw new Error('Cannot push: the cursor is null, so no pull has completed');
  const push = { pushId: createId(), since: cursor, ...batch };
  await storePendingPush(transaction, push);
  return push;
}

/** Repeats the push whose response was lost, if there is one. */
export async function resendPendingPush(context: SyncContext): Promise<void> {
  const push = await getPendingPush(context.database);
  if (push) await sendPush(context, push);
}

/** Pushes the outbox in batches. Returns false if the server has changes to be pulled first. */
export async function pushOutbox(context: SyncContext): Promise<boolean> {
  let maxRecordCount = MAX_BATCH_RECORD_COUNT;
  for (;;) {
    const push = await context.database.runTransaction((transaction) =>
      preparePush(transaction, maxRecordCount),
    );
    if (!push) return true;
    const outcome = await sendPush(context, push);
    if (outcome === 'staleCursor') return false;
    // A proxy in front of the server may have a lower limit.
    if (outcome === 'tooLarge') maxRecordCount = Math.ceil(sumCounts(countRecords(push)) / 2);
  }
}
