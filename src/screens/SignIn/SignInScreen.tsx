import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useSessionStorage } from '../../hooks/useSessionStorage';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { ScreenProps } from '../../navigation/routes';
import { findPreviousAccount } from '../../services/sync/account';
import type { LocalDataChoice, PreviousAccount } from '../../services/sync/account';
import { declineSignIn, revokeToken, startSession } from '../../stores/sessionStore';
import { useSessionStore, type NewSession } from '../../stores/sessionStore';
import { AccountSwitchStep } from './AccountSwitchStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

type Step =
  | { name: 'email' | 'code' }
  | { name: 'accountSwitch'; session: NewSession; previousAccount: PreviousAccount };

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const storage = useSessionStorage();
  const isFocused = useIsFocused();
  const [email, setEmail] = useState(useSessionStore.getState().email ?? '');
  const [step, setStep] = useState<Step>({ name: 'email' });

  function leaveScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tours');
  }

  const decline = useWriteAction(() => declineSignIn(storage).then(leaveScreen), {
    failureMessage: 'Couldn’t save your choice. Please try again.',
    runsOnce: true,
  });
  const signIn = useWriteAction(
    (session: NewSession, choice: LocalDataChoice) =>
      startSession(storage, session, choice).then(leaveScreen),
    { failureMessage: 'Couldn’t sign in on this phone. Please try again.', runsOnce: true },
  );

  async function handleVerified(session: NewSession) {
    const previousAccount = await findPreviousAccount(storage.database, session.userId);
    if (previousAccount) setStep({ name: 'accountSwitch', session, previousAccount });
    else await signIn.run(session, 'add');
  }

  function returnToEmail() {
    // Going back would not stop startSession, which takes seconds with a large logbook.
    if (signIn.isPending) return;
    if (step.name === 'accountSwitch') revokeToken(step.session.token);
    setStep({ name: 'email' });
  }

  useEffect(() => {
    if (step.name === 'email' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      returnToEmail();
      return true;
    });
    return () => subscription.remove();
  });

  const closeScreen = navigation.canGoBack() ? navigation.goBack : undefined;
  return (
    <SignInLayout onBack={step.name === 'email' ? closeScreen : returnToEmail}>
      {step.name === 'email' && (
        <EmailStep
          initialEmail={email}
          onCodeSent={(address) => {
            setEmail(address);
            setStep({ name: 'code' });
          }}
          onDecline={() => void decline.run()}
        />
      )}
      {step.name === 'code' && (
        <CodeStep email={email} onVerified={handleVerified} onChangeAddress={returnToEmail} />
      )}
      {step.name === 'accountSwitch' && (
        <AccountSwitchStep
          email={email}
          previousAccount={step.previousAccount}
          isPending={signIn.isPending}
          onChoose={(choice) => void signIn.run(step.session, choice)}
        />
      )}
    </SignInLayout>
  );
}
