import type { MapPlace } from '../domain/map/clusters';
import { createTourLine, type LineDetails, type TourLine } from '../domain/map/logbookLines';
import type { Instant, Place } from '../domain/records';
import type { Connection } from './database';

export type LogbookPlace = MapPlace & Pick<Place, 'arrivedAt'>;

export interface MapLayers {
  lines: TourLine[];
  /** In route order within each tour. */
  places: LogbookPlace[];
}

/** An item of `tour_lines.places`. As an array it is half the size of an object. */
type StoredPlace = [
  id: string,
  name: string,
  symbol: string,
  color: string | null,
  lat: number,
  lon: number,
  arrivedAt: Instant | null,
];

interface LayerRow {
  tourId: string;
  bounds: string;
  overview: string;
  places: string;
}

export function encodeMapPlaces(places: readonly Place[]): string {
  return JSON.stringify(
    places.map(({ id, name, symbol, color, lat, lon, arrivedAt }): StoredPlace => [
      id,
      name,
      symbol,
      color,
      lat,
      lon,
      arrivedAt,
    ]),
  );
}

function decodeMapPlaces({ tourId, places }: LayerRow): LogbookPlace[] {
  return (JSON.parse(places) as StoredPlace[]).map((item) => ({
    id: item[0],
    tourId,
    name: item[1],
    symbol: item[2],
    color: item[3],
    lat: item[4],
    lon: item[5],
    arrivedAt: item[6],
  }));
}

/** Reads what the global map draws, apart from the detailed lines: one derived row for each tour. */
export async function getMapLayers(connection: Connection): Promise<MapLayers> {
  const rows = await connection.getAll<LayerRow>(
    `SELECT tour_id AS tourId, bounds, overview, places
     FROM tour_lines JOIN live_tours ON id = tour_id
     WHERE bounds != 'null' ORDER BY tour_id`,
  );
  return {
    lines: rows.map((row) => createTourLine(row.tourId, JSON.parse(row.bounds), row.overview)),
    places: rows.flatMap(decodeMapPlaces),
  };
}

export async function getLineDetails(
  connection: Connection,
  tourIds: readonly string[],
): Promise<LineDetails> {
  const rows = await connection.getAll<{ tourId: string; line: string }>(
    `SELECT tour_id AS tourId, line FROM tour_lines
     WHERE tour_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(tourIds)],
  );
  return Object.fromEntries(rows.map(({ tourId, line }) => [tourId, line]));
}
