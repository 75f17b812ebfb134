import type { Connection } from '../../db/database';
import { getDatedPlace, listNearbyPlaces } from '../../db/photos';
import { splitIntoBatches } from '../../domain/batches';
import {
  getVisit,
  matchPhoto,
  widenRange,
  type MatchSettings,
  type PhotoMatch,
  type Visit,
} from '../../domain/photos/matching';
import { createCheckpoint, type TaskOptions } from '../progress';
import { locatePhotos, type PhotoServices } from './locatePhotos';

const MATCH_BATCH_SIZE = 100;

export interface PlacePhotos {
  /** Oldest first. */
  matches: PhotoMatch[];
  /** The time window has photos, and none of them has a location. */
  lacksLocations: boolean;
}

/** Lists the other visits, of any tour, that could be nearer to a photo that matches `visit`. */
async function listCompetingVisits(
  database: Connection,
  visit: Visit,
  { photoRadiusM, photoWindowH }: MatchSettings,
): Promise<Visit[]> {
  // Such a photo is within the radius and the window of both places, so each applies twice.
  const range = widenRange(visit.window, photoWindowH);
  const places = await listNearbyPlaces(database, visit, 2 * photoRadiusM, range);
  return places
    .filter((place) => place.id !== visit.placeId)
    .flatMap((place) => getVisit(place, photoWindowH) ?? []);
}

/** Returns null if the place is deleted, or if neither it nor its tour has a date. */
export async function findPlacePhotos(
  services: PhotoServices,
  placeId: string,
  settings: MatchSettings,
  options: TaskOptions = {},
): Promise<PlacePhotos | null> {
  const place = await getDatedPlace(services.database, placeId);
  const visit = place && getVisit(place, settings.photoWindowH);
  if (!visit) return null;

  const lookups = await locatePhotos(services, visit.window, options);
  const photos = lookups
    .flatMap(({ assetId, takenAtMs, position }) =>
      position ? { assetId, takenAtMs, ...position } : [],
    )
    .sort((a, b) => a.takenAtMs - b.takenAtMs || (a.assetId < b.assetId ? -1 : 1));

  const otherVisits = await listCompetingVisits(services.database, visit, settings);
  const checkpoint = createCheckpoint(0, { signal: options.signal });
  const matches: PhotoMatch[] = [];
  for (const batch of splitIntoBatches(photos, MATCH_BATCH_SIZE)) {
    await checkpoint(0);
    for (const photo of batch) {
      const match = matchPhoto(photo, visit, otherVisits, settings.photoRadiusM);
      if (match) matches.push(match);
    }
  }
  return { matches, lacksLocations: lookups.length > 0 && photos.length === 0 };
}
