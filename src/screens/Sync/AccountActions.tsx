import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldError } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { formatCount } from '../../format/numbers';
import { useSessionStorage } from '../../hooks/useSessionStorage';
import { useWriteAction } from '../../hooks/useWriteAction';
import { hasStatus } from '../../services/sync/syncApi';
import { requestConfirmation } from '../../stores/confirmationStore';
import { deleteAccount, signOut, useSessionStore } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { requireSignIn } from './runReportedCycle';
import { useOutboxCounts } from './useSyncSummary';

export function AccountActions({ token }: { token: string }) {
  const email = useSessionStore((session) => session.email);
  return (
    <>
      <SectionHeading title="Account" />
      <Card variant="list">
        <ListRow icon="account-outline" title="Signed in" subtitle={email ?? undefined} />
        <SignOutRow token={token} />
        <DeleteAccountRow token={token} />
      </Card>
    </>
  );
}

function SignOutRow({ token }: { token: string }) {
  const navigation = useNavigation();
  const storage = useSessionStorage();
  const { pendingCount, failedCount } = useOutboxCounts();
  const { run } = useWriteAction(() => signOut(storage, token), {
    failureMessage: 'Couldn’t sign out. Please try again.',
  });

  async function handlePress() {
    const unsentCount = pendingCount + failedCount;
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} reached your account yet. Your logbook stays on this phone, and sync continues when you sign in again.`
          : 'Your logbook stays on this phone and in your account.',
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed || !(await run())) return;
    navigation.goBack();
    showSnackbar('Signed out');
  }

  return (
    <ListRow icon="logout" title="Sign out" trailing={null} onPress={() => void handlePress()} />
  );
}

function DeleteAccountRow({ token }: { token: string }) {
  const navigation = useNavigation();
  const storage = useSessionStorage();
  const isDeleting = useSessionStore((session) => session.isDeletingAccount);
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'failed'>('closed');

  async function handleConfirm() {
    try {
      await deleteAccount(storage, token);
      navigation.goBack();
      showSnackbar('Account deleted. Your logbook is still on this phone.');
    } catch (error) {
      if (hasStatus(error, 401)) await requireSignIn(storage);
      else setDialogState('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        title="Delete account"
        isDestructive
        trailing={null}
        onPress={() => setDialogState('open')}
      />
      <ConfirmDialog
        isOpen={dialogState !== 'closed'}
        title="Delete your account?"
        message="This erases your account and everything in it from the server, for good, and signs out all your devices. What is on this phone stays here."
        confirmLabel="Delete account"
        isDestructive
        isLoading={isDeleting}
        onConfirm={() => void handleConfirm()}
        onCancel={() => setDialogState('closed')}
      >
        {dialogState === 'failed' && (
          <FieldError message="Couldn’t delete your account. Check your connection and try again." />
        )}
      </ConfirmDialog>
    </>
  );
}
