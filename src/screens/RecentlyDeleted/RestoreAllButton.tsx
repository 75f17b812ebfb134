import { Button } from '../../components/Button';
import type { DeletedItem } from '../../db/deletedRecords';
import type { RecordPatches } from '../../domain/changes';
import { formatCount, formatNumber } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { useWriteAction } from '../../hooks/useWriteAction';
import { applyPatches } from '../../services/edits';
import { showUndoSnackbar } from '../../stores/snackbarStore';

function buildRestorePatches(items: readonly DeletedItem[]): RecordPatches {
  const patches: RecordPatches = {};
  for (const { collection, record } of items) {
    (patches[collection] ??= []).push({ id: record.id, deleted: false });
  }
  return patches;
}

export function RestoreAllButton({ items }: { items: readonly DeletedItem[] }) {
  const database = useDatabase();
  const restoration = useWriteAction(
    async () => {
      const undoPatches = await applyPatches(database, buildRestorePatches(items));
      const message = `${formatCount(items.length, 'item')} restored`;
      showUndoSnackbar(message, () => applyPatches(database, undoPatches));
    },
    { failureMessage: 'Couldn’t restore them. Nothing was changed.' },
  );

  return (
    <Button
      label={`Restore all ${formatNumber(items.length)}`}
      icon="restore"
      variant="secondary"
      isCompact
      isLoading={restoration.isPending}
      onPress={() => void restoration.run()}
    />
  );
}
