/** Queries over a search index. Each is a few passes over integer arrays, with no comparison sort. */
import { createExclusionMasks } from './facets';
import { scoreProducts } from './scoreProducts';

const SIMILARITY_WEIGHTS = { colorFamily: 8, type: 4, categoryId: 2, finish: 1 };
const MIN_SIMILARITY = SIMILARITY_WEIGHTS.type + SIMILARITY_WEIGHTS.categoryId;

/** A stable bucket sort, highest score first. Scores are small integers with few distinct values. */
function sortByScore(productIndexes, scores) {
  const buckets = new Map();
  for (const index of productIndexes) {
    const bucket = buckets.get(scores[index]);
    if (bucket) bucket.push(index);
    else buckets.set(scores[index], [index]);
  }
  const descendingScores = [...buckets.keys()].sort((first, second) => second - first);
  return [].concat(...descendingScores.map((score) => buckets.get(score)));
}

/**
 * `sortOrder` is relevance or a key of the index's `orders`; without a query, relevance means newest.
 * The result's `products` are near matches when it has `omittedWords`. `thicknessesMm` are those
 * that the query or the filters ask for, and `exclusionMasks` is the input of `countFacets`.
 */
export function selectProducts(searchIndex, { query = '', filters = {}, sortOrder = 'relevance' }) {
  const { products, orders } = searchIndex;
  const { scores, omittedWords, thicknessesMm } = scoreProducts(searchIndex, query);
  const exclusionMasks = createExclusionMasks(searchIndex, filters, scores);
  const matches = (orders[sortOrder] ?? orders.newest).filter(
    (index) => exclusionMasks[index] === 0,
  );
  const sortedMatches =
    scores && sortOrder === 'relevance' ? sortByScore(matches, scores) : matches;
  return {
    products: sortedMatches.map((index) => products[index]),
    omittedWords,
    thicknessesMm: [...thicknessesMm, ...(filters.thicknessMm ?? [])],
    exclusionMasks,
  };
}

/** Returns the exact matches, best first. A query without words matches them all. */
export function queryCatalog(searchIndex, query) {
  const { products, omittedWords } = selectProducts(searchIndex, { query });
  return omittedWords.length > 0 ? [] : products;
}

/** Returns up to `maxCount` other products of the same color, or of the same type and category. */
export function findSimilarProducts({ products, orders, facetPostings }, product, maxCount) {
  const scores = new Uint8Array(products.length);
  for (const [facetName, weight] of Object.entries(SIMILARITY_WEIGHTS)) {
    for (const index of facetPostings[facetName].get(product[facetName]) ?? []) {
      scores[index] += weight;
    }
  }
  const candidates = orders.newest.filter((index) => scores[index] >= MIN_SIMILARITY);
  return sortByScore(candidates, scores)
    .slice(0, maxCount + 1)
    .map((index) => products[index])
    .filter(({ id }) => id !== product.id)
    .slice(0, maxCount);
}
