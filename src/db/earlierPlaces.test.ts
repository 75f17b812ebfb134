import { createTestDatabase } from '../../test/database';
import { buildPlaces, buildTour } from '../../test/factories';
import type { Place } from '../domain/records';
import { searchEarlierPlaces } from './earlierPlaces';

async function searchNames(query: string, places: Partial<Place>[], tour = buildTour()) {
  const records = { tours: [tour], places: buildPlaces(tour.id, places) };
  const results = await searchEarlierPlaces(await createTestDatabase(records), query);
  return results.map(({ place }) => place.name);
}

test('matches every word, ignoring case and accents', async () => {
  const places = [{ name: 'Zürich Hauptbahnhof' }, { name: 'Zürich' }];

  expect(await searchNames('BAHN zurich', places)).toEqual(['Zürich Hauptbahnhof']);
});

test('lists names that start with the query first', async () => {
  const places = [{ name: 'Little Venice' }, { name: 'Venice Beach' }, { name: 'Venice' }];

  expect(await searchNames('ven', places)).toEqual(['Venice', 'Venice Beach', 'Little Venice']);
});

test('ignores notes and kinds', async () => {
  expect(await searchNames('sight', [{ kind: 'sight', notes: 'What a sight' }])).toEqual([]);
});

test('returns a place that was logged twice once', async () => {
  expect(await searchNames('home', [{ name: 'Home' }, { name: 'Home' }])).toEqual(['Home']);
});

test('keeps distant places of one name apart', async () => {
  const places = [
    { name: 'Camp', lat: 47 },
    { name: 'Camp', lat: 48 },
  ];

  expect(await searchNames('camp', places)).toEqual(['Camp', 'Camp']);
});

test('excludes a deleted place', async () => {
  expect(await searchNames('home', [{ name: 'Home', deleted: true }])).toEqual([]);
});

test('excludes the places of a deleted tour', async () => {
  expect(await searchNames('home', [{ name: 'Home' }], buildTour({ deleted: true }))).toEqual([]);
});

test('treats % as an ordinary character', async () => {
  expect(await searchNames('%', [{ name: 'Home' }, { name: '12% climb' }])).toEqual(['12% climb']);
});
