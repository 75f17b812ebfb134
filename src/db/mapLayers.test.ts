import { createTestDatabase } from '../../test/database';
import { buildLeg, buildPlace, buildTour } from '../../test/factories';
import { getMapLayers } from './mapLayers';

const tour = buildTour();

test("a tour's places come in route order", async () => {
  const places = [10, 2, 1].map((order) =>
    buildPlace({ tourId: tour.id, order, name: `#${order}` }),
  );
  const layers = await getMapLayers(await createTestDatabase({ tours: [tour], places }));
  expect(layers.places.map(({ name }) => name)).toEqual(['#1', '#2', '#10']);
});

test('a tour with only waypoints has a line', async () => {
  const points = [
    { lat: 47, lon: 11 },
    { lat: 47.2, lon: 11.1 },
  ];
  const database = await createTestDatabase({
    tours: [tour],
    waypoints: buildLeg(tour.id, null, points),
  });
  expect((await getMapLayers(database)).lines[0].getDetail().positions).toEqual(points);
});

test('a tour without points has no line', async () => {
  expect((await getMapLayers(await createTestDatabase({ tours: [tour] }))).lines).toEqual([]);
});

test('a deleted tour has no line and no places', async () => {
  const records = {
    tours: [{ ...tour, deleted: true }],
    places: [buildPlace({ tourId: tour.id })],
  };
  expect(await getMapLayers(await createTestDatabase(records))).toEqual({ lines: [], places: [] });
});
