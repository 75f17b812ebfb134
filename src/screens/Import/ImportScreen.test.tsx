import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildLeg } from '../../../test/factories';
import { buildIncomingFile, createFakeFiles } from '../../../test/fakes/files';
import { createFakeQrScanner } from '../../../test/fakes/qrScanner';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildExportFile, buildTourFixture } from '../../../test/transferFixtures';
import { listTourSummaries } from '../../db/tourSummaries';
import type { RecordSet } from '../../domain/records';
import { createQrShare } from '../../services/qrPayload';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const { tour, tourEntry, records } = buildTourFixture();
const fileText = JSON.stringify(buildExportFile(records));
const payload = createQrShare(records)?.payload ?? '';

async function pickFile(text: string, storedRecords: Partial<RecordSet> = {}) {
  const files = createFakeFiles();
  files.setPickedFiles(buildIncomingFile('tours.json', text));
  const app = await renderApp({ route: 'Import', records: storedRecords, device: { files } });
  await pressControl(/Choose a file/);
  return app;
}

async function openScanner(qrScanner = createFakeQrScanner()) {
  await renderApp({ route: 'Import', device: { qrScanner } });
  await pressControl(/Scan a QR code/);
}

test('a file preselects Merge, and says what it adds', async () => {
  await pickFile(fileText);

  expect(await screen.findByRole('radio', { name: /Adds 1 tour\./ })).toBeChecked();
});

test('the preview shows the distance of a long recorded tour', async () => {
  const positions = Array.from({ length: 4000 }, (_, index) => ({ lat: index / 3999, lon: 0 }));
  const waypoints = buildLeg(tour.id, null, positions);

  await pickFile(JSON.stringify(buildExportFile({ tours: [tour], waypoints })));

  expect(await screen.findByText('111 km')).toBeOnTheScreen();
});

test('a double tap on Import adds one copy', async () => {
  const { database } = await pickFile(fileText);
  await pressControl(/Import as new/, 'radio');
  const button = screen.getByRole('button', { name: 'Import 1 tour' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Imported 1 tour');
  expect(await listTourSummaries(database)).toHaveLength(1);
});

test('Import as new warns when the tour is already there', async () => {
  await pickFile(fileText, records);

  await pressControl(/Import as new/, 'radio');

  expect(screen.getByText(/This tour is already in your logbook/)).toBeOnTheScreen();
});

test('Merge has nothing to do once restoring a deleted tour is switched off', async () => {
  await pickFile(fileText, { ...records, tours: [{ ...tour, deleted: true }] });

  await pressControl(/Restore what I deleted/, 'switch');

  expect(screen.getByRole('button', { name: 'Already up to date' })).toBeDisabled();
});

test('Merge warns before it deletes', async () => {
  const diary = [{ ...tourEntry, deleted: true, updatedAt: '2025-01-01T00:00:00.000Z' }];

  await pickFile(JSON.stringify(buildExportFile({ ...records, diary })), records);

  expect(await screen.findByText(/This deletes 1 diary entry of yours/)).toBeOnTheScreen();
});

test('a failed write says so and keeps the preview', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { database } = await pickFile(fileText);
  await screen.findByText('tours.json');
  await database.run('PRAGMA query_only = true');

  await pressControl('Import 1 tour');

  expect(await screen.findByText(/Couldn’t import\. Nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 tour' })).toBeEnabled();
});

test('a refused file shows its cause above the sources', async () => {
  await pickFile(fileText.slice(0, 50));

  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
});

test('Cancel while reading returns to the sources', async () => {
  const files = createFakeFiles();
  const file = buildIncomingFile('tours.json', fileText);
  let finishReading = () => {};
  const reading = new Promise<void>((resolve) => (finishReading = resolve));
  files.setPickedFiles({ ...file, readBytes: () => reading.then(file.readBytes) });
  await renderApp({ route: 'Import', device: { files } });
  await pressControl(/Choose a file/);

  await pressControl('Cancel');
  finishReading();

  expect(await screen.findByText('Bring tours in')).toBeOnTheScreen();
});

test('a pasted payload preselects Import as new', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(payload);
  await renderApp({ route: 'Import' });

  await pressControl(/Paste/);

  expect(await screen.findByRole('radio', { name: /Import as new/ })).toBeChecked();
});

test('text can be pasted by hand when the clipboard gives none', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');
  await renderApp({ route: 'Import' });
  await pressControl(/Paste/);

  fireEvent.changeText(await screen.findByLabelText('Export or QR code text'), fileText);
  await pressControl('Preview');

  expect(await screen.findByText('Pasted text')).toBeOnTheScreen();
});

test('someone else’s code gets a plain message, and scanning goes on', async () => {
  await openScanner();

  fireEvent(await screen.findByTestId('camera'), 'scan', 'https://example.com');
  expect(screen.getByText('This isn’t a Wendlog code')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('camera'), 'scan', payload);

  expect(await screen.findByText('Shared tour')).toBeOnTheScreen();
});

test('a denied camera can be allowed', async () => {
  await openScanner(createFakeQrScanner('denied', 'granted'));

  await pressControl('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a blocked camera leads to the system’s settings', async () => {
  const qrScanner = createFakeQrScanner('undetermined', 'blocked');
  await openScanner(qrScanner);

  await pressControl('Open settings');

  await waitFor(() => expect(qrScanner.openSettings).toHaveBeenCalled());
});

test('a camera that fails to start says so', async () => {
  await openScanner();

  fireEvent(await screen.findByTestId('camera'), 'error');

  expect(screen.getByText('Couldn’t start the camera')).toBeOnTheScreen();
});

test('a file opened from another app lands in the preview', async () => {
  const { device } = await renderApp();

  await act(async () => device.files.openFromOtherApp(buildIncomingFile('mail.json', fileText)));

  expect(await screen.findByText('mail.json')).toBeOnTheScreen();
});

test('a file opened during Sign-in waits for it', async () => {
  const { device } = await renderApp({ route: 'SignIn' });
  await act(async () => device.files.openFromOtherApp(buildIncomingFile('mail.json', fileText)));
  expect(getCurrentRoute()?.name).toBe('SignIn');

  await pressControl('Use without sync');

  expect(await screen.findByText('mail.json')).toBeOnTheScreen();
});
