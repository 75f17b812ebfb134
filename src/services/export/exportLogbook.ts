import type { Database } from '../../db/database';
import { listTourSizes, type TourSize } from '../../db/exportQueries';
import type { Files, OutgoingFile } from '../../device/files';
import { MAX_FILE_BYTES } from '../../domain/exportFormat';
import { getToday } from '../../domain/today';
import { createCheckpoint, type TaskOptions } from '../progress';
import { createFileName } from './fileName';
import { TOUR_READERS } from './tourRecords';
import { JSON_FILE_TYPE, writeExportFile, type TourSource } from './writeExportFile';

const MAX_ENVELOPE_BYTES = 200;
// The separator, and the digits that a waypoint's seq can gain when its leg is resolved.
const MAX_RECORD_OVERHEAD_BYTES = 12;

interface ExportOptions extends TaskOptions {
  maxFileBytes?: number;
}

/** Returns the tour ids of each file. An empty logbook gives one file without tours. */
function splitIntoParts(tourSizes: readonly TourSize[], maxFileBytes: number): string[][] {
  let part: string[] = [];
  let partBytes = MAX_ENVELOPE_BYTES;
  const parts = [part];
  for (const { tourId, recordCount, byteCount } of tourSizes) {
    const tourBytes = byteCount + recordCount * MAX_RECORD_OVERHEAD_BYTES;
    if (part.length > 0 && partBytes + tourBytes > maxFileBytes) {
      part = [];
      partBytes = MAX_ENVELOPE_BYTES;
      parts.push(part);
    }
    part.push(tourId);
    partBytes += tourBytes;
  }
  return parts;
}

function createPartName(index: number, partCount: number): string {
  const date = getToday();
  const title = partCount === 1 ? date : `${date} part ${index + 1} of ${partCount}`;
  return createFileName(title, 'json');
}

/** One transaction spans all files, so that a sync in between cannot break their references. */
function writeLogbookFiles(
  database: Database,
  files: Files,
  options: ExportOptions,
): Promise<OutgoingFile[]> {
  return database.runTransaction(async (transaction) => {
    const tourSizes = await listTourSizes(transaction);
    const recordCount = tourSizes.reduce((sum, size) => sum + size.recordCount, 0);
    const checkpoint = createCheckpoint(recordCount, options);
    const parts = splitIntoParts(tourSizes, options.maxFileBytes ?? MAX_FILE_BYTES);
    const partFiles: OutgoingFile[] = [];
    for (const [index, tourIds] of parts.entries()) {
      const file = files.createFile(createPartName(index, parts.length), JSON_FILE_TYPE);
      const tourSources = tourIds.map(
        (tourId): TourSource =>
          (collection) =>
            TOUR_READERS[collection](transaction, tourId),
      );
      await writeExportFile(file, tourSources, checkpoint);
      partFiles.push(file);
    }
    return partFiles;
  });
}

/** Writes all live records, and opens the share sheet for each file. Returns the file count. */
export async function exportLogbook(
  database: Database,
  files: Files,
  options: ExportOptions = {},
): Promise<number> {
  // The receiving app may read a file after the sheet has closed, so it stays until the next export.
  files.deleteOutgoingFiles();
  const partFiles = await writeLogbookFiles(database, files, options).catch((error: unknown) => {
    files.deleteOutgoingFiles();
    throw error;
  });
  options.onProgress?.(1);
  for (const file of partFiles) await file.share();
  return partFiles.length;
}
