import { randomUUID } from 'node:crypto';

import type { Database } from '../src/db/database';
import type { ExportFile, RecordSet } from '../src/domain/records';
import { exportLogbook } from '../src/services/export/exportLogbook';
import { previewImport } from '../src/services/import/importPreview';
import { importAsNew, importByMerge } from '../src/services/import/importRecords';
import { parseImportFile } from '../src/services/import/parseImportFile';
import type { TaskOptions } from '../src/services/progress';
import { createFakeFiles } from './fakes/files';
import { buildExportFile } from './transferFixtures';

export function parseBytes(bytes: Uint8Array): Promise<ExportFile> {
  return parseImportFile(bytes, { createId: randomUUID });
}

export function parseText(text: string): Promise<ExportFile> {
  return parseBytes(Buffer.from(text));
}

export async function exportText(database: Database): Promise<string> {
  const files = createFakeFiles();
  await exportLogbook(database, files);
  return files.sharedFiles[0]?.text ?? '';
}

/** Returns the live records, as an export lists them. */
export async function exportRecords(database: Database): Promise<RecordSet> {
  const { tours, places, waypoints, diary } = JSON.parse(await exportText(database));
  return { tours, places, waypoints, diary };
}

export async function mergeRecords(
  database: Database,
  records: Partial<RecordSet>,
  options: TaskOptions & { restoresDeleted?: boolean } = {},
): Promise<void> {
  const preview = await previewImport(database, buildExportFile(records));
  await importByMerge(database, preview, { restoresDeleted: true, ...options });
}

export async function importCopies(database: Database, records: Partial<RecordSet>): Promise<void> {
  const { tours } = await previewImport(database, buildExportFile(records));
  await importAsNew(database, tours, { createId: randomUUID });
}

/** Returns the rows of every table that has any. */
export async function dumpTables(database: Database): Promise<Record<string, unknown[]>> {
  const tables = await database.getAll<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    const rows = await database.getAll(`SELECT * FROM ${name} ORDER BY 1`);
    if (rows.length > 0) rowsByTable[name] = rows;
  }
  return rowsByTable;
}
