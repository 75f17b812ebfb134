import { fireEvent, screen } from '@testing-library/react-native';

import { buildTour } from '../../../test/factories';
import { TEST_CODE } from '../../../test/fakes/syncServer';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { connectFakeServer } from '../../../test/sync/appServer';
import { createSyncedPair } from '../../../test/sync/device';

test('Back does not revoke the new session while the choice is being applied', async () => {
  const server = connectFakeServer();
  const { first } = await createSyncedPair({ tours: [buildTour()] });
  const { device } = await renderApp({ route: 'SignIn', database: first.database });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'other@example.com');
  await pressControl('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), TEST_CODE);
  fireEvent.press(await screen.findByRole('radio', { name: /^Add them/ }));
  jest.spyOn(device.tokenStorage, 'setToken').mockReturnValue(new Promise(() => undefined));
  await pressControl('Continue');

  await pressControl('Back');

  expect(server.requests.map(({ method }) => method)).not.toContain('signOut');
});
