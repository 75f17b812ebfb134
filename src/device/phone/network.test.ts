import NetInfo from '@react-native-community/netinfo';

import { createPhoneNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

test('is online while the connection state is unknown', () => {
  const network = createPhoneNetwork();
  emitState({ isConnected: null });
  expect(network.isOnline()).toBe(true);
});

test('notifies a listener once for each change', () => {
  const listener = jest.fn();
  createPhoneNetwork().subscribe(listener);
  [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('turns off the reachability requests to a third party', () => {
  createPhoneNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
