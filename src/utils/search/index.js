export { createSearchIndex } from './createSearchIndex';
export { countFacets, EMPTY_FILTERS, listSelectedFilters } from './facets';
export { findSimilarProducts, queryCatalog, selectProducts } from './selectProducts';
