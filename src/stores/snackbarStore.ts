import { create } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

/** Replaces the current message. */
export function showSnackbar(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ message }) => ({
    message: { id: (message?.id ?? 0) + 1, text, action },
  }));
}

/** `undo` may run after the calling screen has unmounted. */
export function showUndoSnackbar(text: string, undo: () => Promise<unknown>): void {
  showSnackbar(text, {
    label: 'Undo',
    onPress: () => void undo().catch(() => showUndoSnackbar('Couldn’t undo that.', undo)),
  });
}

export function dismissSnackbar(id: number): void {
  useSnackbarStore.setState(({ message }) => ({ message: message?.id === id ? null : message }));
}
