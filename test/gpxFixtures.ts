/** Latitude, longitude and an optional time. 0.001° of latitude is 111 m. */
export type PointTuple = [number, number, string?];

export function buildPointXml(tag: string, [lat, lon, time]: PointTuple, children = ''): string {
  const timeXml = time ? `<time>${time}</time>` : '';
  return `<${tag} lat="${lat}" lon="${lon}">${timeXml}${children}</${tag}>`;
}

export function buildPlaceXml(name: string, point: PointTuple, children = ''): string {
  return buildPointXml('wpt', point, `<name>${name}</name>${children}`);
}

export function buildSegmentXml(points: PointTuple[]): string {
  return `<trkseg>${points.map((point) => buildPointXml('trkpt', point)).join('\n')}</trkseg>`;
}

export function buildTrackXml(name: string, points: PointTuple[], children = ''): string {
  return `<trk><name>${name}</name>${children}${buildSegmentXml(points)}</trk>`;
}

export function buildGpx(...children: string[]): string {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${children.join('\n')}</gpx>`;
}

/** Points 0.01° (1.1 km) apart that lead north, timed if `start` is given. */
export function buildNorthwardPoints(
  count: number,
  { lat = 47, start = '', intervalMinutes = 15 } = {},
): PointTuple[] {
  return Array.from({ length: count }, (_, index) => [
    Number((lat + index / 100).toFixed(6)),
    11,
    start && new Date(Date.parse(start) + index * intervalMinutes * 60_000).toISOString(),
  ]);
}
