import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

import type { RecordSet } from '../../src/domain/records';
import { apiClient } from '../../src/services/api/client';
import { httpSyncApi } from '../../src/services/sync/httpSyncApi';
import { TEST_CODE, TEST_EMAIL } from '../fakes/syncServer';
import { startServerModule } from '../serverProcess';

export const SERVER_START_TIMEOUT_MS = 120_000;

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const MAINTENANCE_SCRIPT = `
import os
from wendlog.database import create_database_engine
from wendlog.maintenance import run_maintenance
run_maintenance(create_database_engine(os.environ["DATABASE_URL"]))`;

function getDatabaseUrl(name: string): string {
  return new URL(`/${name}`, process.env.DATABASE_URL || 'postgresql:///wendlog').href;
}

function runSql(databaseName: string, sql: string): void {
  execFileSync('psql', ['--command', sql, getDatabaseUrl(databaseName)], { stdio: 'pipe' });
}

/** Defines functions that shadow PostgreSQL's clock, given `public` first in the search path. */
function buildClockSql(dayOffset: number): string {
  const defineFunction = (name: string): string =>
    `CREATE OR REPLACE FUNCTION public.${name}() RETURNS timestamptz LANGUAGE sql
     RETURN pg_catalog.${name}() + interval '${dayOffset} days'`;
  return ['now', 'clock_timestamp'].map(defineFunction).join(';');
}

async function createSession(email = TEST_EMAIL) {
  await httpSyncApi.requestCode(email);
  return httpSyncApi.verifyCode(email, TEST_CODE);
}

/** Returns the first page, which holds every record of a test's account. */
async function getRecords(): Promise<RecordSet> {
  const { token } = await createSession();
  const { tours, places, waypoints, diary } = await httpSyncApi.pull(token, null);
  return { tours, places, waypoints, diary };
}

/** Starts Flask on a new PostgreSQL database, with the fake server's controls of time and backups. */
export async function startRealServer() {
  const databaseName = `wendlog_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const env = { DATABASE_URL: databaseUrl, PGOPTIONS: '-c search_path=public,pg_catalog' };
  const serverProcess = await startServerModule(['dev'], { ...env, API_PORT: '0' });
  apiClient.defaults.baseURL = /http:\S+/.exec(serverProcess.firstLine)?.[0];
  let dayOffset = 0;

  function setClock(newDayOffset: number): void {
    dayOffset = newDayOffset;
    runSql(databaseName, buildClockSql(dayOffset));
  }

  return {
    api: httpSyncApi,
    createSession,
    getRecords,
    advanceDays: (dayCount: number) => setClock(dayOffset + dayCount),
    purge() {
      const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env } };
      execFileSync('.venv/bin/python', ['-c', MAINTENANCE_SCRIPT], options);
    },
    /** Returns the function that restores the backup. */
    createBackup() {
      const input = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
      return () => {
        execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', databaseUrl], {
          input,
        });
        setClock(dayOffset);
      };
    },
    /** Removes every account, and returns the clock to the present. */
    reset() {
      runSql(databaseName, 'TRUNCATE users CASCADE');
      setClock(0);
    },
    async stop() {
      await serverProcess.stop();
      runSql('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
