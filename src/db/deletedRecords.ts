import type { DiaryEntry, Instant, Place, Tour } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

export type DeletedItem = { tour: Pick<Tour, 'name' | 'color'> } & (
  | { collection: 'tours'; record: Tour }
  | { collection: 'places'; record: Place }
  | { collection: 'diary'; record: DiaryEntry }
);

function selectItems(collection: DeletedItem['collection'], joins: string): string {
  return `
    SELECT record.updated_at, tour.data ->> 'startDate', record.id, json_object(
      'collection', '${collection}',
      'record', json(record.data),
      'tour', json_object('name', tour.data ->> 'name', 'color', tour.data ->> 'color')
    ) AS data
    FROM ${collection} AS record ${joins}
    WHERE record.deleted AND record.updated_at >= ?1`;
}

const TOUR_JOINS = 'JOIN tours AS tour ON tour.id = record.id';
const PLACE_JOINS = 'JOIN live_tours AS tour ON tour.id = record.tour_id';
const DIARY_JOINS = `
  LEFT JOIN places AS place ON place.id = record.place_id AND NOT place.deleted
  JOIN live_tours AS tour ON tour.id = coalesce(record.tour_id, place.tour_id)`;

/**
 * Lists the records deleted since `cutoff`, the latest first, and those deleted together by their
 * tour's date. One whose parent is deleted too is listed once that parent is restored, since
 * restoring it alone would bring nothing back.
 */
export function listDeletedItems(connection: Connection, cutoff: Instant): Promise<DeletedItem[]> {
  const query = `
    ${selectItems('tours', TOUR_JOINS)}
    UNION ALL ${selectItems('places', PLACE_JOINS)}
    UNION ALL ${selectItems('diary', DIARY_JOINS)}
    ORDER BY 1 DESC, 2 DESC, 3`;
  return selectJson(connection, query, [cutoff]);
}
