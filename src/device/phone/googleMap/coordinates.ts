import type { Camera as GoogleCamera, LatLng } from 'react-native-maps';

import { wrapLongitude, type LatLon } from '../../../domain/geo/coordinates';
import type { Camera } from '../../../domain/map/viewport';

/** The iOS SDK treats a longitude outside ±180° as invalid. Both SDKs join points the short way. */
export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** Android reads `heading` and `pitch` of an initial camera unconditionally. */
export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}
