import { useEffect } from 'react';
import { AppState } from 'react-native';

import { OUTBOX_TOPIC } from '../../db/topics';
import { useDevice } from '../../hooks/useDevice';
import { useSessionStorage } from '../../hooks/useSessionStorage';
import { createScheduler } from '../../services/sync/scheduler';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { runReportedCycle } from './runReportedCycle';

/** Runs sync cycles for as long as the user is signed in with sync on. */
export function useSyncScheduler(): void {
  const storage = useSessionStorage();
  const { network } = useDevice();
  const token = useSessionStore((session) => (session.isDeletingAccount ? null : session.token));
  const isEnabled = useSettingsStore((settings) => settings.syncEnabled);

  useEffect(() => {
    if (token === null || !isEnabled) return;
    const scheduler = createScheduler((signal) =>
      runReportedCycle(storage, network, token, signal),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      scheduler.setForeground(state !== 'background'),
    );
    const unsubscribeNetwork = network.subscribe((isOnline) => {
      if (isOnline) void scheduler.runNow();
    });
    const unsubscribeDatabase = storage.database.subscribe((topics) => {
      if (topics.has(OUTBOX_TOPIC)) scheduler.notifyWrite();
    });
    scheduler.setForeground(AppState.currentState !== 'background');
    useSyncStatusStore.setState({ syncNow: scheduler.runNow });

    return () => {
      scheduler.stop();
      appStateSubscription.remove();
      unsubscribeNetwork();
      unsubscribeDatabase();
      useSyncStatusStore.setState({ syncNow: null, pulledCount: null, problem: null });
    };
  }, [storage, network, token, isEnabled]);
}
