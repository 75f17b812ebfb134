import { FRAME } from '../../../test/mapWindow';
import { fitAllBounds, fitBounds, fitLine, fitWidth } from './fit';
import { getMetersPerPoint, isPositionVisible, toScreenPoint } from './viewport';

const ALPS = { south: 45, west: 6, north: 48, east: 13 };
const NORWAY = { south: 58, west: 5, north: 71, east: 26 };
const FIJI = { south: -19, west: 177, north: -16, east: 179 };
const SAMOA = { south: -14, west: -173, north: -13, east: -171 };

function isBoxVisible(camera, { south, west, north, east }) {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ].every((corner) => isPositionVisible({ ...FRAME, camera }, corner, 24));
}

test.each([ALPS, NORWAY])('fitBounds shows %j outside the padding', (bounds) => {
  expect(isBoxVisible(fitBounds(bounds, FRAME), bounds)).toBe(true);
});

test('fitBounds shows the surroundings of a single point', () => {
  expect(fitBounds({ south: 48, west: 11, north: 48, east: 11 }, FRAME).zoom).toBe(11);
});

test('fitBounds returns a valid zoom when the padding covers the whole map', () => {
  const frame = { ...FRAME, padding: { top: 500, bottom: 500 } };
  expect(fitBounds(ALPS, frame).zoom).toBe(2);
});

test('fitLine centers a line that fits', () => {
  const line = [
    { lat: ALPS.south, lon: ALPS.west },
    { lat: ALPS.north, lon: ALPS.east },
  ];
  expect(fitLine(line, FRAME)).toEqual(fitBounds(ALPS, FRAME));
});

test('fitLine shows the end of a line that is wider than the screen', () => {
  const auckland = { lat: -36.8, lon: 174.8 };
  const camera = fitLine([{ lat: 52.5, lon: 13.4 }, auckland], FRAME);
  expect(isPositionVisible({ ...FRAME, camera }, auckland, 24)).toBe(true);
});

test('fitAllBounds takes the short way over 180° longitude', () => {
  expect(fitAllBounds([FIJI, SAMOA], FRAME).center.lon).toBeCloseTo(-177);
});

test('fitAllBounds shows the majority when the boxes cannot all fit', () => {
  const camera = fitAllBounds([FIJI, ALPS, NORWAY], FRAME);
  expect([ALPS, NORWAY].map((box) => isBoxVisible(camera, box))).toEqual([true, true]);
});

test('fitAllBounds keeps the boxes above bottomInset', () => {
  const camera = fitAllBounds([NORWAY], FRAME, 100);
  const { y } = toScreenPoint({ ...FRAME, camera }, { lat: NORWAY.south, lon: NORWAY.east });
  expect(y).toBeLessThan(FRAME.size.height - FRAME.padding.bottom - 100);
});

test.each([0, 64, -78])('fitWidth spans 1 km at latitude %d', (lat) => {
  expect(getMetersPerPoint(fitWidth({ lat, lon: 0 }, 1000, 390)) * 390).toBeCloseTo(1000);
});
