import { Mutex } from 'async-mutex';

import type { Database } from '../../db/database';
import { clearRecording, getRecording, saveRecording } from '../../db/recording';
import { getLiveRecord } from '../../db/recordReader';
import type { LocationAccess, LocationDevice, LocationRequest } from '../../device/location';
import type { Fix, RecordingDetail } from '../../domain/recording/fix';
import { createRecording, getDeadlineMs, type Recording } from '../../domain/recording/recording';
import type { Tour } from '../../domain/records';
import { finishPath } from './finishPath';
import { storeFixes } from './storeFixes';

/** All of a recording's state is in the database, so these work with or without a UI. */
export interface RecorderContext {
  database: Database;
  location: LocationDevice;
  createId: () => string;
}

// The task, a tap and a return to the foreground can coincide. Without this lock, one of them could
// stop the location updates that another has just started.
const lifecycleMutex = new Mutex();

function canRecord({ isServiceEnabled, isPrecise, foreground }: LocationAccess): boolean {
  return isServiceEnabled && isPrecise && foreground === 'granted';
}

/** With a `status`, the recording stays stored as a notice for the user. */
async function endRecording(
  { database, location, createId }: RecorderContext,
  status?: Exclude<Recording['status'], 'active'>,
): Promise<void> {
  await location.stopUpdates();
  await database.runTransaction(async (transaction) => {
    const recording = await getRecording(transaction);
    if (recording?.status === 'active') await finishPath(transaction, recording, createId);
    await clearRecording(transaction);
    if (recording && status) await saveRecording(transaction, { ...recording, status });
  });
}

/** Ends the recording if it cannot go on. Otherwise returns the request that it needs. */
async function endRecordingIfDue(context: RecorderContext): Promise<LocationRequest | null> {
  const { database, location } = context;
  const recording = await getRecording(database);
  const tour = recording && (await getLiveRecord(database, 'tours', recording.tourId));
  if (!tour) {
    await endRecording(context);
  } else if (recording.status !== 'active') {
    await location.stopUpdates();
  } else if (Date.now() >= getDeadlineMs(recording)) {
    await endRecording(context, 'timedOut');
  } else if (!canRecord(await location.getAccess())) {
    await endRecording(context, 'accessLost');
  } else {
    return { ...recording.detail, tourType: tour.type };
  }
  return null;
}

/** Starts recording `tour`, after ending any other recording. */
export function startRecording(
  context: RecorderContext,
  tour: Tour,
  detail: RecordingDetail,
): Promise<void> {
  return lifecycleMutex.runExclusive(async () => {
    await endRecording(context);
    const recording = createRecording(tour.id, detail, Date.now());
    await context.location.startUpdates({ ...detail, tourType: tour.type });
    await context.database.runTransaction((transaction) => saveRecording(transaction, recording));
  });
}

/** Ends the recording, or dismisses the notice of one that has ended by itself. */
export function stopRecording(context: RecorderContext): Promise<void> {
  return lifecycleMutex.runExclusive(() => endRecording(context));
}

/** Ends the recording if its tour is gone, its time is up or the location is no longer available. */
export async function stopRecordingIfDue(context: RecorderContext): Promise<void> {
  await lifecycleMutex.runExclusive(() => endRecordingIfDue(context));
}

/** Call it in the foreground: only there can Android's foreground service start again after a kill. */
export function resumeRecording(context: RecorderContext): Promise<void> {
  return lifecycleMutex.runExclusive(async () => {
    const request = await endRecordingIfDue(context);
    if (request) await context.location.startUpdates(request);
  });
}

/** Stores a batch from the location service. The batch may be unordered, late or repeated. */
export function recordFixes(context: RecorderContext, batch: readonly Fix[]): Promise<void> {
  return lifecycleMutex.runExclusive(async () => {
    // Not writeRecords: the distance grows incrementally, and the line is rebuilt on Stop.
    await context.database.runTransaction((transaction) =>
      storeFixes(transaction, batch, context.createId),
    );
    await endRecordingIfDue(context);
  });
}
