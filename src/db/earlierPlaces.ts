import type { Place } from '../domain/records';
import { getSearchWords } from '../domain/search/normalize';
import type { Connection } from './database';

const MAX_RESULT_COUNT = 4;
/** Leaves room for a home address that is part of a hundred tours. */
const MAX_CANDIDATE_COUNT = 200;

export interface EarlierPlace {
  place: Place;
  tourName: string;
}

/**
 * Finds logged places whose name contains every word of `query`, the closest match first. A place
 * that was logged several times under one name, within about 100 m, is returned once.
 */
export async function searchEarlierPlaces(
  connection: Connection,
  query: string,
): Promise<EarlierPlace[]> {
  const words = getSearchWords(query);
  const [firstWord] = words;
  if (firstWord === undefined) return [];

  // The first line of a place's search text is its name.
  const rows = await connection.getAll<{ data: string; tourName: string }>(
    `WITH names AS (
       SELECT record_id, substr(text, 1, instr(text, char(10))) AS name
       FROM live_tours CROSS JOIN search_texts
         ON search_texts.tour_id = live_tours.id AND collection = 'places'
     ), candidates AS (
       SELECT record_id, name, instr(name, ?) AS word_index FROM names
       WHERE ${words.map(() => 'instr(name, ?)').join(' AND ')}
       ORDER BY word_index, length(name) LIMIT ${MAX_CANDIDATE_COUNT}
     )
     SELECT places.data, tours.data ->> 'name' AS tourName, max(places.updated_at)
     FROM candidates
       CROSS JOIN places ON places.id = record_id
       CROSS JOIN tours ON tours.id = places.tour_id
     GROUP BY name, round(lat, 3), round(lon, 3)
     ORDER BY word_index, length(name), count(*) DESC LIMIT ${MAX_RESULT_COUNT}`,
    [firstWord, ...words],
  );
  return rows.map(({ data, tourName }) => ({ place: JSON.parse(data), tourName }));
}
