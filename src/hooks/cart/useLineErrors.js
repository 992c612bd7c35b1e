/** What keeps the lines of a list from being sent. The catalog counts only once it is known. */
import {
  getLineErrorCode,
  lineSchema,
  listUnavailableAlternativeIds,
  MAX_CART_LINES,
} from '@marmar/domain';
import { useMemo } from 'react';

import { useCatalog } from '../../context/CatalogContext';

const getSchemaErrorCode = (line) =>
  lineSchema.safeParse(line, { error: () => 'line-invalid' }).error?.issues[0].message;

function getCatalogErrorCode(line, { revision, productsById }) {
  if (revision === null) return null;
  const hasUnavailableAlternative = listUnavailableAlternativeIds(line, productsById).length > 0;
  return (
    getLineErrorCode(line, productsById.get(line.productId)) ??
    (hasUnavailableAlternative ? 'alternative-unavailable' : null)
  );
}

export function useLineErrorCode(line) {
  return useCatalog((catalog) => getCatalogErrorCode(line, catalog)) ?? getSchemaErrorCode(line);
}

export function useListErrorCode(lines) {
  const hasInvalidLine = useMemo(() => lines.some(getSchemaErrorCode), [lines]);
  const hasUnavailableLine = useCatalog((catalog) =>
    lines.some((line) => getCatalogErrorCode(line, catalog)),
  );
  if (hasInvalidLine || hasUnavailableLine) return 'lines-blocked';
  return lines.length > MAX_CART_LINES ? 'line-count-limit' : null;
}
