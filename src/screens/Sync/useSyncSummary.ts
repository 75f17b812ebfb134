import { countOutboxRecords, type OutboxCounts } from '../../db/outboxFailures';
import { OUTBOX_TOPIC } from '../../db/topics';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { summarizeSync, type SyncSummary } from './syncSummary';

const NO_COUNTS: OutboxCounts = { pendingCount: 0, failedCount: 0 };

export function useOutboxCounts(): OutboxCounts {
  // Without an account the outbox holds every record, and its size is never shown.
  const enabled = useSessionStore((session) => session.email !== null);
  const query = useDatabaseQuery([OUTBOX_TOPIC, 'counts'], countOutboxRecords, { enabled });
  return query.data ?? NO_COUNTS;
}

export function useSyncSummary(): SyncSummary {
  return summarizeSync({
    ...useOutboxCounts(),
    isSignedIn: useSessionStore((session) => session.token !== null),
    isEnabled: useSettingsStore((settings) => settings.syncEnabled),
    isOnline: useIsOnline(),
    hasSynced: useSyncStatusStore((status) => status.lastSyncedAt !== null),
    pulledCount: useSyncStatusStore((status) => status.pulledCount),
    problem: useSyncStatusStore((status) => status.problem),
  });
}
