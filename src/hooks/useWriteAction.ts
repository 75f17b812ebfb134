import { useRef, useState } from 'react';

import { playHaptic } from '../components/haptics';
import { showSnackbar } from '../stores/snackbarStore';

interface WriteActionOptions {
  /** Shown in a snackbar when the write throws. */
  failureMessage: string;
  /**
   * Ignores every call after the first success. For a write that closes its screen, whose
   * button can still be tapped during the transition.
   */
  runsOnce?: boolean;
}

interface WriteAction<Args extends unknown[]> {
  /** Never rejects. Resolves true when the write ran and succeeded. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
}

/** Runs `write` at most once at a time, and reports its outcome. */
export function useWriteAction<Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
  { failureMessage, runsOnce = false }: WriteActionOptions,
): WriteAction<Args> {
  // A ref, because a second tap can arrive before the state has rendered.
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(...args: Args): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsPending(true);
    try {
      await write(...args);
      isLocked.current = runsOnce;
      playHaptic('success');
      return true;
    } catch (error) {
      console.warn(failureMessage, error);
      isLocked.current = false;
      playHaptic('error');
      showSnackbar(failureMessage);
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return { run, isPending };
}
