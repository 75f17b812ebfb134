import { object } from 'yup';

import { COLLECTIONS, FORMAT_VERSION } from '../../domain/records';
import type { Collection, ExportFile, RecordSet } from '../../domain/records';
import { findFieldErrors, instantSchema } from '../../domain/schemas';
import { createCheckpoint, type Checkpoint, type TaskOptions } from '../progress';
import { findRecordError } from './findRecordError';
import { createValueError, ImportError } from './ImportError';
import { NORMALIZERS, normalizeInstant, type JsonObject } from './normalizeRecord';

const OPTIONAL_COLLECTIONS: readonly Collection[] = ['waypoints', 'diary'];
const NUMBER_FIELDS = ['order', 'seq', 'lat', 'lon'];
const RECORDS_PER_CHECKPOINT = 50;

const headerSchema = object({ exportedAt: instantSchema });

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function checkFormatVersion(version: unknown): void {
  if (version === FORMAT_VERSION) return;
  if (version === undefined) {
    throw new ImportError('This isn’t a Wendlog export: it has no formatVersion.', 'formatVersion');
  }
  const isNewer = typeof version === 'number' && version > FORMAT_VERSION;
  const rule = isNewer
    ? 'This file comes from a newer version of Wendlog. Update the app to import it.'
    : `In a Wendlog export it is the number ${FORMAT_VERSION}.`;
  throw createValueError('formatVersion', version, rule);
}

function parseExportedAt(value: unknown): string {
  const exportedAt = normalizeInstant(value);
  const [error] = findFieldErrors(headerSchema, { exportedAt });
  if (error) throw createValueError('exportedAt', value, error.message);
  return String(exportedAt);
}

/** Replaces each item by its record, so that a large file is not held in memory twice. */
async function parseCollection(
  collection: Collection,
  value: unknown,
  knownIds: Map<unknown, Collection>,
  checkpoint: Checkpoint,
): Promise<unknown[]> {
  const items = OPTIONAL_COLLECTIONS.includes(collection) ? (value ?? []) : value;
  if (!Array.isArray(items)) throw createValueError(collection, items, 'It must be a list.');

  for (let index = 0; index < items.length; index++) {
    const source: unknown = items[index];
    if (!isJsonObject(source)) {
      throw createValueError(`${collection}[${index}]`, source, 'It must be an object.');
    }
    const record = NORMALIZERS[collection](source);
    const error = findRecordError(collection, record, knownIds);
    if (error) {
      const writtenValue = error.path === error.field ? source[error.field] : error.value;
      const isQuotedNumber =
        NUMBER_FIELDS.includes(error.field) && typeof writtenValue === 'string';
      const rule = isQuotedNumber ? 'It must be a number, not text.' : error.message;
      throw createValueError(`${collection}[${index}].${error.path}`, writtenValue, rule);
    }
    knownIds.set(record.id, collection);
    items[index] = record;
    if ((index + 1) % RECORDS_PER_CHECKPOINT === 0) await checkpoint(RECORDS_PER_CHECKPOINT);
  }
  return items;
}

/** Validates parsed JSON as an ExportFile, and returns it in the stored form. It consumes `json`. */
export async function parseExportFile(json: unknown, options: TaskOptions): Promise<ExportFile> {
  if (!isJsonObject(json)) {
    throw new ImportError('This is JSON, but it isn’t a Wendlog export.');
  }
  checkFormatVersion(json.formatVersion);
  const exportedAt = parseExportedAt(json.exportedAt);

  const lists = COLLECTIONS.map((collection) => json[collection]).filter(Array.isArray);
  const recordCount = lists.reduce((sum, list) => sum + list.length, 0);
  const checkpoint = createCheckpoint(recordCount, options);
  const knownIds = new Map<unknown, Collection>();
  const records: Partial<Record<Collection, unknown[]>> = {};
  // Parents come first, so one pass checks the references too.
  for (const collection of COLLECTIONS) {
    records[collection] = await parseCollection(collection, json[collection], knownIds, checkpoint);
  }
  return { formatVersion: FORMAT_VERSION, exportedAt, ...(records as RecordSet) };
}
