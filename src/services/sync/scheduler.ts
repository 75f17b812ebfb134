import { SyncApiError } from './syncApi';

const WRITE_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 5000;
const MIN_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 300_000;

export interface Scheduler {
  /** Runs a cycle now, or after the current one, whatever the back-off. Never rejects. */
  runNow: () => Promise<void>;
  notifyWrite: () => void;
  /** Polling happens only in the foreground. */
  setForeground: (isForeground: boolean) => void;
  /** Aborts the current cycle and runs no further one. */
  stop: () => void;
}

function getBackoffMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.max(backoffMs, error instanceof SyncApiError ? error.retryAfterMs : 0);
}

/** Decides when `runCycle` runs, one cycle at a time. It starts in the background, with no cycle. */
export function createScheduler(runCycle: (signal: AbortSignal) => Promise<void>): Scheduler {
  const abortController = new AbortController();
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let isForeground = false;
  let failureCount = 0;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let cycleTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(cycleTimer);
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function scheduleCycle(delayMs: number): void {
    if (!abortController.signal.aborted) cycleTimer = setTimeout(runNow, delayMs);
  }

  async function executeCycle(): Promise<void> {
    isCycleQueued = false;
    clearTimers();
    if (abortController.signal.aborted) return;
    try {
      await runCycle(abortController.signal);
      failureCount = 0;
      if (isForeground) scheduleCycle(POLL_INTERVAL_MS);
    } catch (error) {
      failureCount++;
      clearTimers();
      scheduleCycle(getBackoffMs(failureCount, error));
    }
  }

  function runNow(): Promise<void> {
    if (!isCycleQueued) lastCycle = lastCycle.then(executeCycle);
    isCycleQueued = true;
    return lastCycle;
  }

  return {
    runNow,
    notifyWrite() {
      if (failureCount > 0 || abortController.signal.aborted) return;
      // A later write does not postpone the cycle, or steady writing would never sync.
      writeTimer ??= setTimeout(runNow, WRITE_DELAY_MS);
    },
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      // The system may suspend the app before writeTimer fires.
      if (isForeground || writeTimer !== undefined) void runNow();
      else if (failureCount === 0) clearTimeout(cycleTimer);
    },
    stop() {
      abortController.abort();
      clearTimers();
    },
  };
}
