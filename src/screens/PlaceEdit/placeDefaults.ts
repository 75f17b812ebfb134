import type { LatLon } from '../../domain/geo/coordinates';
import { getDistanceM } from '../../domain/geo/distance';
import type { CalendarDate, Place, Tour } from '../../domain/records';
import { getTimeZone, toLocalDateTime } from '../../domain/timeZone';

const SAME_PLACE_RADIUS_M = 100;

/** Returns the name of a place of the tour that is revisited, else the next numbered name. */
export function proposePlaceName(position: LatLon, places: readonly Place[]): string {
  const revisitedPlace = places.find(
    (place) => getDistanceM(place, position) <= SAME_PLACE_RADIUS_M,
  );
  if (revisitedPlace) return revisitedPlace.name;

  const names = new Set(places.map((place) => place.name));
  let number = places.length + 1;
  while (names.has(`Stop ${number}`)) number += 1;
  return `Stop ${number}`;
}

/** Returns the day of leaving `previousPlace`, else the tour's start. One time serves as both. */
export function getDefaultVisitDate(tour: Tour, previousPlace: Place | null): CalendarDate | null {
  const instant = previousPlace?.leftAt ?? previousPlace?.arrivedAt;
  if (!previousPlace || !instant) return tour.startDate;
  return toLocalDateTime(instant, getTimeZone(previousPlace)).date;
}
