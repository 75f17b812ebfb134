import { createRandom, generateId, pickInteger, pickItem } from '../../bench/logbook/random';
import { listTourSummaries } from '../../src/db/tourSummaries';
import { COLLECTIONS } from '../../src/domain/records';
import { refreshStaleToursGradually } from '../../src/services/sync/staleTours';
import { SyncApiError } from '../../src/services/sync/syncApi';
import { createFakeSyncServer } from '../fakes/syncServer';
import { createDevice, KillError, syncInOrder } from './device';
import { applyRandomEdit, listWords } from './randomEdits';

// sql.js keeps every database in memory, which limits one run to about 400 histories.
const [FIRST_SEED, LAST_SEED] = (process.env.SYNC_SEEDS ?? '1-36').split('-').map(Number);
const STEP_COUNT = 90;
const CLOCK_OFFSETS_MS = [0, -3 * 3_600_000, 2 * 86_400_000];

const mockIds = { create: () => '' };
jest.mock('expo-crypto', () => ({ randomUUID: () => mockIds.create() }));

const originalClocks = { date: Date.now, performance: performance.now };

afterEach(() => {
  Date.now = originalClocks.date;
  performance.now = originalClocks.performance;
});

async function createSimulation(seed) {
  const random = createRandom(seed);
  const clock = { timeMs: Date.parse('2026-01-01T00:00:00Z'), offsetMs: 0 };
  // jest.spyOn would record millions of calls.
  Date.now = () => clock.timeMs + clock.offsetMs;
  performance.now = () => 0;
  mockIds.create = () => generateId(random);
  const server = createFakeSyncServer({ pageSize: 4, maxPushSize: pickItem(random, [6, 2000]) });
  const devices = [];
  for (const offsetMs of CLOCK_OFFSETS_MS)
    devices.push({ ...(await createDevice(server)), offsetMs });
  const ledger = { written: [], discarded: new Set(), deleted: new Set() };
  return { random, clock, server, devices, ledger, hasPurged: false };
}

async function runOnDevice({ clock }, device, action) {
  const previousOffsetMs = clock.offsetMs;
  clock.offsetMs = device.offsetMs;
  await action();
  clock.offsetMs = previousOffsetMs;
}

function injectFault(simulation, device) {
  const { random, server, devices, ledger } = simulation;
  const method = pickItem(random, ['pull', 'push', 'push']);
  const otherDevice = pickItem(
    random,
    devices.filter((candidate) => candidate !== device),
  );
  let remainingStatementCount = pickInteger(random, 1, 120);
  const editRepeatedly = async () => {
    for (let index = 0; index < 4; index++) await applyRandomEdit(device, random, ledger);
  };
  const editAndSyncElsewhere = () =>
    runOnDevice(simulation, otherDevice, async () => {
      await applyRandomEdit(otherDevice, random, ledger);
      await otherDevice.sync();
    });

  if (pickItem(random, [true, false, false])) server.passNext(method);
  pickItem(random, [
    () => server.refuseNext(method, pickItem(random, [null, 503])),
    () => server.dropNextResponse(method),
    () => server.delayNextResponse(method, editRepeatedly),
    () => server.interceptNext('push', (respond) => editAndSyncElsewhere().then(respond)),
    () => device.killWhen(() => --remainingStatementCount === 0),
  ])();
}

async function syncWithFault(simulation, device) {
  await applyRandomEdit(device, simulation.random, simulation.ledger);
  injectFault(simulation, device);
  await device.sync().catch((error) => {
    if (!(error instanceof SyncApiError || error instanceof KillError)) throw error;
  });
  simulation.server.clearInterceptors();
  device.restart();
  await refreshStaleToursGradually(device.database);
}

async function purgeAfterLongPause(simulation) {
  const { server, clock, devices, ledger } = simulation;
  server.advanceDays(100);
  clock.timeMs += 100 * 86_400_000;
  const expiredRecords = server.purge();
  for (const device of devices) {
    const { tours, places } = await device.read();
    expiredRecords.push(...[...tours, ...places].filter((record) => record.deleted));
  }
  listWords(expiredRecords).forEach((word) => ledger.discarded.add(word));
  simulation.hasPurged = true;
}

async function runStep(simulation) {
  const { random, clock, devices, ledger } = simulation;
  const device = pickItem(random, devices);
  const percentile = pickInteger(random, 1, 100);
  clock.timeMs += pickItem(random, [0, 1, 60_000]);
  await runOnDevice(simulation, device, () => {
    if (percentile <= 60) return applyRandomEdit(device, random, ledger);
    if (percentile <= 77) return device.sync();
    if (percentile <= 97) return syncWithFault(simulation, device);
    return percentile <= 99 ? device.signIn() : purgeAfterLongPause(simulation);
  });
}

/** A word may be in a deleted diary entry only if the user who deleted that entry saw it. */
function findLostWords({ ledger, hasPurged }, records) {
  const storedWords = new Set(listWords(records));
  const liveEntries = records.diary.filter((entry) => !entry.deleted);
  const keptWords = new Set(listWords([records.tours, records.places, liveEntries]));
  return ledger.written.filter((word) => {
    if (ledger.discarded.has(word)) return false;
    return ledger.deleted.has(word) ? !hasPurged && !storedWords.has(word) : !keptWords.has(word);
  });
}

async function readState(device) {
  const summaries = await listTourSummaries(device.database);
  return {
    records: await device.read(),
    summaries: sortById(summaries),
    ...(await device.countOutbox()),
  };
}

function sortById(records) {
  return records.sort((left, right) => (left.id < right.id ? -1 : 1));
}

const seeds = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

test.each(seeds)('history %i converges and loses no text', async (seed) => {
  const simulation = await createSimulation(seed);
  const { server, devices } = simulation;

  for (let index = 0; index < STEP_COUNT; index++) await runStep(simulation);
  await syncInOrder(...devices, ...devices, ...devices);

  const records = server.getRecords();
  COLLECTIONS.forEach((collection) => sortById(records[collection]));
  const { summaries } = await readState(devices[0]);
  for (const device of devices) {
    expect(await readState(device)).toEqual({
      records,
      summaries,
      pendingCount: 0,
      failedCount: 0,
    });
  }
  expect(findLostWords(simulation, records)).toEqual([]);
});
