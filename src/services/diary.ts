import { randomUUID } from 'expo-crypto';

import type { Database } from '../db/database';
import { eraseDraft, getDraft, listTourEntries } from '../db/diary';
import { getLiveRecord } from '../db/recordReader';
import { patchRecords, storeLocalRecords, writeRecords } from '../db/recordWriter';
import { getChangedFields } from '../domain/changes';
import { proposeEntryDate, type DiaryTarget } from '../domain/diary';
import type { CalendarDate, DiaryFields, Place, Tour } from '../domain/records';
import { getTimeZone, toLocalDateTime } from '../domain/timeZone';
import { getToday } from '../domain/today';

export interface DiaryEditorData {
  target: DiaryTarget;
  /** Chosen in advance for a new entry, so that saving twice stores one entry. */
  entryId: string;
  tour: Tour;
  place: Place | null;
  /** The stored fields, or the proposal for a new entry. */
  baseFields: DiaryFields;
  draftFields: DiaryFields | null;
}

async function proposeDate(
  database: Database,
  tour: Tour,
  place: Place | null,
): Promise<CalendarDate> {
  const instant = place?.arrivedAt ?? place?.leftAt;
  if (place && instant) return toLocalDateTime(instant, getTimeZone(place)).date;

  const latestEntry = (await listTourEntries(database, tour.id)).at(-1);
  return proposeEntryDate(tour, latestEntry?.date ?? null, getToday());
}

/** Returns null if the entry or its owner is deleted. */
export async function loadDiaryEditorData(
  database: Database,
  target: DiaryTarget,
): Promise<DiaryEditorData | null> {
  const entry = 'entryId' in target ? await getLiveRecord(database, 'diary', target.entryId) : null;
  const placeId = 'placeId' in target ? target.placeId : entry?.placeId;
  const place = placeId ? await getLiveRecord(database, 'places', placeId) : null;
  const tourId = 'tourId' in target ? target.tourId : (place ?? entry)?.tourId;
  const tour = tourId ? await getLiveRecord(database, 'tours', tourId) : null;
  if (!tour) return null;

  const draft = await getDraft(database, target);
  return {
    target,
    entryId: entry?.id ?? randomUUID(),
    tour,
    place,
    baseFields: {
      date: entry?.date ?? (await proposeDate(database, tour, place)),
      text: entry?.text ?? '',
    },
    draftFields: draft && { date: draft.date, text: draft.text },
  };
}

/** Stores the entry and erases its draft, in one transaction. */
export function saveDiaryEntry(
  database: Database,
  { target, entryId: id, tour, place, baseFields }: DiaryEditorData,
  fields: DiaryFields,
): Promise<void> {
  return writeRecords(database, async (transaction) => {
    if ('entryId' in target) {
      const changes = getChangedFields(baseFields, fields);
      // Changed text overrides a deletion that another device synced while the editor was open.
      const restoration = changes.text === undefined ? {} : { deleted: false };
      await patchRecords(transaction, { diary: [{ id, ...changes, ...restoration }] });
    } else {
      const owner = { tourId: place ? null : tour.id, placeId: place?.id ?? null };
      const updatedAt = new Date().toISOString();
      await storeLocalRecords(transaction, {
        diary: [{ id, ...owner, ...fields, updatedAt, deleted: false }],
      });
    }
    await eraseDraft(transaction, target);
  });
}

export function discardDiaryDraft(database: Database, target: DiaryTarget): Promise<void> {
  return database.runTransaction((transaction) => eraseDraft(transaction, target));
}
