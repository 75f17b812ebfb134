import type { LatLon } from '../geo/coordinates';

/** Empty where the file has no such element. */
export interface GpxTexts {
  name: string;
  desc: string;
  cmt: string;
  type: string;
  sym: string;
}

export interface GpxPoint extends LatLon {
  /** Null if the time is missing or implausible. */
  timeMs: number | null;
}

/** A `<wpt>`. It becomes a place; Wendlog's waypoints are the points of a track. */
export interface GpxPlace extends GpxPoint, GpxTexts {
  /** In a file that Wendlog wrote, the index of the track point that stands for this place. */
  pointIndex: number | null;
}

/** A `<trk>` with its segments joined, or a `<rte>`. */
export interface GpxTrack extends GpxTexts {
  points: GpxPoint[];
  /** The length of the straight lines that join the segments. */
  gapDistanceM: number;
}

export interface GpxDocument extends GpxTexts {
  places: GpxPlace[];
  tracks: GpxTrack[];
  routes: GpxTrack[];
}

export function createGpxTexts(): GpxTexts {
  return { name: '', desc: '', cmt: '', type: '', sym: '' };
}
