import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../stores/sessionStore';
import { AccountActions } from './AccountActions';
import { FailedRecords } from './FailedRecords';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const token = useSessionStore((session) => session.token);
  return (
    <Screen title="Sync">
      {token === null ? (
        <EmptyState
          icon="cloud-off-outline"
          title="You’re signed out"
          message="Your logbook is on this phone. Sign in to have it on all your devices."
        >
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      ) : (
        <>
          <SyncStatusCard />
          <FailedRecords />
          <AccountActions token={token} />
          <Text variant="metadata" align="center">
            Tours, places, routes and your diary are synced. Photos, drafts and settings never leave
            this phone.
          </Text>
        </>
      )}
    </Screen>
  );
}
