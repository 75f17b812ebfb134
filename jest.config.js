// Packages that ship only ES modules or untranspiled source.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'expo[^/]*',
  '@expo[^/]*',
  '@gorhom',
  'gifted-charts-core',
  '@exodus/bytes',
  '@rapideditor',
  'pako',
  'd3-[^/]*',
  'internmap',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/bench'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')})/)`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFiles: ['<rootDir>/test/setup/common.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/resetStores.ts'],
};

function createPhoneProject(platform, overrides) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    setupFilesAfterEnv: [...common.setupFilesAfterEnv, '<rootDir>/test/setup/phone.ts'],
    // Their compiled builds hold worklets that Reanimated's Babel plugin no longer recognises.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    ...overrides,
  };
}

const phoneDeviceDirectory = '<rootDir>/src/device/phone/';
const phoneDeviceTests = { testMatch: [`${phoneDeviceDirectory}**/*.test.ts?(x)`] };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [phoneDeviceDirectory],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createPhoneProject('ios', {
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: [phoneDeviceDirectory],
    }),
    createPhoneProject('ios', phoneDeviceTests),
    createPhoneProject('android', phoneDeviceTests),
  ],
};
