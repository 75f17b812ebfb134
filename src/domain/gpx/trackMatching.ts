import { getBounds, type Bounds } from '../geo/bounds';
import { unwrapLongitudes } from '../geo/coordinates';
import { getSegmentApproach } from '../geo/distance';
import { isNearBounds } from '../geo/nearBounds';
import type { GpxPlace, GpxPoint, GpxTrack } from './gpxDocument';

export const MAX_PLACE_DISTANCE_M = 200;
const MAX_PASS_TIME_GAP_MS = 2 * 60_000;
export const BLOCK_SEGMENT_COUNT = 128;

/** A stretch of a track with its bounds, by which most of the track is skipped for each place. */
export interface TrackBlock {
  track: GpxTrack;
  firstIndex: number;
  bounds: Bounds;
}

export interface TrackMatch {
  place: GpxPlace;
  track: GpxTrack;
  /** The index of the track point before the place, plus the share of the way to the next one. */
  offset: number;
  distanceM: number;
  /**
   * `index`: the place is the track point at `offset`. `time`: the track passed it at its time.
   * `distance`: the track comes closest to it here.
   */
  basis: 'index' | 'time' | 'distance';
}

export function createTrackBlock(track: GpxTrack, firstIndex: number): TrackBlock {
  const points = track.points.slice(firstIndex, firstIndex + BLOCK_SEGMENT_COUNT + 1);
  return { track, firstIndex, bounds: getBounds(unwrapLongitudes(points))! };
}

/** Another app may have edited the track since, so the point must still be where the place is. */
function matchByIndex(place: GpxPlace, track: GpxTrack | undefined): TrackMatch | null {
  if (!track || place.pointIndex === null) return null;
  const point = track.points[place.pointIndex];
  if (point?.lat !== place.lat || point.lon !== place.lon) return null;
  return { place, track, offset: place.pointIndex, distanceM: 0, basis: 'index' };
}

export function isPassedInTime({ timeMs }: GpxPoint, from: GpxPoint, to: GpxPoint): boolean {
  if (timeMs === null || from.timeMs === null || to.timeMs === null) return false;
  return timeMs >= from.timeMs - MAX_PASS_TIME_GAP_MS && timeMs <= to.timeMs + MAX_PASS_TIME_GAP_MS;
}

function isBetterMatch(match: TrackMatch, best: TrackMatch): boolean {
  return match.basis === best.basis ? match.distanceM < best.distanceM : match.basis === 'time';
}

/** Finds where `place` lies along the tracks, or returns null if none comes within 200 m of it. */
export function matchPlace(place: GpxPlace, blocks: readonly TrackBlock[]): TrackMatch | null {
  let best = matchByIndex(place, blocks[0]?.track);
  if (best) return best;
  for (const { track, firstIndex, bounds } of blocks) {
    if (!isNearBounds(place, bounds, MAX_PLACE_DISTANCE_M)) continue;
    const endIndex = Math.min(firstIndex + BLOCK_SEGMENT_COUNT, track.points.length);
    for (let index = firstIndex; index < endIndex; index += 1) {
      const from = track.points[index]!;
      const to = track.points[index + 1] ?? from;
      const { distanceM, fraction } = getSegmentApproach(place, from, to);
      if (distanceM > MAX_PLACE_DISTANCE_M) continue;
      const basis = isPassedInTime(place, from, to) ? 'time' : 'distance';
      const match: TrackMatch = { place, track, offset: index + fraction, distanceM, basis };
      if (!best || isBetterMatch(match, best)) best = match;
    }
  }
  return best;
}
