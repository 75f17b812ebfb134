import { createTestDatabase, seedRecords } from '../../test/database';
import { buildDiaryEntry, buildPlace, buildTour } from '../../test/factories';
import { getDraft, listPlaceEntries, storeDraft } from '../db/diary';
import { getLiveRecord } from '../db/recordReader';
import { loadDiaryEditorData, saveDiaryEntry } from './diary';
import { deleteRecord } from './edits';

const tour = buildTour();
const place = buildPlace({
  tourId: tour.id,
  lat: 35.68,
  lon: 139.77,
  arrivedAt: '2024-08-03T20:00:00.000Z',
});
const entry = buildDiaryEntry({ tourId: tour.id });
const fields = { date: '2024-08-04', text: 'Fish market at dawn.' };

async function openEditor(target) {
  const database = await createTestDatabase({ tours: [tour], places: [place], diary: [entry] });
  return { database, data: await loadDiaryEditorData(database, target) };
}

test('loadDiaryEditorData proposes the arrival date in the time zone of the place', async () => {
  const { data } = await openEditor({ placeId: place.id });

  expect(data.baseFields.date).toBe('2024-08-04');
});

test('loadDiaryEditorData returns null for an entry of a deleted tour', async () => {
  const { database } = await openEditor({ entryId: entry.id });
  await deleteRecord(database, 'tours', tour.id);

  expect(await loadDiaryEditorData(database, { entryId: entry.id })).toBeNull();
});

test('saveDiaryEntry gives an entry of a place no tourId', async () => {
  const { database, data } = await openEditor({ placeId: place.id });

  await saveDiaryEntry(database, data, fields);

  expect(await listPlaceEntries(database, place.id)).toMatchObject([{ ...fields, tourId: null }]);
});

test('saveDiaryEntry erases the draft', async () => {
  const { database, data } = await openEditor({ tourId: tour.id });
  await storeDraft(database, { target: data.target, ...fields });

  await saveDiaryEntry(database, data, fields);

  expect(await getDraft(database, data.target)).toBeNull();
});

test('saveDiaryEntry keeps a concurrent change to another field', async () => {
  const { database, data } = await openEditor({ entryId: entry.id });
  await seedRecords(database, { diary: [{ ...entry, text: 'From another phone.' }] });

  await saveDiaryEntry(database, data, { ...data.baseFields, date: '2024-08-05' });

  expect(await getLiveRecord(database, 'diary', entry.id)).toMatchObject({
    date: '2024-08-05',
    text: 'From another phone.',
  });
});

test('saveDiaryEntry restores an entry that was deleted while it was edited', async () => {
  const { database, data } = await openEditor({ entryId: entry.id });
  await deleteRecord(database, 'diary', entry.id);

  await saveDiaryEntry(database, data, fields);

  expect(await getLiveRecord(database, 'diary', entry.id)).toMatchObject(fields);
});
