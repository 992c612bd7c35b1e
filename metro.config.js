const { createMetroConfig } = require('./scripts/lib/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);
