/** Splits a query into words, and repairs their spaces and particles against the known terms. */
import { normalizeCharacters } from '@marmar/domain/text';
import { stripArticle, tokenizeText } from '@marmar/domain/tokenize';

import { MAX_QUERY_LENGTH } from './limits';
import { FACET_TERMS, NEGATION_TERMS, STOP_TERMS } from './queryVocabulary';

const UNIT = '(?:(سم|سنتي|سنتى|سنتيمتر|سانتي|cm)|مم|ملم|ملي|مللي|mm)(?![a-zء-ي])';
const SIZE = `\\d+(?:\\s*(?:[x×*]|في)\\s*\\d+)+(?:\\s*${UNIT})?`;
const QUANTITY = '\\d+(?:[.,٫]\\d+)?\\s*(?:متر(?: مربع)?|[مm][2²]|sqm)';
const SEGMENT_PATTERN = new RegExp(
  `(${SIZE}|${QUANTITY})|(\\d+(?:[.,٫]\\d+)?)\\s*${UNIT}|(\\d[.,٫]\\d+)|\\d+|[^\\s\\d.,،؛؟?!()«»"/+-]+`,
  'gi',
);
const ARTICLE_PARTICLE_PATTERN = /^(?:و?[بفعك]ال|وال|و?لل)(?=.)/;
const LETTER_PARTICLE_PATTERN = /^[وبل](?=...)/;
const MIN_PART_LENGTH = 3;

export const hasPrefix = (terms, prefix) => !terms.atPrefix(prefix).keys().next().done;

function createLexicon({ termPostings, categoryTerms }) {
  const termMaps = [termPostings, categoryTerms, FACET_TERMS, STOP_TERMS];
  return {
    isTerm: (token) => termMaps.some((terms) => terms.has(token)),
    isPrefix: (token) => termMaps.some((terms) => hasPrefix(terms, token)),
  };
}

/** Returns the terms that `token` joins, of which the last may be incomplete, or null. */
function splitToken(token, lexicon, maxPartCount = 3) {
  if (lexicon.isPrefix(token)) return [token];
  if (maxPartCount === 1) return null;
  for (let length = token.length - 2; length >= MIN_PART_LENGTH; length -= 1) {
    const head = token.slice(0, length);
    const tail =
      lexicon.isTerm(head) &&
      splitToken(stripArticle(token.slice(length)), lexicon, maxPartCount - 1);
    if (tail) return [head, ...tail];
  }
  return null;
}

function repairToken(token, lexicon) {
  if (lexicon.isPrefix(token) || NEGATION_TERMS.has(token) || /\d/.test(token)) return [token];
  const stem = token.replace(ARTICLE_PARTICLE_PATTERN, '').replace(/(.)\1{2,}/g, '$1');
  const knownStem = [stem, stem.replace(LETTER_PARTICLE_PATTERN, '')].find(lexicon.isPrefix);
  return knownStem ? [knownStem] : (splitToken(stem, lexicon) ?? [stem]);
}

function readSegment([text, size, , thickness, centimeterUnit, bareDecimal]) {
  if (thickness || bareDecimal) {
    const unitMm = centimeterUnit || bareDecimal ? 10 : 1;
    const thicknessMm = Math.round((thickness ?? bareDecimal).replace(/[,٫]/, '.') * unitMm);
    return [{ text, token: '', facet: { facetName: 'thicknessMm', values: [thicknessMm] } }];
  }
  // A size or a quantity excludes no stone.
  if (size) return size.match(/\d+/g).map((token) => ({ text, token, isOptional: true }));
  // «ال» and «الج» are an article whose word is still being typed.
  return tokenizeText(text)
    .map((token) => ({ text, token: token.replace(/^ال/, '') }))
    .filter(({ token }) => token);
}

/** Replaces two adjacent words by the result of `mergeWords`, where it has one. */
function mergePairs(words, mergeWords) {
  const mergedWords = [];
  for (const word of words) {
    const mergedWord = mergedWords.length > 0 && mergeWords(mergedWords.at(-1), word);
    mergedWords.push(
      mergedWord ? { ...mergedWord, text: `${mergedWords.pop().text} ${word.text}` } : word,
    );
  }
  return mergedWords;
}

function joinSplitTerm({ token: first }, { token: second }, { isTerm }) {
  const isSplit = first && second && isTerm(first + second) && !(isTerm(first) && isTerm(second));
  return isSplit && !/\d/.test(first) && { token: first + second };
}

function negateFacet({ token }, { facet }) {
  const isNegated = NEGATION_TERMS.has(token) && facet && facet.facetName !== 'suitableUses';
  return isNegated && { token: '', facet: { ...facet, isNegated, isFallback: false } };
}

/**
 * Returns `[{ text, token, facet, isOptional, isLast }]`, where `text` is as typed. A thickness or a
 * negation has only a `facet`, and an empty `token`.
 */
export function parseQuery(searchIndex, query) {
  const lexicon = createLexicon(searchIndex);
  const segments = normalizeCharacters(query.slice(0, MAX_QUERY_LENGTH)).matchAll(SEGMENT_PATTERN);
  const words = mergePairs([...segments].flatMap(readSegment), (first, second) =>
    joinSplitTerm(first, second, lexicon),
  ).flatMap((word) => {
    if (!word.token) return word;
    return repairToken(word.token, lexicon).map((token, _, tokens) => ({
      text: tokens.length > 1 ? token : word.text,
      token,
      facet: FACET_TERMS.get(token),
      isOptional: word.isOptional || STOP_TERMS.has(token),
    }));
  });
  return mergePairs(words, negateFacet).map((word, index, { length }) => ({
    ...word,
    isLast: index === length - 1,
  }));
}
