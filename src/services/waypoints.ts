import type { Database, Transaction } from '../db/database';
import { getRoute } from '../db/recordReader';
import { patchRecords, storeLocalRecords, writeRecords } from '../db/recordWriter';
import type { RecordPatches } from '../domain/changes';
import { roundPosition, type LatLon } from '../domain/geo/coordinates';
import { UNKNOWN_INSTANT, type Waypoint } from '../domain/records';
import { findCheapestInsertion } from '../domain/route/insertion';
import { makeIncreasing } from '../domain/route/placeOrder';
import type { Leg } from '../domain/route/route';
import { applyPatches } from './edits';

export type PathPoint = Pick<Waypoint, 'id' | 'lat' | 'lon' | 'recordedAt'>;

export function createWaypoint(
  { id, recordedAt, ...position }: PathPoint,
  { tourId, afterPlaceId, seq }: Pick<Waypoint, 'tourId' | 'afterPlaceId' | 'seq'>,
): Waypoint {
  const { lat, lon } = roundPosition(position);
  const state = { hidden: true, updatedAt: new Date().toISOString(), deleted: false };
  return { id, tourId, afterPlaceId, seq, lat, lon, recordedAt, ...state };
}

/**
 * Stores `points` as waypoints that follow the first `waypointCount` waypoints of `leg`. Returns the
 * patches that undo it.
 */
export async function insertWaypoints(
  transaction: Transaction,
  { tourId, leg, waypointCount }: { tourId: string; leg: Leg; waypointCount: number },
  points: readonly PathPoint[],
): Promise<RecordPatches> {
  const previous = leg.waypoints[waypointCount - 1];
  const afterPlaceId = previous ? previous.afterPlaceId : (leg.place?.id ?? null);
  const firstSeq = previous ? previous.seq + 1 : 0;
  const waypoints = points.map((point, index) =>
    createWaypoint(point, { tourId, afterPlaceId, seq: firstSeq + index }),
  );
  const later = leg.waypoints
    .slice(waypointCount)
    .filter((waypoint) => waypoint.afterPlaceId === afterPlaceId);
  const seqs = makeIncreasing([...waypoints, ...later].map((waypoint) => waypoint.seq));
  const patches = later
    .map(({ id }, index) => ({ id, seq: seqs[waypoints.length + index] }))
    .filter(({ seq }, index) => seq !== later[index]?.seq);
  await storeLocalRecords(transaction, { waypoints });
  const { waypoints: seqPatches = [] } = await patchRecords(transaction, { waypoints: patches });
  return { waypoints: [...points.map(({ id }) => ({ id, deleted: true })), ...seqPatches] };
}

/** Adds a waypoint where it lengthens the route least. Returns the patches that undo it. */
export function addWaypoint(
  database: Database,
  { id, tourId }: Pick<Waypoint, 'id' | 'tourId'>,
  position: LatLon,
): Promise<RecordPatches> {
  return writeRecords(database, async (transaction) => {
    const legs = await getRoute(transaction, tourId);
    const { index, waypointCount } = findCheapestInsertion(legs, position);
    const leg = legs[index]!;
    const earlierLegEnds = legs.slice(0, index).flatMap(({ waypoints }) => waypoints.slice(-1));
    const previous = leg.waypoints[waypointCount - 1] ?? earlierLegEnds.at(-1);
    const point = { id, ...position, recordedAt: previous?.recordedAt ?? UNKNOWN_INSTANT };
    return insertWaypoints(transaction, { tourId, leg, waypointCount }, [point]);
  });
}

/** Returns the patches that undo it. */
export function moveWaypoint(
  database: Database,
  id: string,
  position: LatLon,
): Promise<RecordPatches> {
  return applyPatches(database, { waypoints: [{ id, ...roundPosition(position) }] });
}

/** Returns the patches that undo it. */
export function deleteWaypoints(
  database: Database,
  ids: readonly string[],
): Promise<RecordPatches> {
  return applyPatches(database, { waypoints: ids.map((id) => ({ id, deleted: true })) });
}
