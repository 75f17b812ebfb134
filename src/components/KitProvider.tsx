import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { IconName } from '../config/icons';
import { paperTheme } from '../config/theme';
import { resolveConfirmation, useConfirmationStore } from '../stores/confirmationStore';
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

/** Sheets and dialogs render at this level, so they see only the providers above it. */
export function KitProvider({ children }: { children: ReactNode }) {
  const scale = useReducedMotion() ? 0 : 1;
  const theme = useMemo(() => ({ ...paperTheme, animation: { scale } }), [scale]);
  return (
    <KeyboardProvider>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
        <ConfirmationHost />
        <SnackbarHost />
      </PaperProvider>
    </KeyboardProvider>
  );
}
