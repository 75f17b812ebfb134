import type { Database, Transaction } from '../../db/database';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { listStaleTourIds, refreshTour } from '../../db/tourSummaries';
import { yieldToEventLoop } from '../yieldToEventLoop';

const MAX_TRANSACTION_DURATION_MS = 30;

/** Removes from `tourIds` as many tours as fit into one transaction, and derives them. */
async function refreshNextTours(transaction: Transaction, tourIds: string[]): Promise<void> {
  const deadline = performance.now() + MAX_TRANSACTION_DURATION_MS;
  for (let tourId = tourIds.pop(); tourId; tourId = tourIds.pop()) {
    await refreshTour(transaction, tourId);
    if (performance.now() > deadline) break;
  }
}

/**
 * Derives each stale tour once, in short transactions between which the UI can run. It publishes
 * the change once, at the end: reloading a screen takes longer than one of these transactions.
 */
export async function refreshStaleToursGradually(database: Database): Promise<void> {
  const tourIds = await listStaleTourIds(database);
  if (tourIds.length === 0) return;
  try {
    while (tourIds.length > 0) {
      await database.runTransaction((transaction) =>
        refreshNextTours({ ...transaction, markChanged: () => undefined }, tourIds),
      );
      if (tourIds.length > 0) await yieldToEventLoop();
    }
  } finally {
    await database.runTransaction(async (transaction) => transaction.markChanged(LOGBOOK_TOPIC));
  }
}

const MIN_REFRESH_INTERVAL_MS = 5000;
const INTERVAL_PER_REFRESH_DURATION = 10;

/** Returns a function that refreshes stale tours if that is due, using a tenth of the time at most. */
export function createThrottledRefresh(database: Database): () => Promise<void> {
  let dueTime = performance.now() + MIN_REFRESH_INTERVAL_MS;
  return async () => {
    const startTime = performance.now();
    if (startTime < dueTime) return;
    await refreshStaleToursGradually(database);
    const durationMs = performance.now() - startTime;
    const intervalMs = durationMs * INTERVAL_PER_REFRESH_DURATION;
    dueTime = performance.now() + Math.max(intervalMs, MIN_REFRESH_INTERVAL_MS);
  };
}
