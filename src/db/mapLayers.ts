import type { MapPlace } from '../domain/map/clusters';
import { createTourLine, type TourLine } from '../domain/map/logbookLines';
import type { Place } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

export type LogbookPlace = MapPlace & Pick<Place, 'arrivedAt'>;

export interface MapLayers {
  lines: TourLine[];
  /** In route order within each tour. */
  places: LogbookPlace[];
}

interface LineRow {
  tourId: string;
  bounds: string;
  overview: string;
  line: string;
}

const LINES_QUERY = `
  SELECT tour_id AS tourId, bounds, overview, line
  FROM tour_lines JOIN live_tours ON id = tour_id
  WHERE bounds != 'null'`;

const PLACES_QUERY = `
  SELECT json_remove(data, '$.notes', '$.leftAt', '$.updatedAt', '$.deleted') AS data
  FROM live_places ORDER BY tour_id, live_places.data ->> 'order', id`;

/** Reads what the global map draws, without reading a waypoint. */
export async function getMapLayers(connection: Connection): Promise<MapLayers> {
  const rows = await connection.getAll<LineRow>(LINES_QUERY);
  return {
    lines: rows.map((row) => createTourLine(row.tourId, JSON.parse(row.bounds), row)),
    places: await selectJson(connection, PLACES_QUERY),
  };
}
