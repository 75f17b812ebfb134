import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';

/** Holds a route of 50,000 waypoints, which one edit reads several times. It fills on demand. */
const CACHE_SIZE_KIB = 24 * 1024;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Connection {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Connection {
  /** Names something that this transaction changed; subscribers learn of it after the commit. */
  markChanged(topic: string): void;
  hasChanged(topic: string): boolean;
}

export type ChangeListener = (topics: ReadonlySet<string>) => void;

export interface Database extends Connection {
  /** `work` must use only the transaction it is given: a call on the database would deadlock. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: ChangeListener): () => void;
}

async function runAtomically<Result>(
  driver: SqliteDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second ROLLBACK would hide the cause.
    await driver.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(driver: SqliteDriver): Promise<void> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than supported (${MIGRATIONS.length})`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runAtomically(driver, () =>
      driver.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * Migrates the database and serialises all access to it. expo-sqlite has one connection, on which a
 * concurrent statement would otherwise become part of an open transaction.
 */
export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  await driver.execAsync('PRAGMA journal_mode = WAL');
  await driver.execAsync(`PRAGMA cache_size = ${-CACHE_SIZE_KIB}`);
  await applyMigrations(driver);

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const connection: Connection = {
    run: async (sql, parameters = []) => void (await driver.runAsync(sql, parameters)),
    getAll: (sql, parameters = []) => driver.getAllAsync(sql, parameters),
  };

  return {
    run: (sql, parameters) => mutex.runExclusive(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => mutex.runExclusive(() => connection.getAll(sql, parameters)),
    async runTransaction(work) {
      const topics = new Set<string>();
      const transaction: Transaction = {
        ...connection,
        markChanged: (topic) => void topics.add(topic),
        hasChanged: (topic) => topics.has(topic),
      };
      const result = await mutex.runExclusive(() => runAtomically(driver, () => work(transaction)));
      if (topics.size > 0) listeners.forEach((listener) => listener(topics));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
