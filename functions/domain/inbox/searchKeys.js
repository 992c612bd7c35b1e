/** A request matches a search when it has every key of the search text. */
import { getPhoneKey } from '../phone.js';
import { getRequestContact } from '../requests/requestStatus.js';
import { normalizeCharacters } from '../text.js';
import { splitWords, stripArticle } from '../tokenize.js';

const MAX_KEY_LENGTH = 15;
const MAX_QUERY_KEY_COUNT = 8;
const MIN_PHONE_SUFFIX_LENGTH = 4;
const WHOLE_PHONE_PATTERN = /^[+0]\d{9,}$/;
// Compound names are written both joined and apart.
const COMPOUND_PATTERN = /^(عبد|ابو)(.+)$|^(.+)(الدين|الله)$/;
// The article after the conjunction و or the preposition ل.
const PREFIXED_ARTICLE_PATTERN = /^(?:وال|لل)(?=...)/;

const isNumeric = (word) => /^\d/.test(word);

const splitNameWords = (text) =>
  splitWords(text).flatMap((word) => COMPOUND_PATTERN.exec(word)?.slice(1).filter(Boolean) ?? word);

const listPrefixes = (word) =>
  Array.from(word.slice(0, MAX_KEY_LENGTH), (_, index) => word.slice(0, index + 1));

function listWordKeys(word) {
  if (isNumeric(word)) return [word.slice(0, MAX_KEY_LENGTH)];
  return [word, stripArticle(word), word.replace(PREFIXED_ARTICLE_PATTERN, '')].flatMap(
    listPrefixes,
  );
}

function listPhoneKeys(phoneKey) {
  const digits = phoneKey.replace('+', '');
  const suffixes = Array.from(digits, (_, index) => digits.slice(index));
  const nationalNumber = phoneKey.replace('+20', '0').replace('+', '');
  return [...suffixes, nationalNumber].filter((key) => key.length >= MIN_PHONE_SUFFIX_LENGTH);
}

/** Every prefix of each word of the name, company and project, and every suffix of the phone. */
export function listRequestSearchKeys(request) {
  const contact = getRequestContact(request);
  if (!contact) return [];
  const words = splitNameWords([contact.name, contact.company, request.projectName].join(' '));
  return [...new Set([...words.flatMap(listWordKeys), ...listPhoneKeys(request.phoneKey)])];
}

/** Digits alone are one phone or its last digits, however they are grouped. */
export function listQuerySearchKeys(searchText) {
  const words = splitNameWords(searchText);
  if (words.length > 0 && words.every(isNumeric)) {
    const phone = normalizeCharacters(searchText).replace(/[^+\d]/g, '');
    const phoneKey = WHOLE_PHONE_PATTERN.test(phone) ? getPhoneKey(phone) : null;
    return [phoneKey?.replace('+', '') ?? words.join('').slice(0, MAX_KEY_LENGTH)];
  }
  const keys = words.map((word) => stripArticle(word).slice(0, MAX_KEY_LENGTH));
  return [...new Set(keys)].slice(0, MAX_QUERY_KEY_COUNT);
}
