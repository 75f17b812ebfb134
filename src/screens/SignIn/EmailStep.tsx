import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { playHaptic } from '../../components/haptics';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Wordmark } from '../../components/Wordmark';
import { colors, spacing } from '../../config/theme';
import { httpSyncApi } from '../../services/sync/httpSyncApi';
import { hasStatus } from '../../services/sync/syncApi';
import { useSessionStore } from '../../stores/sessionStore';
import { emailFormSchema, explainRequestError, INVALID_EMAIL_MESSAGE } from './signInRules';

const TAGLINE = 'Every tour, every place, every detour. Kept\u00A0on your phone.';
const EXPIRED_MESSAGE = 'Sign in again to keep syncing.\nYour logbook is safe on this phone.';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onDecline: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onDecline }: EmailStepProps) {
  const hasExpired = useSessionStore((session) => session.isSignInDue && session.email !== null);
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: emailFormSchema,
    validateOnChange: false,
    async onSubmit(values, { setErrors }) {
      const email = values.email.trim().toLowerCase();
      try {
        await httpSyncApi.requestCode(email);
        onCodeSent(email);
      } catch (error) {
        playHaptic('error');
        const message = hasStatus(error, 422) ? INVALID_EMAIL_MESSAGE : explainRequestError(error);
        setErrors({ email: message });
      }
    },
  });

  function submitForm() {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <>
      <View style={styles.introduction}>
        <Wordmark size={44} />
        <Text color={colors.textSecondary} style={styles.tagline}>
          {hasExpired ? EXPIRED_MESSAGE : TAGLINE}
        </Text>
      </View>
      <TextField
        label="E-mail"
        icon="email-outline"
        placeholder="you@example.com"
        value={form.values.email}
        error={form.errors.email}
        onChangeText={(email) => {
          form.setErrors({});
          void form.setValues({ email });
        }}
        onSubmitEditing={submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send me a code" isLoading={form.isSubmitting} onPress={submitForm} />
      <Button label="Use without sync" variant="secondary" onPress={onDecline} />
      <Text variant="caption" align="center">
        You can turn sync on later in Settings.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  tagline: { fontSize: 17, lineHeight: 25 },
});
