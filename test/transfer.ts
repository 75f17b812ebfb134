import { createHash, randomUUID } from 'node:crypto';

import type { Database } from '../src/db/database';
import type { ExportFile, RecordSet } from '../src/domain/records';
import { exportLogbook } from '../src/services/export/exportLogbook';
import { previewImport } from '../src/services/import/importPreview';
import { importAsNew, importByMerge } from '../src/services/import/importRecords';
import { parseImportFile } from '../src/services/import/parseImportFile';
import type { TaskOptions } from '../src/services/progress';
import { buildDiaryEntry, buildLeg, buildPlace, buildTour } from './factories';
import { createFakeFiles } from './fakes/files';

/** One tour with two places, a leg between them, and an entry for the tour and for a place. */
export function buildTourFixture(tourOverrides: Parameters<typeof buildTour>[0] = {}) {
  const tour = buildTour({ notes: 'Bring a pump.', tags: ['summer'], ...tourOverrides });
  const tourId = tour.id;
  const start = buildPlace({ tourId, name: 'Munich', lat: 48.137, lon: 11.575, notes: 'Gate 4' });
  const end = buildPlace({ tourId, order: 1 });
  const waypoints = buildLeg(tourId, start.id, [
    { lat: 47.86, lon: 12.12 },
    { lat: 47.58, lon: 12.17 },
  ]);
  const tourEntry = buildDiaryEntry({ tourId });
  const placeEntry = buildDiaryEntry({
    placeId: end.id,
    date: '2024-08-04',
    text: 'Café, 京都 🌦️',
  });
  const records = {
    tours: [tour],
    places: [start, end],
    waypoints,
    diary: [tourEntry, placeEntry],
  };
  return { tour, start, end, tourEntry, placeEntry, records };
}

export function buildExportFile(records: Partial<RecordSet>): ExportFile {
  const header = { formatVersion: 1, exportedAt: '2024-09-03T12:00:00.000Z' } as const;
  return { ...header, tours: [], places: [], waypoints: [], diary: [], ...records };
}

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

/** The same text for the same length, with six bits of entropy in each character. */
export function buildIncompressibleText(length: number): string {
  return createHash('shake256', { outputLength: length }).digest('base64').slice(0, length);
}
