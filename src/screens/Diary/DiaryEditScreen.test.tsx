import { screen, waitFor } from '@testing-library/react-native';

import { buildDiaryEntry, buildTour } from '../../../test/factories';
import { changeText, pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { getDraft, listTourEntries } from '../../db/diary';

const tour = buildTour({ startDate: '2024-08-03', endDate: '2024-08-05' });
const entry = buildDiaryEntry({ tourId: tour.id, date: '2024-08-03' });
const newEntryTarget = { tourId: tour.id };

function openEditor(params: object = newEntryTarget) {
  return renderApp({ route: 'DiaryEdit', params, records: { tours: [tour], diary: [entry] } });
}

async function waitUntilClosed() {
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tours'));
}

test('saves a new entry on the day after the latest one', async () => {
  const { database } = await openEditor();

  await changeText('Diary text', 'Over the pass.');
  await pressControl('Save');
  await waitUntilClosed();

  expect(await listTourEntries(database, tour.id)).toMatchObject([
    entry,
    { date: '2024-08-04', text: 'Over the pass.' },
  ]);
});

test('a blank text blocks saving', async () => {
  await openEditor();

  await changeText('Diary text', ' \n');
  await pressControl('Save');

  expect(await screen.findByText('Write a few words first.')).toBeOnTheScreen();
});

test('a pasted text over the limit is kept whole and blocks saving', async () => {
  const { database } = await openEditor();
  const text = 'a'.repeat(10_001);

  await changeText('Diary text', text);
  await pressControl('Save');

  expect(screen.getByText('A diary entry can have up to 10,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Diary text')).toHaveDisplayValue(text);
  expect(await listTourEntries(database, tour.id)).toHaveLength(1);
});

test('the counter counts code points', async () => {
  await openEditor();

  await changeText('Diary text', '🚲'.repeat(10_000));

  expect(screen.getByText('10,000 / 10,000')).toBeOnTheScreen();
});

test('a draft survives an unmounted app', async () => {
  const { database } = await openEditor();
  await changeText('Diary text', 'Half a thought');
  screen.unmount();

  await renderApp({ route: 'DiaryEdit', params: newEntryTarget, database });

  expect(await screen.findByLabelText('Diary text')).toHaveDisplayValue('Half a thought');
});

test('discarding the changes erases the draft', async () => {
  const { database } = await openEditor();
  await changeText('Diary text', 'Half a thought');

  await pressControl('Close');
  await pressControl('Discard');
  await waitUntilClosed();

  expect(await getDraft(database, newEntryTarget)).toBeNull();
});

test('deleting removes the entry', async () => {
  const { database } = await openEditor({ entryId: entry.id });

  await pressControl('Delete entry');
  await waitUntilClosed();

  expect(await listTourEntries(database, tour.id)).toEqual([]);
});

test('Undo restores a deleted entry', async () => {
  const { database } = await openEditor({ entryId: entry.id });
  await pressControl('Delete entry');

  await pressControl('Undo');

  expect(await listTourEntries(database, tour.id)).toMatchObject([{ id: entry.id }]);
});
