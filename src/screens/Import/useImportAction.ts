import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { playHaptic } from '../../components/haptics';
import { useLongTask, type LongTask } from '../../hooks/useLongTask';
import type { TaskOptions } from '../../services/progress';
import { clearFilter } from '../../stores/filterStore';
import { showSnackbar } from '../../stores/snackbarStore';

/** Resolves to the ids of the tours that were created as new. */
type Write = (options: TaskOptions) => Promise<string[]>;

interface ImportAction extends Omit<LongTask, 'run'> {
  start(write: Write, successMessage: string): Promise<void>;
}

/** Writes the previewed records, then leaves for the tour, or for the previous screen. */
export function useImportAction(): ImportAction {
  const navigation = useNavigation();
  const { run, ...task } = useLongTask();
  // The button can still be tapped while the screen slides away.
  const hasImported = useRef(false);

  function leaveScreen([tourId, ...otherTourIds]: string[]): void {
    if (!navigation.isFocused()) return;
    if (tourId && otherTourIds.length === 0) {
      navigation.dispatch(StackActions.replace('TourDetail', { tourId }));
    } else {
      navigation.goBack();
    }
  }

  async function start(write: Write, successMessage: string): Promise<void> {
    if (hasImported.current) return;
    const result = await run(write);
    if (result.status === 'cancelled') showSnackbar('Import cancelled. Nothing was changed.');
    if (result.status === 'failed') {
      console.warn('Import failed', result.error);
      playHaptic('error');
      showSnackbar('Couldn’t import. Nothing was changed. Check that this phone has free space.');
    }
    if (result.status !== 'done') return;
    hasImported.current = true;
    // A filter could hide what has just arrived.
    clearFilter();
    playHaptic('success');
    showSnackbar(successMessage);
    leaveScreen(result.value);
  }

  return { ...task, start };
}
