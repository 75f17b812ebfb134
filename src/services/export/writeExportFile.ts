import type { FileType, OutgoingFile } from '../../device/files';
import { splitIntoBatches } from '../../domain/batches';
import { getFieldNames } from '../../domain/exportFormat';
import { COLLECTIONS, FORMAT_VERSION } from '../../domain/records';
import type { Collection, LogRecord } from '../../domain/records';
import type { Checkpoint } from '../progress';

export const JSON_FILE_TYPE: FileType = { mimeType: 'application/json', uti: 'public.json' };

const BATCH_SIZE = 500;

/** Reads one tour's records of a collection. */
export type TourSource = (collection: Collection) => Promise<LogRecord[]>;

/** Writes an ExportFile with one record a line, holding one collection of one tour at a time. */
export async function writeExportFile(
  file: OutgoingFile,
  tourSources: readonly TourSource[],
  checkpoint: Checkpoint,
): Promise<void> {
  file.append(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${new Date().toISOString()}"`);
  for (const collection of COLLECTIONS) {
    const fieldNames = getFieldNames(collection);
    let separator = '\n';
    file.append(`,\n"${collection}":[`);
    for (const readRecords of tourSources) {
      for (const batch of splitIntoBatches(await readRecords(collection), BATCH_SIZE)) {
        const lines = batch.map((record) => JSON.stringify(record, fieldNames));
        file.append(separator + lines.join(',\n'));
        separator = ',\n';
        await checkpoint(batch.length);
      }
    }
    file.append('\n]');
  }
  file.append('}\n');
}
