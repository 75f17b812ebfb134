import { randomUUID } from 'node:crypto';

import type { LatLon } from '../src/domain/geo/coordinates';
import type { DiaryEntry, Place, PlaceFields, Tour, Waypoint } from '../src/domain/records';

const INSTANT = '2024-08-20T18:00:00.000Z';

export function buildTour(overrides: Partial<Tour> = {}): Tour {
  return {
    id: randomUUID(),
    name: 'Alps by Bike',
    type: 'bike',
    startDate: '2024-08-03',
    endDate: '2024-08-05',
    color: '#FB7185',
    symbol: 'bike',
    tags: [],
    notes: '',
    createdAt: INSTANT,
    updatedAt: INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildPlaceFields(overrides: Partial<PlaceFields> = {}): PlaceFields {
  return {
    name: 'Innsbruck',
    kind: 'stop',
    symbol: 'map-marker',
    color: null,
    lat: 47.269,
    lon: 11.404,
    arrivedAt: null,
    leftAt: null,
    notes: '',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    tourId: randomUUID(),
    order: 0,
    ...buildPlaceFields(),
    updatedAt: INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: randomUUID(),
    tourId: randomUUID(),
    afterPlaceId: null,
    seq: 0,
    lat: 47.5,
    lon: 11.5,
    recordedAt: INSTANT,
    hidden: true,
    updatedAt: INSTANT,
    deleted: false,
    ...overrides,
  };
}

/** Pass `tourId` or `placeId`. */
export function buildDiaryEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    id: randomUUID(),
    tourId: null,
    placeId: null,
    date: '2024-08-03',
    text: 'Rain, then sun.',
    updatedAt: INSTANT,
    deleted: false,
    ...overrides,
  };
}

/** Builds the places of one tour, in the given order. */
export function buildPlaces(tourId: string, overrides: Partial<Place>[]): Place[] {
  return overrides.map((fields, order) => buildPlace({ tourId, order, ...fields }));
}

/** Builds the waypoints of one leg, in the given order. */
export function buildLeg(
  tourId: string,
  afterPlaceId: string | null,
  points: (LatLon & Partial<Waypoint>)[],
): Waypoint[] {
  return points.map((point, seq) => buildWaypoint({ tourId, afterPlaceId, seq, ...point }));
}
