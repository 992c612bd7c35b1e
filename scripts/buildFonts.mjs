/** `npm run build:fonts`: subsets the text fonts and Ionicons, as TTF for phones and WOFF2 for web. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { findUsedGlyphs } from './lib/findUsedGlyphs.cjs';
import { ROOT_DIRECTORY } from './lib/processes.mjs';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/fonts');
const ICON_FONT_URL = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const TEXT_FAMILIES = ['IBMPlexSansArabic-Regular', 'IBMPlexSansArabic-SemiBold'];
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

async function writeSubset(family, sourcePath, characters) {
  for (const [extension, targetFormat] of Object.entries(FORMATS_BY_EXTENSION)) {
    const options = { targetFormat, noHinting: true };
    const font = await subsetFont(readFileSync(sourcePath), characters, options);
    writeFileSync(path.join(FONT_DIRECTORY, `${family}.${extension}`), font);
    console.log(`${family}.${extension}: ${font.length} bytes`);
  }
}

for (const family of TEXT_FAMILIES)
  await writeSubset(family, path.join(FONT_DIRECTORY, `sources/${family}.ttf`), TEXT_CHARACTERS);

const glyphs = findUsedGlyphs();
const iconCharacters = String.fromCodePoint(...Object.values(glyphs));
await writeSubset('IoniconsSubset', new URL(ICON_FONT_URL), iconCharacters);
writeFileSync(
  path.join(FONT_DIRECTORY, 'IoniconsSubset.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
