/** FUNCTIONS_REGION, which the functions and the app share. CommonJS, for app.config.js. */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const DEFAULT_REGION = 'us-central1';

/** Reads the files that the Firebase CLI reads. It saves a prompt's answer in the second one. */
function readRegion(projectId) {
  const settings = ['.env', `.env.${projectId}`]
    .map((fileName) => path.join(__dirname, fileName))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => parseEnv(readFileSync(filePath, 'utf8')));
  return Object.assign({}, ...settings).FUNCTIONS_REGION || DEFAULT_REGION;
}

module.exports = { DEFAULT_REGION, readRegion };
