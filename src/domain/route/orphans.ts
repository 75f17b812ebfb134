import { getGapM } from '../geo/distance';
import { UNKNOWN_INSTANT, type Place, type Waypoint } from '../records';

/** A path that starts this close to the end of an earlier one continues it. */
const MAX_CONTINUATION_GAP_M = 5000;

/** A leg while the route is built; one that is orphaned has waypoints and no place. */
export interface Stretch {
  place: Place | null;
  waypoints: Waypoint[];
}

interface TimeSpan {
  startMs: number;
  endMs: number;
}

function getTimeSpan(waypoints: readonly Waypoint[]): TimeSpan | null {
  const start = waypoints[0]?.recordedAt ?? UNKNOWN_INSTANT;
  const end = waypoints.at(-1)?.recordedAt ?? UNKNOWN_INSTANT;
  const isTimed = start !== UNKNOWN_INSTANT && start <= end;
  return isTimed ? { startMs: Date.parse(start), endMs: Date.parse(end) } : null;
}

/** Returns the index of the least value that is not negative, or -1. */
function findShortestPauseIndex(pausesMs: number[]): number {
  return pausesMs.indexOf(Math.min(...pausesMs.filter((pauseMs) => pauseMs >= 0)));
}

/** Returns the stretches that `orphans` can follow without turning a recording's order around. */
function findIndexRange(
  stretches: readonly Stretch[],
  orphans: readonly Waypoint[],
): { minIndex: number; maxIndex: number } {
  const lastIndex = stretches.length - 1;
  const span = getTimeSpan(orphans);
  if (!span) return { minIndex: 0, maxIndex: lastIndex };

  const spans = stretches.map(({ waypoints }) => getTimeSpan(waypoints));
  const pausesBeforeMs = spans.map((other) => (other ? span.startMs - other.endMs : -1));
  // A path drawn by hand repeats the time of the waypoint before it, however far away that is.
  if (pausesBeforeMs.includes(0)) return { minIndex: 0, maxIndex: lastIndex };
  const earlierIndex = findShortestPauseIndex(pausesBeforeMs);
  const laterIndex = findShortestPauseIndex(
    spans.map((other) => (other ? other.startMs - span.endMs : -1)),
  );
  const earlierEnd = stretches[earlierIndex]?.waypoints.at(-1);
  const isContinuation = earlierEnd && getGapM(earlierEnd, orphans[0]) <= MAX_CONTINUATION_GAP_M;
  const minIndex = isContinuation ? earlierIndex : 0;
  return { minIndex, maxIndex: laterIndex > minIndex ? laterIndex - 1 : lastIndex };
}

/**
 * Returns the index of the stretch after which `orphans` add the least distance. Distance alone
 * cannot tell the way back from the way out, so a recording keeps its order in time.
 */
export function findPrecedingStretchIndex(
  stretches: readonly Stretch[],
  orphans: readonly Waypoint[],
): number {
  const { minIndex, maxIndex } = findIndexRange(stretches, orphans);
  const addedDistancesM = stretches.map((stretch, index) => {
    if (index < minIndex || index > maxIndex) return Infinity;
    const end = stretch.waypoints.at(-1) ?? stretch.place;
    const nextStart = stretches[index + 1]?.place ?? stretches[index + 1]?.waypoints[0];
    return getGapM(end, orphans[0]) + getGapM(orphans.at(-1), nextStart) - getGapM(end, nextStart);
  });
  // On a tie the later stretch wins, so that a path follows a lone place instead of leading to it.
  return addedDistancesM.lastIndexOf(Math.min(...addedDistancesM));
}
