import { getDistanceM } from '../geo/distance';
import { UNKNOWN_INSTANT, type Place, type Waypoint } from '../records';
import { NEARBY_RADIUS_M } from './legChoice';

/**
 * A tour's waypoints in order, with a new recording from `startIndex` up to `endIndex`. A place's
 * split index is the number of these waypoints that precede it.
 */
interface TourPath {
  waypoints: Waypoint[];
  startIndex: number;
  endIndex: number;
}

/** Whether `place` was edited after the earlier recording at `splitIndex`, and before the new one. */
export function isEditedAfter(place: Place, path: TourPath, splitIndex: number): boolean {
  if (splitIndex >= path.startIndex) return false;
  const startedAt = path.waypoints[path.startIndex]?.recordedAt;
  const isEditedDuringRecording = path.startIndex < path.endIndex && place.updatedAt >= startedAt!;
  return !isEditedDuringRecording && place.updatedAt >= path.waypoints[splitIndex]!.recordedAt;
}

function isNearAny(place: Place, waypoints: Waypoint[]): boolean {
  return waypoints.some((waypoint) => getDistanceM(waypoint, place) <= NEARBY_RADIUS_M);
}

/** Whether only the new recording comes near `place`, and not the path at `splitIndex`. */
function isFirstVisit(place: Place, path: TourPath, splitIndex: number): boolean {
  const { waypoints, startIndex, endIndex } = path;
  const neighbors = waypoints.slice(Math.max(splitIndex - 1, 0), splitIndex + 1);
  return !isNearAny(place, neighbors) && isNearAny(place, waypoints.slice(startIndex, endIndex));
}

/** Whether `waypoints` lead from the last of `places` back to the first. */
function isReturnPath(waypoints: Waypoint[], places: Place[]): boolean {
  const [start, end] = [waypoints[0]!, waypoints.at(-1)!];
  const radiusM = getDistanceM(start, end) / 2;
  return getDistanceM(start, places.at(-1)!) < radiusM && getDistanceM(end, places[0]!) < radiusM;
}

/** Whether `place`, one of the tour's `places`, must stay at `splitIndex`. */
export function isPinned(
  place: Place,
  places: Place[],
  path: TourPath,
  splitIndex: number,
): boolean {
  // The user has drawn this place's leg, or may have chosen this position.
  if (path.waypoints[splitIndex]?.recordedAt === UNKNOWN_INSTANT) return true;
  if (isEditedAfter(place, path, splitIndex) && !isFirstVisit(place, path, splitIndex)) return true;
  if (splitIndex === path.waypoints.length) return place.kind === 'end' && place === places.at(-1);
  if (splitIndex > 0) return false;
  // A return would be as short before the first place as after the last.
  return place.kind === 'start' || (place === places[0] && isReturnPath(path.waypoints, places));
}
