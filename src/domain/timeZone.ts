import type lookUpTimeZone from '@photostructure/tz-lookup';
import type * as DateFnsTz from 'date-fns-tz';

import type { LatLon } from './geo/coordinates';
import type { CalendarDate, Instant } from './records';

const DEGREES_PER_HOUR = 15;

/** What a calendar and a clock show in some time zone. */
export interface LocalDateTime {
  date: CalendarDate;
  /** `HH:mm`, optionally followed by seconds and milliseconds when it is an input. */
  time: string;
}

/** It evaluates all of date-fns and creates an Intl formatter, so it is not loaded at launch. */
function loadDateFnsTz(): typeof DateFnsTz {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('date-fns-tz');
}

/** Returns the zone of whole hours that ships use. The sign of an `Etc/GMT` name is inverted. */
function getNauticalTimeZone(lon: number): string {
  const hours = Math.round(lon / DEGREES_PER_HOUR);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

// The check calls Intl, which is slow on Hermes, so each name is checked once.
const supportByTimeZone = new Map<string, boolean>();

/** A phone's zone database can be older than the lookup table, and lack a recently added name. */
function isSupported(timeZone: string): boolean {
  const isKnown =
    supportByTimeZone.get(timeZone) ?? !Number.isNaN(loadDateFnsTz().getTimezoneOffset(timeZone));
  supportByTimeZone.set(timeZone, isKnown);
  return isKnown;
}

/** Returns the IANA time zone at a position, without a network. */
export function getTimeZone({ lat, lon }: LatLon): string {
  // The table of boundaries is 74 kB, so it is evaluated on first use instead of at launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const lookUp: typeof lookUpTimeZone = require('@photostructure/tz-lookup');
  const timeZone = lookUp(lat, lon);
  return isSupported(timeZone) ? timeZone : getNauticalTimeZone(lon);
}

/** Returns the offset from UTC that `timeZone` has at `instant`, such as `+05:30`. */
function getUtcOffset(instant: Instant, timeZone: string): string {
  return loadDateFnsTz().formatInTimeZone(instant, timeZone, 'xxx');
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  // date-fns-tz formats clock times through the device's zone, which shifts any time that falls
  // in that zone's daylight saving gap. The offset is not affected.
  const offsetMs = loadDateFnsTz().getTimezoneOffset(getUtcOffset(instant, timeZone));
  const text = new Date(Date.parse(instant) + offsetMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  return loadDateFnsTz().fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}
