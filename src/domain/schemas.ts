import { array, boolean, number, object, string, ValidationError } from 'yup';
import type { AnyObjectSchema, NumberSchema, StringSchema } from 'yup';

import { PLACE_KINDS, TOUR_TYPES, type Collection } from './records';
import { countCodePoints } from './text';

/** Text limits, in code points. */
export const LIMITS = {
  name: 120,
  notes: 100_000,
  diaryText: 10_000,
  tag: 50,
  tagCount: 50,
  symbol: 64,
} as const;

const MAX_INTEGER = 2 ** 31 - 1;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const INSTANT_PATTERN =
  /^(?!0000)\d{4}-(?:0[1-9]|1[0-2])-(?!00)\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function isUuid(value: string): boolean {
  return UUID_PATTERN.test(value);
}

export function isLatitude(value: number): boolean {
  return Math.abs(value) <= 90;
}

export function isLongitude(value: number): boolean {
  return Math.abs(value) <= 180;
}

export function isSortKey(value: number): boolean {
  return Number.isInteger(value) && value >= -MAX_INTEGER - 1 && value <= MAX_INTEGER;
}

export function isInstant(value: string): boolean {
  if (!INSTANT_PATTERN.test(value)) return false;
  // Date rolls 30 February over into March. The round trip reveals that, but it is slow.
  return value.slice(8, 10) <= '28' || new Date(value).toJSON() === value;
}

function isCalendarDate(value: string): boolean {
  return isInstant(`${value}T00:00:00.000Z`);
}

function defineString(message: string, isValid: (value: string) => boolean): StringSchema<string> {
  return string()
    .typeError(message)
    .defined(message)
    .nonNullable(message)
    .test({ message, skipAbsent: true, test: isValid });
}

function defineNumber(message: string, isValid: (value: number) => boolean): NumberSchema<number> {
  return number().typeError(message).required(message).test({ message, test: isValid });
}

function defineText(label: string, maxLength: number): StringSchema<string> {
  const message = `${label} can have up to ${maxLength.toLocaleString('en-GB')} characters.`;
  return defineString(message, (value) => countCodePoints(value) <= maxLength).typeError(
    `${label} must be text.`,
  );
}

function defineChoice(label: string, choices: readonly string[]): StringSchema<string> {
  const message = `${label} must be one of: ${choices.join(', ')}.`;
  return defineString(message, (value) => choices.includes(value));
}

const id = defineString('An id must be a UUID.', isUuid);
const date = defineString('A date must be a real day, such as 2024-12-03.', isCalendarDate);
const flag = boolean().typeError('It must be true or false.').required('It must be true or false.');
const notes = defineText('Notes', LIMITS.notes);
const symbol = defineText('A symbol', LIMITS.symbol).required('Choose a symbol.');
const lat = defineNumber('Latitude must be between −90 and 90.', isLatitude);

const lon = defineNumber('Longitude must be between −180 and 180.', isLongitude);

const sortKey = defineNumber('It must be a whole number, at most 2,147,483,647.', isSortKey);

const color = defineString('A colour must be a hex value, such as #22D3EE.', (value) =>
  COLOR_PATTERN.test(value),
);

const name = defineText('A name', LIMITS.name)
  .defined('Enter a name.')
  .nonNullable('Enter a name.')
  .matches(/\S/, 'Enter a name.');

export const instantSchema = defineString(
  'A time must have a date and a time zone, such as 2024-12-03T14:30:00Z.',
  isInstant,
);

const tagSchema = defineText('A tag', LIMITS.tag).required('A tag can’t be empty.');

const tourFields = {
  name,
  type: defineChoice('The type', TOUR_TYPES),
  startDate: date.nullable(),
  endDate: date.nullable().test({
    message: 'The end can’t be before the start.',
    test: (endDate, { parent }) => !(Date.parse(endDate ?? '') < Date.parse(parent.startDate)),
  }),
  color,
  symbol,
  tags: array(tagSchema)
    .typeError('Tags must be a list.')
    .required('Tags must be a list.')
    .max(LIMITS.tagCount, `A tour can have up to ${LIMITS.tagCount} tags.`),
  notes,
};

const placeFields = {
  name,
  kind: defineChoice('The kind', PLACE_KINDS),
  symbol,
  color: color.nullable(),
  lat,
  lon,
  arrivedAt: instantSchema.nullable(),
  leftAt: instantSchema.nullable().test({
    message: 'The departure can’t be before the arrival.',
    test: (leftAt, { parent }) => !(Date.parse(leftAt ?? '') < Date.parse(parent.arrivedAt)),
  }),
  notes,
};

const diaryFields = { date, text: defineText('A diary entry', LIMITS.diaryText) };
const syncFields = { updatedAt: instantSchema, deleted: flag };

export const tourFieldsSchema = object(tourFields);
export const placeFieldsSchema = object(placeFields);
export const diaryFieldsSchema = object(diaryFields);

/** The rules for records in their stored form. Fields are listed in the order of an export. */
export const RECORD_SCHEMAS: Record<Collection, AnyObjectSchema> = {
  tours: object({ id, ...tourFields, createdAt: instantSchema, ...syncFields }),
  places: object({ id, tourId: id, order: sortKey, ...placeFields, ...syncFields }),
  waypoints: object({
    id,
    tourId: id,
    afterPlaceId: id.nullable(),
    seq: sortKey,
    lat,
    lon,
    recordedAt: instantSchema,
    hidden: flag,
    ...syncFields,
  }),
  diary: object({
    id,
    tourId: id.nullable().test({
      message: 'A diary entry must belong to either one tour or one place.',
      test: (tourId, { parent }) => Boolean(tourId) !== Boolean(parent.placeId),
    }),
    placeId: id.nullable(),
    ...diaryFields,
    ...syncFields,
  }),
};

export interface FieldError {
  field: string;
  /** `field`, followed by an index for an element of a list: `tags[2]`. */
  path: string;
  value: unknown;
  message: string;
}

/** Validates without coercion, and returns the errors in the order of the schema's fields. */
export function findFieldErrors(schema: AnyObjectSchema, value: object): FieldError[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = Object.keys(schema.fields);
    return error.inner
      .map(({ path = '', params, message }) => ({
        field: path.replace(/\[\d+\]$/, ''),
        path,
        value: params?.originalValue,
        message,
      }))
      .sort((left, right) => fields.indexOf(left.field) - fields.indexOf(right.field));
  }
}

/** Returns the first message of each invalid field, in the form that Formik's `validate` expects. */
export function getFormErrors(schema: AnyObjectSchema, value: object): Record<string, string> {
  const errors = findFieldErrors(schema, value).reverse();
  return Object.fromEntries(errors.map(({ field, message }) => [field, message]));
}
