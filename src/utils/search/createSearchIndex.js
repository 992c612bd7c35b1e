/** Everything that a query needs, computed once per catalog: terms, facets and orders. */
import { PRICE_TIERS } from '@marmar/domain/constants';
import { splitWords, stripArticle } from '@marmar/domain/tokenize';
import SearchableMap from 'minisearch/SearchableMap';

import { colorFamilies, finishes, origins, stoneTypes } from '../../i18n/vocabulary';
import { createCategoryTerms } from './categoryTerms';
import { createFacetPostings } from './facets';
import { ORIGIN_ALIASES } from './originAliases';

const FIELD_WEIGHTS = { name: 16, alias: 12, attribute: 6 };
const MAX_BREVITY_BONUS = 4;
const SORTED_DIGIT_COUNT = 12;
const BATCH_SIZE = 400;

// A sync replaces only the changed products, so the others are not analyzed again.
const productAnalyses = new WeakMap();
const attributePhrases = new Map();

/** A word keeps its article as a second term, which matches while the article is being typed. */
const listTerms = (words) =>
  words.concat(words.map(stripArticle).filter((stem, index) => stem !== words[index]));

const createPhrase = (words, fieldWeight) => ({
  terms: listTerms(words),
  weight: fieldWeight + Math.max(0, MAX_BREVITY_BONUS - words.length),
});

function getAttributePhrase(code, label = '') {
  if (!attributePhrases.has(code)) {
    const terms = listTerms(splitWords(`${label} ${ORIGIN_ALIASES[code] ?? code}`));
    attributePhrases.set(code, { terms, weight: FIELD_WEIGHTS.attribute });
  }
  return attributePhrases.get(code);
}

// Unicode lists the normalized letters in alphabetical order. Intl.Collator is avoided because on
// Android each of its comparisons is a call into Java.
function createSortKey(nameWords) {
  return nameWords
    .map((word) => (/\d/.test(word) ? word.padStart(SORTED_DIGIT_COUNT, '0') : word))
    .join(' ')
    .replace(/^(?=[a-z])/, '\uFFFF');
}

/** `phrases` are in the form `{ terms, weight }`, and may share terms. */
function analyzeProduct(product) {
  const { nameAr, aliases, type, colorFamily, finish, origin } = product;
  const nameWords = splitWords(nameAr);
  const phrases = [
    createPhrase(nameWords, FIELD_WEIGHTS.name),
    getAttributePhrase(type, stoneTypes[type]),
    getAttributePhrase(colorFamily, colorFamilies[colorFamily]),
    getAttributePhrase(finish, finishes[finish]),
    getAttributePhrase(origin, origins[origin]),
  ];
  aliases?.forEach((alias) => phrases.push(createPhrase(splitWords(alias), FIELD_WEIGHTS.alias)));
  return { product, phrases, sortKey: createSortKey(nameWords) };
}

function getAnalysis(product) {
  if (!productAnalyses.has(product)) productAnalyses.set(product, analyzeProduct(product));
  return productAnalyses.get(product);
}

function compareByName(first, second) {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.product.id < second.product.id ? -1 : 1;
}

/** Call in ascending `productIndex`. A term that a product repeats keeps its highest weight. */
function addTermPostings(postings, { terms, weight }, productIndex) {
  for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
    let posting = postings.get(terms[termIndex]);
    if (!posting) {
      posting = { productIndexes: [], weights: [] };
      postings.set(terms[termIndex], posting);
    }
    const { productIndexes, weights } = posting;
    if (productIndexes.at(-1) === productIndex) weights.push(Math.max(weight, weights.pop()));
    else {
      productIndexes.push(productIndex);
      weights.push(weight);
    }
  }
}

function* visitInBatches(values, visitValue) {
  for (let index = 0; index < values.length; index += 1) {
    visitValue(values[index], index);
    if (index % BATCH_SIZE === BATCH_SIZE - 1) yield;
  }
}

/** Products without a tier come last in both directions. */
function createTierOrders(products, newestOrder) {
  const selectTier = (tier) => newestOrder.filter((index) => products[index].priceTier === tier);
  const tierGroups = PRICE_TIERS.map(selectTier);
  const otherIndexes = newestOrder.filter(
    (index) => !PRICE_TIERS.includes(products[index].priceTier),
  );
  return {
    lowestTier: [].concat(...tierGroups, otherIndexes),
    highestTier: [].concat(...tierGroups.reverse(), otherIndexes),
  };
}

function* buildIndex(unsortedProducts, categories) {
  const analyses = [];
  yield* visitInBatches(unsortedProducts, (product) => analyses.push(getAnalysis(product)));
  const products = analyses.sort(compareByName).map((analysis) => analysis.product);
  const postings = new Map();
  yield* visitInBatches(analyses, ({ phrases }, index) =>
    phrases.forEach((phrase) => addTermPostings(postings, phrase, index)),
  );
  const termPostings = new SearchableMap();
  yield* visitInBatches([...postings], ([term, posting]) => termPostings.set(term, posting));
  const nameOrder = [...products.keys()];
  const creationTimes = products.map((product) => product.createdAt);
  const newestOrder = [...nameOrder].sort(
    (first, second) => creationTimes[second] - creationTimes[first] || first - second,
  );
  yield;
  return {
    products,
    orders: { name: nameOrder, newest: newestOrder, ...createTierOrders(products, newestOrder) },
    termPostings,
    categoryTerms: createCategoryTerms(categories),
    facetPostings: createFacetPostings(products),
  };
}

/** `runStep` does a short part of the work and returns whether any remains; `getIndex` does the rest. */
export function createIndexBuilder(products, { categories = [] } = {}) {
  let steps = buildIndex(products, categories);
  let searchIndex;
  function runStep() {
    if (searchIndex) return false;
    const { value, done } = steps.next();
    searchIndex = value;
    // A generator that has thrown ends without a value. A new one throws again for this caller.
    if (done && !value) steps = buildIndex(products, categories);
    return !searchIndex;
  }
  function getIndex() {
    while (!searchIndex) runStep();
    return searchIndex;
  }
  return { runStep, getIndex };
}

/** `products` of the result is in name order; postings and `orders` hold indexes into it. */
export function createSearchIndex(products, { categories } = {}) {
  return createIndexBuilder(products, { categories }).getIndex();
}
