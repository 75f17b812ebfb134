import { createScheduler } from './scheduler';
import { SyncApiError } from './syncApi';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Returns a scheduler, and the times in seconds at which its cycles start. */
function createTimedScheduler(runCycle = async () => {}) {
  const startTimes = [];
  const scheduler = createScheduler((signal) => {
    startTimes.push(Date.now() / 1000);
    return runCycle(signal);
  });
  return { scheduler, startTimes };
}

function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

const failCycle = () => Promise.reject(new SyncApiError(503));

test('runs on gaining focus and then every 5 s', async () => {
  const { scheduler, startTimes } = createTimedScheduler();
  scheduler.setForeground(true);
  await advanceSeconds(11);
  expect(startTimes).toEqual([0, 5, 10]);
});

test('does not poll in the background', async () => {
  const { scheduler, startTimes } = createTimedScheduler();
  scheduler.setForeground(true);
  await advanceSeconds(1);
  scheduler.setForeground(false);
  await advanceSeconds(60);
  expect(startTimes).toEqual([0]);
});

test('runs 1 s after the first of several writes', async () => {
  const { scheduler, startTimes } = createTimedScheduler();
  scheduler.notifyWrite();
  await advanceSeconds(0.9);
  scheduler.notifyWrite();
  await advanceSeconds(10);
  expect(startTimes).toEqual([1]);
});

test('sends a recent write at once on losing focus', async () => {
  const { scheduler, startTimes } = createTimedScheduler();
  scheduler.setForeground(true);
  await advanceSeconds(2);
  scheduler.notifyWrite();
  scheduler.setForeground(false);
  await advanceSeconds(10);
  expect(startTimes).toEqual([0, 2]);
});

test('runs one cycle after the current one, however many are requested', async () => {
  const { scheduler, startTimes } = createTimedScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 3000)),
  );
  for (let index = 0; index < 3; index++) {
    void scheduler.runNow();
    await advanceSeconds(0.5);
  }
  await advanceSeconds(20);
  expect(startTimes).toEqual([0, 3]);
});

test('backs off from 5 s, doubling, up to 5 min', async () => {
  const { scheduler, startTimes } = createTimedScheduler(failCycle);
  scheduler.setForeground(true);
  await advanceSeconds(1000);
  expect(startTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('waits for a longer Retry-After', async () => {
  const error = new SyncApiError(429, { retryAfterMs: 40_000 });
  const { scheduler, startTimes } = createTimedScheduler(() => Promise.reject(error));
  scheduler.setForeground(true);
  await advanceSeconds(41);
  expect(startTimes).toEqual([0, 40]);
});

test('does not shorten the back-off for a write', async () => {
  const { scheduler, startTimes } = createTimedScheduler(failCycle);
  await scheduler.runNow();
  scheduler.notifyWrite();
  await advanceSeconds(6);
  expect(startTimes).toEqual([0, 5]);
});

test('starts the back-off afresh after a success', async () => {
  const runCycle = jest.fn(failCycle);
  runCycle.mockImplementationOnce(failCycle).mockResolvedValueOnce(undefined);
  const { scheduler, startTimes } = createTimedScheduler(runCycle);
  scheduler.setForeground(true);
  await advanceSeconds(16);
  expect(startTimes).toEqual([0, 5, 10, 15]);
});

test('stop aborts the current cycle and runs no further one', async () => {
  const { scheduler, startTimes } = createTimedScheduler(
    (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  scheduler.setForeground(true);
  await advanceSeconds(1);
  scheduler.stop();
  await scheduler.runNow();
  await advanceSeconds(60);
  expect(startTimes).toEqual([0]);
});
