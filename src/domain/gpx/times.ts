import { UNKNOWN_INSTANT, type Instant, type Place, type Tour, type Waypoint } from '../records';
import { getTimeZone, toLocalDateTime } from '../timeZone';
import type { GpxPoint } from './gpxDocument';

const DAY_MS = 86_400_000;
const YEAR_MS = 365 * DAY_MS;
/** A Garmin device without a fix counts from this instant, as other devices do from 1970. */
const GARMIN_EPOCH_MS = Date.UTC(1989, 11, 31);
const MAX_PERIOD_GAP_DAYS = 31;
/** A period with fewer points than this share of the largest one is an outlier. */
const MIN_PERIOD_SHARE = 0.02;

/** A planned tour may lie up to a year ahead. */
export function isPlausibleTime(timeMs: number, nowMs: number): boolean {
  const isNearGarminEpoch = timeMs >= GARMIN_EPOCH_MS && timeMs < GARMIN_EPOCH_MS + DAY_MS;
  return timeMs >= YEAR_MS && timeMs <= nowMs + YEAR_MS && !isNearGarminEpoch;
}

/** Groups sorted days into periods in which no day is more than a month from the next. */
function groupIntoPeriods(days: readonly number[]): number[][] {
  const periods: number[][] = [];
  days.forEach((day, index) => {
    if (day - (days[index - 1] ?? -Infinity) > MAX_PERIOD_GAP_DAYS) periods.push([day]);
    else periods.at(-1)?.push(day);
  });
  return periods;
}

/**
 * Clears the times of the few points that lie over a month from the rest of their track, such as
 * the fixes of a device's factory test, which would make a day's walk last for years.
 */
export function clearOutlierTimes(points: readonly GpxPoint[]): void {
  const getDay = (timeMs: number): number => Math.floor(timeMs / DAY_MS);
  const countByDay = new Map<number, number>();
  for (const { timeMs } of points) {
    if (timeMs !== null) countByDay.set(getDay(timeMs), (countByDay.get(getDay(timeMs)) ?? 0) + 1);
  }
  const countPoints = (days: number[]): number =>
    days.reduce((sum, day) => sum + (countByDay.get(day) ?? 0), 0);
  const periods = groupIntoPeriods([...countByDay.keys()].sort((left, right) => left - right));
  const minCount = MIN_PERIOD_SHARE * Math.max(...periods.map(countPoints));
  const outlierDays = new Set(periods.filter((days) => countPoints(days) < minCount).flat());
  if (outlierDays.size === 0) return;
  for (const point of points) {
    if (point.timeMs !== null && outlierDays.has(getDay(point.timeMs))) point.timeMs = null;
  }
}

export function getPointInstant({ timeMs }: Pick<GpxPoint, 'timeMs'>): Instant | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** Returns the local days of the earliest and the latest point, each in its own time zone. */
export function getTourDates(points: readonly GpxPoint[]): Pick<Tour, 'startDate' | 'endDate'> {
  let earliest: GpxPoint | undefined;
  let latest: GpxPoint | undefined;
  for (const point of points) {
    if (point.timeMs === null) continue;
    if (point.timeMs < (earliest?.timeMs ?? Infinity)) earliest = point;
    if (point.timeMs > (latest?.timeMs ?? -Infinity)) latest = point;
  }
  // Sorted, because a flight east over the date line lands on the day before it took off.
  const [startDate = null, endDate = null] = [earliest, latest]
    .flatMap((point) => {
      const instant = point && getPointInstant(point);
      return instant ? toLocalDateTime(instant, getTimeZone(point)).date : [];
    })
    .sort();
  return { startDate, endDate };
}

export type RoutePoint = Place | Waypoint;

export function getRoutePointInstant(point: RoutePoint): Instant | null {
  const instant = 'recordedAt' in point ? point.recordedAt : (point.arrivedAt ?? point.leftAt);
  return instant === UNKNOWN_INSTANT ? null : instant;
}
