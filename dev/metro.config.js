/** dev/ is its own Expo project root; the app's source and dependencies are in its parent. */
const path = require('node:path');

const { createMetroConfig } = require('../scripts/lib/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
config.watchFolders = ['app', 'assets', 'functions/domain', 'node_modules', 'src'].map(
  (directory) => path.resolve(__dirname, '..', directory),
);

module.exports = config;
