import type { LatLon } from '../geo/coordinates';

/** One position reported by the location service. */
export interface Fix extends LatLon {
  timestampMs: number;
  accuracyM: number;
}

/** A waypoint is stored once both the interval has passed and the device has moved this far. */
export interface RecordingDetail {
  intervalS: number;
  minMoveM: number;
}
