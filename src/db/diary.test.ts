import { createTestDatabase } from '../../test/database';
import { buildDiaryEntry, buildPlace, buildTour } from '../../test/factories';
import {
  getDraft,
  listPlaceDrafts,
  listPlaceEntries,
  listTourDrafts,
  listTourEntries,
  storeDraft,
} from './diary';
import { eraseRecords, writeRecords } from './recordWriter';

const tour = buildTour();
const firstPlace = buildPlace({ tourId: tour.id, order: 0, name: 'Füssen' });
const secondPlace = buildPlace({ tourId: tour.id, order: 1, name: 'Imst' });
const deletedPlace = buildPlace({ tourId: tour.id, order: 2, deleted: true });
const placeEntry = buildDiaryEntry({ placeId: firstPlace.id });

function createDatabase(diary = [placeEntry]) {
  return createTestDatabase({
    tours: [tour],
    places: [firstPlace, secondPlace, deletedPlace],
    diary,
  });
}

function buildDraft(target) {
  return { target, date: '2024-08-03', text: 'Unfinished' };
}

test('listTourEntries sorts by date, then tour before places, then writing order', async () => {
  const database = await createDatabase([
    buildDiaryEntry({ text: '5', date: '2024-08-04', tourId: tour.id }),
    buildDiaryEntry({ text: '4', placeId: secondPlace.id }),
    buildDiaryEntry({ text: '3', placeId: firstPlace.id }),
    buildDiaryEntry({ text: '1', tourId: tour.id }),
    buildDiaryEntry({ text: '2', tourId: tour.id }),
  ]);

  const entries = await listTourEntries(database, tour.id);

  expect(entries.map((entry) => entry.text)).toEqual(['1', '2', '3', '4', '5']);
});

test('listTourEntries omits deleted entries and those of deleted places', async () => {
  const database = await createDatabase([
    placeEntry,
    buildDiaryEntry({ tourId: tour.id, deleted: true }),
    buildDiaryEntry({ placeId: deletedPlace.id }),
  ]);

  expect(await listTourEntries(database, tour.id)).toEqual([
    { ...placeEntry, placeName: 'Füssen' },
  ]);
});

test('listPlaceEntries returns only the entries of the place', async () => {
  const database = await createDatabase([placeEntry, buildDiaryEntry({ tourId: tour.id })]);

  expect(await listPlaceEntries(database, firstPlace.id)).toEqual([placeEntry]);
});

test.each([
  ['the tour', { tourId: tour.id }, 1],
  ['a place', { placeId: secondPlace.id }, 1],
  ['an entry of a place', { entryId: placeEntry.id }, 1],
  ['a deleted place', { placeId: deletedPlace.id }, 0],
])('listTourDrafts with a draft for %s', async (_title, target, expectedCount) => {
  const database = await createDatabase();
  await storeDraft(database, buildDraft(target));

  expect(await listTourDrafts(database, tour.id)).toHaveLength(expectedCount);
});

test('listPlaceDrafts omits the draft of the tour', async () => {
  const database = await createDatabase();
  const placeDraft = buildDraft({ entryId: placeEntry.id });
  await storeDraft(database, buildDraft({ tourId: tour.id }));
  await storeDraft(database, placeDraft);

  expect(await listPlaceDrafts(database, firstPlace.id)).toEqual([placeDraft]);
});

test.each([
  ['tours', tour.id, { tourId: tour.id }],
  ['places', firstPlace.id, { placeId: firstPlace.id }],
  ['diary', placeEntry.id, { entryId: placeEntry.id }],
])('erasing a record of %s erases its draft', async (collection, id, target) => {
  const database = await createDatabase();
  await storeDraft(database, buildDraft(target));

  await writeRecords(database, (transaction) => eraseRecords(transaction, collection, [id]));

  expect(await getDraft(database, target)).toBeNull();
});
