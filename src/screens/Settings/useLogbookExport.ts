import { useDatabase } from '../../hooks/useDatabase';
import { useDevice } from '../../hooks/useDevice';
import { useExportTask, type ExportTask } from '../../hooks/useExportTask';
import { exportLogbook } from '../../services/export/exportLogbook';
import { showSnackbar } from '../../stores/snackbarStore';

export function useLogbookExport(): ExportTask {
  const database = useDatabase();
  const { files } = useDevice();
  return useExportTask(async (options) => {
    const fileCount = await exportLogbook(database, files, options);
    if (fileCount > 1) showSnackbar(`Your logbook needed ${fileCount} files. Keep all of them.`);
  });
}
