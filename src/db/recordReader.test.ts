import { createTestDatabase } from '../../test/database';
import { buildLeg, buildTour } from '../../test/factories';
import { getRoute } from './recordReader';

test.each([3000, 6001])('getRoute returns each of %i waypoints once', async (waypointCount) => {
  const tour = buildTour();
  const waypoints = buildLeg(tour.id, null, Array(waypointCount).fill({ lat: 47, lon: 11 }));
  const database = await createTestDatabase({ tours: [tour], waypoints: [...waypoints].reverse() });

  const [leg] = await getRoute(database, tour.id);

  expect(leg.waypoints.map(({ id }) => id)).toEqual(waypoints.map(({ id }) => id));
});
