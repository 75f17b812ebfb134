import type { RecordSet } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

export interface Push extends RecordSet {
  pushId: string;
  since: string;
}

export async function getPendingPush(connection: Connection): Promise<Push | null> {
  const [push] = await selectJson<Push>(connection, 'SELECT data FROM pending_push');
  return push ?? null;
}

export function storePendingPush(connection: Connection, push: Push): Promise<void> {
  return connection.run('INSERT OR REPLACE INTO pending_push (rowid, data) VALUES (1, ?)', [
    JSON.stringify(push),
  ]);
}

export function deletePendingPush(connection: Connection): Promise<void> {
  return connection.run('DELETE FROM pending_push');
}
