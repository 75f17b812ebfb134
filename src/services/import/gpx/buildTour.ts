import { DEFAULT_TOUR_COLOR } from '../../../config/palette';
import { PLACE_KIND_INFO, TOUR_TYPE_INFO } from '../../../config/symbols';
import { inferPlaceKind, inferTourType } from '../../../domain/gpx/categories';
import type { GpxPlace, GpxTrack } from '../../../domain/gpx/gpxDocument';
import { toName, toNotes } from '../../../domain/gpx/texts';
import { getPointInstant, getTourDates } from '../../../domain/gpx/times';
import type { TrackPlace } from '../../../domain/gpx/trackPlaces';
import { UNKNOWN_INSTANT } from '../../../domain/records';
import type { Instant, Place, PlaceKind, RecordSet, Tour } from '../../../domain/records';
import type { Checkpoint } from '../../progress';
import { IMPORT_BATCH_SIZE } from '../importContent';

/** The records of a file so far, and what is needed to add more. */
export interface BuildContext {
  records: RecordSet;
  createId: () => string;
  now: Instant;
  checkpoint: Checkpoint;
}

type TourSource = Pick<GpxTrack, 'name' | 'type' | 'points'> & { descriptions: string[] };

export function addTour(context: BuildContext, source: TourSource): Tour {
  const name = toName(source.name);
  const type = inferTourType(source);
  const tour: Tour = {
    id: context.createId(),
    name,
    type,
    ...getTourDates(source.points),
    color: DEFAULT_TOUR_COLOR,
    symbol: TOUR_TYPE_INFO[type].icon,
    tags: [],
    notes: toNotes(source.descriptions, name),
    createdAt: context.now,
    updatedAt: context.now,
    deleted: false,
  };
  context.records.tours.push(tour);
  return tour;
}

function addPlace(
  context: BuildContext,
  source: GpxPlace,
  { tourId, order, kind }: { tourId: string; order: number; kind: PlaceKind },
): Place {
  const name = toName(source.name || `Place ${order + 1}`);
  const place: Place = {
    id: context.createId(),
    tourId,
    order,
    name,
    kind,
    symbol: PLACE_KIND_INFO[kind].icon,
    color: null,
    lat: source.lat,
    lon: source.lon,
    arrivedAt: getPointInstant(source),
    leftAt: null,
    notes: toNotes([source.desc, source.cmt], name),
    updatedAt: context.now,
    deleted: false,
  };
  context.records.places.push(place);
  return place;
}

export async function addPlaceList(
  context: BuildContext,
  tourId: string,
  places: readonly GpxPlace[],
): Promise<void> {
  for (const [order, place] of places.entries()) {
    addPlace(context, place, { tourId, order, kind: inferPlaceKind(place) ?? 'stop' });
    await context.checkpoint(0);
  }
}

/** Adds each of `places`, followed by the points up to the next one as its leg. */
export async function addTrackRoute(
  context: BuildContext,
  tourId: string,
  { points }: GpxTrack,
  places: readonly TrackPlace[],
): Promise<void> {
  let recordedAt = UNKNOWN_INSTANT;
  let seq = 0;
  for (const [order, { place, kind, precedingPointCount, isTrackPoint }] of places.entries()) {
    const afterPlaceId = addPlace(context, place, { tourId, order, kind }).id;
    const endIndex = places[order + 1]?.precedingPointCount ?? points.length;
    if (isTrackPoint && seq === precedingPointCount) seq += 1;
    for (; seq < endIndex; seq += 1) {
      const point = points[seq]!;
      recordedAt = getPointInstant(point) ?? recordedAt;
      context.records.waypoints.push({
        id: context.createId(),
        tourId,
        afterPlaceId,
        seq,
        lat: point.lat,
        lon: point.lon,
        recordedAt,
        hidden: true,
        updatedAt: context.now,
        deleted: false,
      });
      if ((seq + 1) % IMPORT_BATCH_SIZE === 0) await context.checkpoint(IMPORT_BATCH_SIZE);
    }
    await context.checkpoint(0);
  }
}
