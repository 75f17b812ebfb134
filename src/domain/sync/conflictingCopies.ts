import { splitIntoBatches } from '../batches';
import type { CalendarDate, DiaryEntry, LogRecord } from '../records';
import { LIMITS } from '../schemas';
import { countCodePoints } from '../text';
import { getTimeZone, toLocalDateTime } from '../timeZone';

const HEADING = 'Conflicting copy';
const MAX_HEADING_LENGTH = `${HEADING} (99 of 99)\n\n`.length;

function splitWithHeadings(text: string): string[] {
  const wholeCopy = `${HEADING}\n\n${text}`;
  if (countCodePoints(wholeCopy) <= LIMITS.diaryText) return [wholeCopy];
  const parts = splitIntoBatches(Array.from(text), LIMITS.diaryText - MAX_HEADING_LENGTH);
  return parts.map(
    (part, index) => `${HEADING} (${index + 1} of ${parts.length})\n\n${part.join('')}`,
  );
}

/** Returns the day of the tour's start or the place's arrival, else of the last change. */
function getEntryDate(source: LogRecord): CalendarDate {
  if ('startDate' in source && source.startDate) return source.startDate;
  if ('arrivedAt' in source && source.arrivedAt) {
    return toLocalDateTime(source.arrivedAt, getTimeZone(source)).date;
  }
  return source.updatedAt.slice(0, 'YYYY-MM-DD'.length);
}

function getEntryFields(
  source: LogRecord,
): Pick<DiaryEntry, 'tourId' | 'placeId' | 'date' | 'deleted'> {
  if ('text' in source) {
    const { tourId, placeId, date, deleted } = source;
    return { tourId, placeId, date, deleted };
  }
  const isTour = 'startDate' in source;
  return {
    tourId: isTour ? source.id : null,
    placeId: isTour ? null : source.id,
    date: getEntryDate(source),
    deleted: false,
  };
}

/** Returns the diary entries, without ids, that keep a `text` which lost the merge of `source`. */
export function buildConflictingCopies(
  source: LogRecord,
  text: string,
  nowMs: number,
): Omit<DiaryEntry, 'id'>[] {
  const fields = { ...getEntryFields(source), updatedAt: new Date(nowMs).toISOString() };
  return splitWithHeadings(text).map((copyText) => ({ ...fields, text: copyText }));
}
