const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point one way: a layer may import only the layers after it.
const CLIENT_LAYERS = [
  ['./app'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/context'],
  ['./src/services', './src/state'],
  ['./src/utils', './src/i18n', './src/theme'],
];

const importZones = [
  ...CLIENT_LAYERS.slice(1).map((target, index) => ({
    target,
    from: CLIENT_LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: ['./index.js', './app', './src', './web', './functions'],
    from: ['./dev', './tests', './benchmarks', './scripts'],
  },
  { target: ['./app', './src', './functions/domain'], from: './functions/src' },
  { target: './functions', from: ['./app', './src', './web'] },
  // The page and its renderer run without React Native.
  { target: './web', from: CLIENT_LAYERS.slice(0, -1).flat() },
];

const SERVICE_LIBRARIES = [
  'firebase',
  'firebase/*',
  '@react-native-async-storage/*',
  '@sentry/*',
  'expo-notifications',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: SERVICE_LIBRARIES, message: 'Only src/services imports this library.' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'functions/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          }),
        ),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['functions/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Promise',
          property: 'all',
          message: 'Use awaitAll, which leaves no work pending.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,functions,plugins,scripts,tests}/**'],
    ignores: ['functions/domain/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  { files: ['tests/**'], ignores: ['tests/e2e/**'], languageOptions: { globals: globals.jest } },
]);
