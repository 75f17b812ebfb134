import { TOUR_TYPES, type TourType } from '../records';
import type { TourSummary } from '../route/summary';
import { getTourDayCount, getTourYear } from '../tourDates';

export interface Totals {
  tourCount: number;
  dayCount: number;
  distanceM: number;
  placeCount: number;
}

interface TourStats {
  totals: Totals;
  /** The latest year comes first, and undated tours last. */
  years: TourGroup<number | null>[];
  types: TourGroup<TourType>[];
  longestTour: TourSummary | null;
}

export interface TourGroup<Key> {
  key: Key;
  tours: TourSummary[];
  totals: Totals;
}

/** A tour without both dates adds no days. */
export function sumTours(tours: readonly TourSummary[]): Totals {
  const totals = { tourCount: tours.length, dayCount: 0, distanceM: 0, placeCount: 0 };
  for (const tour of tours) {
    totals.dayCount += getTourDayCount(tour) ?? 0;
    totals.distanceM += tour.distanceM;
    totals.placeCount += tour.placeCount;
  }
  return totals;
}

/** Groups appear in the order of their first tour, and keep the order of their tours. */
function groupTours<Key>(
  tours: readonly TourSummary[],
  getKey: (tour: TourSummary) => Key,
): TourGroup<Key>[] {
  const toursByKey = new Map<Key, TourSummary[]>();
  for (const tour of tours) {
    const key = getKey(tour);
    const members = toursByKey.get(key);
    if (members) members.push(tour);
    else toursByKey.set(key, [tour]);
  }
  return Array.from(toursByKey, ([key, members]) => ({
    key,
    tours: members,
    totals: sumTours(members),
  }));
}

/** A tour across New Year counts wholly for its first year. Undated tours have the key null. */
export function groupToursByYear(tours: readonly TourSummary[]): TourGroup<number | null>[] {
  return groupTours(tours, getTourYear);
}

/** The type with the greatest distance comes first. */
function groupToursByType(tours: readonly TourSummary[]): TourGroup<TourType>[] {
  return groupTours(tours, (tour) => tour.type).sort(
    (a, b) =>
      b.totals.distanceM - a.totals.distanceM ||
      TOUR_TYPES.indexOf(a.key) - TOUR_TYPES.indexOf(b.key),
  );
}

/** Returns null if no tour has a distance. */
function findLongestTour(tours: readonly TourSummary[]): TourSummary | null {
  return tours.reduce<TourSummary | null>(
    (longest, tour) => (tour.distanceM > (longest?.distanceM ?? 0) ? tour : longest),
    null,
  );
}

export function computeTourStats(tours: readonly TourSummary[]): TourStats {
  return {
    totals: sumTours(tours),
    years: groupToursByYear(tours).sort((a, b) => (b.key ?? -1) - (a.key ?? -1)),
    types: groupToursByType(tours),
    longestTour: findLongestTour(tours),
  };
}
