import { MAX_FILE_BYTES } from '../../domain/exportFormat';
import type { ExportFile } from '../../domain/records';
import { getPhaseOptions } from '../progress';
import { parseGpxFile, type GpxFile, type ParseOptions } from './gpx/parseGpxFile';
import { isXml } from './gpx/xmlEncoding';
import { ImportError } from './ImportError';
import { parseExportFile } from './parseExportFile';
import { readJson } from './readJson';

const BYTES_PER_MB = 1_000_000;
/** The share of the progress that precedes validation. */
const READ_SHARE = 0.25;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  const sizeMb = Math.ceil(sizeBytes / BYTES_PER_MB);
  throw new ImportError(
    `This file is too large: ${sizeMb} MB. Wendlog imports files of up to ${MAX_FILE_BYTES / BYTES_PER_MB} MB.`,
  );
}

export function isGpxFile(file: ExportFile): file is GpxFile {
  return 'gapDistanceMByTourId' in file;
}

/** Returns the file's records in the stored form, or rejects with an ImportError. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ExportFile | GpxFile> {
  checkFileSize(bytes.length);
  if (isXml(bytes)) return parseGpxFile(bytes, options);
  const json = await readJson(bytes, getPhaseOptions(options, 0, READ_SHARE));
  return parseExportFile(json, getPhaseOptions(options, READ_SHARE, 1));
}
