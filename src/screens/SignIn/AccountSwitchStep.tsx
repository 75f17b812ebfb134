import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RadioCard } from '../../components/RadioCard';
import { spacing } from '../../config/theme';
import { formatCount } from '../../format/numbers';
import type { LocalDataChoice, PreviousAccount } from '../../services/sync/account';
import { requestConfirmation } from '../../stores/confirmationStore';
import { EmailText, StepHeading } from './StepHeading';

interface AccountSwitchStepProps {
  email: string;
  previousAccount: PreviousAccount;
  isPending: boolean;
  onChoose: (choice: LocalDataChoice) => void;
}

function describeRemoval(isAccountDeleted: boolean, unsentCount: number): string {
  if (isAccountDeleted) return 'The deleted account has no copy, so they will be lost.';
  if (unsentCount === 0) return 'They stay in the other account, unless you deleted it.';
  return `${formatCount(unsentCount, 'change was', 'changes were')} never synced and will be lost.`;
}

export function AccountSwitchStep(props: AccountSwitchStepProps) {
  const { email, previousAccount, isPending, onChoose } = props;
  const [choice, setChoice] = useState<LocalDataChoice | null>(null);
  // A new user id under the same address means that the account was deleted and created again.
  const otherEmail = previousAccount.email === email ? null : previousAccount.email;

  const removalDescription = describeRemoval(otherEmail === null, previousAccount.unsentCount);

  async function handleContinue() {
    if (choice === 'add') return onChoose(choice);
    const isConfirmed = await requestConfirmation({
      title: 'Remove the tours from this phone?',
      message: removalDescription,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChoose('remove');
  }

  return (
    <>
      <StepHeading title="Bring your tours along?">
        The tours on this phone belong to{' '}
        {otherEmail === null ? 'a deleted account' : <EmailText email={otherEmail} />}.
      </StepHeading>
      <View role="radiogroup" aria-label="The tours on this phone" style={styles.choices}>
        <RadioCard
          title="Add them to this account"
          description={`They are uploaded to ${email}.`}
          isSelected={choice === 'add'}
          onPress={() => setChoice('add')}
        />
        <RadioCard
          title="Remove them from this phone"
          description={removalDescription}
          isSelected={choice === 'remove'}
          onPress={() => setChoice('remove')}
        />
      </View>
      <Button
        label="Continue"
        isDisabled={choice === null}
        isLoading={isPending}
        onPress={() => void handleContinue()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md, marginBottom: spacing.sm },
});
