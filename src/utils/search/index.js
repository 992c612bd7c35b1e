export { addRecentSearch } from './addRecentSearch';
export { createIndexBuilder, createSearchIndex } from './createSearchIndex';
export { countFacets, EMPTY_FILTERS, listSelectedFilters, toggleFilter } from './facets';
export { findSimilarProducts, queryCatalog, selectProducts } from './selectProducts';
