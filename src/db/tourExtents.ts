import type { Bounds } from '../domain/geo/bounds';
import type { Tour } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

/** When and where a tour went. */
export interface TourExtent extends Pick<Tour, 'id' | 'name' | 'startDate' | 'endDate'> {
  distanceM: number;
  bounds: Bounds | null;
}

export function listTourExtents(connection: Connection): Promise<TourExtent[]> {
  return selectJson(
    connection,
    `SELECT json_object(
       'id', id,
       'name', data ->> 'name',
       'startDate', data ->> 'startDate',
       'endDate', data ->> 'endDate',
       'distanceM', distance_m,
       'bounds', json(bounds)
     ) AS data
     FROM live_tours JOIN tour_summaries ON tour_id = id JOIN tour_lines USING (tour_id)`,
  );
}
