/** Scores products against a query. Every word must match, as a term, a prefix or a typo. */
import { MAX_QUERY_LENGTH } from './limits';
import { tokenizeText } from './tokenize';

const MATCH_FACTORS = { exact: 6, prefix: 2, typo: 1 };
const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

function parseQuery(query) {
  // «ال» and «الج» are an article whose word is still being typed.
  const words = tokenizeText(query.slice(0, MAX_QUERY_LENGTH)).map((word) =>
    word.replace(/^ال/, ''),
  );
  return [...new Set(words)].filter(Boolean);
}

/** Levenshtein distance counts two swapped letters as two edits, so they are looked up directly. */
function listTranspositions(word) {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

function findTypoPostings(termPostings, word) {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return [];
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  return [
    ...[...termPostings.fuzzyGet(word, maxDistance).values()].map(([posting]) => posting),
    ...listTranspositions(word).flatMap((term) => termPostings.get(term) ?? []),
  ];
}

function scoreWord({ products, termPostings }, word, isTypoAssumed) {
  const wordScores = new Uint16Array(products.length);
  let hasMatch = false;
  function applyPosting({ productIndexes, weights }, factor) {
    hasMatch = true;
    for (let index = 0; index < productIndexes.length; index += 1) {
      const productIndex = productIndexes[index];
      wordScores[productIndex] = Math.max(wordScores[productIndex], weights[index] * factor);
    }
  }

  for (const [term, posting] of termPostings.atPrefix(word)) {
    applyPosting(posting, term === word ? MATCH_FACTORS.exact : MATCH_FACTORS.prefix);
  }
  if (isTypoAssumed || !hasMatch) {
    for (const posting of findTypoPostings(termPostings, word)) {
      applyPosting(posting, MATCH_FACTORS.typo);
    }
  }
  return wordScores;
}

function scoreWords(searchIndex, words, isTypoAssumed) {
  const scores = new Uint16Array(searchIndex.products.length).fill(1);
  let hasMatch = false;
  for (const word of words) {
    const wordScores = scoreWord(searchIndex, word, isTypoAssumed(word));
    hasMatch = false;
    for (let index = 0; index < scores.length; index += 1) {
      scores[index] = scores[index] && wordScores[index] && scores[index] + wordScores[index];
      if (scores[index] > 0) hasMatch = true;
    }
    if (!hasMatch) break;
  }
  return { scores, hasMatch };
}

/** Returns a score per product, 0 where it does not match, or null for a query without words. */
export function scoreProducts(searchIndex, query) {
  const words = parseQuery(query);
  if (words.length === 0) return null;
  const { scores, hasMatch } = scoreWords(searchIndex, words, () => false);
  if (hasMatch || words.length === 1) return scores;
  // A typo can spell another product's term. The shortest words differ by one letter too often.
  return scoreWords(searchIndex, words, (word) => word.length > MIN_LENGTH_FOR_ONE_TYPO).scores;
}
