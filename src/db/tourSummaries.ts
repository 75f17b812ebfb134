import { extendBounds } from '../domain/geo/bounds';
import type { LatLon } from '../domain/geo/coordinates';
import { getRoutePlaces, type Leg } from '../domain/route/route';
import {
  summarizeRouteInSteps,
  type RouteOutline,
  type TourSummary,
} from '../domain/route/summary';
import type { Connection, Transaction } from './database';
import { encodeMapPlaces } from './mapLayers';
import { getRoute, selectJson } from './recordReader';
import { getRouteTopic, LOGBOOK_TOPIC } from './topics';

const SUMMARY_QUERY = `
  SELECT json_insert(
    data,
    '$.distanceM', coalesce(distance_m, 0),
    '$.placeCount', coalesce(place_count, 0),
    '$.sketch', coalesce(sketch, '')
  ) AS data
  FROM live_tours LEFT JOIN tour_summaries ON tour_id = id`;

export function listTourSummaries(connection: Connection): Promise<TourSummary[]> {
  return selectJson(connection, SUMMARY_QUERY);
}

export async function getTourSummary(
  connection: Connection,
  tourId: string,
): Promise<TourSummary | null> {
  const query = `${SUMMARY_QUERY} WHERE id = ?`;
  const [summary] = await selectJson<TourSummary>(connection, query, [tourId]);
  return summary ?? null;
}

export async function markToursStale(
  transaction: Transaction,
  tourIds: readonly string[],
): Promise<void> {
  if (tourIds.length === 0) return;
  await transaction.run('INSERT OR IGNORE INTO stale_tours SELECT value FROM json_each(?)', [
    JSON.stringify(tourIds),
  ]);
  tourIds.forEach((tourId) => transaction.markChanged(getRouteTopic(tourId)));
}

export async function listStaleTourIds(connection: Connection): Promise<string[]> {
  const rows = await connection.getAll<{ id: string }>('SELECT tour_id AS id FROM stale_tours');
  return rows.map((row) => row.id);
}

/** Derives a tour's summary and line from `legs`, which must be its whole stored route. */
export async function storeTourSummary(
  transaction: Transaction,
  tourId: string,
  legs: readonly Leg[],
  checkpoint?: () => Promise<void>,
): Promise<void> {
  const summary = await summarizeRouteInSteps(legs, checkpoint);
  const { distanceM, placeCount, sketch, bounds, overview, line } = summary;
  await transaction.run('INSERT OR REPLACE INTO tour_summaries VALUES (?, ?, ?, ?)', [
    tourId,
    distanceM,
    placeCount,
    sketch,
  ]);
  await transaction.run('INSERT OR REPLACE INTO tour_lines VALUES (?, ?, ?, ?, ?)', [
    tourId,
    JSON.stringify(bounds),
    JSON.stringify(overview),
    encodeMapPlaces(getRoutePlaces(legs)),
    JSON.stringify(line),
  ]);
  await transaction.run('DELETE FROM stale_tours WHERE tour_id = ?', [tourId]);
  transaction.markChanged(LOGBOOK_TOPIC);
}

/** Awaits `checkpoint` between the steps of a long route, so that the caller can yield or abort. */
export async function refreshTour(
  transaction: Transaction,
  tourId: string,
  checkpoint?: () => Promise<void>,
): Promise<void> {
  const legs = await getRoute(transaction, tourId, checkpoint);
  await storeTourSummary(transaction, tourId, legs, checkpoint);
}

/** Leaves other stale tours to the sync or recording that changed them, so that a save is quick. */
export async function refreshChangedTours(
  transaction: Transaction,
  checkpoint?: () => Promise<void>,
): Promise<void> {
  for (const tourId of await listStaleTourIds(transaction)) {
    if (transaction.hasChanged(getRouteTopic(tourId))) {
      await refreshTour(transaction, tourId, checkpoint);
    }
  }
}

/** Accounts for one more point of a route without reading it. The line stays as it was. */
export async function extendTourSummary(
  transaction: Transaction,
  tourId: string,
  point: LatLon,
  addedDistanceM: number,
): Promise<void> {
  await transaction.run(
    `INSERT INTO tour_summaries VALUES (?, ?, 0, '')
     ON CONFLICT DO UPDATE SET distance_m = distance_m + excluded.distance_m`,
    [tourId, addedDistanceM],
  );
  const [bounds = null] = await selectJson<RouteOutline['bounds']>(
    transaction,
    'SELECT bounds AS data FROM tour_lines WHERE tour_id = ?',
    [tourId],
  );
  await transaction.run(
    `INSERT INTO tour_lines (tour_id, bounds) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET bounds = excluded.bounds`,
    [tourId, JSON.stringify(extendBounds(bounds, point))],
  );
  transaction.markChanged(LOGBOOK_TOPIC);
}
