import type { Transaction } from '../db/database';
import { getRoute } from '../db/recordReader';
import { patchRecords } from '../db/recordWriter';
import { splitRecordedPath } from '../domain/recording/pathSplit';
import type { Place, Waypoint } from '../domain/records';
import { assignToLeg, type Leg } from '../domain/route/route';

/** Stores `waypoints`, in this order, as the leg of `placeId`. Returns them with their new `seq`. */
export async function moveWaypointsToLeg(
  transaction: Transaction,
  waypoints: readonly Waypoint[],
  placeId: string | null,
): Promise<Waypoint[]> {
  const movedWaypoints = assignToLeg(waypoints, placeId);
  const patches = movedWaypoints
    .filter((waypoint, index) => waypoint !== waypoints[index])
    .map(({ id, afterPlaceId, seq }) => ({ id, afterPlaceId, seq }));
  await patchRecords(transaction, { waypoints: patches });
  return movedWaypoints;
}

/** Splits the waypoints `recordedIds` of the route `storedLegs` at the places that they pass. */
export async function storePathSplit(
  transaction: Transaction,
  storedLegs: readonly Leg[],
  recordedIds: ReadonlySet<string>,
): Promise<void> {
  for (const [index, leg] of splitRecordedPath(storedLegs, recordedIds).entries()) {
    const stored = storedLegs[index]!.waypoints;
    const isUnchanged = leg.waypoints[0] === stored[0] && leg.waypoints.length === stored.length;
    // Any other leg keeps the waypoints of a deleted place as they are, for an exact restore.
    if (isUnchanged && !leg.waypoints.some(({ id }) => recordedIds.has(id))) continue;
    await moveWaypointsToLeg(transaction, leg.waypoints, leg.place?.id ?? null);
  }
}

/**
 * Splits the legs that changed while a place was deleted, now that it is live again. `tombstone`
 * is the place as it was stored while deleted.
 */
export async function splitLegsChangedSince(
  transaction: Transaction,
  tombstone: Place,
): Promise<void> {
  const legs = await getRoute(transaction, tombstone.tourId);
  const waypointIds = legs
    .filter((leg) => leg.waypoints.some(({ updatedAt }) => updatedAt > tombstone.updatedAt))
    .flatMap((leg) => leg.waypoints.map(({ id }) => id));
  await storePathSplit(transaction, legs, new Set(waypointIds));
}
