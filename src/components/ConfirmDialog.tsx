import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '../config/theme';
import type { ConfirmationOptions } from '../stores/confirmationStore';
import { useOverlayRegistration } from '../stores/overlayStore';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps extends ConfirmationOptions {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirmDisabled?: boolean;
  /** The confirmed action is running. Closing would not stop it, so the dialog stays open. */
  isLoading?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  useOverlayRegistration(props.isOpen);
  if (!props.isOpen) return null;

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View role="alertdialog" aria-modal aria-label={title} style={styles.fill}>
          <Dialog visible dismissable={!props.isLoading} onDismiss={onCancel} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="figure">
                {title}
              </Text>
              <Text color={colors.textSecondary}>{message}</Text>
              {props.children}
              <View style={styles.actions}>
                <Button
                  label={confirmLabel}
                  variant={props.isDestructive ? 'danger' : 'primary'}
                  isDisabled={props.isConfirmDisabled}
                  isLoading={props.isLoading}
                  onPress={onConfirm}
                />
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  isDisabled={props.isLoading}
                  onPress={onCancel}
                />
              </View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    maxHeight: '94%',
    marginVertical: 0,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  // Dialog gives its first child a top margin.
  scroll: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
