import type { LatLon } from '../src/domain/geo/coordinates';
import { buildPlace, buildTour } from './factories';
import { buildPhoto, type FakePhoto } from './fakes/photoLibrary';

export const POSITION = { lat: 48, lon: 11 };
export const TAKEN_AT = '2024-08-04T12:00:00.000Z';

export const tour = buildTour({ startDate: '2024-08-03', endDate: '2024-08-05' });
export const place = buildPlace({ tourId: tour.id, ...POSITION });
export const records = { tours: [tour], places: [place] };

/** Builds photos with the ids "0", "1" and so on, taken a second apart during the tour. */
export function buildPhotos(count: number, position: LatLon | null = POSITION): FakePhoto[] {
  return Array.from({ length: count }, (_, index) => {
    const takenAt = new Date(Date.parse(TAKEN_AT) + index * 1000).toISOString();
    return buildPhoto(String(index), takenAt, position);
  });
}
