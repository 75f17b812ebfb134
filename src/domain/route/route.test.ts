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
