/** Scores products against one word of a query, as a term, a prefix, a facet value or a typo. */
import { findCategoryIds } from './categoryTerms';
import { FACET_TERMS } from './queryVocabulary';

const MATCH_FACTORS = { exact: 6, prefix: 2, typo: 1 };
const FACET_SCORE = 10;
const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

/** Levenshtein distance counts two swapped letters as two edits, so they are looked up directly. */
function listTranspositions(token) {
  return [...token.slice(1)].map(
    (letter, index) => token.slice(0, index) + letter + token[index] + token.slice(index + 2),
  );
}

function findTypoTerms(terms, token) {
  if (token.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(token)) return [];
  const maxDistance = token.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  return [
    ...terms.fuzzyGet(token, maxDistance).keys(),
    ...listTranspositions(token).filter((term) => terms.has(term)),
  ];
}

function createScorer({ products, termPostings, facetPostings }) {
  const scores = new Uint16Array(products.length);
  const scorer = { scores, hasMatch: false, addTerm, addFacet };

  function addTerm(term, factor) {
    const { productIndexes, weights } = termPostings.get(term);
    scorer.hasMatch = true;
    for (let index = 0; index < productIndexes.length; index += 1) {
      const productIndex = productIndexes[index];
      scores[productIndex] = Math.max(scores[productIndex], weights[index] * factor);
    }
  }

  function addFacet({ facetName, values, isNegated = false }) {
    for (const [value, productIndexes] of facetPostings[facetName]) {
      if (values.includes(value) === isNegated) continue;
      scorer.hasMatch = true;
      for (const index of productIndexes) scores[index] = Math.max(scores[index], FACET_SCORE);
    }
  }

  return scorer;
}

/** Adds the readings of a word outside the vocabulary: an incomplete word, a thickness, a typo. */
function addGuesses(scorer, termPostings, token) {
  for (const facet of FACET_TERMS.atPrefix(token).values()) scorer.addFacet(facet);
  if (/\d/.test(token))
    scorer.addFacet({ facetName: 'thicknessMm', values: [Number(token), token * 10] });
  const isKnown = scorer.hasMatch;
  // The shortest words differ from a term by one letter too often.
  const isShort = token.length <= MIN_LENGTH_FOR_ONE_TYPO;
  for (const term of findTypoTerms(termPostings, token)) {
    if (!isKnown || !(isShort || FACET_TERMS.has(term))) scorer.addTerm(term, MATCH_FACTORS.typo);
  }
  if (scorer.hasMatch || isShort) return;
  for (const term of findTypoTerms(FACET_TERMS, token)) scorer.addFacet(FACET_TERMS.get(term));
}

/**
 * Returns a score per product, 0 where `word` of `words` does not match. `isLenient` adds the less
 * likely readings of a word that matches as typed. A vocabulary word is never read as a typo.
 */
export function scoreWord(searchIndex, word, { words, isLenient }) {
  const { termPostings } = searchIndex;
  const { token, facet, isOptional, isLast } = word;
  const scorer = createScorer(searchIndex);
  for (const term of token ? termPostings.atPrefix(token).keys() : []) {
    if (term === token) scorer.addTerm(term, MATCH_FACTORS.exact);
    else if (isLast || !isOptional) scorer.addTerm(term, MATCH_FACTORS.prefix);
  }
  if (isOptional) return scorer.scores;
  if (token)
    scorer.addFacet({
      facetName: 'categoryId',
      values: findCategoryIds(searchIndex, token, words),
    });
  const needsGuess = isLenient || !scorer.hasMatch;
  if (facet && (needsGuess || !facet.isFallback)) scorer.addFacet(facet);
  if (!facet && needsGuess) addGuesses(scorer, termPostings, token);
  return scorer.scores;
}
