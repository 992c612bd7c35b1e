/** The Metro settings that the production project and the dev project share. */
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const NON_INLINED_REQUIRES = [
  // Used by nearly every module, so Metro's default list has them too.
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  // Metro resolves an inlined top-level alias of an import (`const WINDOW = GLOBAL_OBJ`) as a
  // require(), which would bundle this package's CommonJS build beside its ES module build.
  '@sentry/core',
];

function createMetroConfig(projectDirectory) {
  // Expo's defaults, plus the debug id by which Sentry matches a bundle to its source map.
  const config = getSentryExpoConfig(projectDirectory, {
    injectReleaseForWeb: false,
    enableSourceContextInDevelopment: false,
  });
  config.resolver.assetExts.push('woff2');
  config.transformer.getTransformOptions = async (entryFiles, { platform }) => ({
    transform: {
      // Babel's transform, React Native's default, defines fewer getters: less Hermes bytecode.
      experimentalImportSupport: platform === 'web',
      // A module is evaluated on first use, so a start runs no admin or spreadsheet code.
      inlineRequires: true,
      nonInlinedRequires: NON_INLINED_REQUIRES,
    },
  });
  return config;
}

module.exports = { createMetroConfig };
