import { Mutex } from 'async-mutex';

import type { Database } from '../../db/database';

const mutexes = new WeakMap<Database, Mutex>();

/** Keeps sync cycles and changes of account apart, each of which spans several transactions. */
export function runWithSyncLock<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexes.get(database) ?? new Mutex();
  mutexes.set(database, mutex);
  return mutex.runExclusive(work);
}
