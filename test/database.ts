import initSqlJs from 'sql.js';

import { openDatabase, type Database, type SqliteDriver, type SqlValue } from '../src/db/database';
import { storeLocalRecords, writeRecords } from '../src/db/recordWriter';
import type { RecordSet } from '../src/domain/records';

let pendingSqlJs: ReturnType<typeof initSqlJs> | undefined;

/** Returns real SQLite, in memory, behind expo-sqlite's interface. */
export async function createSqlJsDriver(): Promise<SqliteDriver & { closeAsync(): Promise<void> }> {
  pendingSqlJs ??= initSqlJs();
  const sqlite = new (await pendingSqlJs).Database();
  // expo-sqlite is compiled with this setting.
  sqlite.exec('PRAGMA temp_store = MEMORY');
  return {
    closeAsync: async () => sqlite.close(),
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
