/** Scores products against a query, omitting its least important words until some product matches. */
import { hasPrefix, parseQuery } from './parseQuery';
import { STOP_TERMS } from './queryVocabulary';
import { scoreWord } from './scoreWord';

/** Of two words that no product has together, the one whose kind comes first is kept. */
const KIND_ORDER = [
  'name',
  'suitableUses',
  'type',
  'colorFamily',
  'origin',
  'finish',
  'thicknessMm',
  'priceTier',
  'fragment',
  'marble',
  'optional',
];
const MIN_MISSPELLED_NAME_LENGTH = 5;

function getWordKind({ termPostings }, { token, facet, isOptional }) {
  if (isOptional) return 'optional';
  if (facet) return token && facet.values[0] === 'marble' ? 'marble' : facet.facetName;
  const isName = termPostings.has(token) || token.length >= MIN_MISSPELLED_NAME_LENGTH;
  return isName && !/\d/.test(token) ? 'name' : 'fragment';
}

/** Adds `scores` to `wordScores` where both match, and returns whether any product does. */
function intersectScores(wordScores, scores) {
  if (!scores) return wordScores.some(Boolean);
  let hasMatch = false;
  for (let index = 0; index < scores.length; index += 1) {
    wordScores[index] = scores[index] && wordScores[index] && scores[index] + wordScores[index];
    if (wordScores[index] > 0) hasMatch = true;
  }
  return hasMatch;
}

/** Whether the products that match `keptWords` are still exact matches without `word`. */
function isDispensable({ kind, token, isLast }, keptWords) {
  // People call any stone marble, unless they describe it only by its attributes.
  if (kind === 'marble')
    return keptWords.some((word) => ['name', 'fragment', 'suitableUses'].includes(word.kind));
  if (kind === 'fragment') return isLast && hasPrefix(STOP_TERMS, token);
  return kind === 'optional';
}

function matchWords(searchIndex, words, isLenient) {
  const keptWords = [];
  let scores = null;
  for (const word of KIND_ORDER.flatMap((kind) => words.filter((other) => other.kind === kind))) {
    const wordScores = scoreWord(searchIndex, word, { words, isLenient });
    if (!intersectScores(wordScores, scores)) continue;
    scores = wordScores;
    keptWords.push(word);
  }
  const omittedWords = words.filter(
    (word) => !keptWords.includes(word) && !isDispensable(word, keptWords),
  );
  if (omittedWords.length > 0) scores ??= new Uint16Array(searchIndex.products.length);
  return { scores, keptWords, omittedWords };
}

/**
 * `scores` has a score per product, 0 where it does not match, and is null when the query restricts
 * nothing. `omittedWords` are the typed words that the matches lack; none for exact matches.
 * `thicknessesMm` are those that the query names with a unit.
 */
export function scoreProducts(searchIndex, query) {
  const words = parseQuery(searchIndex, query).map((word) => ({
    ...word,
    kind: getWordKind(searchIndex, word),
  }));
  let match = matchWords(searchIndex, words, false);
  if (match.omittedWords.length > 0 && words.length > 1) {
    const lenientMatch = matchWords(searchIndex, words, true);
    if (lenientMatch.omittedWords.length < match.omittedWords.length) match = lenientMatch;
  }
  return {
    scores: match.scores,
    omittedWords: [...new Set(match.omittedWords.map(({ text }) => text))],
    thicknessesMm: match.keptWords.flatMap(({ kind, facet }) =>
      kind === 'thicknessMm' ? facet.values : [],
    ),
  };
}
