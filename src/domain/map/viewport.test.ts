import fc from 'fast-check';

import { isPositionVisible, toPosition, toScreenPoint } from './viewport';

const viewport = {
  camera: { center: { lat: 40, lon: 179 }, zoom: 5 },
  size: { width: 400, height: 800 },
  padding: { top: 100, bottom: 300 },
};

test("the camera's center lies in the middle of the unpadded area", () => {
  expect(toScreenPoint(viewport, viewport.camera.center)).toEqual({ x: 200, y: 300 });
});

test('a position beyond 180° longitude lies to the right of the center', () => {
  expect(toScreenPoint(viewport, { lat: 40, lon: -179 }).x).toBeCloseTo(245.5, 1);
});

test('toScreenPoint inverts toPosition', () => {
  const points = fc.record({ x: fc.nat(400), y: fc.nat(800) });
  const property = fc.property(points, (point) => {
    const result = toScreenPoint(viewport, toPosition(viewport, point));
    expect(result).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
  });
  fc.assert(property, { seed: 1 });
});

test('a position under the padding is not visible', () => {
  expect(isPositionVisible(viewport, toPosition(viewport, { x: 200, y: 600 }))).toBe(false);
});
