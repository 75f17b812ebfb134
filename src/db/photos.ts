import type { LibraryPhoto } from '../device/photoLibrary';
import { toDegrees, toRadians, type LatLon } from '../domain/geo/coordinates';
import { EARTH_RADIUS_M } from '../domain/geo/distance';
import { widenRange, type DatedPlace, type TimeRange } from '../domain/photos/matching';
import type { Connection } from './database';
import { selectJson } from './recordReader';

/** SQLite reads a tour's date as midnight UTC. The local day ends up to 24 + 12 hours later. */
const DATE_TOLERANCE_H = 36;

const DATED_PLACES = `
  SELECT places.id, lat, lon,
    places.data ->> 'arrivedAt' AS arrivedAt, places.data ->> 'leftAt' AS leftAt,
    tours.data ->> 'startDate' AS startDate, tours.data ->> 'endDate' AS endDate
  FROM places JOIN tours ON tours.id = places.tour_id
  WHERE NOT places.deleted AND NOT tours.deleted`;

export interface PhotoLookup extends LibraryPhoto {
  position: LatLon | null;
  hadFullAccess: boolean;
}

export async function getDatedPlace(
  connection: Connection,
  placeId: string,
): Promise<DatedPlace | null> {
  const query = `${DATED_PLACES} AND places.id = ?`;
  const [place] = await connection.getAll<DatedPlace>(query, [placeId]);
  return place ?? null;
}

/** Lists at least the places within `distanceM` of `center` whose stay overlaps `range`. */
export function listNearbyPlaces(
  connection: Connection,
  center: LatLon,
  distanceM: number,
  range: TimeRange,
): Promise<DatedPlace[]> {
  const latDelta = toDegrees(distanceM / EARTH_RADIUS_M);
  const polewardLat = Math.min(90, Math.abs(center.lat) + latDelta);
  const lonDelta = latDelta / Math.cos(toRadians(polewardLat));
  const { startMs, endMs } = widenRange(range, DATE_TOLERANCE_H);
  return connection.getAll(
    `${DATED_PLACES}
      AND lat BETWEEN ?1 AND ?2
      AND min(abs(lon - ?3), 360 - abs(lon - ?3)) <= ?4
      AND unixepoch(coalesce(leftAt, arrivedAt, endDate, startDate)) * 1000 >= ?5
      AND unixepoch(coalesce(arrivedAt, leftAt, startDate, endDate)) * 1000 <= ?6`,
    [center.lat - latDelta, center.lat + latDelta, center.lon, lonDelta, startMs, endMs],
  );
}

export function listPhotoLookups(connection: Connection, range: TimeRange): Promise<PhotoLookup[]> {
  const query = 'SELECT data FROM photo_lookups WHERE taken_at_ms BETWEEN ? AND ?';
  return selectJson(connection, query, [range.startMs, range.endMs]);
}

export async function storePhotoLookups(
  connection: Connection,
  lookups: readonly PhotoLookup[],
): Promise<void> {
  if (lookups.length === 0) return;
  await connection.run(
    `INSERT OR REPLACE INTO photo_lookups (asset_id, data)
     SELECT value ->> 'assetId', value FROM json_each(?)`,
    [JSON.stringify(lookups)],
  );
}

export async function erasePhotoLookups(
  connection: Connection,
  assetIds: readonly string[],
): Promise<void> {
  if (assetIds.length === 0) return;
  await connection.run(
    'DELETE FROM photo_lookups WHERE asset_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(assetIds)],
  );
}
