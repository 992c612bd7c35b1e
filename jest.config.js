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

// Jest's sandbox resolves each global through an interceptor, which slows the property tests.
const INJECTED_GLOBALS = ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

// These assert nothing that depends on the platform, so only the Android preset runs them.
const PLATFORM_INDEPENDENT_TESTS = [
  'accountScreens',
  'accountSession',
  'cartRenders',
  'checkout',
  'companyLogo',
  'customerOffer',
  'errorReporting',
  'listPrices',
  'offline',
  'pendingOffer',
  'sendNavigation',
  'textureAdmin',
  'unreadNotifications',
  'useFetch',
  'useSubscription',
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
    { ...createNodeProject('unit'), sandboxInjectedGlobals: INJECTED_GLOBALS },
    createNodeProject('rules'),
    createNodeProject('functions'),
    {
      ...createComponentProject('android'),
      moduleNameMapper: {
        '^@expo/ui/jetpack-compose$': '<rootDir>/tests/components/support/jetpackCompose.js',
      },
    },
    {
      ...createComponentProject('ios'),
      testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS.map((name) => `/${name}.test.jsx$`),
    },
  ],
};
