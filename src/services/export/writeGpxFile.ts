import XmlBuilder from 'fast-xml-builder';

import type { FileType, OutgoingFile } from '../../device/files';
import { splitIntoBatches } from '../../domain/batches';
import { stringifyCoordinate } from '../../domain/geo/coordinateText';
import { sanitizeXmlText } from '../../domain/gpx/texts';
import { getRoutePointInstant, type RoutePoint } from '../../domain/gpx/times';
import type { DiaryEntry, Place, RecordSet, Tour } from '../../domain/records';
import { buildRoute, getRoutePoints } from '../../domain/route/route';
import type { Checkpoint } from '../progress';

export const GPX_FILE_TYPE: FileType = {
  mimeType: 'application/gpx+xml',
  uti: 'com.topografix.gpx',
};

const BATCH_SIZE = 500;
const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wendlog" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wendlog="urn:wendlog:gpx:1">
`;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

/** GPX has no diary, so the entries follow the notes in the description. */
function getDescription(owner: Tour | Place, diary: readonly DiaryEntry[]): string | undefined {
  const entries = diary
    .filter((entry) => (entry.placeId ?? entry.tourId) === owner.id)
    .map((entry) => `${entry.date}\n${entry.text}`)
    .sort();
  return sanitizeXmlText([owner.notes, ...entries].join('\n\n')).trim() || undefined;
}

// The schema of GPX fixes the order of each element's children.

function toPointElement(point: RoutePoint): object {
  return {
    '@_lat': stringifyCoordinate(point.lat),
    '@_lon': stringifyCoordinate(point.lon),
    time: getRoutePointInstant(point) ?? undefined,
  };
}

function toPlaceElement(place: Place, pointIndex: number, diary: readonly DiaryEntry[]): object {
  return {
    ...toPointElement(place),
    name: sanitizeXmlText(place.name),
    desc: getDescription(place, diary),
    type: place.kind,
    // A position alone cannot tell the passes of a loop or a return trip apart.
    extensions: { 'wendlog:pointIndex': pointIndex },
  };
}

/** Writes one tour as GPX 1.1: a `<wpt>` for each place, and a track through its whole route. */
export async function writeGpxFile(
  file: Pick<OutgoingFile, 'append'>,
  { tours: [tour], places, waypoints, diary }: RecordSet,
  checkpoint: Checkpoint,
): Promise<void> {
  if (!tour) throw new Error('records.tours is empty');
  const points = getRoutePoints(buildRoute(places, waypoints));
  const name = sanitizeXmlText(tour.name);
  const wpt = points.flatMap((point, index) =>
    'kind' in point ? toPlaceElement(point, index, diary) : [],
  );
  file.append(HEADER + builder.build({ metadata: { name }, wpt }));

  const trackHeader = builder.build({ name, desc: getDescription(tour, diary), type: tour.type });
  file.append(`<trk>\n${trackHeader}<trkseg>\n`);
  for (const batch of splitIntoBatches(points, BATCH_SIZE)) {
    file.append(builder.build({ trkpt: batch.map(toPointElement) }));
    await checkpoint(batch.length);
  }
  file.append('</trkseg>\n</trk>\n</gpx>\n');
}
