import type { DiaryEntry, Place, Tour } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

export interface TourSize {
  tourId: string;
  recordCount: number;
  /** The UTF-8 length of the tour's stored records. Deleted children may be included. */
  byteCount: number;
}

/** Lists the live tours by start date, undated ones last. */
export function listTourSizes(connection: Connection): Promise<TourSize[]> {
  return connection.getAll<TourSize>(
    `SELECT tour_id AS tourId, sum(record_count) AS recordCount, sum(byte_count) AS byteCount
     FROM (
       SELECT id AS tour_id, 1 AS record_count, octet_length(data) AS byte_count FROM tours
       UNION ALL
       SELECT tour_id, count(*), sum(octet_length(data)) FROM places GROUP BY tour_id
       UNION ALL
       SELECT tour_id, count(*), sum(octet_length(data)) FROM waypoints GROUP BY tour_id
       UNION ALL
       SELECT owner_tour_id, 1, octet_length(data) FROM live_diary
     ) JOIN live_tours ON live_tours.id = tour_id
     GROUP BY tour_id
     ORDER BY live_tours.data ->> 'startDate' NULLS LAST, tour_id`,
  );
}

export function listLiveTourPlaces(connection: Connection, tourId: Tour['id']): Promise<Place[]> {
  const query = `SELECT data FROM live_places WHERE tour_id = ? ORDER BY data ->> 'order', id`;
  return selectJson(connection, query, [tourId]);
}

/** Includes the entries of the tour's places. */
export function listLiveTourDiary(
  connection: Connection,
  tourId: Tour['id'],
): Promise<DiaryEntry[]> {
  const query = `SELECT data FROM live_diary WHERE owner_tour_id = ? ORDER BY data ->> 'date', id`;
  return selectJson(connection, query, [tourId]);
}
