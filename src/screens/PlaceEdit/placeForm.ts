import { getChangedFields } from '../../domain/changes';
import type { LatLon } from '../../domain/geo/coordinates';
import { parseCoordinate, stringifyCoordinate, type Axis } from '../../domain/geo/coordinateText';
import type { Instant, PlaceFields } from '../../domain/records';
import { getFormErrors, isLatitude, isLongitude, placeFieldsSchema } from '../../domain/schemas';
import { sanitizeText } from '../../domain/text';
import { getTimeZone, toInstant, toLocalDateTime, type LocalDateTime } from '../../domain/timeZone';

type TimeField = 'arrivedAt' | 'leftAt';

/**
 * Coordinates are kept as typed. Times are kept as the clock showed them, so that moving the pin
 * into another time zone leaves them as they were entered.
 */
export type PlaceFormValues = Omit<PlaceFields, Axis | TimeField> &
  Record<Axis, string> &
  Record<TimeField, LocalDateTime | null>;

const UNREADABLE_COORDINATE_MESSAGES = {
  lat: 'Enter a latitude, such as 48.137.',
  lon: 'Enter a longitude, such as 11.575.',
};

export function toCoordinateValues({ lat, lon }: LatLon): Record<Axis, string> {
  return { lat: stringifyCoordinate(lat), lon: stringifyCoordinate(lon) };
}

export function toFormValues(place: PlaceFields): PlaceFormValues {
  const { name, kind, symbol, color, notes, arrivedAt, leftAt } = place;
  const timeZone = getTimeZone(place);
  return {
    name,
    kind,
    symbol,
    color,
    notes,
    ...toCoordinateValues(place),
    arrivedAt: arrivedAt === null ? null : toLocalDateTime(arrivedAt, timeZone),
    leftAt: leftAt === null ? null : toLocalDateTime(leftAt, timeZone),
  };
}

function parsePosition(values: Record<Axis, string>): LatLon {
  return {
    lat: parseCoordinate(values.lat, 'lat') ?? NaN,
    lon: parseCoordinate(values.lon, 'lon') ?? NaN,
  };
}

/** Returns null unless both coordinates are valid. */
export function getFormPosition(values: Record<Axis, string>): LatLon | null {
  const position = parsePosition(values);
  return isLatitude(position.lat) && isLongitude(position.lon) ? position : null;
}

function resolveInstant(
  local: LocalDateTime | null,
  timeZone: string,
  storedInstant: Instant | null | undefined,
): Instant | null {
  if (!local) return null;
  if (!storedInstant) return toInstant(local, timeZone);
  // The form shows neither seconds nor which of an autumn night's two 02:30s is meant.
  const { date, time } = toLocalDateTime(storedInstant, timeZone);
  return date === local.date && time === local.time ? storedInstant : toInstant(local, timeZone);
}

/** `storedPlace` is the place as it was when the form opened, or null for a new one. */
export function toPlaceFields(
  values: PlaceFormValues,
  storedPlace: PlaceFields | null,
): PlaceFields {
  const position = getFormPosition(values);
  const timeZone = position ? getTimeZone(position) : 'UTC';
  return {
    name: sanitizeText(values.name).trim(),
    kind: values.kind,
    symbol: values.symbol,
    color: values.color,
    ...parsePosition(values),
    arrivedAt: resolveInstant(values.arrivedAt, timeZone, storedPlace?.arrivedAt),
    leftAt: resolveInstant(values.leftAt, timeZone, storedPlace?.leftAt),
    notes: sanitizeText(values.notes),
  };
}

/** Returns what the user changed, so that saving keeps what was synced while the form was open. */
export function getEditedFields(
  values: PlaceFormValues,
  storedPlace: PlaceFields,
): Partial<PlaceFields> {
  const initialFields = toPlaceFields(toFormValues(storedPlace), storedPlace);
  return getChangedFields(initialFields, toPlaceFields(values, storedPlace));
}

export function validatePlaceForm(
  values: PlaceFormValues,
  storedPlace: PlaceFields | null,
): Record<string, string> {
  const fields = toPlaceFields(values, storedPlace);
  const errors = getFormErrors(placeFieldsSchema, fields);
  for (const axis of ['lat', 'lon'] as const) {
    if (Number.isNaN(fields[axis])) errors[axis] = UNREADABLE_COORDINATE_MESSAGES[axis];
  }
  return errors;
}
