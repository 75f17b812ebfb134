import { buildLeg } from '../../../test/factories';
import { projectPoint } from '../geo/mercator';
import { projectDots } from './dots';
import { selectHandles } from './handles';

function selectLongitudes(lons, centerLon, zoom, places = []) {
  const waypoints = buildLeg(
    'tour',
    null,
    lons.map((lon) => ({ lat: 0, lon })),
  );
  const { waypoints: chosen, isThinned } = selectHandles(
    projectDots(waypoints, true),
    places.map(projectPoint),
    {
      camera: { center: { lat: 0, lon: centerLon }, zoom },
      size: { width: 390, height: 600 },
      padding: { top: 0, bottom: 0 },
    },
  );
  return { lons: chosen.map(({ lon }) => lon), isThinned };
}

test('selectHandles thins waypoints that overlap, and says so', () => {
  expect(selectLongitudes([0, 0.01, 0.5], 0, 8)).toEqual({ lons: [0, 0.5], isThinned: true });
});

test('selectHandles gives each visible waypoint a handle when zoomed in', () => {
  expect(selectLongitudes([0, 0.01, 0.5], 0, 14)).toEqual({ lons: [0, 0.01], isThinned: false });
});

test('selectHandles finds waypoints on both sides of 180°', () => {
  expect(selectLongitudes([179.5, -179.5], 180, 8).lons).toEqual([179.5, -179.5]);
});

test('selectHandles leaves a place uncovered', () => {
  expect(selectLongitudes([0, 0.5], 0, 8, [{ lat: 0, lon: 0 }]).lons).toEqual([0.5]);
});
