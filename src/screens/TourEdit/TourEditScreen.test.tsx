import { act, screen, waitFor } from '@testing-library/react-native';

import { seedRecords } from '../../../test/database';
import { buildTour } from '../../../test/factories';
import { changeText, pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { listTourSummaries } from '../../db/tourSummaries';

const tour = buildTour({ tags: ['summer'] });

async function openForm(tourId?: string) {
  const app = await renderApp({
    route: 'TourEdit',
    params: { tourId },
    records: { tours: tourId ? [tour] : [] },
  });
  await screen.findByLabelText('Name');
  return app;
}

async function saveTour(database) {
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRoute().name).not.toBe('TourEdit'));
  return listTourSummaries(database);
}

test('saves every field of a new tour', async () => {
  const { database } = await openForm();

  await changeText('Name', ' Alps 2024 ');
  await pressControl('Hike', 'radio');
  await pressControl(/^Start,/);
  await changeText('Picked date', '2024-05-24');
  await pressControl(/^End,/);
  await changeText('Picked date', '2024-05-31');
  await pressControl('Green', 'radio');
  await pressControl('Tent symbol', 'radio');
  await pressControl('Add a tag');
  await changeText('Tag', 'summer, alps');
  await pressControl('Add tag');
  await changeText('Notes', 'Pack\0 light.');

  expect(await saveTour(database)).toMatchObject([
    {
      name: 'Alps 2024',
      type: 'hike',
      startDate: '2024-05-24',
      endDate: '2024-05-31',
      color: '#4ADE80',
      symbol: 'tent',
      tags: ['summer', 'alps'],
      notes: 'Pack light.',
    },
  ]);
});

test('a blank name blocks saving', async () => {
  const { database } = await openForm();

  await pressControl('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(await listTourSummaries(database)).toEqual([]);
});

test('a name over the limit shows its error and keeps the text', async () => {
  await openForm();

  await changeText('Name', 'a'.repeat(121));

  expect(await screen.findByText('A name can have up to 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(121));
});

test('a tag over the limit shows its error', async () => {
  await openForm();

  await pressControl('Add a tag');
  await changeText('Tag', 'a'.repeat(51));
  await pressControl('Add tag');

  expect(screen.getByText('A tag can have up to 50 characters.')).toBeOnTheScreen();
});

test('the default symbol follows the type', async () => {
  await openForm();

  await pressControl('Train', 'radio');

  expect(screen.getByRole('radio', { name: 'Train symbol' })).toBeChecked();
});

test('a chosen symbol survives a change of type', async () => {
  await openForm();
  await pressControl('Castle symbol', 'radio');

  await pressControl('Train', 'radio');

  expect(screen.getByRole('radio', { name: 'Castle symbol' })).toBeChecked();
});

test('the end date picker opens at the start date', async () => {
  await openForm(tour.id);
  await pressControl('Clear end');

  await pressControl(/^End,/);

  expect(screen.getByLabelText('Picked date')).toHaveDisplayValue(tour.startDate);
});

test('a concurrent change does not replace the values of the form', async () => {
  const { database } = await openForm(tour.id);

  await act(() => seedRecords(database, { tours: [{ ...tour, name: 'Renamed elsewhere' }] }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(tour.name);
});

test('saving keeps a concurrent change to another field', async () => {
  const { database } = await openForm(tour.id);
  await changeText('Notes', 'Written here');
  await act(() => seedRecords(database, { tours: [{ ...tour, name: 'Renamed elsewhere' }] }));

  expect(await saveTour(database)).toMatchObject([
    { name: 'Renamed elsewhere', notes: 'Written here' },
  ]);
});

test('a failed write shows a message and keeps the form', async () => {
  const { database } = await openForm();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await database.run(
    "CREATE TRIGGER fail BEFORE INSERT ON tours BEGIN SELECT raise(ABORT, 'disk full'); END",
  );
  await changeText('Name', 'Alps 2024');

  await pressControl('Save');

  expect(await screen.findByText(/Couldn’t save this tour/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alps 2024');
  warn.mockRestore();
});

test('closing a changed form asks first', async () => {
  await openForm();
  await changeText('Name', 'Alps 2024');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alps 2024');
});

test('cancelling the deletion keeps the tour', async () => {
  const { database } = await openForm(tour.id);

  await pressControl('Delete tour');
  await pressControl('Cancel');

  expect(await listTourSummaries(database)).toHaveLength(1);
});

test('the form opens once its deleted tour has been restored', async () => {
  const records = { tours: [{ ...tour, deleted: true }] };
  const { database } = await renderApp({ route: 'TourEdit', params: { tourId: tour.id }, records });
  await pressControl('Recently deleted');
  await act(() => seedRecords(database, { tours: [tour] }));

  await pressControl('Back');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(tour.name);
});
