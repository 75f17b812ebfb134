import { openDatabase, type Database, type SqliteDriver } from '../../src/db/database';
import { countOutboxRecords } from '../../src/db/outboxFailures';
import { selectJson } from '../../src/db/recordReader';
import type { RecordPatches } from '../../src/domain/changes';
import { COLLECTIONS, type RecordSet } from '../../src/domain/records';
import type { ApiSchemas } from '../../src/services/api/types';
import { applyPatches } from '../../src/services/edits';
import { attachAccount, type LocalDataChoice } from '../../src/services/sync/account';
import { runSyncCycle } from '../../src/services/sync/cycle';
import type { SyncApi } from '../../src/services/sync/syncApi';
import type { SyncContext } from '../../src/services/sync/syncContext';
import { createSqlJsDriver, seedRecords } from '../database';
import { createFakeSyncServer, TEST_EMAIL } from '../fakes/syncServer';

type Session = ApiSchemas['VerifyResponse'];

export class KillError extends Error {}

/** Returns every stored record, tombstones included, ordered by id. */
export async function readAllRecords(database: Database): Promise<RecordSet> {
  const entries = [];
  for (const name of COLLECTIONS) {
    entries.push([name, await selectJson(database, `SELECT data FROM ${name} ORDER BY id`)]);
  }
  return Object.fromEntries(entries);
}

/** The fake server, or the real one. */
interface TestServer {
  api: SyncApi;
  createSession(email: string): Session | Promise<Session>;
}

/** A signed-in phone: real SQLite and the real sync engine, against `server`. */
export async function createDevice(server: TestServer, records: Partial<RecordSet> = {}) {
  let shouldKill: ((sql: string) => boolean) | null = null;
  let isKilled = false;
  let token = '';

  // SQLite rolls back the open transaction of a killed process, so ROLLBACK alone still works.
  function assertAlive(sql: string): void {
    isKilled ||= shouldKill?.(sql) ?? false;
    if (isKilled && sql !== 'ROLLBACK') throw new KillError(`Killed before: ${sql}`);
  }

  const sqlite = await createSqlJsDriver();
  const driver: SqliteDriver = {
    execAsync: async (sql) => (assertAlive(sql), sqlite.execAsync(sql)),
    runAsync: async (sql, parameters) => (assertAlive(sql), sqlite.runAsync(sql, parameters)),
    getAllAsync: async (sql, parameters) => (assertAlive(sql), sqlite.getAllAsync(sql, parameters)),
  };
  const database = await openDatabase(driver);

  const device = {
    database,
    async signIn(email = TEST_EMAIL, choice: LocalDataChoice = 'add') {
      const session = await server.createSession(email);
      await attachAccount(database, { userId: session.userId, email }, choice);
      token = session.token;
    },
    sync: (options: Partial<SyncContext> = {}) =>
      runSyncCycle({ database, api: server.api, token, ...options }),
    add: (newRecords: Partial<RecordSet>) => seedRecords(database, newRecords),
    edit: (patches: RecordPatches) => applyPatches(database, patches),
    read: () => readAllRecords(database),
    countOutbox: () => countOutboxRecords(database),
    /** Fails the first statement for which `predicate` is true, and all others until `restart`. */
    killWhen: (predicate: (sql: string) => boolean) => void (shouldKill = predicate),
    restart() {
      shouldKill = null;
      isKilled = false;
    },
  };
  await device.add(records);
  await device.signIn();
  return device;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

export async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Two devices of one account that both hold `records`, with nothing left to sync. */
export async function createSyncedPair(
  records: Partial<RecordSet>,
  serverOptions?: Parameters<typeof createFakeSyncServer>[0],
) {
  const server = createFakeSyncServer(serverOptions);
  const first = await createDevice(server, records);
  const second = await createDevice(server);
  await syncInOrder(first, second);
  server.requests.length = 0;
  return { server, first, second };
}

/** Sets the time that later writes are stamped with, until mocks are restored. */
export function setClock(instant: string): void {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}
