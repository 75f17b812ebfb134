import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { requestConfirmation } from '../stores/confirmationStore';

/**
 * Asks before the screen is removed while `isDirty`, by a button, a gesture or Android's back key.
 * Returns a function that disables the guard: call it after a save, before navigating away.
 */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      Keyboard.dismiss();
      const isConfirmed = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLeaveAllowed.current = true;
  };
}
