import type { Fix } from '../domain/recording/fix';
import type { Recording } from '../domain/recording/recording';
import type { Connection, Transaction } from './database';
import { selectJson } from './recordReader';

export const RECORDING_TOPIC = 'recording';

export type StoredFix = Fix & { waypointId: string };

function sortByTime<T extends Fix>(fixes: T[]): T[] {
  return fixes.sort((left, right) => left.timestampMs - right.timestampMs);
}

export async function getRecording(connection: Connection): Promise<Recording | null> {
  const [recording] = await selectJson<Recording>(connection, 'SELECT data FROM recording');
  return recording ?? null;
}

export async function saveRecording(transaction: Transaction, recording: Recording): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO recording VALUES (1, ?)', [
    JSON.stringify(recording),
  ]);
  transaction.markChanged(RECORDING_TOPIC);
}

export async function clearRecording(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM recording');
  await transaction.run('DELETE FROM recording_fixes');
  transaction.markChanged(RECORDING_TOPIC);
}

/** Remembers `fixes`, and returns in time order those whose timestamp was not known yet. */
export async function addFixes(transaction: Transaction, fixes: readonly Fix[]): Promise<Fix[]> {
  const rows = await transaction.getAll<{ data: string }>(
    `INSERT OR IGNORE INTO recording_fixes (timestamp_ms, data)
     SELECT value ->> 'timestampMs', value FROM json_each(?) RETURNING data`,
    [JSON.stringify(fixes)],
  );
  return sortByTime(rows.map((row): Fix => JSON.parse(row.data)));
}

export async function listFixesAfter(connection: Connection, timestampMs: number): Promise<Fix[]> {
  const query = 'SELECT data FROM recording_fixes WHERE timestamp_ms > ?';
  return sortByTime(await selectJson<Fix>(connection, query, [timestampMs]));
}

export function linkFixToWaypoint(transaction: Transaction, fix: StoredFix): Promise<void> {
  return transaction.run('UPDATE recording_fixes SET waypoint_id = ? WHERE timestamp_ms = ?', [
    fix.waypointId,
    fix.timestampMs,
  ]);
}

/** Returns the fixes that became waypoints, in time order. */
export async function listStoredFixes(connection: Connection): Promise<StoredFix[]> {
  const fixes = await selectJson<StoredFix>(
    connection,
    `SELECT json_insert(data, '$.waypointId', waypoint_id) AS data
     FROM recording_fixes WHERE waypoint_id IS NOT NULL`,
  );
  return sortByTime(fixes);
}
