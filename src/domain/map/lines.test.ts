import { buildWindow, ZOOM_LEVELS } from '../../../test/mapWindow';
import { getDrawnLine } from '../route/summary';
import { rankLine, ROUTE_VERTEX_BUDGET, selectLineParts } from './lines';

/** A road of 550 km with a hairpin bend at every vertex, each about 40 m wide. */
const switchbacks = Array.from({ length: 50_000 }, (_, index) => ({
  lat: 44 + index * 0.0001,
  lon: 7 + (index % 2) * 0.0005 + Math.sin(index / 40) * 0.02,
}));
const line = rankLine('tour', switchbacks);

function selectVertices(lines, window, budget = ROUTE_VERTEX_BUDGET) {
  return selectLineParts(lines, window, budget).flatMap((part) => part.points);
}

test('50,000 waypoints stay within the vertex budget at every zoom', () => {
  const counts = ZOOM_LEVELS.map(
    (zoom) => selectVertices([line], buildWindow(switchbacks[25_000], zoom)).length,
  );
  expect(Math.max(...counts)).toBeLessThanOrEqual(ROUTE_VERTEX_BUDGET);
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
});

test('every switchback in view is kept when zoomed in', () => {
  const vertices = selectVertices([line], buildWindow(switchbacks[25_000], 16));
  expect(vertices).toEqual(expect.arrayContaining(switchbacks.slice(24_990, 25_010)));
});

test('a segment that crosses the window is kept when both its ends lie outside', () => {
  const ends = [
    { lat: 48, lon: 11 },
    { lat: 48, lon: 12 },
  ];
  expect(selectVertices([rankLine('tour', ends)], buildWindow({ lat: 48, lon: 11.5 }, 15))).toEqual(
    ends,
  );
});

test('a line that leaves the window and returns becomes two parts', () => {
  const loop = [
    { lat: 48, lon: 11 },
    { lat: 48, lon: 12 },
    { lat: 49, lon: 12 },
    { lat: 49, lon: 11 },
    { lat: 48, lon: 11 },
  ];
  const parts = selectLineParts([rankLine('tour', loop)], buildWindow(loop[0], 14), 100);
  expect(parts.map((part) => part.points)).toEqual([loop.slice(0, 2), loop.slice(3)]);
});

test('a line is found from the far side of 180° longitude', () => {
  const honolulu = { lat: 21.3, lon: -157.9 };
  const flight = rankLine('tour', getDrawnLine([{ lat: 35.5, lon: 139.8 }, honolulu]));
  expect(selectVertices([flight], buildWindow(honolulu, 10)).at(-1).lon).toBeCloseTo(202.1);
});

test('more lines than the budget has vertices stay within it', () => {
  const lines = Array.from({ length: 200 }, (_, index) =>
    rankLine(`tour${index}`, switchbacks.slice(0, 50)),
  );
  expect(selectVertices(lines, buildWindow(switchbacks[0], 14), 100)).toHaveLength(100);
});
