import type { Database } from '../../db/database';
import type { SyncApi } from './syncApi';

/** What one sync cycle works with. */
export interface SyncContext {
  database: Database;
  api: SyncApi;
  token: string;
  /** Aborts the cycle's requests. */
  signal?: AbortSignal;
  /** Called with the number of records stored so far, after each page that is not the last. */
  onPullProgress?: (recordCount: number) => void;
  /** Called after a page has added conflicting copies to the diary. */
  onConflict?: () => void;
}
