/** `npm run build:fonts`: subsets the text fonts and Ionicons, as TTF for phones and WOFF2 for web. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { findUsedGlyphs } from './lib/findUsedGlyphs.cjs';
import { ROOT_DIRECTORY } from './lib/processes.mjs';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/fonts');
const ICON_FONT_URL = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const TEXT_WEIGHTS = ['Regular', 'SemiBold'];
const FORMATS_BY_EXTENSION = { ttf: 'sfnt', woff2: 'woff2' };

const listCharacters = (firstCodePoint, lastCodePoint) =>
  Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  );

// The system's font draws any other character.
const TEXT_CHARACTERS = [
  ...listCharacters(0x20, 0x7e), // ASCII
  ...listCharacters(0x621, 0x655), // Arabic letters and marks
  ...listCharacters(0x660, 0x66c), // Arabic digits and separators
  ...listCharacters(0x200c, 0x200f), // Joiners and direction marks
  '،؛؟\u0670ٱپچڤکگی',
  '\u00a0£€«»°±¹²³¼½¾·×÷−–—‘’“”•…àáçèéíñóöúü',
].join('');

const encodeFontName = (name) => Buffer.from(name, 'utf16le').swap16().toString('latin1');

/** The licence reserves "Plex" for unmodified fonts. Names of equal length keep the table's offsets. */
function renameFont(bytes) {
  const renamedText = bytes
    .toString('latin1')
    .replaceAll(encodeFontName('IBM Plex'), encodeFontName('Marmar X'))
    .replaceAll(encodeFontName('IBMPlex'), encodeFontName('MarmarX'));
  return Buffer.from(renamedText, 'latin1');
}

async function writeSubset(family, sourceBytes, characters) {
  for (const [extension, targetFormat] of Object.entries(FORMATS_BY_EXTENSION)) {
    const options = { targetFormat, noHinting: true };
    const font = await subsetFont(sourceBytes, characters, options);
    writeFileSync(path.join(FONT_DIRECTORY, `${family}.${extension}`), font);
    console.log(`${family}.${extension}: ${font.length} bytes`);
  }
}

for (const weight of TEXT_WEIGHTS) {
  const bytes = readFileSync(path.join(FONT_DIRECTORY, `sources/IBMPlexSansArabic-${weight}.ttf`));
  await writeSubset(`MarmarSans-${weight}`, renameFont(bytes), TEXT_CHARACTERS);
}

const glyphs = findUsedGlyphs();
const iconCharacters = String.fromCodePoint(...Object.values(glyphs));
await writeSubset('IoniconsSubset', readFileSync(new URL(ICON_FONT_URL)), iconCharacters);
writeFileSync(
  path.join(FONT_DIRECTORY, 'IoniconsSubset.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
