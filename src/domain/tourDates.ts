import type { CalendarDate, Tour } from './records';

const MS_PER_DAY = 86_400_000;

type TourDates = Pick<Tour, 'startDate' | 'endDate'>;

/** Returns `to − from` in days. `Date.parse` reads a date-only string as UTC, which has no DST. */
export function getDayDifference(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function getTourDayCount({ startDate, endDate }: TourDates): number | null {
  return startDate && endDate ? getDayDifference(startDate, endDate) + 1 : null;
}

export function getTourYear({ startDate, endDate }: TourDates): number | null {
  const date = startDate ?? endDate;
  return date ? Number(date.slice(0, 4)) : null;
}
