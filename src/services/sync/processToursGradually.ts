import type { Database, Transaction } from '../../db/database';
import { yieldToEventLoop } from '../yieldToEventLoop';

const MAX_TRANSACTION_DURATION_MS = 30;

/**
 * Calls `processTour` for each of `tourIds`, in short transactions between which the UI can run.
 * It publishes their topics once, at the end: reloading a screen takes longer than a transaction.
 */
export async function processToursGradually(
  database: Database,
  tourIds: readonly string[],
  processTour: (transaction: Transaction, tourId: string) => Promise<void>,
): Promise<void> {
  const remainingIds = [...tourIds];
  const topics = new Set<string>();
  const markChanged = (topic: string): void => void topics.add(topic);

  async function processNextTours(transaction: Transaction): Promise<void> {
    const deadline = performance.now() + MAX_TRANSACTION_DURATION_MS;
    for (let tourId = remainingIds.pop(); tourId; tourId = remainingIds.pop()) {
      await processTour({ ...transaction, markChanged }, tourId);
      if (performance.now() > deadline) break;
    }
  }

  try {
    while (remainingIds.length > 0) {
      await database.runTransaction(processNextTours);
      if (remainingIds.length > 0) await yieldToEventLoop();
    }
  } finally {
    if (topics.size > 0) {
      await database.runTransaction(async (transaction) => {
        for (const topic of topics) transaction.markChanged(topic);
      });
    }
  }
}
