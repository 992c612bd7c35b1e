import { tokenizeText } from '@marmar/domain/tokenize';

const MAX_RECENT_SEARCHES = 8;
const MIN_RECORDED_LENGTH = 2;

const normalizeQuery = (query) => tokenizeText(query).join(' ');

/** Puts `query` first, in place of any other spelling of it. */
export function addRecentSearch(queries, query) {
  const normalizedQuery = normalizeQuery(query);
  if (normalizedQuery.length < MIN_RECORDED_LENGTH) return queries;
  const otherQueries = queries.filter((other) => normalizeQuery(other) !== normalizedQuery);
  return [query.trim(), ...otherQueries].slice(0, MAX_RECENT_SEARCHES);
}
