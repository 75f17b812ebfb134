import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { colors, sizes, spacing } from '../../config/theme';
import type { NewSession } from '../../stores/sessionStore';
import { CodeField } from './CodeField';
import { RESEND_DELAY_MS } from './signInRules';
import { EmailText, StepHeading } from './StepHeading';
import { useCodeEntry } from './useCodeEntry';

interface CodeStepProps {
  email: string;
  onVerified: (session: NewSession) => Promise<void>;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onVerified, onChangeAddress }: CodeStepProps) {
  const entry = useCodeEntry(email, onVerified);
  return (
    <>
      <StepHeading title="Check your inbox">
        We sent a six-digit code to <EmailText email={email} />. It works for 10&nbsp;minutes.
      </StepHeading>
      <CodeField code={entry.code} error={entry.error} onChange={entry.changeCode} />
      <Button
        label={entry.isCodeSpent ? 'Send a new code' : 'Sign in'}
        isLoading={entry.pendingRequest !== null}
        onPress={entry.isCodeSpent ? entry.resendCode : entry.verifyCode}
      />
      <Row isWrapping style={styles.links}>
        <TextLink label="Change address" onPress={onChangeAddress} />
        {!entry.isCodeSpent && (
          <ResendLink key={entry.sentTime} sentTime={entry.sentTime} onPress={entry.resendCode} />
        )}
      </Row>
    </>
  );
}

function ResendLink({ sentTime, onPress }: { sentTime: number; onPress: () => void }) {
  const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);
  const isCountingDown = remainingMs > 0;

  useEffect(() => {
    if (!isCountingDown) return;
    // Reads the clock, because timers stop while the user is in the mail app.
    const timer = setInterval(() => setRemainingMs(sentTime + RESEND_DELAY_MS - Date.now()), 1000);
    return () => clearInterval(timer);
  }, [sentTime, isCountingDown]);

  if (!isCountingDown) return <TextLink label="Send a new code" onPress={onPress} />;
  return (
    <Text variant="label" color={colors.textSecondary} style={styles.countdown}>
      New code in {Math.ceil(remainingMs / 1000)} s
    </Text>
  );
}

const styles = StyleSheet.create({
  links: {
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
