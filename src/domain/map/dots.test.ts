import { buildWaypoint } from '../../../test/factories';
import { buildWindow, ZOOM_LEVELS } from '../../../test/mapWindow';
import { projectDots, selectDots } from './dots';

const CENTER = { lat: 47.5, lon: 11.5 };

test.each([
  [true, 1],
  [false, 2],
])('two waypoints 6 points apart with hidden: %s yield %d dots', (hidden, dotCount) => {
  const waypoints = [11.5, 11.502].map((lon) => buildWaypoint({ ...CENTER, lon, hidden }));
  expect(selectDots(projectDots(waypoints, true), buildWindow(CENTER, 12))).toHaveLength(dotCount);
});

test('10,000 waypoints yield at most 300 dots at every zoom', () => {
  const waypoints = Array.from({ length: 10_000 }, (_, index) =>
    buildWaypoint({ lat: 47.5 + Math.floor(index / 100) / 1000, lon: 11.5 + (index % 100) / 1000 }),
  );
  const dots = projectDots(waypoints, true);
  const counts = ZOOM_LEVELS.map((zoom) => selectDots(dots, buildWindow(CENTER, zoom)).length);
  expect(Math.max(...counts)).toBeLessThanOrEqual(300);
  expect(Math.min(...counts)).toBeGreaterThan(0);
});
