import type { Connection } from '../../db/database';
import { getRecords } from '../../db/recordReader';
import { getNextUpdatedAt } from '../../domain/changes';
import type { Collection, LogRecord, RecordSet } from '../../domain/records';
import type { Checkpoint } from '../progress';
import {
  getParentId,
  groupTours,
  joinTours,
  listBatches,
  type ImportContent,
} from './importContent';

/** Small tours are compared in groups of about this many records. */
export const MERGE_RECORD_COUNT = 5000;

/**
 * `restored`: the user has deleted the record or its parent, so it returns only on request.
 * `deleted`: the file has a tombstone that is newer than the live record.
 */
export type MergeOutcome = 'added' | 'replaced' | 'unchanged' | 'restored' | 'deleted';

export interface MergeStep {
  collection: Collection;
  outcome: MergeOutcome;
  /** The version to store, or null to keep the stored one. */
  record: LogRecord | null;
}

type Decision = Omit<MergeStep, 'collection'>;

function isNewer(incoming: LogRecord, stored: LogRecord): boolean {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
}

/** Keeps the stored fields, which may hold edits that no file has. The stamp starts the 90 days. */
function setDeleted(stored: LogRecord, deleted: boolean): LogRecord {
  return { ...stored, deleted, updatedAt: getNextUpdatedAt(Date.now(), stored.updatedAt) };
}

/** Returns null for a tombstone that has no effect. */
function decideMerge(incoming: LogRecord, stored: LogRecord | undefined): Decision | null {
  if (incoming.deleted) {
    const isApplied = stored && !stored.deleted && isNewer(incoming, stored);
    return isApplied ? { outcome: 'deleted', record: setDeleted(stored, true) } : null;
  }
  if (!stored) return { outcome: 'added', record: incoming };
  if (isNewer(incoming, stored)) {
    return { outcome: stored.deleted ? 'added' : 'replaced', record: incoming };
  }
  if (stored.deleted) return { outcome: 'restored', record: setDeleted(stored, false) };
  return { outcome: 'unchanged', record: null };
}

export function* listMergeSets({ tours, tombstones }: ImportContent): Generator<RecordSet> {
  for (const group of groupTours(tours, MERGE_RECORD_COUNT)) yield joinTours(group);
  yield tombstones;
}

/** Compares one of `listMergeSets` with the stored records. It writes nothing. */
export async function planMerge(
  connection: Connection,
  records: RecordSet,
  checkpoint: Checkpoint,
): Promise<MergeStep[]> {
  const steps: MergeStep[] = [];
  const restoredIds = new Set<string | null>();
  for (const { collection, batch } of listBatches(records)) {
    const ids = batch.map((record) => record.id);
    const storedRecords = await getRecords(connection, collection, ids);
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    for (const incoming of batch) {
      const decision = decideMerge(incoming, storedById.get(incoming.id));
      if (!decision) continue;
      const outcome = restoredIds.has(getParentId(incoming)) ? 'restored' : decision.outcome;
      if (outcome === 'restored') restoredIds.add(incoming.id);
      steps.push({ collection, outcome, record: decision.record });
    }
    await checkpoint(0);
  }
  return steps;
}
