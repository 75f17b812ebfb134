import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { colors, sizes, spacing } from '../../config/theme';
import { SignInMap } from './SignInMap';

// Keeps the button below the focused field above the keyboard too.
const KEYBOARD_OFFSET = sizes.button + 3 * spacing.xl;

interface SignInLayoutProps {
  onBack?: () => void;
  children: ReactNode;
}

/** The map takes the height that the form leaves free. */
export function SignInLayout({ onBack, children }: SignInLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.header, { minHeight: insets.top + sizes.touchTarget + spacing.xxl }]}>
        <SignInMap />
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="glass"
            onPress={onBack}
            style={[styles.back, { top: insets.top + spacing.sm }]}
          />
        )}
      </View>
      <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  header: { flexGrow: 1 },
  back: { position: 'absolute', left: spacing.gutter },
  form: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
