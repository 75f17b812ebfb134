import type { Transaction } from '../../db/database';
import { linkFixToWaypoint } from '../../db/recording';
import { getRecords, getRoute, getTourPlaces } from '../../db/recordReader';
import { storeLocalRecords } from '../../db/recordWriter';
import { extendTourSummary } from '../../db/tourSummaries';
import { getAddedDistanceM } from '../../domain/geo/distance';
import type { Fix } from '../../domain/recording/fix';
import {
  findAddedPlace,
  findReachedPlace,
  findStartLegIndex,
} from '../../domain/recording/legChoice';
import type { Recording, RouteCursor } from '../../domain/recording/recording';
import type { Place, Waypoint } from '../../domain/records';
import { locateWaypoint, type Leg } from '../../domain/route/route';
import { createWaypoint, type PathPoint } from '../waypoints';

export function toPathPoint(id: string, { lat, lon, timestampMs }: Fix): PathPoint {
  return { id, lat, lon, recordedAt: new Date(timestampMs).toISOString() };
}

/** Changes whenever an edit or a sync has touched what a cursor depends on. */
function getRouteVersion(places: Place[], lastWaypoint: Waypoint | undefined): string {
  return [...places, lastWaypoint].map((record) => record?.updatedAt).join();
}

function createCursor({ place, waypoints }: Leg): RouteCursor {
  const last = waypoints.at(-1);
  const previous = last ?? place;
  return {
    legPlaceId: place?.id ?? null,
    afterPlaceId: last ? last.afterPlaceId : (place?.id ?? null),
    nextSeq: last ? last.seq + 1 : 0,
    previous: previous && { lat: previous.lat, lon: previous.lon },
  };
}

function getLaterPlaces(places: Place[], { legPlaceId }: RouteCursor): Place[] {
  return places.slice(places.findIndex((place) => place.id === legPlaceId) + 1);
}

/** Reads the tour's waypoints only for the first fix, after an edit, and when the leg changes. */
async function findCursor(
  transaction: Transaction,
  recording: Recording,
  places: Place[],
  fix: Fix,
): Promise<RouteCursor> {
  const { tourId, lastWaypointId } = recording;
  const [last] = await getRecords(transaction, 'waypoints', lastWaypointId ? [lastWaypointId] : []);
  let { cursor } = recording;

  if (!cursor || recording.routeVersion !== getRouteVersion(places, last)) {
    const legs = await getRoute(transaction, tourId);
    const legIndex = locateWaypoint(legs, lastWaypointId)?.legIndex ?? findStartLegIndex(legs, fix);
    cursor = createCursor(legs[legIndex]!);
  }
  if (!last) return cursor;

  const laterPlaces = getLaterPlaces(places, cursor);
  const nextPlace =
    findAddedPlace(laterPlaces, recording.placeIds, last, fix) ??
    findReachedPlace(laterPlaces, last, fix);
  if (!nextPlace) return cursor;
  const legs = await getRoute(transaction, tourId);
  return createCursor(legs[places.indexOf(nextPlace) + 1]!);
}

/** Stores `fix` as the newest waypoint, in the leg being travelled, and returns the new state. */
export async function appendFix(
  transaction: Transaction,
  recording: Recording,
  fix: Fix,
  waypointId: string,
): Promise<Recording> {
  const { tourId } = recording;
  const places = await getTourPlaces(transaction, tourId);
  const cursor = await findCursor(transaction, recording, places, fix);
  const { afterPlaceId, nextSeq: seq } = cursor;
  const waypoint = createWaypoint(toPathPoint(waypointId, fix), { tourId, afterPlaceId, seq });
  const [nextPlace] = getLaterPlaces(places, cursor);

  await storeLocalRecords(transaction, { waypoints: [waypoint] });
  await linkFixToWaypoint(transaction, { ...fix, waypointId });
  const addedDistanceM = getAddedDistanceM(cursor.previous, waypoint, nextPlace);
  await extendTourSummary(transaction, tourId, waypoint, addedDistanceM);

  return {
    ...recording,
    lastWaypointId: waypointId,
    cursor: { ...cursor, nextSeq: seq + 1, previous: { lat: waypoint.lat, lon: waypoint.lon } },
    placeIds: places.map((place) => place.id),
    routeVersion: getRouteVersion(places, waypoint),
  };
}
