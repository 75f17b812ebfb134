import { StackActions, useNavigation } from '@react-navigation/native';

import type { Tour } from '../domain/records';
import { deleteRecord, restoreRecord } from '../services/edits';
import { requestConfirmation } from '../stores/confirmationStore';
import { showUndoSnackbar } from '../stores/snackbarStore';
import { useDatabase } from './useDatabase';
import { useWriteAction } from './useWriteAction';

/** Returns an action that asks, deletes the tour, returns to the list and offers to undo. */
export function useDeleteTour(
  onDeleted?: () => void,
): (tour: Pick<Tour, 'id' | 'name'>) => Promise<void> {
  const database = useDatabase();
  const navigation = useNavigation();
  const { run } = useWriteAction((id: string) => deleteRecord(database, 'tours', id), {
    failureMessage: 'Couldn’t delete this tour. Please try again.',
    runsOnce: true,
  });

  return async ({ id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this tour?',
      message: `“${name}” goes with its places, path and diary. You can bring it back for 90 days, from Recently deleted in Settings.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await run(id))) return;
    onDeleted?.();
    navigation.dispatch(StackActions.popTo('Tours'));
    showUndoSnackbar('Tour deleted', () => restoreRecord(database, 'tours', id));
  };
}
