/** The words of category names, and the rule for when one selects its category's products. */
import { tokenizeText } from '@marmar/domain/tokenize';
import SearchableMap from 'minisearch/SearchableMap';

import { FACET_TERMS } from './queryVocabulary';

/** Maps a term to `[{ id, tokens, isShared }]`. A shared term describes each product of `id`. */
export function createCategoryTerms(categories) {
  const categoryTerms = new SearchableMap();
  for (const { id, nameAr } of categories) {
    const tokens = tokenizeText(nameAr);
    // No stone of «ألباستر وترافرتينو» is both.
    const isEnumeration = tokens.slice(1).some((token) => token.startsWith('و'));
    for (const token of tokens) {
      const isShared = !isEnumeration && FACET_TERMS.get(token)?.facetName !== 'type';
      categoryTerms.fetch(token, () => []).push({ id, tokens, isShared });
    }
  }
  return categoryTerms;
}

/** A term that is not shared counts when no product has it, or when `words` hold the whole name. */
export function findCategoryIds({ categoryTerms, termPostings }, prefix, words) {
  const isTyped = (term) => words.some(({ token }) => token === term);
  return [...categoryTerms.atPrefix(prefix)].flatMap(([term, categories]) =>
    categories
      .filter(
        ({ tokens, isShared }) => isShared || !termPostings.has(term) || tokens.every(isTyped),
      )
      .map(({ id }) => id),
  );
}
