import { createRandom, pickInteger, type Random } from '../../../bench/logbook/random';
import type { Place } from '../../../src/domain/records';
import type { FakePhoto } from '../../../test/fakes/photoLibrary';
import { buildDemoLogbook } from '../../demo/buildDemoLogbook';

const FEATURED_PLACE_NAME = 'Jökulsárlón';
const FEATURED_PHOTO_COUNT = 12;
const MAX_STAY_MS = 3 * 3_600_000;
/** Keeps every photo within the default radius of 500 m. */
const MAX_OFFSET_DEGREES = 0.002;

function buildPlacePhotos(random: Random, place: Place, photoCount: number): FakePhoto[] {
  const startMs = Date.parse(place.arrivedAt ?? place.leftAt ?? '');
  const stayMs = Math.min(MAX_STAY_MS, Date.parse(place.leftAt ?? '') - startMs || MAX_STAY_MS);
  const getOffset = (): number => (random() * 2 - 1) * MAX_OFFSET_DEGREES;
  return Array.from({ length: photoCount }, (_, index) => ({
    assetId: `${place.id}/${index}`,
    takenAtMs: startMs + Math.round(((index + random()) / photoCount) * stayMs),
    modifiedAtMs: null,
    position: { lat: place.lat + getOffset(), lon: place.lon + getOffset() },
  }));
}

/** The demo logbook's sights and overnight stays have photos; its fuel stops' lack a location. */
export function buildDemoPhotos(): FakePhoto[] {
  const random = createRandom(7);
  const timedPlaces = buildDemoLogbook().places.filter((place) => place.arrivedAt ?? place.leftAt);
  return timedPlaces.flatMap((place) => {
    if (place.name === FEATURED_PLACE_NAME) {
      return buildPlacePhotos(random, place, FEATURED_PHOTO_COUNT);
    }
    if (place.kind === 'sight' || place.kind === 'overnight') {
      return buildPlacePhotos(random, place, pickInteger(random, 2, 7));
    }
    if (place.kind !== 'fuel') return [];
    return buildPlacePhotos(random, place, 2).map((photo) => ({ ...photo, position: null }));
  });
}
