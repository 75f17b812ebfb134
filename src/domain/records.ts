export const TOUR_TYPES = ['car', 'hike', 'bike', 'train', 'flight', 'boat', 'other'] as const;
export type TourType = (typeof TOUR_TYPES)[number];

export const PLACE_KINDS = [
  'overnight',
  'sight',
  'restaurant',
  'fuel',
  'start',
  'end',
  'stop',
  'other',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A calendar day, `YYYY-MM-DD`. It never passes through a time zone. */
export type CalendarDate = string;

/** An instant in UTC with milliseconds, as `Date.toISOString` writes it. */
export type Instant = string;

/** The `recordedAt` of a waypoint whose time is unknown. It is never shown or used for a date. */
export const UNKNOWN_INSTANT: Instant = '1970-01-01T00:00:00.000Z';

export interface Tour {
  id: string;
  name: string;
  type: TourType;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  color: string;
  symbol: string;
  tags: string[];
  notes: string;
  createdAt: Instant;
  updatedAt: Instant;
  deleted: boolean;
}

export interface Place {
  id: string;
  tourId: string;
  order: number;
  name: string;
  kind: PlaceKind;
  symbol: string;
  color: string | null;
  lat: number;
  lon: number;
  arrivedAt: Instant | null;
  leftAt: Instant | null;
  notes: string;
  updatedAt: Instant;
  deleted: boolean;
}

export interface Waypoint {
  id: string;
  tourId: string;
  afterPlaceId: string | null;
  seq: number;
  lat: number;
  lon: number;
  recordedAt: Instant;
  hidden: boolean;
  updatedAt: Instant;
  deleted: boolean;
}

/** Exactly one of `tourId` and `placeId` is set. */
export interface DiaryEntry {
  id: string;
  tourId: string | null;
  placeId: string | null;
  date: CalendarDate;
  text: string;
  updatedAt: Instant;
  deleted: boolean;
}

export interface RecordByCollection {
  tours: Tour;
  places: Place;
  waypoints: Waypoint;
  diary: DiaryEntry;
}

/** Parents come before their children. */
export const COLLECTIONS = ['tours', 'places', 'waypoints', 'diary'] as const;
export type Collection = (typeof COLLECTIONS)[number];
export type LogRecord = RecordByCollection[Collection];
export type RecordSet = { [C in Collection]: RecordByCollection[C][] };

export const FORMAT_VERSION = 1;

export interface ExportFile extends RecordSet {
  formatVersion: typeof FORMAT_VERSION;
  exportedAt: Instant;
}

/** The fields that the user edits in a form. */
export type TourFields = Omit<Tour, 'id' | 'createdAt' | 'updatedAt' | 'deleted'>;
export type PlaceFields = Omit<Place, 'id' | 'tourId' | 'order' | 'updatedAt' | 'deleted'>;
export type DiaryFields = Pick<DiaryEntry, 'date' | 'text'>;
