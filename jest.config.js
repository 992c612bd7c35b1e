const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus/bytes',
  '@sentry/react-native',
  'standard-navigation',
  'uuid',
];

// These ship as ES modules only. All but the first are file-type and its dependencies.
const NODE_ESM_PACKAGES = [
  '@exodus/bytes',
  '@borewit/text-codec',
  '@tokenizer/inflate',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
];

const createNodeProject = (layer) => ({
  displayName: layer,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/tests/${layer}/**/*.test.js`],
  transformIgnorePatterns: [`/node_modules/(?!(${NODE_ESM_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
});

const createComponentProject = (platform) => ({
  displayName: `components-${platform}`,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/components/**/*.test.jsx'],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/@react-native/babel-preset/',
    '/react-native-(reanimated|worklets)/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/components/support/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['unit', 'rules', 'functions'].map(createNodeProject),
    ...['android', 'ios'].map(createComponentProject),
  ],
};
