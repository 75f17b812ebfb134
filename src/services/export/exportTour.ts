import type { Files } from '../../device/files';
import { countRecords, sumCounts } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { createCheckpoint, type TaskOptions } from '../progress';
import { createFileName } from './fileName';
import { JSON_FILE_TYPE, writeExportFile } from './writeExportFile';

export function getTourFileName({ tours: [tour] }: RecordSet): string {
  return createFileName(tour?.name ?? '', 'json');
}

/** Writes the records of one tour to a file named after it, and opens the share sheet. */
export async function exportTour(
  files: Files,
  records: RecordSet,
  options: TaskOptions = {},
): Promise<void> {
  files.deleteOutgoingFiles();
  const file = files.createFile(getTourFileName(records), JSON_FILE_TYPE);
  const checkpoint = createCheckpoint(sumCounts(countRecords(records)), options);
  await writeExportFile(file, [async (collection) => records[collection]], checkpoint);
  await file.share();
}
