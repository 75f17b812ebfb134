import { parseGpx } from '../../../../test/gpx';
import {
  buildGpx,
  buildNorthwardPoints,
  buildPlaceXml,
  buildPointXml,
  buildTrackXml,
  type PointTuple,
} from '../../../../test/gpxFixtures';
import { COLLECTIONS, UNKNOWN_INSTANT, type RecordSet } from '../../../domain/records';
import { buildRoute, getRoutePoints } from '../../../domain/route/route';
import { findFieldErrors, RECORD_SCHEMAS } from '../../../domain/schemas';

const POINTS = buildNorthwardPoints(3);
const TRACK = buildTrackXml('Ridge', POINTS);
const ROUTE = `<rte><name>Plan</name>${POINTS.map((point) => buildPointXml('rtept', point)).join('')}</rte>`;

/** Lists the first tour's route, with a place as its name and a waypoint as its latitude. */
function describeRoute({ tours, places, waypoints }: RecordSet) {
  const tourPlaces = places.filter((place) => place.tourId === tours[0]?.id);
  const points = getRoutePoints(buildRoute(tourPlaces, waypoints));
  return points.map((point) => ('name' in point ? point.name : point.lat));
}

async function parseTour(points: PointTuple[], children = '') {
  return (await parseGpx(buildGpx(buildTrackXml('Ridge', points, children)))).tours[0];
}

describe('tours', () => {
  test('each non-empty track becomes a tour', async () => {
    const file = await parseGpx(
      buildGpx(TRACK, buildTrackXml('Empty', []), buildTrackXml('Lake', POINTS)),
    );

    expect(file.tours.map((tour) => tour.name)).toEqual(['Ridge', 'Lake']);
  });

  test('every point becomes a waypoint, repeated ones included', async () => {
    const file = await parseGpx(buildGpx(buildTrackXml('Ridge', [[47, 11], ...POINTS])));

    expect(describeRoute(file)).toEqual(['Start', 47, 47, 47.01, 47.02, 'End']);
  });

  test('a route is ignored beside a track', async () => {
    expect((await parseGpx(buildGpx(ROUTE, TRACK))).tours).toMatchObject([{ name: 'Ridge' }]);
  });

  test('a route becomes a tour if every track is empty', async () => {
    expect((await parseGpx(buildGpx(ROUTE, '<trk/>'))).tours).toMatchObject([{ name: 'Plan' }]);
  });

  test('an unnamed track takes the name of the file', async () => {
    const file = await parseGpx(buildGpx(buildTrackXml(' ', POINTS)), 'Sunday walk.GPX');

    expect(file.tours[0]?.name).toBe('Sunday walk');
  });

  test('a description that the comment repeats is kept once', async () => {
    expect((await parseTour(POINTS, '<cmt>Windy</cmt><desc>Windy</desc>'))?.notes).toBe('Windy');
  });

  test('records built from over-long and missing texts pass their schemas', async () => {
    const description = `<desc>${'x'.repeat(100_001)}</desc>`;
    const track = buildTrackXml('🏔'.repeat(121), POINTS, description);

    const file = await parseGpx(buildGpx(buildPlaceXml('', [47.01, 11], description), track));

    const errors = COLLECTIONS.flatMap((collection) =>
      file[collection].flatMap((record) => findFieldErrors(RECORD_SCHEMAS[collection], record)),
    );
    expect(errors).toEqual([]);
  });

  test('a file without points is refused', async () => {
    await expect(parseGpx(buildGpx('<trk/>'))).rejects.toThrow('no tracks, routes or places');
  });
});

describe('places', () => {
  test('a wpt within 200 m stands between the points that it lies beside', async () => {
    const file = await parseGpx(buildGpx(buildPlaceXml('Hut', [47.015, 11.0025]), TRACK));

    expect(describeRoute(file)).toEqual(['Start', 47, 47.01, 'Hut', 47.02, 'End']);
  });

  test('a wpt beyond 200 m goes to a tour of its own', async () => {
    const file = await parseGpx(buildGpx(buildPlaceXml('Far', [47.015, 11.0028]), TRACK), 'Alps');

    expect(file.tours[1]).toMatchObject({ name: 'Places from Alps' });
    expect(file.places.at(-1)).toMatchObject({ name: 'Far', tourId: file.tours[1]?.id });
  });

  test('places are ordered along the track, not as in the file', async () => {
    const places = [buildPlaceXml('Second', [47.008, 11]), buildPlaceXml('First', [47.004, 11])];

    const file = await parseGpx(buildGpx(...places, TRACK));

    expect(describeRoute(file)).toEqual(['Start', 47, 'First', 'Second', 47.01, 47.02, 'End']);
  });

  test('a wpt at an end of the track replaces the added place', async () => {
    const file = await parseGpx(buildGpx(buildPlaceXml('Car park', [46.999, 11]), TRACK));

    expect(describeRoute(file)).toEqual(['Car park', 47, 47.01, 47.02, 'End']);
  });

  test('the time of a wpt chooses between two passes', async () => {
    const track = buildTrackXml('There and back', [
      [47, 11, '2024-08-03T08:00:00Z'],
      [47.02, 11, '2024-08-03T09:00:00Z'],
      [47, 11, '2024-08-03T10:00:00Z'],
    ]);
    const place = buildPlaceXml('Lunch', [47.01, 11, '2024-08-03T09:30:00Z']);

    const file = await parseGpx(buildGpx(place, track));

    expect(describeRoute(file)).toEqual(['Start', 47, 47.02, 'Lunch', 47, 'End']);
  });

  test('a wpt planned earlier takes the time at which the track passed it', async () => {
    const track = buildTrackXml('Ridge', buildNorthwardPoints(3, { start: '2024-08-03T08:00Z' }));
    const place = buildPlaceXml('Hut', [47.01, 11, '2024-01-01T20:00:00Z']);

    const file = await parseGpx(buildGpx(place, track));

    expect(file.places[1]?.arrivedAt).toBe('2024-08-03T08:15:00.000Z');
  });

  test('a wpt matches a track that crosses 180° longitude', async () => {
    const track = buildTrackXml('Taveuni', [
      [-16.8, 179.99],
      [-16.81, -179.99],
    ]);

    const file = await parseGpx(buildGpx(buildPlaceXml('Sign', [-16.805, -179.9995]), track));

    expect(describeRoute(file)).toEqual(['Start', -16.8, 'Sign', -16.81, 'End']);
  });

  test('a pointIndex that no longer fits the track is ignored', async () => {
    const extension = '<extensions><wendlog:pointIndex>0</wendlog:pointIndex></extensions>';

    const file = await parseGpx(buildGpx(buildPlaceXml('Hut', [47.015, 11], extension), TRACK));

    expect(describeRoute(file)).toEqual(['Start', 47, 47.01, 'Hut', 47.02, 'End']);
  });
});

describe('dates and type', () => {
  test('dates are local to the track', async () => {
    const tour = await parseTour([
      [-36.8, 174.7, '2024-08-02T20:00:00Z'],
      [-36.9, 174.7, '2024-08-03T13:00:00Z'],
    ]);

    expect(tour).toMatchObject({ startDate: '2024-08-03', endDate: '2024-08-04' });
  });

  test('implausible times give no dates', async () => {
    const tour = await parseTour(buildNorthwardPoints(3, { start: '1901-12-13T20:00Z' }));

    expect(tour).toMatchObject({ startDate: null, endDate: null });
  });

  test('one fix from years before does not extend the dates', async () => {
    const points = buildNorthwardPoints(100, { start: '2024-08-03T08:00Z', intervalMinutes: 1 });

    const tour = await parseTour([[25, 121, '2020-06-27T21:00:00Z'], ...points]);

    expect(tour?.startDate).toBe('2024-08-03');
  });

  test('a point without a time takes the previous one, else the epoch', async () => {
    const time = '2024-08-03T08:00:00.000Z';

    const file = await parseGpx(
      buildGpx(
        buildTrackXml('A', [
          [47, 11],
          [47, 12, time],
          [47, 13],
        ]),
      ),
    );

    expect(file.waypoints.map((point) => point.recordedAt)).toEqual([UNKNOWN_INSTANT, time, time]);
  });

  test.each([
    ['mountain biking', 'bike'],
    ['EBikeRide', 'bike'],
    ['trail_running', 'hike'],
    ['motorbike', 'car'],
    ['Sailing', 'boat'],
    ['train', 'train'],
    ['strength_training', 'other'],
  ])('the type %s becomes %s', async (type, expectedType) => {
    expect((await parseTour(POINTS, `<type>${type}</type>`))?.type).toBe(expectedType);
  });

  test.each([
    [4, 'hike'],
    [20, 'bike'],
    [90, 'car'],
    [800, 'flight'],
  ])('without a type, %d km/h becomes %s', async (speedKmh, expectedType) => {
    const intervalMinutes = (1.112 / speedKmh) * 60;
    const points = buildNorthwardPoints(20, { start: '2024-08-03T08:00Z', intervalMinutes });

    expect((await parseTour(points))?.type).toBe(expectedType);
  });
});
