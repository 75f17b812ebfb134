import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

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
configure({ asyncUtilTimeout: 10_000 });

// @react-navigation/stack triggers this deprecation warning on import, so in every test file.
const warn = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) warn(...values);
};

// React Query notifies components from a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));
