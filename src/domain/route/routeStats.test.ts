import { buildLeg, buildPlaces } from '../../../test/factories';
import { buildRoute } from './route';
import { countPlacesByKind, findLongestLeg } from './routeStats';

test('countPlacesByKind lists the kinds in use, the most frequent first', () => {
  const places = buildPlaces('tour', [{ kind: 'sight' }, { kind: 'fuel' }, { kind: 'fuel' }]);

  expect(countPlacesByKind(places)).toEqual([
    { kind: 'fuel', count: 2 },
    { kind: 'sight', count: 1 },
  ]);
});

test('findLongestLeg measures along the waypoints', () => {
  const places = buildPlaces('tour', [{ lon: 11 }, { lon: 12 }, { lon: 12.1 }]);
  const detour = buildLeg('tour', places[1]!.id, [{ lat: 49, lon: 12 }]);

  expect(findLongestLeg(buildRoute(places, detour))).toMatchObject({
    from: places[1],
    to: places[2],
  });
});

test('findLongestLeg returns null for a single place', () => {
  expect(findLongestLeg(buildRoute(buildPlaces('tour', [{}]), []))).toBeNull();
});
