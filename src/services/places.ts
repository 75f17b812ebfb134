import type { Database, Transaction } from '../db/database';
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
import { listPlaceIdsBetween, storeLeg } from './legs';

/** Where a new place goes: where the recorded line passes it, at the end, or at an index. */
export type Placement = 'proposed' | 'end' | number;

function findInsertion(legs: Leg[], fields: PlaceFields, placement: Placement): Insertion {
  if (typeof placement === 'number') return getLegInsertion(legs, placement, fields);
  const proposal = placement === 'proposed' ? proposeInsertion(legs, fields) : null;
  return proposal ?? getEndInsertion(legs);
}

/**
 * Returns a new place's index among `placeIds`, which include the deleted places. It precedes the
 * first deleted place that its leg passes later, so that restoring that place keeps the route.
 */
async function findOrderIndex(
  transaction: Transaction,
  placeIds: string[],
  legs: Leg[],
  { index, waypointCount }: Insertion,
): Promise<number> {
  const deletedIds = listPlaceIdsBetween(placeIds, legs[index]!, legs[index + 1]);
  const laterIndexes = (await getRecords(transaction, 'places', deletedIds))
    .filter((place) => {
      const ownIndex = legs[index]!.waypoints.findIndex(
        ({ afterPlaceId }) => afterPlaceId === place.id,
      );
      const splitIndex =
        ownIndex >= 0 ? ownIndex : getLegInsertion(legs, index, place).waypointCount;
      return splitIndex > waypointCount;
    })
    .map((place) => placeIds.indexOf(place.id));
  const nextPlace = legs[index + 1]?.place;
  return Math.min(nextPlace ? placeIds.indexOf(nextPlace.id) : placeIds.length, ...laterIndexes);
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
    const insertion = findInsertion(legs, fields, placement);
    const places = await listPlaceOrders(transaction, tourId);
    const placeIds = places.map((place) => place.id);
    const orderIndex = await findOrderIndex(transaction, placeIds, legs, insertion);
    const { order, changes } = getInsertChanges(places, orderIndex);
    const updatedAt = new Date().toISOString();
    const place: Place = { id, tourId, order, ...fields, updatedAt, deleted: false };
    await storeLocalRecords(transaction, { places: [place] });
    await patchRecords(transaction, { places: changes });
    const waypoints = legs[insertion.index]!.waypoints.slice(insertion.waypointCount);
    placeIds.splice(orderIndex, 0, id);
    await storeLeg(transaction, { place, waypoints }, legs[insertion.index + 1], placeIds);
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
