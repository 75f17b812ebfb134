import { randomUUID } from 'node:crypto';

import { countRecords, sumCounts } from '../../src/domain/exportFormat';
import { COLLECTIONS, type RecordSet } from '../../src/domain/records';
import { findFieldErrors, RECORD_SCHEMAS } from '../../src/domain/schemas';
import { SyncApiError, type SyncApi } from '../../src/services/sync/syncApi';
import { formatCursor, purgeTombstones, readPage, storeRecords, toRecordSet } from './syncAccount';
import type { SyncAccount } from './syncAccount';

export const TEST_EMAIL = 'traveller@example.com';
export const TEST_CODE = '123456';
const MAX_ATTEMPT_COUNT = 5;

type Method = keyof SyncApi;
/** Stands between the client and the server. `respond` makes the server handle the request. */
export type Interceptor = (respond: () => unknown) => unknown;

interface Session {
  email: string;
  lastPush?: { pushId: string; nextSince: string };
}

function validateRecords(records: RecordSet): void {
  const fieldErrors = COLLECTIONS.flatMap((collection) =>
    records[collection].flatMap((record, index) =>
      findFieldErrors(RECORD_SCHEMAS[collection], record).map(({ path, message }) => ({
        path: `${collection}[${index}].${path}`,
        message,
      })),
    ),
  );
  if (fieldErrors.length > 0) throw new SyncApiError(422, { fieldErrors });
}

/** An in-memory server that can delay, drop and refuse requests. */
export function createFakeSyncServer({ pageSize = 2000, maxPushSize = 2000 } = {}) {
  let accounts = new Map<string, SyncAccount>();
  let nowMs = Date.parse('2026-01-01T00:00:00Z');
  const sessions = new Map<string, Session>();
  const remainingAttemptCounts = new Map<string, number>();
  const interceptors: { method: Method; interceptor: Interceptor }[] = [];
  const requests: { method: Method; body?: unknown }[] = [];

  function authenticate(token: string) {
    const session = sessions.get(token);
    const account = session && accounts.get(session.email);
    if (!session || !account) throw new SyncApiError(401);
    return { session, account };
  }

  function createSession(email = TEST_EMAIL) {
    const cursor = formatCursor(nowMs);
    const newAccount = { userId: randomUUID(), email, rows: [], cursor, purgedThrough: null };
    const account = accounts.get(email) ?? newAccount;
    const token = randomUUID();
    accounts.set(email, account);
    sessions.set(token, { email });
    return { token, userId: account.userId };
  }

  async function handleRequest<Result>(method: Method, body: unknown, respond: () => Result) {
    requests.push({ method, body });
    const index = interceptors.findIndex((entry) => entry.method === method);
    if (index < 0) return respond();
    return (await interceptors.splice(index, 1)[0]!.interceptor(respond)) as Result;
  }

  const api: SyncApi = {
    requestCode: (email) =>
      handleRequest('requestCode', email, () => {
        if (!email.includes('@')) throw new SyncApiError(422);
        remainingAttemptCounts.set(email.toLowerCase(), MAX_ATTEMPT_COUNT);
      }),
    verifyCode: (address, code) =>
      handleRequest('verifyCode', code, () => {
        const email = address.toLowerCase();
        const remainingCount = remainingAttemptCounts.get(email) ?? 0;
        remainingAttemptCounts.set(email, code === TEST_CODE ? 0 : remainingCount - 1);
        if (remainingCount <= 0 || code !== TEST_CODE) throw new SyncApiError(400);
        return createSession(email);
      }),
    signOut: (token) =>
      handleRequest('signOut', undefined, () => {
        authenticate(token);
        sessions.delete(token);
      }),
    deleteAccount: (token) =>
      handleRequest('deleteAccount', undefined, () => {
        const { email } = authenticate(token).account;
        accounts.delete(email);
        sessions.forEach((session, key) => session.email === email && sessions.delete(key));
      }),
    pull: (token, since) =>
      handleRequest('pull', since, () => readPage(authenticate(token).account, since, pageSize)),
    push: (token, request) =>
      handleRequest('push', request, () => {
        const { session, account } = authenticate(token);
        if (sumCounts(countRecords(request)) > maxPushSize) throw new SyncApiError(413);
        validateRecords(request);
        if (session.lastPush?.pushId !== request.pushId) {
          if (request.since !== account.cursor) throw new SyncApiError(409);
          storeRecords(account, request, nowMs);
          session.lastPush = { pushId: request.pushId, nextSince: account.cursor };
        }
        return { nextSince: session.lastPush.nextSince };
      }),
  };

  /** Applies to one request; several interceptors of a method apply to successive requests. */
  function interceptNext(method: Method, interceptor: Interceptor): void {
    interceptors.push({ method, interceptor });
  }

  return {
    api,
    requests,
    createSession,
    interceptNext,
    clearInterceptors: () => void interceptors.splice(0),
    passNext: (method: Method) => interceptNext(method, (respond) => respond()),
    /** Fails the request without handling it. A null `status` is a network error. */
    refuseNext: (method: Method, ...error: ConstructorParameters<typeof SyncApiError>) =>
      interceptNext(method, () => Promise.reject(new SyncApiError(...error))),
    dropNextResponse: (method: Method) =>
      interceptNext(method, (respond) => {
        respond();
        throw new SyncApiError(null);
      }),
    /** Handles the request, and holds the response back until `work` is done. */
    delayNextResponse: (method: Method, work: () => Promise<unknown>) =>
      interceptNext(method, async (respond) => {
        const response = respond();
        await work();
        return response;
      }),
    getRecords: (email = TEST_EMAIL) => toRecordSet(accounts.get(email)?.rows ?? []),
    revokeSessions: () => sessions.clear(),
    advanceDays: (dayCount: number) => void (nowMs += dayCount * 86_400_000),
    purge: () => [...accounts.values()].flatMap((account) => purgeTombstones(account, nowMs)),
    /** Returns the function that restores the backup. */
    createBackup() {
      const backup = JSON.stringify([...accounts]);
      return () => void (accounts = new Map(JSON.parse(backup)));
    },
  };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
