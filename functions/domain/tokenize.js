/** Splits text into words that compare equal however they were spelled. */
import { normalizeCharacters } from './text.js';

// NFKD turns accents, and the hamza or madda on alef, waw and ya, into combining marks.
const IGNORED_CHARACTERS = /[\u0300-\u036F\u064B-\u065F\u0670]|\u0640/g;
const LETTER_VARIANTS = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', گ: 'ج', چ: 'ج', پ: 'ب', ڤ: 'ف' };
const VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
const WORD_PATTERN = /[\u0621-\u064A]+|[a-z]+|\d+/g;
// The repetition gives «ألباستر» and «الألباستر» the same stem.
const ARTICLE_PATTERN = /^(?:ال)+(?=..)/;

/** Returns the runs of Arabic letters, Latin letters and digits, keeping any definite article. */
export function splitWords(text) {
  const normalizedText = normalizeCharacters(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter]);
  return normalizedText.match(WORD_PATTERN) ?? [];
}

export function stripArticle(word) {
  return word.replace(ARTICLE_PATTERN, '');
}

export function tokenizeText(text) {
  return splitWords(text).map(stripArticle);
}

/** Equal for all spellings of `name`. A name without words, such as a symbol, is its own key. */
export function getNameKey(name) {
  return tokenizeText(String(name)).join(' ') || String(name);
}
