import { getLineLengthM } from '../geo/distance';
import type { Place, Waypoint } from '../records';
import { getRoutePoints, type Leg } from '../route/route';
import { movePlacesAlongRecording } from './movePlaces';

/** A leg's waypoints of one recording, with any added by hand between them, and the remainder. */
interface LegPartition {
  place: Place | null;
  before: Waypoint[];
  recorded: Waypoint[];
  after: Waypoint[];
}

function partitionLeg({ place, waypoints }: Leg, recordedIds: ReadonlySet<string>): LegPartition {
  const isRecordedByIndex = waypoints.map(({ id }) => recordedIds.has(id));
  const start = isRecordedByIndex.indexOf(true);
  if (start < 0) return { place, before: waypoints, recorded: [], after: [] };
  const end = isRecordedByIndex.lastIndexOf(true) + 1;
  const recorded = waypoints.slice(start, end);
  return { place, before: waypoints.slice(0, start), recorded, after: waypoints.slice(end) };
}

/**
 * Returns the route with the recording contiguous. Its parts before the leg at `firstIndex` go to
 * the end of that leg; those from the next leg with other waypoints on go to the leg before it.
 */
function joinRecording(partitions: LegPartition[], firstIndex: number): Leg[] {
  const blockedIndex = partitions.findIndex(
    ({ before }, index) => index > firstIndex && before.length > 0,
  );
  const lastIndex = (blockedIndex < 0 ? partitions.length : blockedIndex) - 1;
  return partitions.map(({ place, before, after }, index) => {
    const recorded = partitions
      .filter((_, source) => Math.min(Math.max(source, firstIndex), lastIndex) === index)
      .flatMap((partition) => partition.recorded);
    return { place, waypoints: [...before, ...recorded, ...after] };
  });
}

/**
 * Returns the route with a recording split at the places that it passed. `recordedIds` are the
 * waypoints of that recording. A place beside the path goes to its closest approach.
 */
export function splitRecordedPath(legs: readonly Leg[], recordedIds: ReadonlySet<string>): Leg[] {
  const partitions = legs.map((leg) => partitionLeg(leg, recordedIds));
  const startIndex = partitions.findIndex(({ recorded }) => recorded.length > 0);
  if (startIndex < 0) return [...legs];
  const inPlace = movePlacesAlongRecording(joinRecording(partitions, startIndex), recordedIds);
  const lastPathIndex = partitions.map(({ before }) => before.length > 0).lastIndexOf(true);
  if (lastPathIndex <= startIndex) return inPlace;

  // A recording that began before an existing path either fills a leg in or is the way back. Both
  // routes are measured from one origin, or a way back would be shorter as the way to the start.
  const appendedLegs = joinRecording(partitions, lastPathIndex);
  const appended = movePlacesAlongRecording(appendedLegs, recordedIds);
  const origin = getRoutePoints(appendedLegs).slice(0, 1);
  const getLengthM = (route: Leg[]): number =>
    getLineLengthM([...origin, ...getRoutePoints(route)]);
  return getLengthM(appended) < getLengthM(inPlace) ? appended : inPlace;
}
