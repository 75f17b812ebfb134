import { COLLECTIONS } from '../domain/records';
import type { Collection, Place, RecordByCollection, RecordSet, Waypoint } from '../domain/records';
import { buildRoute, comparePlaces, type Leg } from '../domain/route/route';
import type { Connection, SqlValue } from './database';

const WAYPOINT_PAGE_SIZE = 3000;

/** `items` is the result of `group_concat` over JSON values. */
function parseItems<Value>(items: string | null | undefined): Value[] {
  return JSON.parse(`[${items ?? ''}]`);
}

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
  return parseItems(row?.items);
}

/** Returns the stored records among `ids`, deleted or not, in no particular order. */
export function getRecords<C extends Collection>(
  connection: Connection,
  collection: C,
  ids: readonly string[],
): Promise<RecordByCollection[C][]> {
  const query = `SELECT data FROM json_each(?) AS item CROSS JOIN ${collection} AS record
    ON record.id = item.value`;
  return selectJson(connection, query, [JSON.stringify([...new Set(ids)])]);
}

/** True if no row, deleted or not, has an id of `records` or is on the route of one of its tours. */
export async function areRecordsNew(connection: Connection, records: RecordSet): Promise<boolean> {
  const lookups = [
    ...COLLECTIONS.map((table) => ({ table, column: 'id', sources: records[table] })),
    { table: 'places', column: 'tour_id', sources: records.tours },
    { table: 'waypoints', column: 'tour_id', sources: records.tours },
  ];
  for (const { table, column, sources } of lookups) {
    const rows = await connection.getAll(
      `SELECT 1 FROM json_each(?) AS item CROSS JOIN ${table} AS record
       ON record.${column} = item.value LIMIT 1`,
      [JSON.stringify(sources.map((record) => record.id))],
    );
    if (rows.length > 0) return false;
  }
  return true;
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

export async function getTourPlaces(connection: Connection, tourId: string): Promise<Place[]> {
  const query = 'SELECT data FROM places WHERE tour_id = ? AND NOT deleted';
  return (await selectJson<Place>(connection, query, [tourId])).sort(comparePlaces);
}

interface WaypointPage {
  items: string | null;
  waypoints: Waypoint[];
}

/**
 * The pages of the route that was read last. Each edit and each recorded fix reads its route again
 * and finds most pages unchanged, and comparing a page's text is far cheaper than parsing it.
 */
let previousPages: WaypointPage[] = [];

function parsePage(items: string | null, pageIndex: number): WaypointPage {
  const previousPage = previousPages[pageIndex];
  return previousPage?.items === items ? previousPage : { items, waypoints: parseItems(items) };
}

/** Reads in pages, because parsing a long tour at once would block the JavaScript thread. */
async function getTourWaypoints(
  connection: Connection,
  tourId: string,
  checkpoint?: () => Promise<void>,
): Promise<Waypoint[]> {
  const pages: WaypointPage[] = [];
  let afterRowId = 0;
  while (true) {
    const [row] = await connection.getAll<{ items: string | null; lastRowId: number }>(
      `SELECT group_concat(data) AS items, max(rowid) AS lastRowId FROM (
         SELECT rowid, data FROM waypoints WHERE tour_id = ? AND rowid > ? AND NOT deleted
         ORDER BY rowid LIMIT ${WAYPOINT_PAGE_SIZE}
       )`,
      [tourId, afterRowId],
    );
    const page = parsePage(row?.items ?? null, pages.length);
    pages.push(page);
    if (!row || page.waypoints.length < WAYPOINT_PAGE_SIZE) break;
    afterRowId = row.lastRowId;
    await checkpoint?.();
  }
  previousPages = pages;
  return ([] as Waypoint[]).concat(...pages.map((page) => page.waypoints));
}

/**
 * Ignores whether the tour itself is deleted, so that restoring it needs no new derivation. The
 * waypoints are shared between calls, and must not be modified.
 */
export async function getRoute(
  connection: Connection,
  tourId: string,
  checkpoint?: () => Promise<void>,
): Promise<Leg[]> {
  const places = await getTourPlaces(connection, tourId);
  return buildRoute(places, await getTourWaypoints(connection, tourId, checkpoint));
}
