import { getGapM, getLineLengthM } from '../geo/distance';
import { UNKNOWN_INSTANT, type Waypoint } from '../records';
import type { Leg } from './route';

/** Two fixes in a row lie at most this far apart on a road. */
const MAX_STEP_M = 3000;

/** The waypoints with one `afterPlaceId`, in order. An orphaned one names no live place. */
type Path = Waypoint[];

function getStartMs(path: Path): number {
  return Date.parse(path[0]!.recordedAt);
}

/** A path drawn by hand repeats one time, that of the waypoint before it. */
function isRecorded(path: Path): boolean {
  const start = path[0]!.recordedAt;
  return start !== UNKNOWN_INSTANT && (path.length === 1 || start < path.at(-1)!.recordedAt);
}

/** Whether `next` starts after `path` and near its end, relative to the length of `next`. */
function isContinuation(path: Path, next: Path): boolean {
  const end = path.at(-1)!;
  if (getStartMs(next) === getStartMs(path) || next[0]!.recordedAt < end.recordedAt) return false;
  const gapM = getGapM(end, next[0]);
  return gapM <= MAX_STEP_M || gapM <= getLineLengthM(next) / 2;
}

/** Maps each path to the one that continues it. */
function linkPaths(paths: Path[]): Map<Path, Path> {
  const pathsByStartTime = paths.filter(isRecorded).sort((a, b) => getStartMs(a) - getStartMs(b));
  const nextByPath = new Map<Path, Path>();
  pathsByStartTime.forEach((path, index) => {
    const next = pathsByStartTime[index + 1];
    if (next && isContinuation(path, next)) nextByPath.set(path, next);
  });
  return nextByPath;
}

/** Returns the legs that `orphanedPath` can follow without leaving the sequence of their recording. */
function findIndexRange(
  legs: Leg[],
  orphanedPath: Path,
  nextByPath: Map<Path, Path>,
): { minIndex: number; maxIndex: number } {
  const previousIndex = legs.findIndex(
    ({ waypoints }) => nextByPath.get(waypoints) === orphanedPath,
  );
  const minIndex = Math.max(previousIndex, 0);
  const paths = legs.map((leg) => leg.waypoints);
  let next = nextByPath.get(orphanedPath);
  while (next && !paths.includes(next)) next = nextByPath.get(next);
  const nextIndex = next ? paths.indexOf(next) : -1;
  return { minIndex, maxIndex: nextIndex > minIndex ? nextIndex - 1 : legs.length - 1 };
}

/**
 * Returns `legs` with each of `orphanedPaths` as a leg without a place, after the leg where it adds
 * the least distance. Distance alone cannot tell the way back from the way out, so the parts of one
 * continuous recording keep their sequence.
 */
export function insertOrphans(legs: readonly Leg[], orphanedPaths: readonly Path[]): Leg[] {
  const allLegs = [...legs];
  if (orphanedPaths.length === 0) return allLegs;
  const livePaths = legs.map((leg) => leg.waypoints).filter((path) => path.length > 0);
  const nextByPath = linkPaths([...livePaths, ...orphanedPaths]);

  for (const orphanedPath of [...orphanedPaths].sort((a, b) => getStartMs(a) - getStartMs(b))) {
    const { minIndex, maxIndex } = findIndexRange(allLegs, orphanedPath, nextByPath);
    const addedDistancesM = allLegs.map((leg, index) => {
      if (index < minIndex || index > maxIndex) return Infinity;
      const end = leg.waypoints.at(-1) ?? leg.place;
      const nextStart = allLegs[index + 1]?.place ?? allLegs[index + 1]?.waypoints[0];
      return (
        getGapM(end, orphanedPath[0]) +
        getGapM(orphanedPath.at(-1), nextStart) -
        getGapM(end, nextStart)
      );
    });
    // On a tie the later leg wins, so that a path follows a lone place instead of leading to it.
    const index = addedDistancesM.lastIndexOf(Math.min(...addedDistancesM));
    allLegs.splice(index + 1, 0, { place: null, waypoints: orphanedPath });
  }
  return allLegs;
}
