import { useCatalog } from '../../../context/CatalogContext';
import { NameListNotice } from '../editing/NameListNotice';

export function ProductNamesNotice({ productIds, formatMessage }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const names = productIds.map((productId) => productsById.get(productId)?.nameAr ?? productId);
  return <NameListNotice names={names} formatMessage={formatMessage} />;
}
