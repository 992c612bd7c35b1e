/** The catalog's filters. `filters` maps a facet's name to its selected values. */
const FACET_READERS = {
  suitableUses: (product) => product.suitableUses ?? [],
  priceTier: (product) => (product.priceTier ? [product.priceTier] : []),
  type: (product) => [product.type],
  categoryId: (product) => [product.categoryId],
  colorFamily: (product) => [product.colorFamily],
  finish: (product) => [product.finish],
  origin: (product) => [product.origin],
  thicknessMm: (product) => product.thicknessesMm,
  inStock: (product) => (product.inStock ? [true] : []),
};

const FACET_NAMES = Object.keys(FACET_READERS);
export const EMPTY_FILTERS = Object.fromEntries(FACET_NAMES.map((facetName) => [facetName, []]));

const getFacetBit = (facetName) => 1 << FACET_NAMES.indexOf(facetName);
const QUERY_BIT = 1 << FACET_NAMES.length;

/** For each facet, maps a value to the indexes of the products that have it. */
export function createFacetPostings(products) {
  const facetPostings = {};
  for (const facetName of FACET_NAMES) {
    const postings = new Map();
    products.forEach((product, productIndex) => {
      for (const value of FACET_READERS[facetName](product)) {
        if (!postings.has(value)) postings.set(value, []);
        postings.get(value).push(productIndex);
      }
    });
    facetPostings[facetName] = postings;
  }
  return facetPostings;
}

/** Returns a mask per product with one bit for each facet, or the query, that excludes it. */
export function createExclusionMasks({ products, facetPostings }, filters, scores) {
  const activeFacetNames = FACET_NAMES.filter((facetName) => filters[facetName]?.length > 0);
  const masks = new Uint16Array(products.length).fill(
    activeFacetNames.reduce((mask, facetName) => mask | getFacetBit(facetName), 0),
  );
  for (const facetName of activeFacetNames) {
    const otherBits = ~getFacetBit(facetName);
    for (const value of filters[facetName]) {
      for (const index of facetPostings[facetName].get(value) ?? []) masks[index] &= otherBits;
    }
  }
  for (let index = 0; scores && index < masks.length; index += 1) {
    if (scores[index] === 0) masks[index] |= QUERY_BIT;
  }
  return masks;
}

/** For each facet, maps a value to its product count under the query and the other facets. */
export function countFacets({ facetPostings }, exclusionMasks) {
  const facetCounts = {};
  for (const facetName of FACET_NAMES) {
    const otherBits = ~getFacetBit(facetName);
    facetCounts[facetName] = new Map();
    for (const [value, productIndexes] of facetPostings[facetName]) {
      let productCount = 0;
      for (const index of productIndexes) {
        if ((exclusionMasks[index] & otherBits) === 0) productCount += 1;
      }
      facetCounts[facetName].set(value, productCount);
    }
  }
  return facetCounts;
}

/** Returns every selection as `{ facetName, value }`. */
export function listSelectedFilters(filters) {
  return FACET_NAMES.flatMap((facetName) =>
    filters[facetName].map((value) => ({ facetName, value })),
  );
}

export function toggleFilter(filters, facetName, value) {
  const values = filters[facetName];
  return {
    ...filters,
    [facetName]: values.includes(value)
      ? values.filter((other) => other !== value)
      : [...values, value],
  };
}
