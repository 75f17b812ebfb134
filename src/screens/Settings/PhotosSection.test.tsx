import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { useSettingsStore } from '../../stores/settingsStore';

test.each([
  ['Increase photo radius', { photoRadiusM: 1000 }],
  ['Decrease photo time window', { photoWindowH: 6 }],
])('"%s" stores %j', async (label, expectedSettings) => {
  await renderApp({ route: 'Settings' });

  await pressControl(label);

  expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
});
