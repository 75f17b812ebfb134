import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/database';
import { createFakeFiles } from '../../../test/fakes/files';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { buildTourFixture } from '../../../test/transferFixtures';
import { updateSyncState } from '../../db/syncState';
import { listTourSummaries } from '../../db/tourSummaries';

const { records } = buildTourFixture();

async function openDeleteDialog(userId: string | null = null) {
  const database = await createTestDatabase(records);
  await updateSyncState(database, { userId });
  const app = await renderApp({ route: 'Settings', database });
  await pressControl('Delete all data');
  return { ...app, field: await screen.findByLabelText('Type DELETE to confirm') };
}

test('a failed export says so', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const files = createFakeFiles();
  files.createFile = () => {
    throw new Error('No space left on device');
  };
  await renderApp({ route: 'Settings', records, device: { files } });

  await pressControl(/Export all data/);

  expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

test('Delete all stays disabled for any other word', async () => {
  const { field } = await openDeleteDialog();

  fireEvent.changeText(field, 'delete');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('typing DELETE allows Delete all', async () => {
  const { database, field } = await openDeleteDialog();

  fireEvent.changeText(field, 'DELETE');
  await pressControl('Delete everything');

  await screen.findByText('All data deleted');
  expect(await listTourSummaries(database)).toEqual([]);
});

test('Delete all offers no Cancel once it has begun', async () => {
  const { database, field } = await openDeleteDialog();
  jest.spyOn(database, 'runTransaction').mockReturnValueOnce(new Promise(() => undefined));

  fireEvent.changeText(field, 'DELETE');
  await pressControl('Delete everything');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('the dialog offers an export first', async () => {
  const { device } = await openDeleteDialog();

  await pressControl('Export first');

  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
});

test('on a synced device the dialog names the other devices and the server', async () => {
  await openDeleteDialog('user-1');

  expect(
    screen.getByText(/other devices.*Recently deleted for 90 days.*server keeps them/),
  ).toBeOnTheScreen();
});
