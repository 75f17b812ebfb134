import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// @exodus/bytes sees Node's Buffer and then expects Node's TextDecoder, not Expo's UTF-8 polyfill.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });

// A screen's modules load on its first visit, which can outlast the default of one second.
configure({ asyncUtilTimeout: 30_000 });

// @react-navigation/stack triggers this deprecation warning on import, so in every test file.
const warn = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) warn(...values);
};

// React Query notifies components from a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// The preset's native animations end from a timer too, and a screen transition then sets state.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((...values: unknown[]) => {
  const onEnd = values.at(-1) as (result: { finished: boolean }) => void;
  setTimeout(() => act(() => onEnd({ finished: true })), 16);
});

// The automatic cleanup yields to the event loop before it unmounts, so a pending timer, such as
// a list's, would update the tree outside act().
afterEach(cleanupAsync);
