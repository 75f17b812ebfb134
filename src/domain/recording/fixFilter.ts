import { getDistanceM } from '../geo/distance';
import type { Fix, RecordingDetail } from './fix';

const MAX_ACCURACY_M = 100;
/** A shorter step is never treated as a jump. */
const MIN_JUMP_M = 100;
/** A jump and its return are each at least this many times the distance that remains. */
const JUMP_RATIO = 3;
/** Android delivers fixes slightly early; rejecting those would double the interval. */
const INTERVAL_TOLERANCE = 0.9;

/** What the filter remembers between batches. It is stored, so it holds only JSON values. */
export interface FilterState {
  /** The last fix that became a waypoint. */
  stored: Fix | null;
  /** The last fix that is known not to be a jump, and the speed at which it was reached. */
  trusted: Fix | null;
  speedMps: number;
  /** A sudden move, held until the next fix shows whether it was real. */
  suspect: Fix | null;
}

export interface FilterResult {
  state: FilterState;
  accepted: Fix[];
}

export function createFilterState(stored: Fix | null = null): FilterState {
  return { stored, trusted: stored, speedMps: 0, suspect: null };
}

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

function getSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / ((to.timestampMs - from.timestampMs) / 1000);
}

function hasMoved(from: Fix, to: Fix, { minMoveM }: RecordingDetail): boolean {
  return getDistanceM(from, to) >= Math.max(minMoveM, from.accuracyM + to.accuracyM);
}

function isDue(from: Fix, to: Fix, detail: RecordingDetail): boolean {
  // expo-location ignores timeInterval on iOS, so the interval is enforced here.
  const minElapsedMs = detail.intervalS * 1000 * INTERVAL_TOLERANCE;
  return to.timestampMs - from.timestampMs >= minElapsedMs && hasMoved(from, to, detail);
}

/** A step at about the speed already travelled is trusted, so that a real U-turn is kept. */
function isSudden({ trusted, speedMps }: FilterState, fix: Fix): boolean {
  if (!trusted || getDistanceM(trusted, fix) < MIN_JUMP_M) return false;
  const stepSpeedMps = getSpeedMps(trusted, fix);
  return stepSpeedMps > speedMps * 2 || stepSpeedMps < speedMps / 2;
}

function isJumpAndReturn(before: Fix, jump: Fix, after: Fix): boolean {
  const jumpM = Math.min(getDistanceM(before, jump), getDistanceM(jump, after));
  return jumpM > JUMP_RATIO * getDistanceM(before, after);
}

/** Chooses the waypoints among `fixes`, which are accurate, in time order and later than `state`. */
export function filterFixes(
  initialState: FilterState,
  fixes: readonly Fix[],
  detail: RecordingDetail,
): FilterResult {
  const state = { ...initialState };
  const accepted: Fix[] = [];

  function trustFix(fix: Fix): void {
    state.speedMps = state.trusted ? getSpeedMps(state.trusted, fix) : 0;
    state.trusted = fix;
    if (state.stored && !isDue(state.stored, fix, detail)) return;
    state.stored = fix;
    accepted.push(fix);
  }

  for (const fix of fixes) {
    const { trusted, suspect } = state;
    if (trusted && suspect && !isJumpAndReturn(trusted, suspect, fix)) trustFix(suspect);
    state.suspect = isSudden(state, fix) ? fix : null;
    if (!state.suspect) trustFix(fix);
  }
  return { state, accepted };
}

export function getLatestFix({ suspect, trusted }: FilterState): Fix | null {
  return suspect ?? trusted;
}

/** Returns the fix that ends the line where the recording stopped, if the device has moved. */
export function getFinalFix(state: FilterState, detail: RecordingDetail): Fix | null {
  const latest = getLatestFix(state);
  return latest && state.stored && hasMoved(state.stored, latest, detail) ? latest : null;
}

/** Chooses the waypoints among fixes that arrived late and lie between two processed ones. */
export function filterLateFixes(
  before: Fix | null,
  fixes: readonly Fix[],
  after: Fix,
  detail: RecordingDetail,
): Fix[] {
  const { accepted } = filterFixes(createFilterState(before), [...fixes, after], detail);
  return accepted.filter((fix) => isDue(fix, after, detail));
}
