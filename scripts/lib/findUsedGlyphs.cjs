/** Finds the Ionicons that the app names. CommonJS, for Jest. */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const IONICONS_GLYPHS = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

const STRING_LITERAL_PATTERN = /(icon: )?['"]([a-z-]+)(?=['"])/g;

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/**
 * Returns `{ name: codePoint }` for each string literal that is an icon's name. An `icon` property
 * also gets its `-outline` variant, which the navigation components derive.
 */
function findUsedGlyphs() {
  const names = ['app', 'src']
    .flatMap((directory) => readSources(path.join(__dirname, '../..', directory)))
    .flatMap((source) => [...source.matchAll(STRING_LITERAL_PATTERN)])
    .flatMap(([, iconProperty, name]) => (iconProperty ? [name, `${name}-outline`] : name))
    .filter((name) => Object.hasOwn(IONICONS_GLYPHS, name));
  return Object.fromEntries(names.sort().map((name) => [name, IONICONS_GLYPHS[name]]));
}

module.exports = { findUsedGlyphs };
