import { buildLeg, buildPlaces, buildWaypoint } from '../../../test/factories';
import { buildRoute, getLegDistancesM, getRoutePoints, resolveWaypoints } from './route';
import { summarizeRoute } from './summary';

const onEquator = (...lons) => lons.map((lon) => ({ lat: 0, lon }));
const getLongitudes = (legs) => getRoutePoints(legs).map((point) => point.lon);

test('buildRoute puts the leg without a place first, then each place before its leg', () => {
  const places = buildPlaces('tour', onEquator(2, 5));
  const waypoints = [
    ...buildLeg('tour', places[0].id, onEquator(3, 4)),
    ...buildLeg('tour', null, onEquator(1)),
  ];

  const legs = buildRoute([...places].reverse(), waypoints.reverse());

  expect(getLongitudes(legs)).toEqual([1, 2, 3, 4, 5]);
});

test('buildRoute orders waypoints with an equal seq by id', () => {
  const waypoints = [buildWaypoint({ id: 'b', lon: 2 }), buildWaypoint({ id: 'a', lon: 1 })];

  expect(getLongitudes(buildRoute([], waypoints))).toEqual([1, 2]);
});

test('buildRoute orders places with an equal order by id', () => {
  const places = buildPlaces('tour', [
    { id: 'b', order: 0, lon: 2 },
    { id: 'a', order: 0, lon: 1 },
  ]);

  expect(getLongitudes(buildRoute(places, []))).toEqual([1, 2]);
});

test('buildRoute puts the legs of missing places where they add the least distance', () => {
  const places = buildPlaces('tour', onEquator(0, 10, 20));
  const waypoints = [
    ...buildLeg('tour', 'missing-1', onEquator(16, 17)),
    ...buildLeg('tour', 'missing-2', onEquator(13, 14)),
    ...buildLeg('tour', places[1].id, onEquator(11)),
  ];

  expect(getLongitudes(buildRoute(places, waypoints))).toEqual([0, 10, 11, 13, 14, 16, 17, 20]);
});

test('buildRoute puts the leg of a missing place after a lone place on a tie', () => {
  const waypoints = buildLeg('tour', 'missing', onEquator(1, 2, 1));

  const legs = buildRoute(buildPlaces('tour', onEquator(0)), waypoints);

  expect(getLongitudes(legs)).toEqual([0, 1, 2, 1]);
});

describe('buildRoute with a recording whose places are missing', () => {
  /** Each point is [longitude in hundredths of a degree, hour]. */
  const buildTimedLeg = (placeId, ...points) =>
    buildLeg(
      'tour',
      placeId,
      points.map(([lon, hour]) => ({
        lat: 0,
        lon: lon / 100,
        recordedAt: `2024-08-03T${hour}:00:00.000Z`,
      })),
    );
  const getHundredths = (legs) => getLongitudes(legs).map((lon) => Math.round(lon * 100));

  test('keeps the way back after the way out', () => {
    const places = buildPlaces('tour', onEquator(0));
    const waypoints = [
      ...buildTimedLeg(places[0].id, [2, 10], [9, 11]),
      ...buildTimedLeg('missing', [7, 12], [1, 13]),
    ];

    expect(getHundredths(buildRoute(places, waypoints))).toEqual([0, 2, 9, 7, 1]);
  });

  test('keeps the way out before the way back', () => {
    const places = buildPlaces('tour', onEquator(0.09));
    const waypoints = [
      ...buildTimedLeg('missing', [1, 10], [7, 11]),
      ...buildTimedLeg(places[0].id, [8, 12], [1, 13]),
    ];

    expect(getHundredths(buildRoute(places, waypoints))).toEqual([1, 7, 9, 8, 1]);
  });

  test('keeps the order of a loop that has lost every place', () => {
    const waypoints = [
      ...buildTimedLeg('missing-3', [0, 10], [4, 11]),
      ...buildTimedLeg('missing-1', [6, 12], [9, 13]),
      ...buildTimedLeg('missing-2', [6, 14], [0, 15]),
    ];

    expect(getHundredths(buildRoute([], waypoints))).toEqual([0, 4, 6, 9, 6, 0]);
  });

  test('inserts a later path by distance when it does not continue the earlier one', () => {
    const places = buildPlaces('tour', onEquator(0, 0.5));
    const waypoints = [
      ...buildTimedLeg(places[1].id, [60, 10], [70, 11]),
      ...buildTimedLeg('missing', [10, 12], [20, 13]),
    ];

    expect(getHundredths(buildRoute(places, waypoints))).toEqual([0, 10, 20, 50, 60, 70]);
  });

  test('inserts an earlier path by distance when a later one does not continue it', () => {
    const places = buildPlaces('tour', onEquator(0, 0.1));
    const waypoints = [
      ...buildTimedLeg(places[0].id, [1, 12], [4, 13]),
      ...buildTimedLeg('missing', [5, 10], [9, 11]),
    ];

    expect(getHundredths(buildRoute(places, waypoints))).toEqual([0, 1, 4, 5, 9, 10]);
  });

  test('keeps a long way back last, although it was recorded from some kilometres on', () => {
    const places = buildPlaces('tour', onEquator(0));
    const waypoints = [
      ...buildTimedLeg(places[0].id, [2, 10], [49, 11]),
      ...buildTimedLeg('missing', [43, 12], [1, 13]),
    ];

    expect(getHundredths(buildRoute(places, waypoints))).toEqual([0, 2, 49, 43, 1]);
  });

  test('inserts a path drawn by hand by distance, whatever time it repeats', () => {
    const places = buildPlaces('tour', onEquator(0, 0.3, 0.6));
    const waypoints = [
      ...buildTimedLeg(places[0].id, [10, 10], [20, 11]),
      ...buildTimedLeg(places[1].id, [40, 12], [50, 13]),
      ...buildTimedLeg('missing', [70, 11], [80, 11]),
    ];

    expect(getHundredths(buildRoute(places, waypoints)).slice(-3)).toEqual([60, 70, 80]);
  });
});

test('resolveWaypoints names the leg that an orphaned waypoint is drawn in', () => {
  const places = buildPlaces('tour', onEquator(0, 10));
  const waypoints = [
    ...buildLeg('tour', places[0].id, onEquator(1, 2)),
    ...buildLeg('tour', 'missing', onEquator(6, 7)),
  ];

  const resolved = resolveWaypoints(buildRoute(places, waypoints));

  expect(resolved.map(({ afterPlaceId, seq }) => [afterPlaceId, seq])).toEqual(
    [0, 1, 2, 3].map((seq) => [places[0].id, seq]),
  );
});

test('getLegDistancesM measures each leg through its waypoints to the next place', () => {
  const places = buildPlaces('tour', onEquator(0, 1));
  const legs = buildRoute(places, buildLeg('tour', places[0].id, onEquator(2)));

  expect(getLegDistancesM(legs)).toEqual([0, expect.closeTo(3 * 111_195, -1), 0]);
});

test('summarizeRoute measures through every waypoint, although the line is simplified', () => {
  const zigzag = Array.from({ length: 2001 }, (_, index) => ({ lat: index % 2, lon: 0 }));

  const { distanceM, line } = summarizeRoute(buildRoute([], buildLeg('tour', null, zigzag)));

  expect(line.length).toBeLessThanOrEqual(500);
  expect(distanceM / 2000).toBeCloseTo(111_195, 0);
});

test('summarizeRoute sketches an eastward crossing of 180° from left to right', () => {
  const legs = buildRoute(buildPlaces('tour', onEquator(179.8, -179.8)), []);

  expect(summarizeRoute(legs).sketch).toBe('0,50 100,50');
});

test('summarizeRoute gives an empty route no sketch and no bounds', () => {
  expect(summarizeRoute(buildRoute([], []))).toMatchObject({ sketch: '', bounds: null });
});
