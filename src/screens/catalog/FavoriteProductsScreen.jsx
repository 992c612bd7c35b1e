/** The favorites of this device. */
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { CardGridSkeleton } from '../../components/catalog/CardGridSkeleton';
import { CatalogPlaceholder } from '../../components/catalog/CatalogGate';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { Screen } from '../../components/ui';
import { useFavoriteProducts } from '../../hooks/catalog/useProductLists';
import { strings } from '../../i18n';

export function FavoriteProductsScreen() {
  const { products, isLoaded } = useFavoriteProducts();
  return (
    <Screen title={strings.favorites.title} backHref="/" width="wide" isScrollable={!isLoaded}>
      {isLoaded ? (
        <ProductGrid
          products={products}
          emptyState={
            <BrowsePrompt
              icon="heart-outline"
              title={strings.favorites.emptyTitle}
              hint={strings.favorites.emptyHint}
            />
          }
        />
      ) : (
        <CatalogPlaceholder skeleton={<CardGridSkeleton />} />
      )}
    </Screen>
  );
}
