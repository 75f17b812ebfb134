import { buildLeg } from '../../../test/factories';
import { getLineLengthM } from '../geo/distance';
import { buildRoute } from './route';
import { summarizeRoute, summarizeRouteInSteps } from './summary';

// Winds east from 170° over 180° to −170°, in more points than one step takes.
const positions = Array.from({ length: 10_001 }, (_, index) => ({
  lat: index === 1000 ? 5 : Math.sin(index / 50),
  lon: ((350 + index / 500) % 360) - 180,
}));
const legs = buildRoute([], buildLeg('tour', null, positions));

test('the distance of a long route includes the segments between steps', () => {
  expect(summarizeRoute(legs).distanceM).toBeCloseTo(getLineLengthM(positions), 2);
});

test('the bounds of a long route span all steps, unwrapped over 180°', () => {
  expect(summarizeRoute(legs).bounds).toEqual({
    south: expect.closeTo(-1),
    west: 170,
    north: 5,
    east: 190,
  });
});

test('the line of a long route has at most 500 vertices', () => {
  expect(summarizeRoute(legs).line.length).toBeLessThanOrEqual(500);
});

test('the line of a long route keeps a spike of its first step', () => {
  expect(summarizeRoute(legs).line).toContainEqual(positions[1000]);
});

test('summarizeRouteInSteps gives the result of summarizeRoute', async () => {
  expect(await summarizeRouteInSteps(legs)).toEqual(summarizeRoute(legs));
});

test('summarizeRouteInSteps stops when a later checkpoint rejects', async () => {
  const checkpoint = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('aborted'));

  await expect(summarizeRouteInSteps(legs, checkpoint)).rejects.toThrow('aborted');
});
