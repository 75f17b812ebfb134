import { COLLECTIONS, type Instant } from '../domain/records';
import type { Connection } from './database';

export interface SyncState {
  /** The account that the local records belong to. It outlasts a sign-out. */
  userId: string | null;
  email: string | null;
  /** True on the first launch and after a 401, until the user signs in or declines. */
  isSignInDue: boolean;
  /** True while the local records are those of an account that this device has deleted. */
  isAccountDeleted: boolean;
  /** The `since` of the next pull. Null requests everything. */
  cursor: string | null;
  /** `cursor` as it was when the device last held every change. */
  completedCursor: string | null;
  /** The `purgedThrough` of the last stored page. */
  purgedThrough: string | null;
  lastSyncedAt: Instant | null;
}

const COLUMNS: Record<keyof SyncState, string> = {
  userId: 'user_id',
  email: 'email',
  isSignInDue: 'is_sign_in_due',
  isAccountDeleted: 'is_account_deleted',
  cursor: 'cursor',
  completedCursor: 'completed_cursor',
  purgedThrough: 'purged_through',
  lastSyncedAt: 'last_synced_at',
};

export async function getSyncState(connection: Connection): Promise<SyncState> {
  const columns = Object.entries(COLUMNS).map(([field, column]) => `${column} AS ${field}`);
  const [row] = await connection.getAll<SyncState>(`SELECT ${columns.join()} FROM sync_state`);
  if (!row) throw new Error('Table sync_state has no row');
  return {
    ...row,
    isSignInDue: Boolean(row.isSignInDue),
    isAccountDeleted: Boolean(row.isAccountDeleted),
  };
}

export async function updateSyncState(
  connection: Connection,
  changes: Partial<SyncState>,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof SyncState)[];
  await connection.run(
    `UPDATE sync_state SET ${fields.map((field) => `${COLUMNS[field]} = ?`).join()}`,
    Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

/** True from the first sign-in until that account is deleted: a server may hold these records. */
export async function hasEverSynced(connection: Connection): Promise<boolean> {
  return (await getSyncState(connection)).userId !== null;
}

/** Counts tombstones too, and children whose tour an interrupted pull has not delivered. */
export async function hasStoredRecords(connection: Connection): Promise<boolean> {
  const queries = COLLECTIONS.map((collection) => `SELECT 1 FROM ${collection}`);
  return (await connection.getAll(`${queries.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}
