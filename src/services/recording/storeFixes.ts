import type { Transaction } from '../../db/database';
import { addFixes, getRecording, listFixesAfter, saveRecording } from '../../db/recording';
import { getLiveRecord } from '../../db/recordReader';
import { refreshTour } from '../../db/tourSummaries';
import type { Fix } from '../../domain/recording/fix';
import {
  createFilterState,
  filterFixes,
  getLatestFix,
  isAccurate,
} from '../../domain/recording/fixFilter';
import { getDeadlineMs } from '../../domain/recording/recording';
import { appendFix } from './appendFix';
import { insertLateFixes } from './insertLateFixes';

/** Turns a batch into waypoints of the active recording, if there is one. */
export async function storeFixes(
  transaction: Transaction,
  batch: readonly Fix[],
  createId: () => string,
): Promise<void> {
  let recording = await getRecording(transaction);
  if (recording?.status !== 'active') return;
  if (!(await getLiveRecord(transaction, 'tours', recording.tourId))) return;

  const { startedAtMs, filter, detail } = recording;
  const deadlineMs = getDeadlineMs(recording);
  const usableFixes = batch.filter(
    (fix) => isAccurate(fix) && fix.timestampMs >= startedAtMs && fix.timestampMs <= deadlineMs,
  );
  const fixes = await addFixes(transaction, usableFixes);

  const storedMs = filter.stored?.timestampMs ?? 0;
  const lateFixes = fixes.filter((fix) => fix.timestampMs < storedMs);
  if (lateFixes.length > 0) await insertLateFixes(transaction, recording, lateFixes, createId);

  // A fix that falls between the last waypoint and the latest fix sends the filter back to there.
  const latest = getLatestFix(filter);
  const laterFixes = fixes.filter((fix) => fix.timestampMs > storedMs);
  const isBehind = latest && laterFixes.some((fix) => fix.timestampMs < latest.timestampMs);
  const { state, accepted } = isBehind
    ? filterFixes(
        createFilterState(filter.stored),
        await listFixesAfter(transaction, storedMs),
        detail,
      )
    : filterFixes(filter, laterFixes, detail);

  let hasExtendedOrphans = false;
  for (const fix of accepted) {
    recording = await appendFix(transaction, recording, fix, createId());
    hasExtendedOrphans ||= recording.cursor?.afterPlaceId !== recording.cursor?.legPlaceId;
  }
  // A deleted place's leg can move in the route as it grows, so its distance is not incremental.
  if (hasExtendedOrphans) await refreshTour(transaction, recording.tourId);
  await saveRecording(transaction, { ...recording, filter: state });
}
