import type lookUpTimeZone from '@photostructure/tz-lookup';
import type * as FromZonedTime from 'date-fns-tz/fromZonedTime';

import type { LatLon } from './geo/coordinates';
import type { CalendarDate, Instant } from './records';

const DEGREES_PER_HOUR = 15;
const NUMERIC_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
} as const;

/** What a calendar and a clock show in some time zone. */
export interface LocalDateTime {
  date: CalendarDate;
  /** `HH:mm`, optionally followed by seconds and milliseconds when it is an input. */
  time: string;
}

/** Returns the zone of whole hours that ships use. The sign of an `Etc/GMT` name is inverted. */
function getNauticalTimeZone(lon: number): string {
  const hours = Math.round(lon / DEGREES_PER_HOUR);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

// Creating a formatter is slow on Hermes, so each zone gets one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError if the device does not know `timeZone`. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, hour12: false, timeZone });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** A phone's zone database can be older than the lookup table, and lack a recently added name. */
function isSupported(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the IANA time zone at a position, without a network. */
export function getTimeZone({ lat, lon }: LatLon): string {
  // The table of boundaries is 74 kB, so it is evaluated on first use instead of at launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const lookUp: typeof lookUpTimeZone = require('@photostructure/tz-lookup');
  const timeZone = lookUp(lat, lon);
  return isSupported(timeZone) ? timeZone : getNauticalTimeZone(lon);
}

// date-fns-tz would format this through the device's zone, which shifts any time that falls in
// that zone's daylight saving gap.
export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const getField = (type: keyof typeof NUMERIC_FIELDS, digitCount = 2): string =>
    String(Number(parts.find((part) => part.type === type)?.value)).padStart(digitCount, '0');
  // With hour12 off, some engines call the first hour of the day 24.
  const hour = getField('hour').replace('24', '00');
  return {
    date: `${getField('year', 4)}-${getField('month')}-${getField('day')}`,
    time: `${hour}:${getField('minute')}`,
  };
}

export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  // The module creates an Intl formatter when it is evaluated, so it is not loaded at launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { fromZonedTime }: typeof FromZonedTime = require('date-fns-tz/fromZonedTime');
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}
