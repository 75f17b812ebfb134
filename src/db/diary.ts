import {
  getTargetId,
  type DiaryDraft,
  type DiaryTarget,
  type TimelineEntry,
} from '../domain/diary';
import type { DiaryEntry } from '../domain/records';
import type { Connection, Transaction } from './database';
import { selectJson } from './recordReader';
import { LOGBOOK_TOPIC } from './topics';

/**
 * The entries of a tour and of its live places: by date, then the tour's before the places' in
 * route order. An entry has no creation time, so `rowid` keeps the order in which they were written.
 */
export async function listTourEntries(
  connection: Connection,
  tourId: string,
): Promise<TimelineEntry[]> {
  const rows = await connection.getAll<{ data: string; placeName: string | null }>(
    `SELECT diary.data, places.data ->> 'name' AS placeName
     FROM diary LEFT JOIN places ON places.id = diary.place_id
     WHERE NOT diary.deleted AND (
       diary.tour_id = ? OR diary.place_id IN (SELECT id FROM live_places WHERE tour_id = ?))
     ORDER BY diary.data ->> 'date', places.data ->> 'order' NULLS FIRST, diary.rowid`,
    [tourId, tourId],
  );
  return rows.map(({ data, placeName }) => ({ ...JSON.parse(data), placeName }));
}

export async function listPlaceEntries(
  connection: Connection,
  placeId: string,
): Promise<DiaryEntry[]> {
  const rows = await connection.getAll<{ data: string }>(
    `SELECT data FROM diary WHERE place_id = ? AND NOT deleted ORDER BY data ->> 'date', rowid`,
    [placeId],
  );
  return rows.map(({ data }) => JSON.parse(data));
}

/** The drafts of new and changed entries of the tours and places that `ownersQuery` selects. */
function listDrafts(
  connection: Connection,
  ownersQuery: string,
  id: string,
): Promise<DiaryDraft[]> {
  return selectJson(
    connection,
    `SELECT draft.data FROM diary_drafts AS draft
     LEFT JOIN diary ON diary.id = draft.target_id AND NOT diary.deleted
     WHERE coalesce(diary.tour_id, diary.place_id, draft.target_id) IN (${ownersQuery})`,
    [id],
  );
}

export function listTourDrafts(connection: Connection, tourId: string): Promise<DiaryDraft[]> {
  return listDrafts(
    connection,
    'SELECT ?1 UNION SELECT id FROM live_places WHERE tour_id = ?1',
    tourId,
  );
}

export function listPlaceDrafts(connection: Connection, placeId: string): Promise<DiaryDraft[]> {
  return listDrafts(connection, '?', placeId);
}

export async function getDraft(
  connection: Connection,
  target: DiaryTarget,
): Promise<DiaryDraft | null> {
  const query = 'SELECT data FROM diary_drafts WHERE target_id = ?';
  const [draft] = await selectJson<DiaryDraft>(connection, query, [getTargetId(target)]);
  return draft ?? null;
}

/** Marks no topic: it runs on every keystroke, and the editor closes only by erasing the draft. */
export function storeDraft(connection: Connection, draft: DiaryDraft): Promise<void> {
  return connection.run('INSERT OR REPLACE INTO diary_drafts (target_id, data) VALUES (?, ?)', [
    getTargetId(draft.target),
    JSON.stringify(draft),
  ]);
}

export async function eraseDraft(transaction: Transaction, target: DiaryTarget): Promise<void> {
  await transaction.run('DELETE FROM diary_drafts WHERE target_id = ?', [getTargetId(target)]);
  transaction.markChanged(LOGBOOK_TOPIC);
}
