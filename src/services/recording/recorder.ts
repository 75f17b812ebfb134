import type { Database, Transaction } from '../../db/database';
import { clearRecording, getRecording, listStoredFixes, saveRecording } from '../../db/recording';
import { getLiveRecord, getRoute } from '../../db/recordReader';
import { refreshTour } from '../../db/tourSummaries';
import type { LocationDevice } from '../../device/location';
import type { Fix, RecordingDetail } from '../../domain/recording/fix';
import { createFilterState, getFinalFix } from '../../domain/recording/fixFilter';
import { splitRecordedPath } from '../../domain/recording/pathSplit';
import { getDeadlineMs, type Recording } from '../../domain/recording/recording';
import type { Tour } from '../../domain/records';
import { moveWaypointsToLeg } from '../waypoints';
import { appendFix } from './appendFix';
import { storeFixes } from './storeFixes';

/** All of a recording's state is in the database, so these work with or without a UI. */
export interface RecorderContext {
  database: Database;
  location: LocationDevice;
  createId: () => string;
}

async function finishPath(
  transaction: Transaction,
  recording: Recording,
  createId: () => string,
): Promise<void> {
  const finalFix = getFinalFix(recording.filter, recording.detail);
  if (finalFix) await appendFix(transaction, recording, finalFix, createId());

  const recordedIds = new Set((await listStoredFixes(transaction)).map((fix) => fix.waypointId));
  const legs = await getRoute(transaction, recording.tourId);
  for (const [index, { place, waypoints }] of splitRecordedPath(legs, recordedIds).entries()) {
    // An unchanged leg is left alone, so that the waypoints of a deleted place still name it.
    const isChanged = waypoints.some((point, offset) => point !== legs[index]?.waypoints[offset]);
    if (isChanged) await moveWaypointsToLeg(transaction, waypoints, place?.id ?? null);
  }
  await refreshTour(transaction, recording.tourId);
}

/** Ends the recording. With a `status`, it stays stored as a notice for the user. */
export async function stopRecording(
  { database, location, createId }: RecorderContext,
  status?: Exclude<Recording['status'], 'active'>,
): Promise<void> {
  await location.stopUpdates();
  await database.runTransaction(async (transaction) => {
    const recording = await getRecording(transaction);
    if (!recording) return;
    if (recording.status === 'active') await finishPath(transaction, recording, createId);
    await clearRecording(transaction);
    if (status) await saveRecording(transaction, { ...recording, status });
  });
}

/** Starts recording `tour`, after ending any other recording. */
export async function startRecording(
  context: RecorderContext,
  tour: Tour,
  detail: RecordingDetail,
): Promise<void> {
  await stopRecording(context);
  await context.database.runTransaction((transaction) =>
    saveRecording(transaction, {
      status: 'active',
      tourId: tour.id,
      startedAtMs: Date.now(),
      detail,
      filter: createFilterState(),
      lastWaypointId: null,
      cursor: null,
      placeIds: [],
      routeVersion: '',
    }),
  );
  try {
    await context.location.startUpdates({ ...detail, tourType: tour.type });
  } catch (error) {
    await context.database.runTransaction(clearRecording);
    throw error;
  }
}

/** Ends the recording if its tour is gone or its time is up. Returns the tour if it goes on. */
export async function stopRecordingIfDue(context: RecorderContext): Promise<Tour | null> {
  const recording = await getRecording(context.database);
  const tour = recording && (await getLiveRecord(context.database, 'tours', recording.tourId));
  if (recording && !tour) {
    await stopRecording(context);
  } else if (recording?.status !== 'active') {
    await context.location.stopUpdates();
  } else if (Date.now() >= getDeadlineMs(recording)) {
    await stopRecording(context, 'timedOut');
  } else {
    return tour;
  }
  return null;
}

/** Ends the recording if the location is no longer available. Returns whether it is available. */
export async function stopRecordingIfAccessLost(context: RecorderContext): Promise<boolean> {
  const { isServiceEnabled, isPrecise, foreground } = await context.location.getAccess();
  const hasAccess = isServiceEnabled && isPrecise && foreground === 'granted';
  if (!hasAccess) await stopRecording(context, 'accessLost');
  return hasAccess;
}

/** Brings the location service in line with the stored recording. Call it in the foreground. */
export async function resumeRecording(context: RecorderContext): Promise<void> {
  const tour = await stopRecordingIfDue(context);
  if (!tour || !(await stopRecordingIfAccessLost(context))) return;
  const recording = await getRecording(context.database);
  // After a kill, Android's foreground service is gone and can only be started from here.
  if (recording) await context.location.startUpdates({ ...recording.detail, tourType: tour.type });
}

/** Stores a batch from the location service. The batch may be unordered, late or repeated. */
export async function recordFixes(context: RecorderContext, batch: readonly Fix[]): Promise<void> {
  // Not writeRecords: the distance grows incrementally, and the line is rebuilt on Stop.
  await context.database.runTransaction((transaction) =>
    storeFixes(transaction, batch, context.createId),
  );
  await stopRecordingIfDue(context);
}
