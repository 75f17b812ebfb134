import type { Files } from '../../device/files';
import { countRecords, sumCounts } from '../../domain/exportFormat';
import type { RecordSet } from '../../domain/records';
import { createCheckpoint, type TaskOptions } from '../progress';
import { createFileName } from './fileName';
import { JSON_FILE_TYPE, writeExportFile } from './writeExportFile';
import { GPX_FILE_TYPE, writeGpxFile } from './writeGpxFile';

/** Also the extension of the file's name. */
export type TourFileFormat = 'json' | 'gpx';

export function getTourFileName({ tours: [tour] }: RecordSet, format: TourFileFormat): string {
  return createFileName(tour?.name ?? '', format);
}

/** Writes the records of one tour to a file named after it, and opens the share sheet. */
export async function exportTour(
  files: Files,
  records: RecordSet,
  { format = 'json', ...options }: TaskOptions & { format?: TourFileFormat } = {},
): Promise<void> {
  files.deleteOutgoingFiles();
  const fileType = format === 'gpx' ? GPX_FILE_TYPE : JSON_FILE_TYPE;
  const file = files.createFile(getTourFileName(records, format), fileType);
  const checkpoint = createCheckpoint(sumCounts(countRecords(records)), options);
  if (format === 'gpx') await writeGpxFile(file, records, checkpoint);
  else await writeExportFile(file, [async (collection) => records[collection]], checkpoint);
  await file.share();
}
