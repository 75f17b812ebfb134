import type { Database, Transaction } from '../../db/database';
import {
  beginFullPull,
  eraseDeletedTour,
  eraseMarkedRecords,
  hasMarkedRecords,
  keepEditedMarkedRecords,
  keepLiveMarkedRecords,
  listMarkedDeletedTourIds,
  unmarkRecords,
} from '../../db/fullPull';
import { deletePendingPush, getPendingPush } from '../../db/pendingPush';
import { getSyncState, updateSyncState, type SyncState } from '../../db/syncState';
import { countRecords, sumCounts } from '../../domain/exportFormat';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { mergePage } from './mergePage';
import { processToursGradually } from './processToursGradually';
import { createThrottledRefresh, refreshStaleToursGradually } from './staleTours';
import type { PullPage } from './syncApi';
import type { SyncContext } from './syncContext';

// A day less than the 90 for which the server keeps a tombstone, as a margin.
const MIN_TOMBSTONE_LIFETIME_MS = 89 * 86_400_000;

/** True if the server has purged rows since the last page, or was restored from a backup. */
function isFullPullRequired({ cursor, purgedThrough }: SyncState, page: PullPage): boolean {
  if (cursor === null) return false;
  // Cursors have a fixed width, and Date.parse would drop their microseconds.
  return page.purgedThrough !== purgedThrough || page.nextSince < cursor;
}

function hasMissedPurge({ completedCursor }: SyncState, { purgedThrough }: PullPage): boolean {
  return purgedThrough !== null && (completedCursor === null || completedCursor < purgedThrough);
}

/** If true, the purge cannot explain a missing record that is live here: the server has lost it. */
function hasSeenPurgedTombstones({ completedCursor }: SyncState, page: PullPage): boolean {
  if (page.purgedThrough === null) return true;
  if (completedCursor === null) return false;
  return Date.parse(page.purgedThrough) - Date.parse(completedCursor) < MIN_TOMBSTONE_LIFETIME_MS;
}

/** Stores a page with its cursor, and returns the number of conflicting copies. */
async function storePage(
  transaction: Transaction,
  state: SyncState,
  page: PullPage,
): Promise<number> {
  const copyCount = await mergePage(transaction, page, {
    refusedPush: await getPendingPush(transaction),
    hasMissedPurge: hasMissedPurge(state, page),
  });
  if (await hasMarkedRecords(transaction)) await unmarkRecords(transaction, page);
  await updateSyncState(transaction, { cursor: page.nextSince, purgedThrough: page.purgedThrough });
  if (page.hasMore) return copyCount;

  if (await hasMarkedRecords(transaction)) {
    await keepEditedMarkedRecords(transaction);
    if (hasSeenPurgedTombstones(state, page)) await keepLiveMarkedRecords(transaction);
    await eraseMarkedRecords(transaction);
  }
  await deletePendingPush(transaction);
  await updateSyncState(transaction, { completedCursor: page.nextSince });
  return copyCount;
}

/**
 * Erases the deleted tours that the server has purged. After a Delete all these are the whole
 * logbook, for which the transaction of `lastPage` would block every screen.
 */
async function erasePurgedTours(database: Database, lastPage: PullPage): Promise<void> {
  const pulledIds = new Set(lastPage.tours.map((tour) => tour.id));
  const purgedIds = (await listMarkedDeletedTourIds(database)).filter((id) => !pulledIds.has(id));
  await processToursGradually(database, purgedIds, eraseDeletedTour);
}

async function storePages(context: SyncContext, firstPage: PullPage): Promise<void> {
  const { database, api, token, signal } = context;
  const refreshIfDue = createThrottledRefresh(database);
  let recordCount = 0;

  for (let page: PullPage | null = firstPage; page;) {
    const currentPage: PullPage = page;
    const state = await getSyncState(database);
    if (isFullPullRequired(state, page)) {
      await database.runTransaction(beginFullPull);
      page = await api.pull(token, null, signal);
      continue;
    }

    // The next page downloads while this one is stored.
    const nextPage: Promise<PullPage> | null = page.hasMore
      ? api.pull(token, page.nextSince, signal)
      : null;
    // If storing throws, nothing awaits nextPage, whose rejection would then be unhandled.
    nextPage?.catch(() => undefined);
    if (nextPage) await yieldToEventLoop();
    else await erasePurgedTours(database, page);

    const copyCount = await database.runTransaction((transaction) =>
      storePage(transaction, state, currentPage),
    );
    if (copyCount > 0) context.onConflict?.();
    recordCount += sumCounts(countRecords(page));
    if (nextPage) {
      context.onPullProgress?.(recordCount);
      await refreshIfDue();
    }
    page = await nextPage;
  }
}

/** Pulls and merges until the device holds every change. Without changes it writes nothing. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { database, api, token, signal } = context;
  const state = await getSyncState(database);
  const page = await api.pull(token, state.cursor, signal);
  const isUpToDate = page.nextSince === state.cursor && state.cursor === state.completedCursor;
  if (isUpToDate && !isFullPullRequired(state, page)) return;

  try {
    await storePages(context, page);
  } finally {
    await refreshStaleToursGradually(database);
  }
}
