import { createTestDatabase, seedRecords } from '../../test/database';
import { buildLeg, buildPlace, buildPlaces, buildTour } from '../../test/factories';
import type { Database } from '../db/database';
import { listPlaceIdsWithoutCountry } from '../db/placeCounts';
import { loadCountryCounts } from './countries';

const MUNICH = { lat: 48.137, lon: 11.575 };
const INNSBRUCK = { lat: 47.269, lon: 11.404 };
const VENICE = { lat: 45.434, lon: 12.338 };

const tour = buildTour();
const place = buildPlace({ tourId: tour.id, ...MUNICH });

async function loadCountryCodes(database: Database) {
  return (await loadCountryCounts(database)).map((count) => count.key);
}

test('a country that the route only passes is not counted', async () => {
  const database = await createTestDatabase({
    tours: [tour],
    places: [place, buildPlace({ tourId: tour.id, order: 1, ...VENICE })],
    waypoints: buildLeg(tour.id, place.id, [INNSBRUCK]),
  });

  expect(await loadCountryCodes(database)).toEqual(['DE', 'IT']);
});

test('a moved place counts for its new country', async () => {
  const database = await createTestDatabase({ tours: [tour], places: [place] });
  await loadCountryCounts(database);

  await seedRecords(database, { places: [{ ...place, ...VENICE }] });

  expect(await loadCountryCodes(database)).toEqual(['IT']);
});

test('a deleted place is not counted', async () => {
  const database = await createTestDatabase({ tours: [tour], places: [place] });
  await loadCountryCounts(database);

  await seedRecords(database, { places: [{ ...place, deleted: true }] });

  expect(await loadCountryCodes(database)).toEqual([]);
});

test('a renamed place needs no new lookup, even at sea', async () => {
  const placeAtSea = { ...place, lat: 40, lon: -40 };
  const database = await createTestDatabase({ tours: [tour], places: [placeAtSea] });
  await loadCountryCounts(database);

  await seedRecords(database, { places: [{ ...placeAtSea, name: 'Halfway' }] });

  expect(await listPlaceIdsWithoutCountry(database)).toEqual([]);
});

test('concurrent loads count each place once', async () => {
  const places = buildPlaces(tour.id, new Array(250).fill(MUNICH));
  const database = await createTestDatabase({ tours: [tour], places });

  const results = await Promise.all([loadCountryCounts(database), loadCountryCounts(database)]);

  expect(results).toMatchObject([[{ placeCount: 250 }], [{ placeCount: 250 }]]);
});
