/** Lookup by name, whatever the spelling variant, case or definite article. */
import { tokenizeText } from '../search/tokenize';

export function getNameKey(name) {
  return tokenizeText(String(name)).join(' ') || String(name);
}

/** Returns a Map from each `getKey(value)` to the values that have it. */
export function groupByKey(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(value);
  }
  return groups;
}

function preferMatching(documents, predicate) {
  const matches = documents.filter(predicate);
  return matches.length > 0 ? matches : documents;
}

/** Returns `findByName(name)`, which lists the best matches: exact spelling first, then active. */
export function createNameLookup(documents) {
  const groups = groupByKey(documents, ({ nameAr }) => getNameKey(nameAr));
  return (name) =>
    preferMatching(
      preferMatching(groups.get(getNameKey(name)) ?? [], ({ nameAr }) => nameAr === name),
      ({ active }) => active,
    );
}
