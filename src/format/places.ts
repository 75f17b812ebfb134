import type { LatLon } from '../domain/geo/coordinates';
import type { Place } from '../domain/records';
import { getTimeZone, toLocalDateTime } from '../domain/timeZone';
import { formatDateRange, formatInstant } from './dates';

/** "4 Jul, 14:10", or "2 – 4 Jul" for a stay of several days, in the place's own time zone. */
export function formatVisit(place: Place): string | null {
  const { arrivedAt, leftAt } = place;
  const firstInstant = arrivedAt ?? leftAt;
  if (firstInstant === null) return null;

  const timeZone = getTimeZone(place);
  const firstDate = toLocalDateTime(firstInstant, timeZone).date;
  const lastDate = leftAt === null ? firstDate : toLocalDateTime(leftAt, timeZone).date;
  return firstDate === lastDate
    ? formatInstant(firstInstant, timeZone, { hasYear: false })
    : formatDateRange(firstDate, lastDate, { hasYear: false });
}

/** "64.0481, −16.1794". */
export function formatPosition({ lat, lon }: LatLon): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`.replace(/-/g, '−');
}

/** "Buenos Aires time", or "UTC−3" at sea, where an `Etc/GMT` name has the opposite sign. */
export function formatTimeZone(timeZone: string): string {
  const name = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  if (!timeZone.startsWith('Etc/')) return `${name.replace(/_/g, ' ')} time`;
  return name.replace('GMT', 'UTC').replace(/[+-]/, (sign) => (sign === '+' ? '−' : '+'));
}
