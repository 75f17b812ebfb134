import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { colors, fonts, radii, sizes, spacing } from '../config/theme';
import { dismissSnackbar, useSnackbarStore } from '../stores/snackbarStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function SnackbarHost() {
  const message = useSnackbarStore((state) => state.message);
  useEffect(() => {
    // Paper announces a snackbar through a live region, which iOS lacks.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
  if (!message) return null;

  const { id, text, action } = message;
  return (
    <Portal key={id}>
      <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <Snackbar
          visible
          role="alert"
          duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={action && { ...action, labelStyle: styles.actionLabel }}
          onDismiss={() => dismissSnackbar(id)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {text}
        </Snackbar>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Clears the footer, so that the screen's main action stays reachable.
  wrapper: { bottom: sizes.button + spacing.xxl },
  snackbar: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  actionLabel: { fontFamily: fonts.bold, marginVertical: spacing.md },
});
