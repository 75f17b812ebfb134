import type { LatLon } from '../geo/coordinates';
import { getLineLengthM } from '../geo/distance';
import type { Place } from '../records';
import { getRoutePoints, locateWaypoint, type Leg } from '../route/route';
import type { RecordingDetail } from './fix';
import { createFilterState, type FilterState } from './fixFilter';

export const RECORDING_TIMEOUT_MS = 12 * 60 * 60 * 1000;

/** Offered for hikes and bike rides, whose switchbacks the default step would cut off. */
export const FINE_DETAIL: RecordingDetail = { intervalS: 15, minMoveM: 25 };

/** Where the next waypoint goes, so that storing it needs no look at the tour's other waypoints. */
export interface RouteCursor {
  legPlaceId: string | null;
  /** Differs from `legPlaceId` when the leg ends in the waypoints of a deleted place. */
  afterPlaceId: string | null;
  nextSeq: number;
  /** The route's point before the next waypoint. */
  previous: LatLon | null;
}

export interface Recording {
  /** A recording that ended by itself stays stored until the user has seen why. */
  status: 'active' | 'timedOut' | 'accessLost';
  tourId: string;
  startedAtMs: number;
  detail: RecordingDetail;
  filter: FilterState;
  lastWaypointId: string | null;
  cursor: RouteCursor | null;
  /** The places, and the state of the route, for which `cursor` was computed. */
  placeIds: string[];
  routeVersion: string;
}

export function createRecording(
  tourId: string,
  detail: RecordingDetail,
  startedAtMs: number,
): Recording {
  return {
    status: 'active',
    tourId,
    startedAtMs,
    detail,
    filter: createFilterState(),
    lastWaypointId: null,
    cursor: null,
    placeIds: [],
    routeVersion: '',
  };
}

export function getDeadlineMs(recording: Recording): number {
  return recording.startedAtMs + RECORDING_TIMEOUT_MS;
}

/** Returns the place that was passed last, and the distance from it to the newest waypoint. */
export function getLegProgress(
  legs: readonly Leg[],
  lastWaypointId: string | null,
): { place: Place | null; distanceM: number } | null {
  const leg = legs[locateWaypoint(legs, lastWaypointId)?.legIndex ?? -1];
  return leg ? { place: leg.place, distanceM: getLineLengthM(getRoutePoints([leg])) } : null;
}
