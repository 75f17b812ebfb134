export interface LatLon {
  lat: number;
  lon: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps a longitude, or a difference of longitudes, into −180..180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Shifts longitudes by whole turns so that every step of the line takes the short way. */
export function unwrapLongitudes(points: readonly LatLon[]): LatLon[] {
  let previousLon = points[0]?.lon ?? 0;
  return points.map(({ lat, lon }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return { lat, lon: previousLon };
  });
}

/** Rounds to six decimals (about 10 cm), the precision kept from the map and location service. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(6)), lon: Number(wrapLongitude(lon).toFixed(6)) };
}
