import type { Database } from '../db/database';
import { listPlaceOrders } from '../db/placeOrders';
import { getRecords, getRoute } from '../db/recordReader';
import { patchRecords, storeLocalRecords, writeRecords } from '../db/recordWriter';
import type { RecordPatches } from '../domain/changes';
import type { Place, PlaceFields } from '../domain/records';
import {
  getEndInsertion,
  getLegInsertion,
  proposeInsertion,
  type Insertion,
} from '../domain/route/insertion';
import { getInsertChanges, getReorderChanges } from '../domain/route/placeOrder';
import type { Leg } from '../domain/route/route';
import { applyPatches } from './edits';
import { moveWaypointsToLeg } from './legs';

/** Where a new place goes: where the recorded line passes it, at the end, or at an index. */
export type Placement = 'proposed' | 'end' | number;

function findInsertion(legs: Leg[], fields: PlaceFields, placement: Placement): Insertion {
  if (typeof placement === 'number') return getLegInsertion(legs, placement, fields);
  const proposal = placement === 'proposed' ? proposeInsertion(legs, fields) : null;
  return proposal ?? getEndInsertion(legs);
}

/** The form chooses `id` when it opens, so saving twice stores one place. */
export async function addPlace(
  database: Database,
  { id, tourId }: Pick<Place, 'id' | 'tourId'>,
  fields: PlaceFields,
  placement: Placement = 'proposed',
): Promise<void> {
  await writeRecords(database, async (transaction) => {
    if ((await getRecords(transaction, 'places', [id])).length > 0) return;
    const legs = await getRoute(transaction, tourId);
    const { index, waypointCount } = findInsertion(legs, fields, placement);
    const places = await listPlaceOrders(transaction, tourId);
    const nextIndex = places.findIndex((place) => place.id === legs[index + 1]?.place?.id);
    const { order, changes } = getInsertChanges(places, nextIndex < 0 ? places.length : nextIndex);
    const updatedAt = new Date().toISOString();
    const place: Place = { id, tourId, order, ...fields, updatedAt, deleted: false };
    await storeLocalRecords(transaction, { places: [place] });
    await patchRecords(transaction, { places: changes });
    await moveWaypointsToLeg(transaction, legs[index]?.waypoints.slice(waypointCount) ?? [], id);
  });
}

export async function updatePlace(
  database: Database,
  id: string,
  changedFields: Partial<PlaceFields>,
): Promise<void> {
  await applyPatches(database, { places: [{ id, ...changedFields }] });
}

/** Stores the places in the order of `placeIds`. Returns the patches that undo it. */
export function reorderPlaces(
  database: Database,
  placeIds: readonly string[],
): Promise<RecordPatches> {
  return writeRecords(database, async (transaction) => {
    const places = await getRecords(transaction, 'places', placeIds);
    const placeById = new Map(places.map((place) => [place.id, place]));
    const orderedPlaces = placeIds.flatMap((id) => placeById.get(id) ?? []);
    return patchRecords(transaction, { places: getReorderChanges(orderedPlaces) });
  });
}
