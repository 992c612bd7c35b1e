/** The favorites of this device. */
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { ShortlistLayout } from '../../components/shortlist/ShortlistLayout';
import { useFavoriteProducts } from '../../hooks/catalog/useProductLists';
import { strings } from '../../i18n';

export function FavoriteProductsScreen() {
  return (
    <ShortlistLayout
      shortlist={useFavoriteProducts()}
      title={strings.favorites.title}
      emptyState={
        <BrowsePrompt
          icon="heart-outline"
          title={strings.favorites.emptyTitle}
          hint={strings.favorites.emptyHint}
        />
      }
    />
  );
}
