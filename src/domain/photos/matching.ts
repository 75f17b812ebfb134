import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import type { Instant, Place, Tour } from '../records';
import { getTimeZone, toInstant } from '../timeZone';

/** Milliseconds since the epoch. Both ends are included. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface MatchSettings {
  photoRadiusM: number;
  photoWindowH: number;
}

/** A place, with the dates of its tour. */
export type DatedPlace = Pick<Place, 'id' | 'lat' | 'lon' | 'arrivedAt' | 'leftAt'> &
  Pick<Tour, 'startDate' | 'endDate'>;

export interface Visit extends LatLon {
  placeId: string;
  stay: TimeRange;
  /** `stay`, widened by `photoWindowH` on both sides. */
  window: TimeRange;
}

export interface LocatedPhoto extends LatLon {
  assetId: string;
  takenAtMs: number;
}

export interface PhotoMatch {
  placeId: string;
  assetId: string;
  takenAt: Instant;
  distanceM: number;
}

function getStay(place: DatedPlace): TimeRange | null {
  const arrivedAt = place.arrivedAt ?? place.leftAt;
  if (arrivedAt) {
    return { startMs: Date.parse(arrivedAt), endMs: Date.parse(place.leftAt ?? arrivedAt) };
  }
  const startDate = place.startDate ?? place.endDate;
  if (!startDate) return null;
  const timeZone = getTimeZone(place);
  const end = { date: place.endDate ?? startDate, time: '23:59:59.999' };
  return {
    startMs: Date.parse(toInstant({ date: startDate, time: '00:00' }, timeZone)),
    endMs: Date.parse(toInstant(end, timeZone)),
  };
}

export function widenRange({ startMs, endMs }: TimeRange, hours: number): TimeRange {
  return { startMs: subHours(startMs, hours).getTime(), endMs: addHours(endMs, hours).getTime() };
}

/** Returns null if neither the place nor its tour has a date. */
export function getVisit(place: DatedPlace, windowH: number): Visit | null {
  const stay = getStay(place);
  const { id: placeId, lat, lon } = place;
  return stay && { placeId, lat, lon, stay, window: widenRange(stay, windowH) };
}

/** Returns 0 inside the range. */
function getTimeGapMs(timeMs: number, { startMs, endMs }: TimeRange): number {
  return Math.max(0, startMs - timeMs, timeMs - endMs);
}

/** Places at the same position, such as a hotel visited twice, are ranked by time and then by id. */
function compareVisits(photo: LocatedPhoto, a: Visit, b: Visit): number {
  return (
    getDistanceM(photo, a) - getDistanceM(photo, b) ||
    getTimeGapMs(photo.takenAtMs, a.stay) - getTimeGapMs(photo.takenAtMs, b.stay) ||
    a.stay.endMs - a.stay.startMs - (b.stay.endMs - b.stay.startMs) ||
    (a.placeId < b.placeId ? -1 : 1)
  );
}

/** Returns null unless `photo` matches `visit`, and matches none of `otherVisits` that is nearer. */
export function matchPhoto(
  photo: LocatedPhoto,
  visit: Visit,
  otherVisits: readonly Visit[],
  radiusM: number,
): PhotoMatch | null {
  const isInWindow = ({ window }: Visit): boolean => getTimeGapMs(photo.takenAtMs, window) === 0;
  const distanceM = getDistanceM(photo, visit);
  if (distanceM > radiusM || !isInWindow(visit)) return null;
  if (otherVisits.some((other) => isInWindow(other) && compareVisits(photo, other, visit) < 0)) {
    return null;
  }
  const takenAt = new Date(photo.takenAtMs).toISOString();
  return { placeId: visit.placeId, assetId: photo.assetId, takenAt, distanceM };
}
