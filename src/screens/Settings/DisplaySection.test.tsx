import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../stores/settingsStore';

async function getStoredSettings() {
  return JSON.parse(await AsyncStorage.getItem('device-settings')).state;
}

test.each([
  ['Satellite', 'radio', { mapStyle: 'satellite' }],
  ['Increase line width', 'button', { lineWidth: 5 }],
  ['Place labels', 'switch', { showLabels: false }],
  ['Hidden waypoints', 'switch', { showHidden: true }],
  ['mi', 'radio', { unit: 'mi' }],
])('pressing "%s" persists its setting', async (name, role, expected) => {
  await renderApp({ route: 'Settings' });

  await pressControl(name, role);

  expect(await getStoredSettings()).toMatchObject(expected);
});

test('choosing a default sort persists it', async () => {
  await renderApp({ route: 'Settings' });

  await pressControl(/Default sort/);
  await pressControl('Longest first', 'radio');

  expect(await getStoredSettings()).toMatchObject({ defaultSort: 'distance-desc' });
});

test('the line width stops at 8', async () => {
  updateSettings({ lineWidth: 8 });

  await renderApp({ route: 'Settings' });

  expect(await screen.findByRole('button', { name: 'Increase line width' })).toBeDisabled();
});

test('the preview follows the unit', async () => {
  await renderApp({ route: 'Settings' });

  await pressControl('mi', 'radio');

  expect(screen.getByText('26.1 mi')).toBeOnTheScreen();
});
