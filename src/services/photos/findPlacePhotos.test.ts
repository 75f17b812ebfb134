import { addHours } from 'date-fns';
import fc from 'fast-check';

import { createTestDatabase } from '../../../test/database';
import { buildPlace, buildTour } from '../../../test/factories';
import { buildPhoto, createFakePhotoLibrary } from '../../../test/fakes/photoLibrary';
import { buildPhotos, place, POSITION, TAKEN_AT, tour } from '../../../test/photoFixture';
import { DEFAULT_SETTINGS } from '../../config/settings';
import { wrapLongitude } from '../../domain/geo/coordinates';
import { getVisit, matchPhoto } from '../../domain/photos/matching';
import { findPlacePhotos } from './findPlacePhotos';

async function createServices(photos, tours = [tour], places = [place]) {
  const database = await createTestDatabase({ tours, places });
  return { database, photoLibrary: createFakePhotoLibrary(photos, 'full') };
}

async function findAssetIds(services, placeId = place.id, settings = {}) {
  const result = await findPlacePhotos(services, placeId, { ...DEFAULT_SETTINGS, ...settings });
  return result.matches.map((match) => match.assetId);
}

test('a photo without a location does not match a place at 0°, 0°', async () => {
  const services = await createServices(
    buildPhotos(1, null),
    [tour],
    [{ ...place, lat: 0, lon: 0 }],
  );

  expect(await findPlacePhotos(services, place.id, DEFAULT_SETTINGS)).toEqual({
    matches: [],
    lacksLocations: true,
  });
});

test('a photo of the last evening of a one-day tour in another time zone matches', async () => {
  const honolulu = { lat: 21.307, lon: -157.858 };
  const services = await createServices(
    [
      buildPhoto('evening', '2024-08-03T23:30:00-10:00', honolulu),
      buildPhoto('next morning', '2024-08-04T07:00:00-10:00', honolulu),
    ],
    [{ ...tour, startDate: '2024-08-03', endDate: '2024-08-03' }],
    [{ ...place, ...honolulu }],
  );

  expect(await findAssetIds(services, place.id, { photoWindowH: 1 })).toEqual(['evening']);
});

test('a place without any date yields null', async () => {
  const services = await createServices([], [{ ...tour, startDate: null, endDate: null }]);

  expect(await findPlacePhotos(services, place.id, DEFAULT_SETTINGS)).toBeNull();
});

test('matches are ordered by time, whether cached or new', async () => {
  const photos = buildPhotos(3);
  const services = await createServices(photos.slice(1));
  await findAssetIds(services);

  services.photoLibrary.setPhotos(photos);

  expect(await findAssetIds(services)).toEqual(['0', '1', '2']);
});

describe('a photo that is nearer to a place of another tour', () => {
  const otherTour = buildTour();
  const otherPlace = buildPlace({ tourId: otherTour.id, ...POSITION, lat: 48.007 });
  const photos = [buildPhoto('x', TAKEN_AT, { ...POSITION, lat: 48.004 })];

  test('matches only that place', async () => {
    const services = await createServices(photos, [tour, otherTour], [place, otherPlace]);

    expect(await findAssetIds(services, place.id)).toEqual([]);
    expect(await findAssetIds(services, otherPlace.id)).toEqual(['x']);
  });

  test('goes to that place when only the ends of their time windows overlap', async () => {
    const getInstant = (hours) => addHours(TAKEN_AT, hours).toISOString();
    const places = [
      { ...place, arrivedAt: getInstant(-47), leftAt: null },
      { ...otherPlace, arrivedAt: getInstant(47), leftAt: null },
    ];
    const services = await createServices(photos, [tour, otherTour], places);

    expect(await findAssetIds(services, place.id, { photoWindowH: 48 })).toEqual([]);
  });

  test.each([
    ['place', otherTour, { ...otherPlace, deleted: true }],
    ['tour', { ...otherTour, deleted: true }, otherPlace],
  ])('matches the farther place once that %s is deleted', async (_, nearerTour, nearerPlace) => {
    const services = await createServices(photos, [tour, nearerTour], [place, nearerPlace]);

    expect(await findAssetIds(services)).toEqual(['x']);
  });
});

test.each([
  ['in Bavaria', POSITION, 0.01],
  ['in Hawaii', { lat: 21.3, lon: -157.85 }, 0.01],
  ['across 180°', { lat: -16.8, lon: 180 }, 0.01],
  ['at the pole', { lat: 89.995, lon: 0 }, 180],
])('the SQL prefilter agrees with comparing all places %s', async (_, center, lonSpread) => {
  const offset = fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100);
  const sample = fc.tuple(offset, offset, offset, fc.boolean()).map(([y, x, time, hasTime]) => ({
    position: { lat: center.lat + y * 0.005, lon: wrapLongitude(center.lon + x * lonSpread) },
    instant: new Date(Date.parse(TAKEN_AT) + time * 48 * 3_600_000).toISOString(),
    hasTime,
  }));
  const samples = (count) => fc.array(sample, { minLength: count, maxLength: count });

  const property = fc.asyncProperty(samples(8), samples(60), async (placeSamples, photoSamples) => {
    const tours = placeSamples.map(({ instant }) =>
      buildTour({ startDate: instant.slice(0, 10), endDate: null }),
    );
    const places = placeSamples.map(({ position, instant, hasTime }, index) =>
      buildPlace({ tourId: tours[index].id, ...position, arrivedAt: hasTime ? instant : null }),
    );
    const photos = photoSamples.map(({ position, instant }, index) =>
      buildPhoto(String(index), instant, position),
    );
    const [visit, ...others] = places.map((item, index) =>
      getVisit({ ...tours[index], ...item }, DEFAULT_SETTINGS.photoWindowH),
    );
    const expectedIds = photos
      .filter((photo) => matchPhoto({ ...photo, ...photo.position }, visit, others, 500))
      .map((photo) => photo.assetId);

    const assetIds = await findAssetIds(await createServices(photos, tours, places), visit.placeId);

    expect(assetIds.sort()).toEqual(expectedIds.sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
