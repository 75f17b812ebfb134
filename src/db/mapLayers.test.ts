import { createTestDatabase, seedRecords } from '../../test/database';
import { buildLeg, buildPlace, buildTour } from '../../test/factories';
import { getLineDetails, getMapLayers } from './mapLayers';

const tour = buildTour();

test("a tour's places come in route order", async () => {
  const places = [10, 2, 1].map((order) =>
    buildPlace({ tourId: tour.id, order, name: `#${order}` }),
  );
  const layers = await getMapLayers(await createTestDatabase({ tours: [tour], places }));
  expect(layers.places.map(({ name }) => name)).toEqual(['#1', '#2', '#10']);
});

test('a renamed place has its new name', async () => {
  const place = buildPlace({ tourId: tour.id });
  const database = await createTestDatabase({ tours: [tour], places: [place] });
  await seedRecords(database, { places: [{ ...place, name: 'Vík' }] });
  expect((await getMapLayers(database)).places).toMatchObject([{ id: place.id, name: 'Vík' }]);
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
  expect((await getMapLayers(database)).lines[0].getOverview().positions).toEqual(points);
});

test('only the requested detailed lines are read', async () => {
  const tours = [tour, buildTour()];
  const places = tours.map(({ id }) => buildPlace({ tourId: id, lat: 47, lon: 11 }));
  const details = await getLineDetails(await createTestDatabase({ tours, places }), [tour.id]);
  expect(details).toEqual({ [tour.id]: '[{"lat":47,"lon":11}]' });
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
