import { createTestDatabase, seedRecords } from '../../test/database';
import { buildDiaryEntry, buildPlace, buildPlaces, buildTour } from '../../test/factories';
import type { RecordSet } from '../domain/records';
import { getSearchWords } from '../domain/search/normalize';
import type { Database } from './database';
import { eraseRecords, storeRemoteRecords, writeRecords } from './recordWriter';
import { searchTourIds, searchTourRecords } from './search';

const tour = buildTour();
const place = buildPlace({ tourId: tour.id });
const placeEntry = buildDiaryEntry({ placeId: place.id, text: 'A marmot whistled.' });

function searchTours(database: Database, query: string) {
  return searchTourIds(database, getSearchWords(query));
}

/** Searches once, so that a later write has cached text to invalidate. */
async function createLogbook(records: Partial<RecordSet>) {
  const database = await createTestDatabase({ tours: [tour], ...records });
  await searchTours(database, 'alps');
  return database;
}

describe('searchTourIds', () => {
  test.each([
    ['zurich', 'Zürich'],
    ['strasse', 'Straße'],
    ['tromso', 'Tromsø'],
    ['coeur', 'Cœur'],
    ['lodz', 'Łódź'],
    ['京都', '京都駅'],
    ['ZÜRICH', 'zurich'],
    ["l'aquila", 'L’Aquila'],
    ['l’aquila', "L'Aquila"],
    ['uric', 'Zürich'],
    ['100%', '100% sun'],
    ['a_b', 'a_b'],
    ['"hut"', 'The "hut"'],
    ['2024', '2024'],
    ['[why?]*', 'Rain [why?]*'],
    ['🏔', 'Up 🏔️'],
  ])('%s finds %s', async (query, name) => {
    const database = await createLogbook({ tours: [{ ...tour, name }, buildTour()] });

    expect(await searchTours(database, query)).toEqual([tour.id]);
  });

  test.each(['%', '_', 'a%s', 'a_ps', '*', '?', '[a-z]', '"', "'", '\\', "' OR 1=1 --"])(
    '%s is ordinary text, not a pattern',
    async (query) => {
      expect(await searchTours(await createLogbook({}), query)).toEqual([]);
    },
  );

  test.each<[string, Partial<RecordSet>]>([
    ['a tag', { tours: [{ ...tour, tags: ['summer', 'fuel'] }] }],
    ['the notes of the tour', { tours: [{ ...tour, notes: 'Low on fuel' }] }],
    ['the name of a place', { places: [{ ...place, name: 'Last fuel' }] }],
    ['the kind of a place', { places: [{ ...place, kind: 'fuel' }] }],
    ['the notes of a place', { places: [{ ...place, notes: 'No fuel' }] }],
    ['an entry of the tour', { diary: [buildDiaryEntry({ tourId: tour.id, text: 'Fuel!' })] }],
    ['an entry of a place', { places: [place], diary: [{ ...placeEntry, text: 'Fuel!' }] }],
  ])('covers %s', async (_field, records) => {
    expect(await searchTours(await createLogbook(records), 'fuel')).toEqual([tour.id]);
  });

  test('finds words that are spread over the records of one tour', async () => {
    const database = await createLogbook({ places: [place], diary: [placeEntry] });

    expect(await searchTours(database, 'marmot alps innsbruck')).toEqual([tour.id]);
  });

  test('does not combine words from different tours', async () => {
    const database = await createLogbook({ tours: [tour, buildTour({ name: 'Iceland' })] });

    expect(await searchTours(database, 'alps iceland')).toEqual([]);
  });

  test('does not match across two fields', async () => {
    const database = await createLogbook({ tours: [{ ...tour, tags: ['sea', 'side'] }] });

    expect(await searchTours(database, 'seaside')).toEqual([]);
  });

  test('accepts a pasted query of 2,000 words', async () => {
    const notes = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    const database = await createLogbook({ tours: [{ ...tour, notes }] });

    expect(await searchTours(database, notes)).toEqual([tour.id]);
  });

  test('forgets the previous text of an edited record', async () => {
    const database = await createLogbook({});

    await seedRecords(database, { tours: [{ ...tour, name: 'Pyrenees' }] });

    expect(await searchTours(database, 'alps')).toEqual([]);
  });

  test.each<[string, Partial<RecordSet>]>([
    ['it', { diary: [{ ...placeEntry, deleted: true }] }],
    ['its place', { places: [{ ...place, deleted: true }] }],
    ['its tour', { tours: [{ ...tour, deleted: true }] }],
  ])('skips a diary entry once %s is deleted', async (_record, tombstones) => {
    const database = await createLogbook({ places: [place], diary: [placeEntry] });

    await seedRecords(database, tombstones);

    expect(await searchTours(database, 'marmot')).toEqual([]);
  });

  test('finds a diary entry again once its place is restored', async () => {
    const database = await createLogbook({
      places: [{ ...place, deleted: true }],
      diary: [placeEntry],
    });

    await seedRecords(database, { places: [place] });

    expect(await searchTours(database, 'marmot')).toEqual([tour.id]);
  });

  test('finds a diary entry that was pulled before its place', async () => {
    const database = await createLogbook({});

    await writeRecords(database, async (transaction) => {
      await storeRemoteRecords(transaction, { diary: [placeEntry] });
      await storeRemoteRecords(transaction, { places: [place] });
    });

    expect(await searchTours(database, 'marmot')).toEqual([tour.id]);
  });
});

test('erasing records erases their indexed text', async () => {
  const database = await createLogbook({ places: [place], diary: [placeEntry] });

  await writeRecords(database, async (transaction) => {
    await eraseRecords(transaction, 'tours', [tour.id]);
    await eraseRecords(transaction, 'places', [place.id]);
    await eraseRecords(transaction, 'diary', [placeEntry.id]);
  });

  expect(
    await database.getAll('SELECT text FROM search_texts UNION SELECT text FROM tour_search_texts'),
  ).toEqual([]);
});

describe('searchTourRecords', () => {
  test('returns a matching entry with the name of its place', async () => {
    const database = await createLogbook({ places: [place], diary: [placeEntry] });

    expect((await searchTourRecords(database, tour.id, ['marmot'], 3)).matches).toEqual([
      { collection: 'diary', record: placeEntry, placeName: 'Innsbruck' },
    ]);
  });

  test('lists the record with every word before those with some', async () => {
    const places = buildPlaces(tour.id, [{ name: 'Old town' }, { name: 'Old bridge' }]);
    const database = await createLogbook({ places });

    const { matches } = await searchTourRecords(database, tour.id, ['bridge', 'old'], 3);

    expect(matches.map((match) => match.record)).toEqual([places[1], places[0]]);
  });

  test('counts the matches beyond the limit', async () => {
    const places = buildPlaces(tour.id, [{}, {}, {}, { name: 'Bolzano' }]);
    const database = await createLogbook({ places });

    expect(await searchTourRecords(database, tour.id, ['inns'], 2)).toMatchObject({
      matches: [{ record: places[0] }, { record: places[1] }],
      totalCount: 3,
    });
  });
});
