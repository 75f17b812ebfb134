import type { LatLon } from '../domain/geo/coordinates';
import type { PlaceKind } from '../domain/records';
import { findCountry } from '../domain/stats/countries';
import type { TourPlaceCount } from '../domain/stats/placeCounts';
import type { Connection } from './database';
import { selectJson } from './recordReader';

// These queries ignore whether a tour is deleted: the caller keeps only the tours that it shows.

export function countPlacesByKind(connection: Connection): Promise<TourPlaceCount<PlaceKind>[]> {
  return selectJson(
    connection,
    `SELECT json_object('tourId', tour_id, 'key', kind, 'placeCount', count(*)) AS data
     FROM places WHERE NOT deleted GROUP BY tour_id, kind`,
  );
}

/** Counts the places whose country is cached. The key is the country's code. */
export function countPlacesByCountry(
  connection: Connection,
): Promise<(TourPlaceCount<string> & { name: string })[]> {
  return selectJson(
    connection,
    `SELECT json_object('tourId', tour_id, 'key', code, 'name', name, 'placeCount', count(*)) AS data
     FROM places JOIN place_countries ON place_id = id
     WHERE NOT deleted AND code IS NOT NULL GROUP BY tour_id, code`,
  );
}

export function listPlaceIdsWithoutCountry(connection: Connection): Promise<string[]> {
  return selectJson(
    connection,
    'SELECT json_quote(id) AS data FROM places WHERE id NOT IN (SELECT place_id FROM place_countries)',
  );
}

/** Must run in a transaction, so that no place moves between the read and the write. */
export async function cachePlaceCountries(
  transaction: Connection,
  placeIds: readonly string[],
): Promise<void> {
  const places = await transaction.getAll<LatLon & { id: string }>(
    `SELECT id, lat, lon FROM places
     WHERE id IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT place_id FROM place_countries)`,
    [JSON.stringify(placeIds)],
  );
  await transaction.run(
    `INSERT INTO place_countries
     SELECT value ->> 'id', value ->> 'code', value ->> 'name' FROM json_each(?)`,
    [JSON.stringify(places.map((place) => ({ id: place.id, ...findCountry(place) })))],
  );
}
