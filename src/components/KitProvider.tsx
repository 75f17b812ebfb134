import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { IconName } from '../config/icons';
import { paperTheme } from '../config/theme';
import { resolveConfirmation, useConfirmationStore } from '../stores/confirmationStore';
import { useIsOverlayOpen } from '../stores/overlayStore';
import { ConfirmDialog } from './ConfirmDialog';
import { Icon } from './Icon';
import { SnackbarHost } from './SnackbarHost';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  return (
    request && (
      <ConfirmDialog
        isOpen
        {...request.options}
        onConfirm={() => resolveConfirmation(true)}
        onCancel={() => resolveConfirmation(false)}
      />
    )
  );
}

/** Keeps screen readers inside an open sheet or dialog, which `aria-modal` does not on Android. */
function OverlayBackground({ children }: { children: ReactNode }) {
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isOverlayOpen}
      importantForAccessibility={isOverlayOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

/** Sheets and dialogs render at this level, so they see only the providers above it. */
export function KitProvider({ children }: { children: ReactNode }) {
  const scale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(() => ({ ...paperTheme, animation: { scale } }), [scale]);
  return (
    <KeyboardProvider>
      <PaperProvider theme={theme} settings={paperSettings}>
        <OverlayBackground>{children}</OverlayBackground>
        <ConfirmationHost />
        <SnackbarHost />
      </PaperProvider>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
