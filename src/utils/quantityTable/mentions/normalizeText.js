/** Gives a cell one spelling for the rules to match, and maps a match back to what was written. */
import { normalizeCharacters } from '@marmar/domain/text';
import { memoizeByArgument } from '../../memoizeByArgument';

const VARIANT_PATTERN = /[^ -@a-z\u0627\u0628\u062A-\u063A\u0641-\u0648\u064A]/gu;
// U+20E3 is the frame of a keycap emoji, which numbers a list.
const REPLACEMENTS = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '\u20E3': ')',
  '–': '-',
  '—': '-',
  '−': '-',
};

function normalizeCharacter(character) {
  // Decomposing ² or ½ would append digits to the number before it.
  if (/\p{No}/u.test(character)) return character;
  return normalizeCharacters(character.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u064B-\u065F]|\u0640/g, '')
    .replace(/./g, (letter) => REPLACEMENTS[letter] ?? letter);
}

const getNormalizedCharacter = memoizeByArgument(normalizeCharacter);

export const normalizeText = (cell) =>
  String(cell).replace(VARIANT_PATTERN, getNormalizedCharacter);

/** Returns the index in `source` of the character at `normalizedIndex` in its normalized text. */
export function findSourceIndex(source, normalizedIndex) {
  let sourceIndex = 0;
  let normalizedLength = 0;
  for (const character of source) {
    normalizedLength += normalizeText(character).length;
    if (normalizedLength > normalizedIndex) break;
    sourceIndex += character.length;
  }
  return sourceIndex;
}
