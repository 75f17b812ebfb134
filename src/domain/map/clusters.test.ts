import fc from 'fast-check';

import { buildPlace } from '../../../test/factories';
import { buildWindow, FRAME, ZOOM_LEVELS } from '../../../test/mapWindow';
import { getExpansionZoom, projectPlaces, selectPlaceGroups } from './clusters';
import { toScreenPoint } from './viewport';

const RADIUS = 32;
const CENTER = { lat: 48, lon: 11 };

function groupPlaces(places, zoom, center = CENTER) {
  return selectPlaceGroups(projectPlaces(places), buildWindow(center, zoom), RADIUS);
}

const nearbyPlaces = fc.array(
  fc
    .tuple(fc.nat(1000), fc.nat(1000))
    .map(([row, column]) => buildPlace({ lat: 48 + row / 1000, lon: 11 + column / 1000 })),
  { size: 'medium' },
);

test('every place in the window is in exactly one group', () => {
  const property = fc.property(nearbyPlaces, (places) => {
    const groupedIds = groupPlaces(places, 8)
      .flat()
      .map(({ id }) => id);
    expect(groupedIds.sort()).toEqual(places.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 1 });
});

test('no two markers are nearer than the radius', () => {
  const viewport = { ...FRAME, camera: { center: CENTER, zoom: 8 } };
  const property = fc.property(nearbyPlaces, (places) => {
    const points = groupPlaces(places, 8).map(([place]) => toScreenPoint(viewport, place));
    const distances = points.flatMap((point, index) =>
      points.slice(index + 1).map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(RADIUS - 1e-6);
  });
  fc.assert(property, { seed: 1 });
});

test('a dense grid of 10,000 places yields fewer than 150 groups at every zoom', () => {
  const places = Array.from({ length: 10_000 }, (_, index) =>
    buildPlace({ lat: 47.5 + Math.floor(index / 100) / 100, lon: 10.5 + (index % 100) / 100 }),
  );
  const counts = ZOOM_LEVELS.map((zoom) => groupPlaces(places, zoom).length);
  expect(Math.max(...counts)).toBeLessThan(150);
});

test('places on both sides of 180° longitude are in one window', () => {
  const places = [buildPlace({ lat: 0, lon: 178 }), buildPlace({ lat: 0, lon: -178 })];
  expect(groupPlaces(places, 6, { lat: 0, lon: 179 })).toHaveLength(2);
});

test('a cluster splits at its expansion zoom and no earlier', () => {
  const places = [buildPlace(CENTER), buildPlace({ lat: 48, lon: 11.01 })];
  const zoom = getExpansionZoom(places, RADIUS);
  expect([groupPlaces(places, zoom - 1).length, groupPlaces(places, zoom).length]).toEqual([1, 2]);
});

test('places on one coordinate have no expansion zoom', () => {
  expect(getExpansionZoom([buildPlace(CENTER), buildPlace(CENTER)], RADIUS)).toBeNull();
});
