/** Product Detail for an archived `product`, or for an id that the catalog does not have. */
import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { BrowsePrompt } from '../catalog/BrowsePrompt';
import { CatalogPlaceholder } from '../catalog/CatalogGate';
import { Screen, SkeletonList } from '../ui';
import { SimilarProducts } from './SimilarProducts';

export function MissingProduct({ product }) {
  // A link may name a product that is newer than the stored catalog.
  const isSynced = useCatalog((catalog) => catalog.isSynced);
  if (product) {
    return (
      <Screen backHref="/catalog">
        <BrowsePrompt
          icon="archive-outline"
          title={strings.product.archivedTitle(product.nameAr)}
          hint={strings.product.archivedHint}
        />
        <SimilarProducts product={product} />
      </Screen>
    );
  }
  return (
    <Screen backHref="/catalog">
      {isSynced ? (
        <BrowsePrompt
          icon="search-outline"
          title={strings.product.notFoundTitle}
          hint={strings.product.notFoundHint}
        />
      ) : (
        <CatalogPlaceholder skeleton={<SkeletonList rowCount={2} rowHeight={280} />} />
      )}
    </Screen>
  );
}
