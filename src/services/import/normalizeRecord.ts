import type { Collection, RecordByCollection } from '../../domain/records';
import { isInstant } from '../../domain/schemas';
import { sanitizeText } from '../../domain/text';

export type JsonObject = Record<string, unknown>;

/** Has the fields of a stored record, in their order, with values that are not yet validated. */
export type UncheckedRecord<C extends Collection> = Record<keyof RecordByCollection[C], unknown>;

const STORED_INSTANT_LENGTH = '2024-12-03T14:30:00.000Z'.length;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;
const COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

// Each function returns a value that it does not recognise as it is, for validation to refuse.

export function normalizeInstant(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.length === STORED_INSTANT_LENGTH && value[10] === 'T' && value.endsWith('Z')) {
    return value;
  }
  const match = TIME_PATTERN.exec(value);
  if (!match) return value;
  const [, date, time, seconds = '00', fraction = '', sign, hours = 0, minutes = 0] = match;
  const wallTime = `${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  if (!isInstant(wallTime)) return value;
  const offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  return new Date(Date.parse(wallTime) - offsetMs).toISOString();
}

function normalizeColor(value: unknown): unknown {
  const digits = typeof value === 'string' ? COLOR_PATTERN.exec(value)?.[1] : undefined;
  if (!digits) return value;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

function normalizeId(value: unknown): unknown {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

function normalizeText(value: unknown): unknown {
  return typeof value === 'string' ? sanitizeText(value) : value;
}

/** Turns what older exports wrote into the stored form, and drops unknown fields. */
export const NORMALIZERS: { [C in Collection]: (source: JsonObject) => UncheckedRecord<C> } = {
  tours: (source) => ({
    id: normalizeId(source.id),
    name: normalizeText(source.name),
    type: source.type,
    startDate: source.startDate ?? null,
    endDate: source.endDate ?? null,
    color: normalizeColor(source.color),
    symbol: normalizeText(source.symbol),
    tags: Array.isArray(source.tags) ? source.tags.map(normalizeText) : (source.tags ?? []),
    notes: normalizeText(source.notes ?? ''),
    createdAt: normalizeInstant(source.createdAt),
    updatedAt: normalizeInstant(source.updatedAt),
    deleted: source.deleted ?? false,
  }),
  places: (source) => ({
    id: normalizeId(source.id),
    tourId: normalizeId(source.tourId),
    order: source.order,
    name: normalizeText(source.name),
    kind: source.kind,
    symbol: normalizeText(source.symbol),
    color: normalizeColor(source.color ?? null),
    lat: source.lat,
    lon: source.lon,
    arrivedAt: normalizeInstant(source.arrivedAt ?? null),
    leftAt: normalizeInstant(source.leftAt ?? null),
    notes: normalizeText(source.notes ?? ''),
    updatedAt: normalizeInstant(source.updatedAt),
    deleted: source.deleted ?? false,
  }),
  waypoints: (source) => ({
    id: normalizeId(source.id),
    tourId: normalizeId(source.tourId),
    afterPlaceId: normalizeId(source.afterPlaceId ?? null),
    seq: source.seq,
    lat: source.lat,
    lon: source.lon,
    recordedAt: normalizeInstant(source.recordedAt),
    hidden: source.hidden ?? true,
    updatedAt: normalizeInstant(source.updatedAt),
    deleted: source.deleted ?? false,
  }),
  diary: (source) => ({
    id: normalizeId(source.id),
    tourId: normalizeId(source.tourId ?? null),
    placeId: normalizeId(source.placeId ?? null),
    date: source.date,
    text: normalizeText(source.text),
    updatedAt: normalizeInstant(source.updatedAt),
    deleted: source.deleted ?? false,
  }),
};
