import type { RecordSet } from '../domain/records';
import type { Connection } from './database';

export async function updateSearchIndex(
  _connection: Connection,
  _records: Partial<RecordSet>,
): Promise<void> {}
