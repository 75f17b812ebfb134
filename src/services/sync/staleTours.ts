import type { Database } from '../../db/database';
import { listStaleTourIds, refreshTour } from '../../db/tourSummaries';
import { processToursGradually } from './processToursGradually';

export async function refreshStaleToursGradually(database: Database): Promise<void> {
  await processToursGradually(database, await listStaleTourIds(database), refreshTour);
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
