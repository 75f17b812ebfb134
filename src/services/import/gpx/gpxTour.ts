import { getLineLengthM } from '../../../domain/geo/distance';
import type { Bounds } from '../../../domain/geo/bounds';
import type { RoutePoint } from '../../../domain/gpx/times';
import { buildRoute } from '../../../domain/route/route';
import { summarizeRoute, type TourSummary } from '../../../domain/route/summary';
import type { Checkpoint } from '../../progress';
import { IMPORT_BATCH_SIZE, type TourRecords } from '../importContent';

const MAX_THINNED_WAYPOINT_COUNT = 300;

/** A tour of a GPX file, as the preview lists it. */
export interface GpxTour {
  records: TourRecords;
  /** `records` with few waypoints, from which a sketch is drawn at once. */
  thinnedRecords: TourRecords;
  summary: TourSummary & { bounds: Bounds | null };
  /** Null for a tour that is a list of places, and has no track. */
  gapDistanceM: number | null;
  file: { index: number; title: string };
  /** The tour with the same points, in the logbook or earlier in the preview. */
  original: { name: string; isInLogbook: boolean } | null;
}

/** Does not sort, as `buildRoute` would: the records built from GPX are in route order. */
export async function listRoutePoints(
  { places, waypoints }: TourRecords,
  checkpoint: Checkpoint,
): Promise<RoutePoint[]> {
  const points: RoutePoint[] = [];
  let index = 0;
  for (const place of places) {
    points.push(place);
    while (waypoints[index]?.afterPlaceId === place.id) points.push(waypoints[index++]!);
    await checkpoint(0);
  }
  return points;
}

export function thinWaypoints(records: TourRecords): TourRecords {
  const stride = Math.ceil(records.waypoints.length / MAX_THINNED_WAYPOINT_COUNT);
  return { ...records, waypoints: records.waypoints.filter((_, index) => index % stride === 0) };
}

export async function measureRouteM(
  points: readonly RoutePoint[],
  checkpoint: Checkpoint,
): Promise<number> {
  let distanceM = 0;
  for (let start = 0; start < points.length; start += IMPORT_BATCH_SIZE) {
    distanceM += getLineLengthM(points.slice(start, start + IMPORT_BATCH_SIZE + 1));
    await checkpoint(0);
  }
  return distanceM;
}

/** `distanceM` is that of the whole route, which the thinned one would understate. */
export function summarizeTour(thinnedRecords: TourRecords, distanceM: number): GpxTour['summary'] {
  const { tours, places, waypoints } = thinnedRecords;
  const { placeCount, sketch, bounds } = summarizeRoute(buildRoute(places, waypoints));
  return { ...tours[0], distanceM, placeCount, sketch, bounds };
}
