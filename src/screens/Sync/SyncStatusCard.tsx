import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { playHaptic } from '../../components/haptics';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { clearFailures } from '../../db/outboxFailures';
import { formatInstant } from '../../format/dates';
import { useDatabase } from '../../hooks/useDatabase';
import { useIsOnline } from '../../hooks/useIsOnline';
import { updateSettings } from '../../stores/settingsStore';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard() {
  const { title, detail, icon, tone } = useSyncSummary();
  const lastSyncedAt = useSyncStatusStore((status) => status.lastSyncedAt);
  const syncNow = useSyncStatusStore((status) => status.syncNow);
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} color={colors[tone]} size={64} />
        <Text role="heading" variant="figure" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {detail}
        </Text>
      </View>
      {syncNow ? (
        <SyncNowButton syncNow={syncNow} />
      ) : (
        <Button label="Turn on sync" onPress={() => updateSettings({ syncEnabled: true })} />
      )}
      <Text variant="metadata" align="center">
        {lastSyncedAt ? `Last synced ${formatInstant(lastSyncedAt)}` : 'Not synced yet'}
      </Text>
    </Card>
  );
}

function SyncNowButton({ syncNow }: { syncNow: () => Promise<void> }) {
  const database = useDatabase();
  const isOnline = useIsOnline();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handlePress() {
    setIsSyncing(true);
    await database
      .runTransaction(clearFailures)
      .catch((error) => console.warn('clearFailures failed.', error));
    await syncNow();
    playHaptic(useSyncStatusStore.getState().problem ? 'error' : 'success');
    setIsSyncing(false);
  }

  return (
    <Button
      label="Sync now"
      icon="sync"
      isLoading={isSyncing}
      isDisabled={!isOnline}
      onPress={() => void handlePress()}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter },
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
