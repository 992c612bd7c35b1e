import { getLineErrorCode } from '@marmar/domain';

import { useCatalog } from '../../context/CatalogContext';

/** True when the catalog is known and no longer offers the product or thickness of a line. */
export function useHasBlockedLines(items) {
  return useCatalog(
    ({ revision, productsById }) =>
      revision !== null &&
      items.some((item) => getLineErrorCode(item, productsById.get(item.productId))),
  );
}
