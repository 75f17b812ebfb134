import type { Database } from '../../db/database';
import { updateSyncState } from '../../db/syncState';
import type { Network } from '../../device/network';
import { navigationRef } from '../../navigation/navigationRef';
import { runSyncCycle } from '../../services/sync/cycle';
import { httpSyncApi } from '../../services/sync/httpSyncApi';
import { hasStatus, SyncApiError } from '../../services/sync/syncApi';
import { expireSession, type SessionStorage } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { useSyncStatusStore, type SyncProblem } from '../../stores/syncStatusStore';

// Coarse, so that idle cycles neither write to the database nor render anything.
const LAST_SYNC_PRECISION_MS = 60_000;
const CONFLICT_MESSAGE =
  'A text was changed on two devices. The other version is in the diary, as “Conflicting copy”.';

function getProblem(error: unknown): SyncProblem {
  if (hasStatus(error, null)) return 'connection';
  return error instanceof SyncApiError ? 'server' : 'device';
}

async function storeLastSyncTime(database: Database): Promise<void> {
  const previous = useSyncStatusStore.getState().lastSyncedAt;
  if (previous && Math.abs(Date.now() - Date.parse(previous)) < LAST_SYNC_PRECISION_MS) return;
  const lastSyncedAt = new Date().toISOString();
  await updateSyncState(database, { lastSyncedAt });
  useSyncStatusStore.setState({ lastSyncedAt });
}

/** Opens Sign-in above the current screen, so that an open form keeps its text. */
export async function requireSignIn(storage: SessionStorage): Promise<void> {
  await expireSession(storage);
  if (navigationRef.isReady()) navigationRef.navigate('SignIn');
}

/** Runs a cycle and publishes its progress and outcome. Rejects if it is to be retried. */
export async function runReportedCycle(
  storage: SessionStorage,
  network: Network,
  token: string,
  signal: AbortSignal,
): Promise<void> {
  if (!network.isOnline()) return;
  const { database } = storage;
  const { setState } = useSyncStatusStore;
  try {
    await runSyncCycle({
      database,
      api: httpSyncApi,
      token,
      signal,
      onPullProgress: (pulledCount) => setState({ pulledCount, problem: null }),
      onConflict: () => showSnackbar(CONFLICT_MESSAGE),
    });
    await storeLastSyncTime(database);
    setState({ problem: null });
  } catch (error) {
    if (signal.aborted) return;
    if (hasStatus(error, 401)) return await requireSignIn(storage);
    const problem = getProblem(error);
    if (problem === 'device') console.warn('runSyncCycle failed on the device.', error);
    setState({ problem });
    throw error;
  } finally {
    setState({ pulledCount: null });
  }
}
