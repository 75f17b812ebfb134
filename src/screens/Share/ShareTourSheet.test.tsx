import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLeg } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { buildIncompressibleText, buildTourFixture } from '../../../test/transferFixtures';
import type { RecordSet } from '../../domain/records';
import { useSettingsStore } from '../../stores/settingsStore';

const { tour, start, records } = buildTourFixture();

function findEnabledShareButton() {
  return screen.findByRole('button', { name: 'Share as file', disabled: false });
}

async function openSheet(action: string, changes: Partial<RecordSet> = {}) {
  const params = { tourId: tour.id };
  const app = await renderApp({ route: 'TourDetail', params, records: { ...records, ...changes } });
  fireEvent.press(await screen.findByRole('button', { name: 'Tour menu' }));
  fireEvent.press(await screen.findByRole('button', { name: action }));
  await findEnabledShareButton();
  return app;
}

test('the sheet says when the recorded path was dropped', async () => {
  const waypoints = buildLeg(tour.id, start.id, Array(300).fill({ lat: 47, lon: 11 }));

  await openSheet('Share by QR', { waypoints });

  expect(screen.getByText('2 places · 2 diary entries')).toBeOnTheScreen();
  expect(screen.getByText(/The recorded path doesn’t fit in a code/)).toBeOnTheScreen();
});

test('a tour that does not fit shows no code', async () => {
  await openSheet('Share by QR', { tours: [{ ...tour, notes: buildIncompressibleText(4000) }] });

  expect(screen.getByText('Too large for QR — share as file')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of this tour')).toBeNull();
});

test('without diary and notes, the file holds neither', async () => {
  const { device } = await openSheet('Export as file');

  fireEvent.press(screen.getByRole('switch', { name: /Include diary and notes/ }));
  fireEvent.press(await findEnabledShareButton());

  await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.files.sharedFiles[0]?.text ?? '')).toMatchObject({
    tours: [{ notes: '' }],
    diary: [],
  });
});

test('the file cannot be shared until the switch has taken effect', async () => {
  await openSheet('Export as file');

  fireEvent.press(screen.getByRole('switch', { name: /Include diary and notes/ }));

  expect(screen.getByRole('button', { name: 'Share as file' })).toBeDisabled();
});

test('the switch is remembered', async () => {
  await openSheet('Export as file');

  fireEvent.press(screen.getByRole('switch', { name: /Include diary and notes/ }));

  expect(useSettingsStore.getState().includesDiaryInShare).toBe(false);
});
