import type { CalendarDate, DiaryEntry, DiaryFields, Tour } from './records';
import { getDayDifference } from './tourDates';

/** A tour without an end date counts as under way for this long after its latest known day. */
const OPEN_TOUR_DAY_COUNT = 30;
const MS_PER_DAY = 86_400_000;

type TourDates = Pick<Tour, 'startDate' | 'endDate'>;

/** An existing entry, or the owner of a new one. */
export type DiaryTarget = { entryId: string } | { tourId: string } | { placeId: string };

export interface DiaryDraft extends DiaryFields {
  target: DiaryTarget;
}

export interface TimelineEntry extends DiaryEntry {
  placeName: string | null;
}

export function getTargetId(target: DiaryTarget): string {
  if ('entryId' in target) return target.entryId;
  return 'tourId' in target ? target.tourId : target.placeId;
}

/** "Day 3", counted from the start date. Null when the tour has none. */
export function getDayLabel({ startDate, endDate }: TourDates, date: CalendarDate): string | null {
  if (startDate === null) return null;
  if (date < startDate) return 'Before the tour';
  if (endDate !== null && date > endDate) return 'After the tour';
  return `Day ${getDayDifference(startDate, date) + 1}`;
}

function getNextDate(date: CalendarDate): CalendarDate {
  return new Date(Date.parse(date) + MS_PER_DAY).toISOString().slice(0, 10);
}

/** Today while the tour is under way; otherwise the day after its latest entry, within its dates. */
export function proposeEntryDate(
  { startDate, endDate }: TourDates,
  latestEntryDate: CalendarDate | null,
  today: CalendarDate,
): CalendarDate {
  const nextDate = latestEntryDate ? getNextDate(latestEntryDate) : (startDate ?? endDate ?? today);
  const date = startDate !== null && nextDate < startDate ? startDate : nextDate;

  const hasStarted = startDate === null || startDate <= today;
  const hasEnded = endDate ? endDate < today : getDayDifference(date, today) > OPEN_TOUR_DAY_COUNT;
  if (hasStarted && !hasEnded) return today;
  return endDate !== null && date > endDate ? endDate : date;
}
