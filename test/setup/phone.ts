import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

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
