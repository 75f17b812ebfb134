import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { TextField } from '../../components/TextField';
import { hasEverSynced } from '../../db/syncState';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { RETENTION_DAYS } from '../../domain/retention';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useWriteAction } from '../../hooks/useWriteAction';
import { deleteAllData } from '../../services/cleanup';
import { applyPatches } from '../../services/edits';
import { clearFilter } from '../../stores/filterStore';
import { showSnackbar, showUndoSnackbar } from '../../stores/snackbarStore';
import { useLogbookExport } from './useLogbookExport';

const CONFIRMATION_WORD = 'DELETE';

const LOCAL_MESSAGE =
  'Every tour, place and diary entry is erased from this phone, including those in Recently deleted. This can’t be undone.';
const SYNCED_MESSAGE = `Every tour, place and diary entry is deleted here and on your account’s other devices. They stay in Recently deleted for ${RETENTION_DAYS} days, and the server keeps them as long, unless you delete your account.`;

interface DeleteAllDialogProps {
  canExport: boolean;
  onClose: () => void;
}

export function DeleteAllDialog({ canExport, onClose }: DeleteAllDialogProps) {
  const database = useDatabase();
  const exportTask = useLogbookExport();
  const [typedWord, setTypedWord] = useState('');
  const syncedQuery = useDatabaseQuery([LOGBOOK_TOPIC, 'hasEverSynced'], hasEverSynced, {
    gcTime: 0,
  });

  const deletion = useWriteAction(
    async () => {
      const undoPatches = await deleteAllData(database);
      clearFilter();
      if (!undoPatches) return showSnackbar('All data deleted');
      showUndoSnackbar('All data deleted', () => applyPatches(database, undoPatches));
    },
    { failureMessage: 'Couldn’t delete your data. Nothing was changed.', runsOnce: true },
  );

  return (
    <ConfirmDialog
      isOpen={!syncedQuery.isPending}
      isDestructive
      title="Delete all data?"
      message={syncedQuery.data === false ? LOCAL_MESSAGE : SYNCED_MESSAGE}
      confirmLabel="Delete everything"
      isConfirmDisabled={typedWord.trim() !== CONFIRMATION_WORD || exportTask.isRunning}
      isLoading={deletion.isPending}
      onConfirm={() => void deletion.run().then(onClose)}
      onCancel={onClose}
    >
      {exportTask.isRunning && <Progress label="Exporting…" fraction={exportTask.fraction} />}
      {!exportTask.isRunning && canExport && (
        <Button
          label="Export first"
          icon="export-variant"
          variant="secondary"
          isCompact
          isDisabled={deletion.isPending}
          onPress={exportTask.start}
        />
      )}
      {exportTask.errorMessage && <Notice tone="danger" message={exportTask.errorMessage} />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </ConfirmDialog>
  );
}
