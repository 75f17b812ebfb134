import { addDays, lightFormat, parseISO } from 'date-fns';

import { concatRecordSets } from '../../bench/logbook/generateLogbook';
import { createRandom, generateId, type Random } from '../../bench/logbook/random';
import { PLACE_KIND_INFO, TOUR_TYPE_INFO } from '../../src/config/symbols';
import type { DiaryEntry, Place, RecordSet, Tour, Waypoint } from '../../src/domain/records';
import { getTimeZone, toInstant } from '../../src/domain/timeZone';
import { EARLIER_TOURS } from './earlierTours';
import { generatePath } from './generatePath';
import { TOURS_2025 } from './tours2025';
import { TOURS_2026 } from './tours2026';
import type { Coordinates, DemoPlace, DemoTour, TourTime } from './types';

const SYNC_FIELDS = { updatedAt: '2026-07-12T10:00:00.000Z', deleted: false };

const toPosition = ([lat, lon]: Coordinates) => ({ lat, lon });

function getDateOfDay(demoTour: DemoTour, day: number): string {
  return lightFormat(addDays(parseISO(demoTour.startDate), day - 1), 'yyyy-MM-dd');
}

function parseTourTime(demoTour: DemoTour, place: DemoPlace, tourTime?: TourTime): string | null {
  if (!tourTime) return null;
  const [day, time = ''] = tourTime.split(' ');
  const date = getDateOfDay(demoTour, Number(day));
  return toInstant({ date, time }, getTimeZone(toPosition(place.at)));
}

function buildLeg(
  random: Random,
  tour: Tour,
  from: Place,
  to: Place,
  via: Coordinates[],
): Waypoint[] {
  const path = generatePath(random, [from, ...via.map(toPosition), to], tour.type);
  const startTime = Date.parse(from.leftAt ?? '');
  const stepMs = (Date.parse(to.arrivedAt ?? '') - startTime) / (path.length + 1);
  return path.map(({ lat, lon }, seq) => ({
    id: generateId(random),
    tourId: tour.id,
    afterPlaceId: from.id,
    seq,
    lat,
    lon,
    recordedAt: new Date(startTime + (seq + 1) * stepMs).toISOString(),
    hidden: true,
    ...SYNC_FIELDS,
  }));
}

function buildDiary(random: Random, demoTour: DemoTour, tour: Tour, places: Place[]): DiaryEntry[] {
  const tourEntries = Object.entries(demoTour.diaryByDay).map(([day, text]) => ({
    tourId: tour.id,
    placeId: null,
    date: getDateOfDay(demoTour, Number(day)),
    text,
  }));
  const placeEntries = places.flatMap((place) => {
    const { diary, arrival = '1' } = demoTour.places[place.order] ?? {};
    const date = getDateOfDay(demoTour, parseInt(arrival, 10));
    return diary ? [{ tourId: null, placeId: place.id, date, text: diary }] : [];
  });
  return [...tourEntries, ...placeEntries].map((entry) => ({
    id: generateId(random),
    ...entry,
    ...SYNC_FIELDS,
  }));
}

function buildTourRecords(random: Random, demoTour: DemoTour): RecordSet {
  const { places: demoPlaces, diaryByDay, isRecorded, ...fields } = demoTour;
  const tour: Tour = {
    id: generateId(random),
    symbol: TOUR_TYPE_INFO[fields.type].icon,
    ...fields,
    createdAt: `${fields.startDate}T06:00:00.000Z`,
    ...SYNC_FIELDS,
  };
  const places = demoPlaces.map((place, order): Place => ({
    id: generateId(random),
    tourId: tour.id,
    order,
    name: place.name,
    kind: place.kind,
    symbol: place.symbol ?? PLACE_KIND_INFO[place.kind].icon,
    color: null,
    ...toPosition(place.at),
    arrivedAt: parseTourTime(demoTour, place, place.arrival),
    leftAt: parseTourTime(demoTour, place, place.departure),
    notes: place.notes ?? '',
    ...SYNC_FIELDS,
  }));
  const waypoints = places.flatMap((place, index) => {
    const nextPlace = places[index + 1];
    const via = demoPlaces[index]?.via ?? [];
    return isRecorded && nextPlace ? buildLeg(random, tour, place, nextPlace, via) : [];
  });
  return { tours: [tour], places, waypoints, diary: buildDiary(random, demoTour, tour, places) };
}

/** Returns the same records on every call, so loading them twice makes no duplicates. */
export function buildDemoLogbook(): RecordSet {
  const random = createRandom(2026);
  const demoTours = [...TOURS_2026, ...TOURS_2025, ...EARLIER_TOURS];
  return concatRecordSets(demoTours.map((demoTour) => buildTourRecords(random, demoTour)));
}
