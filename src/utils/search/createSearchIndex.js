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
const attributeTerms = new Map();

/** A word keeps its article as a second term, which matches while the article is being typed. */
const listTerms = (words) => [...words, ...words.map(stripArticle)];

function getAttributeTerms(code, label = '') {
  if (!attributeTerms.has(code)) {
    const synonyms = ORIGIN_ALIASES[code] ?? code;
    attributeTerms.set(code, [...new Set(listTerms(splitWords(`${label} ${synonyms}`)))]);
  }
  return attributeTerms.get(code);
}

// Unicode lists the normalized letters in alphabetical order. Intl.Collator is avoided because on
// Android each of its comparisons is a call into Java.
function createSortKey(nameWords) {
  return nameWords
    .map((word) => (/\d/.test(word) ? word.padStart(SORTED_DIGIT_COUNT, '0') : word))
    .join(' ')
    .replace(/^(?=[a-z])/, '\uFFFF');
}

function analyzeProduct({ nameAr, aliases, type, colorFamily, finish, origin }) {
  const termWeights = new Map();
  const addTerms = (terms, weight) =>
    terms.forEach((term) => termWeights.set(term, Math.max(weight, termWeights.get(term) ?? 0)));
  const addPhrase = (words, fieldWeight) =>
    addTerms(listTerms(words), fieldWeight + Math.max(0, MAX_BREVITY_BONUS - words.length));

  const nameWords = splitWords(nameAr);
  addPhrase(nameWords, FIELD_WEIGHTS.name);
  aliases?.forEach((alias) => addPhrase(splitWords(alias), FIELD_WEIGHTS.alias));
  [
    getAttributeTerms(type, stoneTypes[type]),
    getAttributeTerms(colorFamily, colorFamilies[colorFamily]),
    getAttributeTerms(finish, finishes[finish]),
    getAttributeTerms(origin, origins[origin]),
  ].forEach((terms) => addTerms(terms, FIELD_WEIGHTS.attribute));
  return {
    terms: [...termWeights.keys()],
    weights: [...termWeights.values()],
    sortKey: createSortKey(nameWords),
  };
}

function getAnalysis(product) {
  if (!productAnalyses.has(product))
    productAnalyses.set(product, { product, ...analyzeProduct(product) });
  return productAnalyses.get(product);
}

function compareByName(first, second) {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.product.id < second.product.id ? -1 : 1;
}

function addTermPostings(postings, { terms, weights }, productIndex) {
  for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
    let posting = postings.get(terms[termIndex]);
    if (!posting) {
      posting = { productIndexes: [], weights: [] };
      postings.set(terms[termIndex], posting);
    }
    posting.productIndexes.push(productIndex);
    posting.weights.push(weights[termIndex]);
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
  yield* visitInBatches(analyses, (analysis, index) => addTermPostings(postings, analysis, index));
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
