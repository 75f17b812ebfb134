import type { Transaction } from '../db/database';
import { listPlaceOrders } from '../db/placeOrders';
import { getRecording } from '../db/recording';
import { getRoute } from '../db/recordReader';
import { patchRecords } from '../db/recordWriter';
import { movePlacesAround } from '../domain/recording/movePlaces';
import type { Place, Waypoint } from '../domain/records';
import { assignToLeg, type Leg } from '../domain/route/route';

/** Stores `waypoints`, in this order, as the leg of `placeId`. */
export async function moveWaypointsToLeg(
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
 * Groups the waypoints of `leg` by the `afterPlaceId` to store them with. A deleted place whose
 * order lies between this leg's place and `nextLeg`'s keeps its waypoints, so that it can be
 * restored to where it was. `placeIds` are in order, and include the deleted places.
 */
function groupByAfterPlaceId(
  leg: Leg,
  nextLeg: Leg | undefined,
  placeIds: string[],
): Map<string | null, Waypoint[]> {
  const start = leg.place ? placeIds.indexOf(leg.place.id) + 1 : 0;
  const end = nextLeg?.place ? placeIds.indexOf(nextLeg.place.id) : placeIds.length;
  const ownerIds = [leg.place?.id ?? null, ...placeIds.slice(start, end)];
  const groups = new Map(ownerIds.map((id): [string | null, Waypoint[]] => [id, []]));
  let ownerIndex = 0;
  for (const waypoint of leg.waypoints) {
    ownerIndex = Math.max(ownerIndex, ownerIds.indexOf(waypoint.afterPlaceId));
    groups.get(ownerIds[ownerIndex] ?? null)!.push(waypoint);
  }
  return groups;
}

/** Stores the tour's waypoints so that its route is `legs`. Only those that differ are written. */
export async function storeLegs(
  transaction: Transaction,
  tourId: string,
  legs: readonly Leg[],
): Promise<void> {
  const placeIds = (await listPlaceOrders(transaction, tourId)).map(({ id }) => id);
  for (const [index, leg] of legs.entries()) {
    for (const [afterPlaceId, waypoints] of groupByAfterPlaceId(leg, legs[index + 1], placeIds)) {
      await moveWaypointsToLeg(transaction, waypoints, afterPlaceId);
    }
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
