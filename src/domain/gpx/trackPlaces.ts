import { getDistanceM } from '../geo/distance';
import type { PlaceKind } from '../records';
import { inferPlaceKind } from './categories';
import { createGpxTexts, type GpxPlace, type GpxPoint, type GpxTrack } from './gpxDocument';
import { isPassedInTime, MAX_PLACE_DISTANCE_M, type TrackMatch } from './trackMatching';

/** A `<wpt>` marks an end of a track that is at most this much farther from it than the track. */
const END_TOLERANCE_M = 50;

type TrackEnd = 'start' | 'end';

/** The names of the places that are added where no `<wpt>` marks an end. */
export const TRACK_END_NAMES: Record<TrackEnd, string> = { start: 'Start', end: 'End' };

export interface TrackPlace {
  place: GpxPlace;
  kind: PlaceKind;
  /** The number of track points that come before the place. */
  precedingPointCount: number;
  /** True if the next track point is the place itself, and so becomes no waypoint. */
  isTrackPoint: boolean;
}

function getEndIndex({ points }: GpxTrack, end: TrackEnd): number {
  return end === 'start' ? 0 : points.length - 1;
}

function findEndMatch(
  track: GpxTrack,
  end: TrackEnd,
  matches: readonly TrackMatch[],
): TrackMatch | undefined {
  const index = getEndIndex(track, end);
  const point = track.points[index]!;
  const indexMatch = matches.find(({ basis, offset }) => basis === 'index' && offset === index);
  if (indexMatch) return indexMatch;
  return matches
    .filter(({ place, basis, distanceM }) => {
      if (basis === 'index' || inferPlaceKind(place) === (end === 'start' ? 'end' : 'start')) {
        return false;
      }
      if (basis === 'time' && !isPassedInTime(place, point, point)) return false;
      const maxDistanceM = Math.min(distanceM + END_TOLERANCE_M, MAX_PLACE_DISTANCE_M);
      return getDistanceM(place, point) <= maxDistanceM;
    })
    .sort((left, right) => getDistanceM(left.place, point) - getDistanceM(right.place, point))[0];
}

/** The time of a `<wpt>` is often that of its planning, so it counts only if the track agrees. */
function getVisit({ place, basis }: TrackMatch, nearestPoint: GpxPoint): GpxPlace {
  return basis === 'distance' ? { ...place, timeMs: nearestPoint.timeMs } : place;
}

function createEndPlace(track: GpxTrack, end: TrackEnd, match: TrackMatch | undefined): TrackPlace {
  if (match?.basis === 'index') return createMatchedPlace(match);
  const point = track.points[getEndIndex(track, end)]!;
  const place = match
    ? getVisit(match, point)
    : { ...createGpxTexts(), ...point, name: TRACK_END_NAMES[end], pointIndex: null };
  return {
    place,
    kind: inferPlaceKind(place) ?? end,
    precedingPointCount: end === 'start' ? 0 : track.points.length,
    isTrackPoint: false,
  };
}

function createMatchedPlace(match: TrackMatch): TrackPlace {
  const { place, track, offset, basis } = match;
  const isTrackPoint = basis === 'index';
  return {
    place: getVisit(match, track.points[Math.round(offset)]!),
    kind: inferPlaceKind(place) ?? 'stop',
    precedingPointCount: isTrackPoint ? offset : Math.floor(offset) + 1,
    isTrackPoint,
  };
}

/** Orders the places that match a non-empty track, between a start and an end. */
export function arrangeTrackPlaces(track: GpxTrack, matches: readonly TrackMatch[]): TrackPlace[] {
  const startMatch = findEndMatch(track, 'start', matches);
  const laterMatches = matches.filter((match) => match !== startMatch);
  const start = createEndPlace(track, 'start', startMatch);
  if (start.isTrackPoint && track.points.length === 1 && laterMatches.length === 0) return [start];

  const endMatch = findEndMatch(track, 'end', laterMatches);
  const middlePlaces = laterMatches
    .filter((match) => match !== endMatch)
    .sort((left, right) => left.offset - right.offset)
    .map(createMatchedPlace);
  return [start, ...middlePlaces, createEndPlace(track, 'end', endMatch)];
}
