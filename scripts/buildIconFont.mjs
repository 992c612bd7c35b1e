/** `npm run build:icons`: writes the subset of Ionicons that the app uses, and its glyph map. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { findUsedGlyphs } from './lib/findUsedGlyphs.cjs';
import { ROOT_DIRECTORY } from './lib/processes.mjs';

const FONT_URL = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

const glyphs = findUsedGlyphs();
const codePoints = Object.values(glyphs);
const font = await subsetFont(readFileSync(new URL(FONT_URL)), String.fromCodePoint(...codePoints));

writeFileSync(path.join(ROOT_DIRECTORY, 'assets/fonts/IoniconsSubset.ttf'), font);
writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/fonts/IoniconsSubset.json'),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
console.log(`Wrote ${codePoints.length} glyphs in ${font.length} bytes.`);
