/** A screen that shows `shortlist` as a grid of cards, with Share. */
import { strings } from '../../i18n';
import { CardGridSkeleton } from '../catalog/CardGridSkeleton';
import { CatalogPlaceholder } from '../catalog/CatalogGate';
import { ProductGrid } from '../catalog/ProductGrid';
import { Caption, Screen } from '../ui';
import { ShareShortlistButton } from './ShareShortlistButton';
import { ShortlistNotices } from './ShortlistNotices';

export function ShortlistLayout({ shortlist, title, hint, footer, emptyState }) {
  const { products, isLoaded } = shortlist;
  const hasProducts = products.length > 0;
  return (
    <Screen
      title={title}
      backHref="/"
      width="wide"
      isScrollable={!isLoaded}
      headerEnd={
        <ShareShortlistButton
          products={products}
          heading={strings.shortlist.favoritesHeading}
          pathname="/shortlist"
        />
      }
      header={<Caption>{hasProducts && hint}</Caption>}
    >
      {isLoaded ? (
        <ProductGrid
          products={products}
          header={<ShortlistNotices shortlist={shortlist} />}
          footer={hasProducts && footer}
          emptyState={emptyState}
        />
      ) : (
        <CatalogPlaceholder skeleton={<CardGridSkeleton />} />
      )}
    </Screen>
  );
}
