import { runBulkTransaction } from '../../db/bulkTransaction';
import type { Database, Transaction } from '../../db/database';
import { compactDatabase, eraseLogbook } from '../../db/erasure';
import { beginFullPull, unmarkAllRecords } from '../../db/fullPull';
import { requeueRecords } from '../../db/outbox';
import { countOutboxRecords } from '../../db/outboxFailures';
import { deletePendingPush } from '../../db/pendingPush';
import {
  getSyncState,
  hasStoredRecords,
  updateSyncState,
  type SyncState,
} from '../../db/syncState';
import { COLLECTIONS } from '../../domain/records';
import { runWithSyncLock } from './syncLock';

export interface Account {
  userId: string;
  email: string;
}

/** What becomes of the local records if they belong to another account. */
export type LocalDataChoice = 'add' | 'remove';

export interface PreviousAccount {
  /** Null if this device has deleted the account. */
  email: string | null;
  unsentCount: number;
}

function belongsToOtherAccount(state: SyncState, userId: string): boolean {
  return state.userId === null ? state.isAccountDeleted : state.userId !== userId;
}

/** Returns the account, other than `userId`, whose records this device holds. */
export async function findPreviousAccount(
  database: Database,
  userId: string,
): Promise<PreviousAccount | null> {
  const state = await getSyncState(database);
  if (!belongsToOtherAccount(state, userId) || !(await hasStoredRecords(database))) return null;
  const { pendingCount, failedCount } = await countOutboxRecords(database);
  return { email: state.email, unsentCount: pendingCount + failedCount };
}

async function resetSyncState(transaction: Transaction, choice: LocalDataChoice): Promise<void> {
  if (choice === 'remove') await eraseLogbook(transaction);
  for (const collection of COLLECTIONS) await requeueRecords(transaction, collection);
  await deletePendingPush(transaction);
  await unmarkAllRecords(transaction);
  await updateSyncState(transaction, {
    userId: null,
    email: null,
    cursor: null,
    completedCursor: null,
    purgedThrough: null,
    lastSyncedAt: null,
  });
}

/**
 * Makes the local records those of `account`. The next cycle pulls everything, which also uploads
 * again whatever the server has lost since the last session.
 */
export function attachAccount(
  database: Database,
  account: Account,
  choice: LocalDataChoice,
): Promise<void> {
  return runWithSyncLock(database, async () => {
    await runBulkTransaction(database, async (transaction) => {
      const state = await getSyncState(transaction);
      if (belongsToOtherAccount(state, account.userId)) await resetSyncState(transaction, choice);
      await beginFullPull(transaction);
      await updateSyncState(transaction, {
        ...account,
        isSignInDue: false,
        isAccountDeleted: false,
      });
    });
    if (choice === 'remove') await compactDatabase(database);
  });
}

/** Forgets the deleted account. The next sign-in still asks before it uploads the records. */
export function detachAccount(database: Database): Promise<void> {
  return runWithSyncLock(database, () =>
    database.runTransaction(async (transaction) => {
      await resetSyncState(transaction, 'add');
      await updateSyncState(transaction, { isAccountDeleted: true });
    }),
  );
}
