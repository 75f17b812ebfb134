import type { Transaction } from '../db/database';
import { listPlaceOrders } from '../db/placeOrders';
import { getRecording } from '../db/recording';
import { getRoute } from '../db/recordReader';
import { patchRecords } from '../db/recordWriter';
import { movePlacesAround } from '../domain/recording/movePlaces';
import type { Place, Waypoint } from '../domain/records';
import { assignToLeg, type Leg } from '../domain/route/route';

/** Stores `waypoints`, in this order, as the leg of `placeId`. */
async function moveWaypointsToLeg(
  transaction: Transaction,
  waypoints: readonly Waypoint[],
  placeId: string | null,
): Promise<void> {
  const patches = assignToLeg(waypoints, placeId)
    .filter((waypoint, index) => waypoint !== waypoints[index])
    .map(({ id, afterPlaceId, seq }) => ({ id, afterPlaceId, seq }));
  await patchRecords(transaction, { waypoints: patches });
}

/**
 * Returns the deleted places whose order lies between the places of `leg` and `nextLeg`. `placeIds`
 * are the tour's, in order, with the deleted ones.
 */
export function listPlaceIdsBetween(placeIds: string[], leg: Leg, nextLeg?: Leg): string[] {
  const startIndex = leg.place ? placeIds.indexOf(leg.place.id) + 1 : 0;
  return placeIds.slice(
    startIndex,
    nextLeg?.place ? placeIds.indexOf(nextLeg.place.id) : undefined,
  );
}

/**
 * Stores the waypoints of `leg` that differ. A deleted place between `leg` and `nextLeg` keeps its
 * own, so that it can be restored to where it was.
 */
export async function storeLeg(
  transaction: Transaction,
  leg: Leg,
  nextLeg: Leg | undefined,
  placeIds: string[],
): Promise<void> {
  const ownerIds = [leg.place?.id ?? null, ...listPlaceIdsBetween(placeIds, leg, nextLeg)];
  const waypointsByOwner = ownerIds.map((): Waypoint[] => []);
  let ownerIndex = 0;
  for (const waypoint of leg.waypoints) {
    ownerIndex = Math.max(ownerIndex, ownerIds.indexOf(waypoint.afterPlaceId));
    waypointsByOwner[ownerIndex]!.push(waypoint);
  }
  for (const [index, ownerId] of ownerIds.entries()) {
    await moveWaypointsToLeg(transaction, waypointsByOwner[index]!, ownerId);
  }
}

/** Stores the tour's waypoints so that its route is `legs`. */
export async function storeLegs(
  transaction: Transaction,
  tourId: string,
  legs: readonly Leg[],
): Promise<void> {
  const placeIds = (await listPlaceOrders(transaction, tourId)).map(({ id }) => id);
  for (const [index, leg] of legs.entries()) {
    await storeLeg(transaction, leg, legs[index + 1], placeIds);
  }
}

/**
 * Does for a restored place what Stop would have done, if a recording of its tour ended while it
 * was deleted. `tombstone` is the place as it was stored until the restore.
 */
export async function splitPathAtRestoredPlace(
  transaction: Transaction,
  tombstone: Place,
): Promise<void> {
  const { id, tourId, updatedAt: deletedAt } = tombstone;
  const recording = await getRecording(transaction);
  const isRecording = recording?.status === 'active' && recording.tourId === tourId;
  const finishedBeforeMs = isRecording ? recording.startedAtMs : Infinity;
  const storedLegs = await getRoute(transaction, tourId);
  const hasMissedRecording = storedLegs.some(({ waypoints }) =>
    waypoints.some(
      ({ recordedAt }) => recordedAt > deletedAt && Date.parse(recordedAt) < finishedBeforeMs,
    ),
  );
  if (!hasMissedRecording) return;

  await storeLegs(transaction, tourId, movePlacesAround(storedLegs, id));
}
