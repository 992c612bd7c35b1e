/** Product Detail for an archived `product`, or for an id that the catalog does not have. */
import { useCatalog } from '../../context/CatalogContext';
import { useFirstViewHandover } from '../../hooks/useFirstViewHandover';
import { describeMissingProduct } from '../../i18n/productDetailText';
import { BrowsePrompt } from '../catalog/BrowsePrompt';
import { CatalogPlaceholder } from '../catalog/CatalogGate';
import { Column, Screen, SkeletonList } from '../ui';
import { SimilarProducts } from './SimilarProducts';

export function MissingProduct({ product }) {
  // A link may name a product that is newer than the stored catalog.
  const isSynced = useCatalog((catalog) => catalog.isSynced);
  const isConfirmed = Boolean(product) || isSynced;
  useFirstViewHandover(isConfirmed);
  return (
    <Screen backHref="/catalog">
      {isConfirmed ? (
        // The prompt does not move when the similar products appear.
        <Column style={{ flexGrow: product ? 0 : 1 }}>
          <BrowsePrompt {...describeMissingProduct(product)} />
        </Column>
      ) : (
        <CatalogPlaceholder skeleton={<SkeletonList rowCount={2} rowHeight={280} />} />
      )}
      {product && <SimilarProducts product={product} />}
    </Screen>
  );
}
