import { PLACE_KIND_INFO, TOUR_TYPE_INFO } from '../../../config/symbols';
import { getGapM } from '../../../domain/geo/distance';
import { toName, toNotes } from '../../../domain/gpx/texts';
import { TRACK_END_NAMES } from '../../../domain/gpx/trackPlaces';
import type { Place, Tour, TourType, Waypoint } from '../../../domain/records';
import type { TourRecords } from '../importContent';
import { summarizeTour, thinWaypoints, type GpxTour } from './gpxTour';

/** Files come from the picker in any order. The tracks of one file keep theirs. */
function sortByFile(tracks: readonly GpxTour[]): GpxTour[] {
  const startByFileIndex = new Map<number, string>();
  for (const { file, records } of tracks) {
    const arrivedAt = records.places.find((place) => place.arrivedAt)?.arrivedAt;
    if (arrivedAt && !startByFileIndex.has(file.index)) startByFileIndex.set(file.index, arrivedAt);
  }
  if (!tracks.every(({ file }) => startByFileIndex.has(file.index))) return [...tracks];
  const getStartMs = ({ file }: GpxTour): number => Date.parse(startByFileIndex.get(file.index)!);
  return [...tracks].sort((left, right) => getStartMs(left) - getStartMs(right));
}

function findMainType(tracks: readonly GpxTour[]): TourType {
  const distanceMByType = new Map<TourType, number>();
  for (const { summary, gapDistanceM } of tracks) {
    const travelledM = summary.distanceM - (gapDistanceM ?? 0);
    distanceMByType.set(summary.type, (distanceMByType.get(summary.type) ?? 0) + travelledM);
  }
  return [...distanceMByType].sort((left, right) => right[1] - left[1])[0]?.[0] ?? 'other';
}

function combineTourFields(tracks: readonly GpxTour[]): Tour {
  const { file, records } = tracks[0]!;
  const tours = tracks.map((track) => track.records.tours[0]);
  const isOneFile = tracks.every((track) => track.file.index === file.index);
  const name = toName(
    isOneFile ? file.title : `${records.tours[0].name} and ${tracks.length - 1} more`,
  );
  const type = findMainType(tracks);
  const dates = tours.flatMap((tour) => [tour.startDate ?? [], tour.endDate ?? []].flat()).sort();
  const descriptions = tours.map((tour) => tour.notes);
  return {
    ...records.tours[0],
    name,
    type,
    symbol: TOUR_TYPE_INFO[type].icon,
    startDate: dates[0] ?? null,
    endDate: dates.at(-1) ?? null,
    notes: toNotes(descriptions, name),
  };
}

function isAddedEnd(place: Place, end: 'start' | 'end', endPoint: Waypoint | undefined): boolean {
  const isAtEndPoint = place.lat === endPoint?.lat && place.lon === endPoint.lon;
  return isAtEndPoint && place.name === TRACK_END_NAMES[end] && place.notes === '';
}

/** Between two tracks stands one stop, which keeps the name of the track that starts there. */
function getStagePlaces(stage: TourRecords, isFirst: boolean, isLast: boolean): Place[] {
  const { tours, places, waypoints } = stage;
  return places.flatMap((place) => {
    const isInnerEnd = (place.kind === 'start' && !isFirst) || (place.kind === 'end' && !isLast);
    if (!isInnerEnd) return place;
    if (isAddedEnd(place, 'end', waypoints.at(-1))) return [];
    const name = isAddedEnd(place, 'start', waypoints[0]) ? tours[0].name : place.name;
    return { ...place, name, kind: 'stop', symbol: PLACE_KIND_INFO.stop.icon };
  });
}

function combineRecords(tour: Tour, stages: readonly TourRecords[]): TourRecords {
  const tourId = tour.id;
  return {
    tours: [tour],
    places: stages
      .flatMap((stage, index) => getStagePlaces(stage, index === 0, index === stages.length - 1))
      .map((place, order) => ({ ...place, tourId, order })),
    waypoints: stages.flatMap((stage) => stage.waypoints.map((point) => ({ ...point, tourId }))),
    diary: [],
  };
}

/** Joins two or more tracks into the records of one tour. */
export function combineTracks(tracks: readonly GpxTour[]): TourRecords {
  const stages = sortByFile(tracks);
  const stageRecords = stages.map((stage) => stage.records);
  return combineRecords(combineTourFields(stages), stageRecords);
}

/** Describes the result of `combineTracks` without copying every waypoint. */
export function previewCombination(
  tracks: readonly GpxTour[],
): Pick<GpxTour, 'summary' | 'gapDistanceM'> {
  const stages = sortByFile(tracks);
  let distanceM = 0;
  let gapDistanceM = 0;
  stages.forEach((stage, index) => {
    const linkM = getGapM(stages[index - 1]?.records.places.at(-1), stage.records.places[0]);
    distanceM += stage.summary.distanceM + linkM;
    gapDistanceM += (stage.gapDistanceM ?? 0) + linkM;
  });
  const stageRecords = stages.map((stage) => stage.thinnedRecords);
  const thinnedRecords = combineRecords(combineTourFields(stages), stageRecords);
  return { summary: summarizeTour(thinWaypoints(thinnedRecords), distanceM), gapDistanceM };
}
