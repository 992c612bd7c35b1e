/** Lookup by name, whatever the spelling variant, case or definite article. */
import { groupByKey } from '../groupByKey';
import { getNameKey } from '../search/tokenize';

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
