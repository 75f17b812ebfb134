import { createTestDatabase, seedRecords } from '../../../../test/database';
import { parseGpx, previewGpx } from '../../../../test/gpx';
import { buildGpx, buildNorthwardPoints, buildTrackXml } from '../../../../test/gpxFixtures';
import { getLineLengthM } from '../../../domain/geo/distance';
import type { RecordSet } from '../../../domain/records';
import { buildRoute, getRoutePoints } from '../../../domain/route/route';
import { combineTracks, previewCombination } from './combineTours';

function listRoutePoints({ places, waypoints }: RecordSet) {
  return getRoutePoints(buildRoute(places, waypoints));
}

function buildDay(name: string, lat: number, start?: string): string {
  return buildGpx(buildTrackXml(name, buildNorthwardPoints(3, { lat, start })));
}

const FIRST_DAY = buildDay('Day 1', 47, '2024-08-03T08:00Z');
const SECOND_DAY = buildDay('Day 2', 47.03, '2024-08-04T08:00Z');

describe('duplicates', () => {
  test.each([
    ['timed', FIRST_DAY],
    ['untimed', buildDay('Day 1', 47)],
  ])('marks a %s track that is in the logbook', async (_, text) => {
    const database = await createTestDatabase(await parseGpx(text));

    const [tour] = await previewGpx(database, text.replace('Day 1', 'Renamed'));

    expect(tour?.original).toEqual({ name: 'Day 1', isInLogbook: true });
  });

  test('does not mark the same way at another time', async () => {
    const database = await createTestDatabase(await parseGpx(FIRST_DAY));

    const [tour] = await previewGpx(database, buildDay('Day 1', 47, '2024-08-03T15:00Z'));

    expect(tour?.original).toBeNull();
  });

  test('does not mark a track whose tour was deleted', async () => {
    const file = await parseGpx(FIRST_DAY);
    const tours = file.tours.map((tour) => ({ ...tour, deleted: true }));

    const [tour] = await previewGpx(await createTestDatabase({ ...file, tours }), FIRST_DAY);

    expect(tour?.original).toBeNull();
  });

  test('marks a track that is part of a combined tour', async () => {
    const database = await createTestDatabase();
    await seedRecords(database, combineTracks(await previewGpx(database, FIRST_DAY, SECOND_DAY)));

    const [tour] = await previewGpx(database, SECOND_DAY);

    expect(tour?.original?.isInLogbook).toBe(true);
  });

  test('marks the second copy of a track in one batch', async () => {
    const tours = await previewGpx(await createTestDatabase(), FIRST_DAY, FIRST_DAY);

    expect(tours.map((tour) => tour.original)).toEqual([
      null,
      { name: 'Day 1', isInLogbook: false },
    ]);
  });
});

describe('combination', () => {
  const previewDays = async () => previewGpx(await createTestDatabase(), SECOND_DAY, FIRST_DAY);

  test('joins files in the order of their times, with a stop between them', async () => {
    const points = listRoutePoints(combineTracks(await previewDays()));

    const route = points.map((point) => ('name' in point ? point.name : point.lat));
    expect(route).toEqual(['Start', 47, 47.01, 47.02, 'Day 2', 47.03, 47.04, 47.05, 'End']);
  });

  test('spans the dates of all tracks', async () => {
    expect(combineTracks(await previewDays()).tours).toMatchObject([
      { name: 'Day 1 and 1 more', startDate: '2024-08-03', endDate: '2024-08-04' },
    ]);
  });

  test('previews the distance of the combined records', async () => {
    const tracks = await previewDays();

    const expectedM = getLineLengthM(listRoutePoints(combineTracks(tracks)));
    expect(previewCombination(tracks).summary.distanceM).toBeCloseTo(expectedM, 6);
  });

  test('counts the link between two tracks as a gap', async () => {
    expect(previewCombination(await previewDays()).gapDistanceM).toBeCloseTo(1112, 0);
  });
});
