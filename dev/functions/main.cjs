// Set before the Admin SDK loads, which otherwise probes for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = require('./index.js').default;
