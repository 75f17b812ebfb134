import { getLineLengthM } from '../geo/distance';
import type { Place, Waypoint } from '../records';
import { getRoutePoints, type Leg } from '../route/route';
import { hasRecordedWaypoint } from './legChoice';
import { movePlacesAlongRecording } from './movePlaces';

/** A leg, with one recording's waypoints apart. Those include any added by hand between them. */
interface LegPartition {
  place: Place | null;
  precedingWaypoints: Waypoint[];
  recordedWaypoints: Waypoint[];
  followingWaypoints: Waypoint[];
}

function partitionLeg({ place, waypoints }: Leg, recordedIds: ReadonlySet<string>): LegPartition {
  const isRecordedByIndex = waypoints.map(({ id }) => recordedIds.has(id));
  const isRecorded = isRecordedByIndex.includes(true);
  const startIndex = isRecorded ? isRecordedByIndex.indexOf(true) : waypoints.length;
  const endIndex = isRecorded ? isRecordedByIndex.lastIndexOf(true) + 1 : waypoints.length;
  return {
    place,
    precedingWaypoints: waypoints.slice(0, startIndex),
    recordedWaypoints: waypoints.slice(startIndex, endIndex),
    followingWaypoints: waypoints.slice(endIndex),
  };
}

/** Returns the route with the recording's waypoints moved into the legs `minIndex..maxIndex`. */
function confineRecording(partitions: LegPartition[], minIndex: number, maxIndex: number): Leg[] {
  return partitions.map(({ place, precedingWaypoints, followingWaypoints }, legIndex) => {
    const recordedWaypoints = partitions
      .filter((_, index) => Math.min(Math.max(index, minIndex), maxIndex) === legIndex)
      .flatMap((partition) => partition.recordedWaypoints);
    return {
      place,
      waypoints: [...precedingWaypoints, ...recordedWaypoints, ...followingWaypoints],
    };
  });
}

/**
 * Returns the routes that a recording can form with the paths in later legs: as it was stored,
 * wholly before the first such path, and after the last recorded one, as a way back.
 */
function listCandidateRoutes(legs: readonly Leg[], partitions: LegPartition[]): (readonly Leg[])[] {
  const startIndex = partitions.findIndex(({ recordedWaypoints }) => recordedWaypoints.length > 0);
  const paths = partitions.map(({ precedingWaypoints }) => precedingWaypoints);
  const nextPathIndex = paths.findIndex((path, index) => index > startIndex && path.length > 0);
  if (nextPathIndex < 0) return [legs];

  const routes = [confineRecording(partitions, startIndex, nextPathIndex - 1), legs];
  const lastRecordedIndex = paths.map(hasRecordedWaypoint).lastIndexOf(true);
  if (lastRecordedIndex <= startIndex) return routes;
  return [...routes, confineRecording(partitions, lastRecordedIndex, legs.length - 1)];
}

/**
 * Returns the route with a recording split at the places that it passed. `recordedIds` are the
 * waypoints of that recording. A place beside the path goes to its closest approach.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const partitions = legs.map((leg) => partitionLeg(leg, recordedIds));
  if (partitions.every(({ recordedWaypoints }) => recordedWaypoints.length === 0)) return [...legs];
  const routes = listCandidateRoutes(legs, partitions).map((route) =>
    movePlacesAlongRecording(route, recordedIds),
  );
  // All are measured from one origin, or a way back would be shorter as the way to the start.
  const origin = getRoutePoints(legs).slice(0, 1);
  const lengthsM = routes.map((route) => getLineLengthM([...origin, ...getRoutePoints(route)]));
  return routes[lengthsM.indexOf(Math.min(...lengthsM))]!;
}
