import type { TourExtent } from '../../../db/tourExtents';
import { isNearBounds } from '../../../domain/geo/nearBounds';
import { getRoutePointInstant, type RoutePoint } from '../../../domain/gpx/times';
import type { Checkpoint } from '../../progress';

const SAMPLE_COUNT = 10;
/** The user may have corrected a few points of the stored path. */
const MIN_MATCH_SHARE = 0.9;
/** About a metre: services round the same fix differently. */
const POSITION_TOLERANCE_DEGREES = 1e-5;
const TIME_TOLERANCE_MS = 1000;
/** The bounds of a previewed tour come from its thinned line. */
const BOUNDS_MARGIN_M = 1000;

export interface KnownTour extends TourExtent {
  loadPoints(): Promise<readonly RoutePoint[]>;
}

function selectSamples(points: readonly RoutePoint[]): RoutePoint[] {
  const count = Math.min(SAMPLE_COUNT, points.length);
  const step = (points.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => points[Math.round(index * step)]!);
}

/** The same way on another day is another tour, so the time must agree too if there is one. */
function isSamePoint(sample: RoutePoint, point: RoutePoint): boolean {
  if (Math.abs(sample.lat - point.lat) > POSITION_TOLERANCE_DEGREES) return false;
  if (Math.abs(sample.lon - point.lon) > POSITION_TOLERANCE_DEGREES) return false;
  const instant = getRoutePointInstant(sample);
  if (instant === null) return true;
  const gapMs = Date.parse(instant) - Date.parse(getRoutePointInstant(point) ?? '');
  return Math.abs(gapMs) <= TIME_TOLERANCE_MS;
}

/** An equal distance finds a tour whose dates the user has changed. */
function hasCompatibleDates(tour: TourExtent, known: TourExtent): boolean {
  if (Math.abs(tour.distanceM - known.distanceM) < 1) return true;
  if (!tour.startDate || !tour.endDate) return !known.startDate;
  return (
    tour.startDate <= (known.endDate ?? tour.endDate) &&
    tour.endDate >= (known.startDate ?? tour.startDate)
  );
}

/**
 * Returns the first of `knownTours` that holds the points of `tour`, alone or as a part of its
 * route. Only a tour of the same days and area has its points loaded.
 */
export async function findOriginalTour(
  tour: KnownTour,
  knownTours: readonly KnownTour[],
  checkpoint: Checkpoint,
): Promise<KnownTour | undefined> {
  const samples = selectSamples(await tour.loadPoints());
  const minMatchCount = MIN_MATCH_SHARE * samples.length;
  await checkpoint(0);
  for (const known of knownTours) {
    const { bounds } = known;
    if (!bounds || !hasCompatibleDates(tour, known)) continue;
    const nearSamples = samples.filter((sample) => isNearBounds(sample, bounds, BOUNDS_MARGIN_M));
    if (nearSamples.length < minMatchCount) continue;

    const points = await known.loadPoints();
    let matchCount = 0;
    for (const sample of nearSamples) {
      if (points.some((point) => isSamePoint(sample, point))) matchCount += 1;
      await checkpoint(0);
    }
    if (matchCount >= minMatchCount) return known;
  }
  return undefined;
}
