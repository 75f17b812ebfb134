import type { DiaryEntry, Place } from '../domain/records';
import type { Connection, Database } from './database';
import { selectJson } from './recordReader';

export type RecordMatch =
  | { collection: 'places'; record: Place }
  | { collection: 'diary'; record: DiaryEntry; placeName: string | null };

export interface TourMatches {
  matches: RecordMatch[];
  /** The number of matching records, including those beyond the limit. */
  totalCount: number;
}

// Parameter 1 is the result of encodePatterns.
const PATTERNS_TABLE = 'patterns (pattern) AS MATERIALIZED (SELECT value FROM json_each(?1))';

/** GLOB finds a substring faster than `instr`. Brackets make its wildcards ordinary characters. */
function encodePatterns(words: readonly string[]): string {
  return JSON.stringify(words.map((word) => `*${word.replace(/[*?[]/g, '[$&]')}*`));
}

/** Returns the live tours in which each of the normalised `words` occurs somewhere. */
export function searchTourIds(database: Database, words: readonly string[]): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO tour_search_texts
       SELECT id, (SELECT group_concat(text, char(10)) FROM search_texts WHERE tour_id = id)
       FROM live_tours WHERE id NOT IN (SELECT tour_id FROM tour_search_texts)`,
    );
    return selectJson(
      transaction,
      `WITH ${PATTERNS_TABLE}
       SELECT json_quote(id) AS data FROM tour_search_texts JOIN live_tours ON id = tour_id
       WHERE NOT EXISTS (SELECT 1 FROM patterns WHERE text NOT GLOB pattern)`,
      [encodePatterns(words)],
    );
  });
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
    `WITH ${PATTERNS_TABLE}, scores AS MATERIALIZED (
       SELECT collection, record_id,
         (SELECT sum(length(pattern)) FROM patterns WHERE text GLOB pattern) AS score
       FROM search_texts WHERE tour_id = ?2 AND collection != 'tours'
     )
     SELECT collection, coalesce(places.data, diary.data) AS data,
       (SELECT data ->> 'name' FROM places WHERE id = diary.place_id) AS placeName,
       (SELECT count(score) FROM scores) AS totalCount
     FROM scores
     LEFT JOIN places ON collection = 'places' AND places.id = record_id
     LEFT JOIN diary ON collection = 'diary' AND diary.id = record_id
     -- A record that scores below the last of the best ones is not looked up.
     WHERE score >= coalesce((SELECT score FROM scores ORDER BY score DESC LIMIT 1 OFFSET ?3 - 1), 1)
     ORDER BY score DESC, collection = 'diary', places.data ->> 'order', diary.data ->> 'date'
     LIMIT ?3`,
    [encodePatterns(words), tourId, limit],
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
