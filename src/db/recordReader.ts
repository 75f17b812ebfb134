import type { Collection, Place, RecordByCollection, Waypoint } from '../domain/records';
import { buildRoute, comparePlaces, type Leg } from '../domain/route/route';
import type { Connection, SqlValue } from './database';

/**
 * Runs a query that selects a JSON column named `data`, and parses it. The rows cross the native
 * bridge as one string, which is much faster than one object a row.
 */
export async function selectJson<Value>(
  connection: Connection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const [row] = await connection.getAll<{ items: string | null }>(
    `SELECT group_concat(data) AS items FROM (${query})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ''}]`);
}

/** Returns the stored records among `ids`, deleted or not, in no particular order. */
export function getRecords<C extends Collection>(
  connection: Connection,
  collection: C,
  ids: readonly string[],
): Promise<RecordByCollection[C][]> {
  const query = `SELECT data FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))`;
  return selectJson(connection, query, [JSON.stringify(ids)]);
}

/** Returns null if the record is unknown, deleted, or under a deleted parent. */
export async function getLiveRecord<C extends Collection>(
  connection: Connection,
  collection: C,
  id: string,
): Promise<RecordByCollection[C] | null> {
  const query = `SELECT data FROM live_${collection} WHERE id = ?`;
  const [record] = await selectJson<RecordByCollection[C]>(connection, query, [id]);
  return record ?? null;
}

function selectTourChildren<Child>(
  connection: Connection,
  collection: 'places' | 'waypoints',
  tourId: string,
): Promise<Child[]> {
  const query = `SELECT data FROM ${collection} WHERE tour_id = ? AND NOT deleted`;
  return selectJson(connection, query, [tourId]);
}

export async function getTourPlaces(connection: Connection, tourId: string): Promise<Place[]> {
  return (await selectTourChildren<Place>(connection, 'places', tourId)).sort(comparePlaces);
}

/** Ignores whether the tour itself is deleted, so that restoring it needs no new derivation. */
export async function getRoute(connection: Connection, tourId: string): Promise<Leg[]> {
  const places = await getTourPlaces(connection, tourId);
  return buildRoute(places, await selectTourChildren<Waypoint>(connection, 'waypoints', tourId));
}
