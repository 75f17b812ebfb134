import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildTour } from '../../../test/factories';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

jest.mock('../Stats/StatsScreen', () => ({
  StatsScreen() {
    throw new Error('render failed');
  },
}));

afterEach(() => jest.restoreAllMocks());

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderApp({ records: { tours: [buildTour({ name: 'Alps' })] } });
  await act(async () => navigationRef.navigate('Stats'));
  await screen.findByText('Something went wrong');
  return device;
}

test('exports the logbook after a screen has crashed', async () => {
  const { files } = await renderCrashedApp();

  await userEvent.press(screen.getByRole('button', { name: 'Export my data' }));

  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(JSON.parse(files.sharedFiles[0].text).tours).toMatchObject([{ name: 'Alps' }]);
});

test('reports a failed export', async () => {
  const { files } = await renderCrashedApp();
  jest.spyOn(files, 'createFile').mockImplementation(() => {
    throw new Error('disk is full');
  });

  await userEvent.press(screen.getByRole('button', { name: 'Export my data' }));

  expect(await screen.findByText(/Couldn’t export your logbook/)).toBeOnTheScreen();
});

test('returns to the Tours list', async () => {
  await renderCrashedApp();

  await userEvent.press(screen.getByRole('button', { name: 'Back to my tours' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tours'));
});
