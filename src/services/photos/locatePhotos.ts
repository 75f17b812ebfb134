import type { Connection } from '../../db/database';
import {
  erasePhotoLookups,
  listPhotoLookups,
  storePhotoLookups,
  type PhotoLookup,
} from '../../db/photos';
import type { LibraryPhoto, PhotoLibrary } from '../../device/photoLibrary';
import { splitIntoBatches } from '../../domain/batches';
import type { TimeRange } from '../../domain/photos/matching';
import { createCheckpoint, type TaskOptions } from '../progress';

const PAGE_SIZE = 1000;
/** The number of concurrent native calls, and the most that an aborted search still completes. */
const LOOKUP_BATCH_SIZE = 20;

export interface PhotoServices {
  database: Connection;
  photoLibrary: PhotoLibrary;
}

async function listPhotosById(
  photoLibrary: PhotoLibrary,
  range: TimeRange,
  signal: AbortSignal | undefined,
): Promise<Map<string, LibraryPhoto>> {
  const checkpoint = createCheckpoint(0, { signal });
  // A photo added between two pages shifts the offsets, so an id can be listed twice.
  const photosById = new Map<string, LibraryPhoto>();
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await photoLibrary.listPhotos(range, { offset, limit: PAGE_SIZE });
    for (const photo of page) photosById.set(photo.assetId, photo);
    await checkpoint(0);
    if (page.length < PAGE_SIZE) return photosById;
  }
}

function isLookupValid(lookup: PhotoLookup, photo: LibraryPhoto, hasFullAccess: boolean): boolean {
  // Android hides locations until ACCESS_MEDIA_LOCATION is granted, which only full access proves.
  const mayHaveBeenRedacted = lookup.position === null && !lookup.hadFullAccess;
  return (
    lookup.modifiedAtMs === photo.modifiedAtMs &&
    lookup.takenAtMs === photo.takenAtMs &&
    !(mayHaveBeenRedacted && hasFullAccess)
  );
}

/** Omits a photo that was deleted since the listing or is unreadable, so it is retried next time. */
async function lookUpPhotos(
  photoLibrary: PhotoLibrary,
  photos: LibraryPhoto[],
  hadFullAccess: boolean,
): Promise<PhotoLookup[]> {
  const results = await Promise.allSettled(
    photos.map(async (photo) => {
      const position = await photoLibrary.getPosition(photo.assetId);
      return { ...photo, position, hadFullAccess };
    }),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

/**
 * Returns the position of each photo taken within `range`, in no particular order. Each batch of
 * lookups is cached at once, so an aborted search resumes where it stopped.
 */
export async function locatePhotos(
  { database, photoLibrary }: PhotoServices,
  range: TimeRange,
  options: TaskOptions,
): Promise<PhotoLookup[]> {
  const hasFullAccess = (await photoLibrary.getAccess()) === 'full';
  const pendingPhotosById = await listPhotosById(photoLibrary, range, options.signal);

  const lookups: PhotoLookup[] = [];
  const staleAssetIds: string[] = [];
  for (const lookup of await listPhotoLookups(database, range)) {
    const photo = pendingPhotosById.get(lookup.assetId);
    if (photo && isLookupValid(lookup, photo, hasFullAccess)) {
      lookups.push(lookup);
      pendingPhotosById.delete(lookup.assetId);
    } else {
      staleAssetIds.push(lookup.assetId);
    }
  }
  await erasePhotoLookups(database, staleAssetIds);

  const checkpoint = createCheckpoint(lookups.length + pendingPhotosById.size, options);
  let stepCount = lookups.length;
  for (const batch of splitIntoBatches([...pendingPhotosById.values()], LOOKUP_BATCH_SIZE)) {
    await checkpoint(stepCount);
    const newLookups = await lookUpPhotos(photoLibrary, batch, hasFullAccess);
    await storePhotoLookups(database, newLookups);
    lookups.push(...newLookups);
    stepCount = batch.length;
  }
  if (lookups.length === 0 && pendingPhotosById.size > 0) {
    throw new Error(`getPosition failed for all ${pendingPhotosById.size} photos in range`);
  }
  return lookups;
}
