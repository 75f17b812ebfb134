import type { LatLon } from '../geo/coordinates';
import type { RecordingDetail } from './fix';
import type { FilterState } from './fixFilter';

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

export function getDeadlineMs(recording: Recording): number {
  return recording.startedAtMs + RECORDING_TIMEOUT_MS;
}
