import type { Transaction } from '../../db/database';
import { listStoredFixes } from '../../db/recording';
import { getRoute } from '../../db/recordReader';
import { refreshTour } from '../../db/tourSummaries';
import { getFinalFix } from '../../domain/recording/fixFilter';
import { splitRecordedPath } from '../../domain/recording/pathSplit';
import type { Recording } from '../../domain/recording/recording';
import type { Waypoint } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { moveWaypointsToLeg } from '../waypoints';
import { appendFix } from './appendFix';

/**
 * Groups the waypoints of `leg` by the `afterPlaceId` that they are stored with. Those already in
 * `storedLeg` keep theirs, so that a deleted place can still be restored to where it was.
 */
function groupByAfterPlaceId(leg: Leg, storedLeg: Leg): Map<string | null, Waypoint[]> {
  const storedWaypoints = new Set(storedLeg.waypoints);
  const groups = new Map<string | null, Waypoint[]>();
  let afterPlaceId = leg.place?.id ?? null;
  for (const waypoint of leg.waypoints) {
    if (storedWaypoints.has(waypoint)) afterPlaceId = waypoint.afterPlaceId;
    if (!groups.has(afterPlaceId)) groups.set(afterPlaceId, []);
    groups.get(afterPlaceId)!.push(waypoint);
  }
  return groups;
}

/** Ends the path at the latest fix, splits it at the places that it passed, and derives the line. */
export async function finishPath(
  transaction: Transaction,
  recording: Recording,
  createId: () => string,
): Promise<void> {
  const finalFix = getFinalFix(recording.filter, recording.detail);
  if (finalFix) await appendFix(transaction, recording, finalFix, createId());

  const recordedIds = new Set((await listStoredFixes(transaction)).map((fix) => fix.waypointId));
  const storedLegs = await getRoute(transaction, recording.tourId);
  for (const [index, leg] of splitRecordedPath(storedLegs, recordedIds).entries()) {
    for (const [afterPlaceId, waypoints] of groupByAfterPlaceId(leg, storedLegs[index]!)) {
      await moveWaypointsToLeg(transaction, waypoints, afterPlaceId);
    }
  }
  await refreshTour(transaction, recording.tourId);
}
