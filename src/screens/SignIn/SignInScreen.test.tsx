import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTour } from '../../../test/factories';
import { createFakeTokenStorage } from '../../../test/fakes/tokenStorage';
import { TEST_CODE, TEST_EMAIL } from '../../../test/fakes/syncServer';
import { pressControl } from '../../../test/interactions';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { connectFakeServer } from '../../../test/sync/appServer';
import { createSyncedPair } from '../../../test/sync/device';
import { useSessionStore } from '../../stores/sessionStore';

const tour = buildTour();
let server;

beforeEach(() => (server = connectFakeServer()));
afterEach(() => jest.restoreAllMocks());

async function requestCode(email = TEST_EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressControl('Send me a code');
}

async function enterCode(code) {
  const input = await screen.findByLabelText('Code');
  await act(async () => fireEvent.changeText(input, code));
}

async function openCodeStep(options = {}) {
  const app = await renderApp({ route: 'SignIn', ...options });
  await requestCode();
  await screen.findByLabelText('Code');
  return app;
}

function waitForRoute(name) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

function advanceClock(durationMs) {
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + durationMs);
}

test('opens on the first launch, even with an earlier install’s token', async () => {
  const tokenStorage = createFakeTokenStorage();
  await tokenStorage.setToken(server.createSession().token);
  await renderApp({ route: null, device: { tokenStorage } });
  expect(getCurrentRoute().name).toBe('SignIn');
  expect(useSessionStore.getState().token).toBeNull();
});

test('"Use without sync" leads to Tours without a request', async () => {
  await renderApp({ route: null, records: { tours: [tour] } });
  await pressControl('Use without sync');
  await waitForRoute('Tours');
  expect(server.requests).toEqual([]);
});

test('a pasted code signs in, stores the token and uploads the logbook', async () => {
  const { device } = await openCodeStep({ records: { tours: [tour] } });
  await enterCode('Your code is 123456. It works for 10 minutes.');
  await waitFor(() => expect(server.getRecords().tours).toEqual([tour]));
  expect(await device.tokenStorage.getToken()).toEqual(expect.any(String));
  expect(getCurrentRoute().name).toBe('Tours');
});

test('an invalid address is refused without a request', async () => {
  await renderApp({ route: 'SignIn' });
  await requestCode('traveller@example');
  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test.each([
  [null, {}, 'No connection. Check your internet and try again.'],
  [429, { retryAfterMs: 240_000 }, 'Too many attempts. Try again in 4 minutes.'],
  [503, {}, 'Signing in isn’t possible right now. Try again in a moment.'],
])('explains status %s for a code request', async (status, details, message) => {
  await renderApp({ route: 'SignIn' });
  server.refuseNext('requestCode', status, details);
  await requestCode();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a wrong code says how many tries are left', async () => {
  await openCodeStep();
  await enterCode('000000');
  expect(await screen.findByText(/isn’t right. You have 4 tries left/)).toBeOnTheScreen();
});

test('after five wrong codes a new one can be requested and used', async () => {
  await openCodeStep();
  for (let index = 0; index < 5; index++) await enterCode('000000');
  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();

  await pressControl('Send a new code');
  await enterCode(TEST_CODE);

  await waitForRoute('Tours');
});

test('a code refused after ten minutes is called expired', async () => {
  await openCodeStep();
  advanceClock(600_000);
  server.refuseNext('verifyCode', 400);
  await enterCode(TEST_CODE);
  expect(await screen.findByText(/^This code has expired/)).toBeOnTheScreen();
});

test('a code stays in place without a connection, and can be sent again', async () => {
  await openCodeStep();
  server.refuseNext('verifyCode', null);
  await enterCode(TEST_CODE);
  await screen.findByText(/^No connection/);
  await pressControl('Sign in');
  await waitForRoute('Tours');
});

test('offers a new code after the countdown', async () => {
  await openCodeStep();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  advanceClock(30_000);
  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('"Change address" returns to the address as typed', async () => {
  await openCodeStep();
  await pressControl('Change address');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
});

describe('with the tours of another account on the phone', () => {
  async function openQuestion() {
    const { first } = await createSyncedPair({ tours: [tour] });
    await renderApp({ route: 'SignIn', database: first.database });
    await requestCode('other@example.com');
    await enterCode(TEST_CODE);
    await screen.findByText('Bring your tours along?');
    return first;
  }

  test('nothing is synced before the user has chosen', async () => {
    await openQuestion();
    expect(server.requests.map(({ method }) => method)).toEqual(['requestCode', 'verifyCode']);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('adding uploads them', async () => {
    await openQuestion();
    fireEvent.press(screen.getByRole('radio', { name: /^Add them/ }));
    await pressControl('Continue');
    await waitFor(() => expect(server.getRecords('other@example.com').tours).toEqual([tour]));
  });

  test('removing erases them after a confirmation', async () => {
    const device = await openQuestion();
    fireEvent.press(screen.getByRole('radio', { name: /^Remove them/ }));
    await pressControl('Continue');
    await pressControl('Remove');
    await waitForRoute('Tours');
    expect((await device.read()).tours).toEqual([]);
  });
});
