import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestDatabase } from '../test/database';
import { createFakeDevice } from '../test/fakes/device';
import { getCurrentRoute, renderApp } from '../test/renderApp';
import { App } from './App';
import { navigationRef } from './navigation/navigationRef';
import { useSettingsStore } from './stores/settingsStore';

afterEach(() => jest.restoreAllMocks());

function renderWithFailingDatabase() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const openDatabase = jest.fn(createTestDatabase).mockRejectedValueOnce(new Error('disk is full'));
  render(<App device={{ ...createFakeDevice(), openDatabase }} />);
}

test('applies the stored settings before the first screen', async () => {
  await AsyncStorage.setItem('device-settings', JSON.stringify({ state: { unit: 'mi' } }));
  await renderApp();
  expect(useSettingsStore.getState().unit).toBe('mi');
});

test('starts when the stored settings are unreadable', async () => {
  await AsyncStorage.setItem('device-settings', '{"state":');
  await renderApp();
  expect(getCurrentRoute().name).toBe('Tours');
});

test('explains a database that cannot be opened', async () => {
  renderWithFailingDatabase();
  expect(await screen.findByText('Couldn’t open your logbook')).toBeOnTheScreen();
});

test('starts when a retry opens the database', async () => {
  renderWithFailingDatabase();
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  expect(screen.queryByText('Couldn’t open your logbook')).toBeNull();
});
