import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { openDatabase, type Database, type SqliteDriver, type SqlValue } from '../src/db/database';
import { storeLocalRecords, writeRecords } from '../src/db/recordWriter';
import type { RecordSet } from '../src/domain/records';

let pendingSqlJs: ReturnType<typeof initSqlJs> | undefined;
const openConnections = new Set<SqlJsDatabase>();

async function openConnection(): Promise<SqlJsDatabase> {
  pendingSqlJs ??= initSqlJs();
  const sqlJs = await pendingSqlJs;
  try {
    return new sqlJs.Database();
  } catch (error) {
    // sql.js words every failure to open as "out of memory".
    const { errcode } = error as { errcode?: number };
    throw new Error(`sqlite3_open failed with errcode ${errcode}.`, { cause: error });
  }
}

function closeConnection(sqlite: SqlJsDatabase): void {
  if (openConnections.delete(sqlite)) sqlite.close();
}

/** For a test that opens hundreds: sql.js frees a database's memory only when it is closed. */
export function closeTestDatabases(): void {
  openConnections.forEach(closeConnection);
}

/** Returns real SQLite, in memory, behind expo-sqlite's interface. */
export async function createSqlJsDriver(): Promise<SqliteDriver & { closeAsync(): Promise<void> }> {
  const sqlite = await openConnection();
  openConnections.add(sqlite);
  // expo-sqlite is compiled with this setting.
  sqlite.exec('PRAGMA temp_store = MEMORY');
  return {
    closeAsync: async () => closeConnection(sqlite),
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => void sqlite.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export function seedRecords(database: Database, records: Partial<RecordSet>): Promise<void> {
  return writeRecords(database, (transaction) => storeLocalRecords(transaction, records));
}

export async function createTestDatabase(records: Partial<RecordSet> = {}): Promise<Database> {
  const database = await openDatabase(await createSqlJsDriver());
  await seedRecords(database, records);
  return database;
}
