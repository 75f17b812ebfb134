import type { DiaryEntry, Place } from '../domain/records';
import type { Connection } from './database';
import { selectJson } from './recordReader';

export type RecordMatch =
  | { collection: 'places'; record: Place }
  | { collection: 'diary'; record: DiaryEntry; placeName: string | null };

export interface TourMatches {
  matches: RecordMatch[];
  /** The number of matching records, including those beyond the limit. */
  totalCount: number;
}

// Parameter 1 is the JSON array of words.
const WORDS_TABLE = 'words (word) AS MATERIALIZED (SELECT value FROM json_each(?1))';

/**
 * Returns the live tours in which each of the normalised `words` occurs somewhere. A word is sought
 * only until its first occurrence in a tour, and a tour is left at the first word that it lacks.
 */
export function searchTourIds(connection: Connection, words: readonly string[]): Promise<string[]> {
  return selectJson(
    connection,
    `WITH ${WORDS_TABLE}
     SELECT json_quote(id) AS data FROM live_tours WHERE NOT EXISTS (
       SELECT 1 FROM words WHERE NOT EXISTS (
         SELECT 1 FROM search_texts WHERE tour_id = live_tours.id AND instr(text, word)
       )
     )`,
    [JSON.stringify(words)],
  );
}

/**
 * Returns the first `limit` places and diary entries of a tour that contain any of `words`: those
 * that match the most text first, then places in route order, then entries by date.
 */
export async function searchTourRecords(
  connection: Connection,
  tourId: string,
  words: readonly string[],
  limit: number,
): Promise<TourMatches> {
  const rows = await connection.getAll<{
    collection: RecordMatch['collection'];
    data: string;
    placeName: string | null;
    totalCount: number;
  }>(
    `WITH ${WORDS_TABLE}, scores AS MATERIALIZED (
       SELECT collection, record_id,
         (SELECT sum(length(word)) FROM words WHERE instr(text, word)) AS score
       FROM search_texts WHERE tour_id = ?2 AND collection != 'tours'
     )
     SELECT collection, coalesce(places.data, diary.data) AS data,
       (SELECT data ->> 'name' FROM places WHERE id = diary.place_id) AS placeName,
       (SELECT count(score) FROM scores) AS totalCount
     FROM scores
     LEFT JOIN places ON collection = 'places' AND places.id = record_id
     LEFT JOIN diary ON collection = 'diary' AND diary.id = record_id
     WHERE score > 0
     ORDER BY score DESC, collection = 'diary', places.data ->> 'order', diary.data ->> 'date'
     LIMIT ?3`,
    [JSON.stringify(words), tourId, limit],
  );
  return {
    matches: rows.map(({ collection, data, placeName }) => ({
      collection,
      record: JSON.parse(data),
      placeName,
    })),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
