import fc from 'fast-check';

import { extendBounds, getBounds } from './bounds';
import { roundPosition, unwrapLongitudes } from './coordinates';
import { getDistanceM, getSegmentApproach } from './distance';
import { densifyGreatCircles } from './greatCircle';
import { simplifyLine } from './simplify';

const tokyo = { lat: 35.68, lon: 139.77 };
const honolulu = { lat: 21.31, lon: -157.86 };
const position = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('getDistanceM measures one degree of longitude at 48° north as 74.4 km', () => {
  expect(getDistanceM({ lat: 48, lon: 11 }, { lat: 48, lon: 12 })).toBeCloseTo(74_403, 0);
});

test('getDistanceM measures antipodes as half the circumference', () => {
  const distanceM = getDistanceM({ lat: 10, lon: 20 }, { lat: -10, lon: -160 });

  expect(distanceM).toBeCloseTo(Math.PI * 6_371_000, 0);
});

test('getSegmentApproach finds the closest point inside a segment that crosses 180°', () => {
  const approach = getSegmentApproach(
    { lat: 0.01, lon: 180 },
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179 },
  );

  expect(approach).toEqual({ distanceM: expect.closeTo(1112, 0), fraction: expect.closeTo(0.5) });
});

test('getSegmentApproach measures the short way to a segment beyond 180°', () => {
  const target = { lat: 0, lon: 179.999 };

  const approach = getSegmentApproach(
    target,
    { lat: -1, lon: -179.999 },
    { lat: 1, lon: -179.999 },
  );

  expect(approach.distanceM).toBeCloseTo(222, 0);
});

test('getSegmentApproach halves a difference of longitude at 60° north', () => {
  const target = { lat: 60, lon: 10.01 };

  const approach = getSegmentApproach(target, { lat: 59, lon: 10 }, { lat: 61, lon: 10 });

  expect(approach.distanceM).toBeCloseTo(556, 0);
});

test('unwrapLongitudes takes the Pacific from Tokyo to Honolulu', () => {
  const bounds = getBounds(unwrapLongitudes([tokyo, honolulu]));

  expect(bounds).toMatchObject({ west: 139.77, east: expect.closeTo(202.14) });
});

test('extendBounds grows across 180° the short way', () => {
  expect(extendBounds(extendBounds(null, tokyo), honolulu).east).toBeCloseTo(202.14);
});

test('roundPosition keeps six decimals and wraps the longitude', () => {
  expect(roundPosition({ lat: 48.1234567, lon: 190.1234564 })).toEqual({
    lat: 48.123457,
    lon: -169.876544,
  });
});

test('densifyGreatCircles bends a line between two northern points towards the pole', () => {
  const line = densifyGreatCircles([
    { lat: 50, lon: 0 },
    { lat: 50, lon: -120 },
  ]);

  expect(getBounds(line).north).toBeCloseTo(67.2, 1);
});

test('simplifyLine keeps a corner in preference to points on a straight stretch', () => {
  const corner = { lat: 0, lon: 3 };
  const line = [0, 1, 2].map((lon) => ({ lat: 0, lon })).concat(corner, { lat: 3, lon: 3 });

  expect(simplifyLine(line, 3)).toEqual([line[0], corner, line.at(-1)]);
});

test('simplifyLine keeps both ends and never exceeds the vertex count', () => {
  const property = fc.property(
    fc.array(position, { minLength: 2, maxLength: 200 }),
    fc.integer({ min: 2, max: 20 }),
    (line, maxVertexCount) => {
      const simplified = simplifyLine(line, maxVertexCount);

      expect(simplified.length).toBeLessThanOrEqual(maxVertexCount);
      expect([simplified[0], simplified.at(-1)]).toEqual([line[0], line.at(-1)]);
    },
  );

  fc.assert(property, { seed: 1 });
});
