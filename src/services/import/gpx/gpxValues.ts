import type { LatLon } from '../../../domain/geo/coordinates';
import { isPlausibleTime } from '../../../domain/gpx/times';
import { isInstant, isLatitude, isLongitude } from '../../../domain/schemas';
import { createValueError } from '../ImportError';
import { normalizeInstant } from '../normalizeRecord';

/** The form that ECMAScript obliges every engine's Date.parse to read. */
const STANDARD_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const ZONELESS_TIME_PATTERN = /[T ][\d:.]+$/;

/** Some writers format numbers in the phone's locale, with a decimal comma. */
function parseDegrees(text: string | undefined): number {
  if (!text?.trim()) return NaN;
  return Number(text) || Number(text.replace(',', '.'));
}

export function parsePosition(attributes: Record<string, string>, line: number): LatLon {
  const lat = parseDegrees(attributes.lat);
  const lon = parseDegrees(attributes.lon);
  if (!isLatitude(lat)) {
    const rule = 'It must be a number between −90 and 90.';
    throw createValueError(`The latitude on line ${line}`, attributes.lat, rule);
  }
  if (!isLongitude(lon)) {
    const rule = 'It must be a number between −180 and 180.';
    throw createValueError(`The longitude on line ${line}`, attributes.lon, rule);
  }
  return { lat, lon };
}

/** GPX defines its times as UTC, so that is the zone of a time that names none. */
function parseNonstandardTimeMs(text: string): number {
  const instant = String(normalizeInstant(ZONELESS_TIME_PATTERN.test(text) ? `${text}Z` : text));
  return isInstant(instant) ? Date.parse(instant) : NaN;
}

export function parseTimeMs(text: string, nowMs: number): number | null {
  const timeMs = STANDARD_TIME_PATTERN.test(text) ? Date.parse(text) : parseNonstandardTimeMs(text);
  return isPlausibleTime(timeMs, nowMs) ? timeMs : null;
}
