import type { LatLon } from '../geo/coordinates';
import { getAddedDistanceM, getDistanceM, getSegmentApproach } from '../geo/distance';
import { UNKNOWN_INSTANT, type Place, type PlaceFields, type Waypoint } from '../records';
import { getRoutePoints, type Leg } from './route';

const MAX_LINE_DISTANCE_M = 1000;
/** Approaches that differ by less than this are equally close, given the accuracy of a fix. */
const PASS_TOLERANCE_M = 50;

/** Where a new place enters a route. */
export interface Insertion {
  /** The new place's index among the places, which is also the index of the leg that it splits. */
  index: number;
  /** How many waypoints of that leg stay before the new place. */
  waypointCount: number;
}

type RoutePoint = Place | Waypoint;

/** How close one segment of the route comes to a position. */
interface Approach extends Insertion {
  distanceM: number;
  from: RoutePoint;
  to: RoutePoint;
}

function getLegApproaches(legs: readonly Leg[], index: number, target: LatLon): Approach[] {
  const { place, waypoints } = legs[index]!;
  const nextPlace = legs[index + 1]?.place;
  const approaches: Approach[] = [];
  for (let count = 0; count <= waypoints.length; count += 1) {
    const from = waypoints[count - 1] ?? place;
    const to = waypoints[count] ?? nextPlace;
    if (!from || !to) continue;
    const { distanceM, fraction } = getSegmentApproach(target, from, to);
    const isBeforeRoute = fraction === 0 && !place && count === 1;
    const isAfterRoute = fraction === 1 && !nextPlace && count === waypoints.length - 1;
    const waypointCount = isAfterRoute ? waypoints.length : isBeforeRoute ? 0 : count;
    approaches.push({ index, waypointCount, distanceM, from, to });
  }
  return approaches;
}

function findClosest(approaches: Approach[]): Approach {
  return approaches.reduce((best, next) => (next.distanceM <= best.distanceM ? next : best));
}

/** Splits the approaches within `radiusM` of `target` into stretches that never leave the radius. */
function splitIntoRuns(approaches: Approach[], target: LatLon, radiusM: number): Approach[][] {
  const runs: Approach[][] = [];
  for (const approach of approaches) {
    if (approach.distanceM > radiusM) continue;
    const run = runs.at(-1);
    const isConnected = run?.at(-1)?.to === approach.from;
    if (run && isConnected && getDistanceM(approach.from, target) <= radiusM) run.push(approach);
    else runs.push([approach]);
  }
  return runs;
}

/** Returns the closest approach of each time that the recorded line passes `target`. */
function findPasses(legs: readonly Leg[], target: LatLon): Approach[] {
  const approaches = legs.flatMap((leg, index) =>
    leg.waypoints.length > 0 ? getLegApproaches(legs, index, target) : [],
  );
  // A short out-and-back hike never leaves the outer radius, so each run is split again.
  return splitIntoRuns(approaches, target, MAX_LINE_DISTANCE_M)
    .flatMap((run) => splitIntoRuns(run, target, findClosest(run).distanceM + PASS_TOLERANCE_M))
    .map(findClosest);
}

function getTimeGapMs({ from, to }: Approach, instant: string): number {
  const gapsMs = [from, to].map((point) =>
    'recordedAt' in point && point.recordedAt !== UNKNOWN_INSTANT
      ? Math.abs(Date.parse(point.recordedAt) - Date.parse(instant))
      : Infinity,
  );
  return Math.min(...gapsMs);
}

function toInsertion({ index, waypointCount }: Insertion): Insertion {
  return { index, waypointCount };
}

export function getEndInsertion(legs: readonly Leg[]): Insertion {
  return { index: legs.length - 1, waypointCount: legs.at(-1)?.waypoints.length ?? 0 };
}

/** Splits the leg at `index` where it comes closest to `target`. */
export function getLegInsertion(legs: readonly Leg[], index: number, target: LatLon): Insertion {
  if (!legs[index]) return getEndInsertion(legs);
  const approaches = getLegApproaches(legs, index, target);
  if (approaches.length === 0) return { index, waypointCount: legs[index].waypoints.length };
  return toInsertion(findClosest(approaches));
}

/** Returns how close the leg at `index` comes to `target`: `Infinity` if it has no points. */
export function getLegDistanceToM(legs: readonly Leg[], index: number, target: LatLon): number {
  const approaches = getLegApproaches(legs, index, target);
  if (approaches.length > 0) return findClosest(approaches).distanceM;
  const onlyPoint = legs[index]?.place ?? legs[index]?.waypoints[0];
  return onlyPoint ? getDistanceM(onlyPoint, target) : Infinity;
}

/** Returns the gap of the route in which a waypoint at `target` adds the least distance. */
export function findCheapestInsertion(legs: readonly Leg[], target: LatLon): Insertion {
  let cheapest = { addedM: Infinity, ...getEndInsertion(legs) };
  legs.forEach(({ place, waypoints }, index) => {
    for (let count = 0; count <= waypoints.length; count += 1) {
      const from = waypoints[count - 1] ?? place;
      const to = waypoints[count] ?? legs[index + 1]?.place;
      // A path may grow at an open end, but not beyond the tour's first or last place.
      if (waypoints.length === 0 && (!from || !to)) continue;
      const addedM = getAddedDistanceM(from, target, to);
      if (addedM <= cheapest.addedM) cheapest = { addedM, index, waypointCount: count };
    }
  });
  return toInsertion(cheapest);
}

/** Returns where a place within 1 km of the recorded line belongs, or null for any other place. */
export function proposeInsertion(
  legs: readonly Leg[],
  place: Pick<PlaceFields, 'lat' | 'lon' | 'kind' | 'arrivedAt'>,
): Insertion | null {
  const passes = findPasses(legs, place);
  const firstPass = passes[0];
  const lastPass = passes.at(-1);
  if (!firstPass || !lastPass) return null;

  // A start or an end splits the line only if the recording went on well beyond it.
  const points = getRoutePoints(legs);
  if (place.kind === 'start') {
    const isFirst = firstPass.index > 0 || getDistanceM(points[0]!, place) <= MAX_LINE_DISTANCE_M;
    return isFirst ? { index: 0, waypointCount: 0 } : toInsertion(firstPass);
  }
  if (place.kind === 'end') {
    const isLast =
      lastPass.index < legs.length - 1 ||
      getDistanceM(points.at(-1)!, place) <= MAX_LINE_DISTANCE_M;
    return isLast ? getEndInsertion(legs) : toInsertion(lastPass);
  }
  const { arrivedAt } = place;
  if (!arrivedAt) return toInsertion(lastPass);
  return toInsertion(
    passes.reduce((best, next) =>
      getTimeGapMs(next, arrivedAt) <= getTimeGapMs(best, arrivedAt) ? next : best,
    ),
  );
}
