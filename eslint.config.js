const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Each layer may import only from the layers before it.
const LAYERS = [
  ['domain'],
  ['db'],
  ['services'],
  ['hooks', 'components', 'tasks'],
  ['screens'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Imports point one way: screens → hooks → services → db → domain.',
}));

const importZones = [
  ...layerZones,
  {
    target: ['./src/domain', './src/db', './src/services'],
    from: ['./src/stores', './src/navigation'],
    message: 'Pass state in as an argument.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'The app must build without its development code.',
  },
  {
    target: LAYERS.flat().filter((directory) => directory !== './src/tasks'),
    from: './src/device/phone',
    message: 'Use the implementation that the entry point passes in DeviceServices.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these, and ESLint would parse every package to do so again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Put the code in dev/.' }],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'The domain imports no React or native module.' },
          ],
        },
      ],
    },
  },
  {
    // Jest's mock factories, lazily loaded screens and benchmarks chosen at run time need require.
    files: [
      ...TEST_FILES,
      'test/**',
      'src/navigation/RootNavigator.tsx',
      'bench/support/worker.ts',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
