import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { colors } from '../../config/theme';
import { isApiConfigured } from '../../services/api/client';
import { useSessionStore } from '../../stores/sessionStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { useSyncSummary } from '../Sync/useSyncSummary';

export function AccountSection() {
  return (
    <>
      <SectionHeading title="Account" />
      <Card variant="list">
        {isApiConfigured() ? (
          <SyncRows />
        ) : (
          <ListRow
            icon="cloud-off-outline"
            iconColor={colors.textSecondary}
            title="Sync isn’t available"
            subtitle="This version of Wendlog keeps everything on this phone"
          />
        )}
      </Card>
    </>
  );
}

function SyncRows() {
  const navigation = useNavigation();
  const email = useSessionStore((session) => (session.token === null ? null : session.email));
  const isEnabled = useSettingsStore((settings) => settings.syncEnabled);
  const { title, detail, icon, tone } = useSyncSummary();

  function handleSyncChange(syncEnabled: boolean) {
    if (email === null) navigation.navigate('SignIn');
    else updateSettings({ syncEnabled });
  }

  return (
    <>
      <SwitchRow
        icon="cloud-sync-outline"
        title="Sync"
        // The zero-width space lets a long address wrap at its @, and not inside a word.
        subtitle={
          email?.replace('@', '\u200B@') ?? 'Sign in to have your logbook on all your devices'
        }
        isOn={isEnabled && email !== null}
        onChange={handleSyncChange}
      />
      {email !== null && (
        <ListRow
          icon={icon}
          iconColor={colors[tone]}
          title={title}
          subtitle={detail}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </>
  );
}
