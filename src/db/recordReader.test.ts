import { createTestDatabase, seedRecords } from '../../test/database';
import { buildLeg, buildTour } from '../../test/factories';
import { getRoute } from './recordReader';

test.each([3000, 6001])('getRoute returns each of %i waypoints once', async (waypointCount) => {
  const tour = buildTour();
  const waypoints = buildLeg(tour.id, null, Array(waypointCount).fill({ lat: 47, lon: 11 }));
  const database = await createTestDatabase({ tours: [tour], waypoints: [...waypoints].reverse() });

  const [leg] = await getRoute(database, tour.id);

  expect(leg.waypoints.map(({ id }) => id)).toEqual(waypoints.map(({ id }) => id));
});

test('getRoute returns an edit that was made after the previous read', async () => {
  const tour = buildTour();
  const [waypoint] = buildLeg(tour.id, null, [{ lat: 47, lon: 11 }]);
  const database = await createTestDatabase({ tours: [tour], waypoints: [waypoint] });
  await getRoute(database, tour.id);
  await seedRecords(database, { waypoints: [{ ...waypoint, lat: 48 }] });

  const [leg] = await getRoute(database, tour.id);

  expect(leg.waypoints[0].lat).toBe(48);
});

test('getRoute does not parse unchanged waypoints again', async () => {
  const tour = buildTour();
  const waypoints = buildLeg(tour.id, null, [{ lat: 47, lon: 11 }]);
  const database = await createTestDatabase({ tours: [tour], waypoints });

  const [firstLeg] = await getRoute(database, tour.id);
  const [secondLeg] = await getRoute(database, tour.id);

  expect(secondLeg.waypoints[0]).toBe(firstLeg.waypoints[0]);
});
