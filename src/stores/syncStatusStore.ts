import { create } from 'zustand';

import type { Instant } from '../domain/records';

/** Why the last cycle failed: no response, an error response, or the local database. */
export type SyncProblem = 'connection' | 'server' | 'device';

interface SyncStatus {
  /** When a cycle last completed, to within a minute. */
  lastSyncedAt: Instant | null;
  /** The number of records downloaded so far by a pull of several pages, else null. */
  pulledCount: number | null;
  problem: SyncProblem | null;
  /** Runs a cycle at once. Null while sync is off. */
  syncNow: (() => Promise<void>) | null;
}

export const useSyncStatusStore = create<SyncStatus>(() => ({
  lastSyncedAt: null,
  pulledCount: null,
  problem: null,
  syncNow: null,
}));

export function resetSyncStatus(lastSyncedAt: Instant | null): void {
  useSyncStatusStore.setState({ lastSyncedAt, pulledCount: null, problem: null });
}
