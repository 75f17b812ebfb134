import type { Connection } from '../../db/database';
import { listTourSummaries } from '../../db/tourSummaries';
import { countRecords, sumCounts, type RecordCounts } from '../../domain/exportFormat';
import type { ExportFile, Instant, Tour } from '../../domain/records';
import { createCheckpoint, type Checkpoint, type TaskOptions } from '../progress';
import {
  countTourRecords,
  createRecordSet,
  groupByTour,
  type ImportContent,
} from './importContent';
import { listMergeSets, planMerge, type MergeOutcome } from './merge';

/** Phones' clocks differ by less than this, unless one is set wrongly. */
const CLOCK_TOLERANCE_MS = 60 * 60_000;

export type MergeCounts = Record<MergeOutcome, RecordCounts>;

export interface ImportPreview extends ImportContent {
  exportedAt: Instant;
  counts: RecordCounts;
  mergeCounts: MergeCounts;
  /** The number of tours that are in the logbook already, themselves or as a copy. */
  existingTourCount: number;
  /** True if Merge would replace a record by a version that is dated in the future. */
  hasFutureEdits: boolean;
}

async function previewMerge(
  connection: Connection,
  content: ImportContent,
  checkpoint: Checkpoint,
): Promise<Pick<ImportPreview, 'mergeCounts' | 'hasFutureEdits'>> {
  const createCounts = (): RecordCounts => countRecords(createRecordSet());
  const mergeCounts: MergeCounts = {
    added: createCounts(),
    replaced: createCounts(),
    unchanged: createCounts(),
    restored: createCounts(),
    deleted: createCounts(),
  };
  const futureMs = Date.now() + CLOCK_TOLERANCE_MS;
  let hasFutureEdits = false;
  for (const records of listMergeSets(content)) {
    const steps = await planMerge(connection, records, checkpoint);
    for (const { collection, outcome, record } of steps) {
      mergeCounts[outcome][collection]++;
      if (outcome === 'replaced' && record) {
        hasFutureEdits ||= Date.parse(record.updatedAt) > futureMs;
      }
    }
    await checkpoint(steps.length);
  }
  return { mergeCounts, hasFutureEdits };
}

/** A copy has a new id, but keeps the name and `createdAt` of its original. */
function getCopyKey({ createdAt, name }: Tour): string {
  return `${createdAt} ${name}`;
}

async function countExistingTours(connection: Connection, content: ImportContent): Promise<number> {
  const storedTours = await listTourSummaries(connection);
  const keys = new Set(storedTours.flatMap((tour) => [tour.id, getCopyKey(tour)]));
  return content.tours.filter(
    ({ tours: [tour] }) => keys.has(tour.id) || keys.has(getCopyKey(tour)),
  ).length;
}

export async function previewImport(
  connection: Connection,
  file: ExportFile,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  // Each record is passed twice: to group it, and to compare it.
  const checkpoint = createCheckpoint(2 * sumCounts(countRecords(file)), options);
  const content = await groupByTour(file, checkpoint);
  return {
    ...content,
    exportedAt: file.exportedAt,
    counts: countTourRecords(content.tours),
    existingTourCount: await countExistingTours(connection, content),
    ...(await previewMerge(connection, content, checkpoint)),
  };
}
