import type { CalendarDate, Instant } from '../domain/records';
import { getDateFormatter } from './intl';

interface DateOptions {
  /** Defaults to true. */
  hasYear?: boolean;
  hasWeekday?: boolean;
}

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

function getDateOptions({ hasYear = true, hasWeekday }: DateOptions): Intl.DateTimeFormatOptions {
  return {
    day: 'numeric',
    month: 'short',
    ...(hasYear && { year: 'numeric' }),
    ...(hasWeekday && { weekday: 'short' }),
  };
}

/** "24 May 2026", "Thu 2 Jul". The result does not depend on the device's time zone. */
export function formatDate(date: CalendarDate, options: DateOptions = {}): string {
  const formatter = getDateFormatter({ ...getDateOptions(options), timeZone: 'UTC' });
  return formatter.format(new Date(`${date}T12:00:00Z`));
}

/**
 * Hermes lacks `formatRange`, so the days replace the day of a formatted date of that month.
 * Returns null in a locale with non-Latin digits.
 */
function formatDayRange(start: CalendarDate, end: CalendarDate, hasYear: boolean): string | null {
  const template = formatDate(`${start.slice(0, 8)}28`, { hasYear });
  const days = `${Number(start.slice(8))} – ${Number(end.slice(8))}`;
  const text = template.replace(/\b28\b/, days);
  return text === template ? null : text;
}

/** "2 – 11 Jul 2026", "28 Jun – 3 Jul 2026", "No date". A range across years shows both years. */
export function formatDateRange(
  start: CalendarDate | null,
  end: CalendarDate | null,
  { hasYear = true }: Pick<DateOptions, 'hasYear'> = {},
): string {
  if (start === null) return end === null ? 'No date' : `Until ${formatDate(end, { hasYear })}`;
  if (end === null) return `From ${formatDate(start, { hasYear })}`;
  if (start === end) return formatDate(start, { hasYear });
  if (start.slice(0, 4) !== end.slice(0, 4)) return `${formatDate(start)} – ${formatDate(end)}`;

  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  return (
    (isSameMonth ? formatDayRange(start, end, hasYear) : null) ??
    `${formatDate(start, { hasYear: false })} – ${formatDate(end, { hasYear })}`
  );
}

/** Formats a time of day, `HH:mm`, for the device's 12- or 24-hour clock. */
export function formatTime(time: string): string {
  return formatInstantTime(`2001-01-01T${time}:00.000Z`, 'UTC');
}

/** "14:10". `timeZone` is an IANA name and defaults to the device's. */
function formatInstantTime(instant: Instant, timeZone?: string): string {
  return getDateFormatter({ ...TIME_OPTIONS, timeZone }).format(new Date(instant));
}

/** "4 Jul 2026". */
export function formatInstantDate(
  instant: Instant,
  timeZone?: string,
  options: DateOptions = {},
): string {
  return getDateFormatter({ ...getDateOptions(options), timeZone }).format(new Date(instant));
}

/** "4 Jul 2026, 14:10". */
export function formatInstant(instant: Instant, timeZone?: string, options?: DateOptions): string {
  return `${formatInstantDate(instant, timeZone, options)}, ${formatInstantTime(instant, timeZone)}`;
}
