import { splitIntoBatches } from '../domain/batches';
import type { Collection, RecordSet } from '../domain/records';
import { normalizeSearchText } from '../domain/search/normalize';
import type { Connection } from './database';

const BATCH_SIZE = 500;

type IndexedCollection = Exclude<Collection, 'waypoints'>;

const DIARY_TOUR_ID = `coalesce(
  record.tour_id,
  (SELECT tour_id FROM places WHERE id = record.place_id AND NOT deleted),
  ''
)`;

/** For each collection, the SQL expression for the tour of the row named `record`. */
const TOUR_ID_EXPRESSIONS: Record<IndexedCollection, string> = {
  tours: 'record.id',
  places: 'record.tour_id',
  diary: DIARY_TOUR_ID,
};

async function indexRecords<Indexed extends { id: string }>(
  connection: Connection,
  collection: IndexedCollection,
  records: readonly Indexed[],
  getFields: (record: Indexed) => string[],
): Promise<void> {
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    await connection.run(
      `DELETE FROM search_texts
       WHERE record_id IN (SELECT value FROM json_each(?)) AND collection = ?`,
      [JSON.stringify(batch.map((record) => record.id)), collection],
    );
    // A search word holds no white space, so it cannot match across two fields.
    const textsById = Object.fromEntries(
      batch.map((record) => [record.id, normalizeSearchText(getFields(record).join('\n'))]),
    );
    await connection.run(
      `INSERT INTO search_texts
       SELECT ${TOUR_ID_EXPRESSIONS[collection]}, ?, record.id, item.value
       FROM json_each(?) AS item CROSS JOIN ${collection} AS record ON record.id = item.key
       WHERE NOT record.deleted`,
      [collection, JSON.stringify(textsById)],
    );
  }
}

/** A place's diary entries follow it when it arrives, is deleted or is restored. */
async function updateDiaryTourIds(connection: Connection, placeIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(placeIds, BATCH_SIZE)) {
    await connection.run(
      `UPDATE search_texts
       SET tour_id = (SELECT ${DIARY_TOUR_ID} FROM diary AS record WHERE id = record_id)
       WHERE collection = 'diary' AND record_id IN (
         SELECT id FROM diary WHERE place_id IN (SELECT value FROM json_each(?))
       )`,
      [JSON.stringify(batch)],
    );
  }
}

/** Indexes `records`, which must already be stored. */
export async function updateSearchIndex(
  connection: Connection,
  { tours = [], places = [], diary = [] }: Partial<RecordSet>,
): Promise<void> {
  await indexRecords(connection, 'tours', tours, ({ name, tags, notes }) => [name, ...tags, notes]);
  await indexRecords(connection, 'places', places, ({ name, kind, notes }) => [name, kind, notes]);
  await updateDiaryTourIds(
    connection,
    places.map((place) => place.id),
  );
  await indexRecords(connection, 'diary', diary, ({ text }) => [text]);
}
