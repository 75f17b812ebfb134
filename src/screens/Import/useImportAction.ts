import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { playHaptic } from '../../components/haptics';
import { createId } from '../../device/createId';
import { formatCount } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { useLongTask, type LongTask } from '../../hooks/useLongTask';
import type { ImportPreview } from '../../services/import/importPreview';
import { importAsNew, importByMerge } from '../../services/import/importRecords';
import type { TaskOptions } from '../../services/progress';
import { clearFilter } from '../../stores/filterStore';
import { showSnackbar } from '../../stores/snackbarStore';
import type { ImportChoice } from './ModeChoice';

interface ImportAction extends Omit<LongTask, 'run'> {
  start(choice: ImportChoice): Promise<void>;
}

/** Writes the previewed records, then leaves for the tour, or for the previous screen. */
export function useImportAction(preview: ImportPreview): ImportAction {
  const database = useDatabase();
  const navigation = useNavigation();
  const { run, ...task } = useLongTask();
  // The button can still be tapped while the screen slides away.
  const hasImported = useRef(false);

  /** Returns the ids of the tours that were created as copies. */
  async function write(choice: ImportChoice, options: TaskOptions): Promise<string[]> {
    if (choice.mode === 'new')
      return importAsNew(database, preview.tours, { ...options, createId });
    await importByMerge(database, preview, { ...options, restoresDeleted: choice.restoresDeleted });
    return [];
  }

  function leave([tourId, ...otherTourIds]: string[]): void {
    if (!navigation.isFocused()) return;
    if (tourId && otherTourIds.length === 0) {
      navigation.dispatch(StackActions.replace('TourDetail', { tourId }));
    } else {
      navigation.goBack();
    }
  }

  async function start(choice: ImportChoice): Promise<void> {
    if (hasImported.current) return;
    const result = await run((options) => write(choice, options));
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
    const tourCount = formatCount(preview.counts.tours, 'tour');
    showSnackbar(`${choice.mode === 'new' ? 'Imported' : 'Merged'} ${tourCount}`);
    leave(result.value);
  }

  return { ...task, start };
}
