/** The stones of a shared link, which join the device's favorites only on request. */
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { ShortlistActionBar } from '../../components/shortlist/ShortlistActionBar';
import { ShortlistLayout } from '../../components/shortlist/ShortlistLayout';
import { useSharedShortlist } from '../../hooks/catalog/useShortlist';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { MAX_SHARED_PRODUCTS } from '../../utils/shortlist';

export function SharedShortlistScreen() {
  const shortlist = useSharedShortlist(MAX_SHARED_PRODUCTS);
  const { products } = shortlist;
  return (
    <ShortlistLayout
      shortlist={shortlist}
      title={strings.shortlist.sharedTitle}
      hint={strings.shortlist.sharedHint(formatProductCount(products.length))}
      footer={<ShortlistActionBar products={products} />}
      emptyState={
        <BrowsePrompt
          icon="search-outline"
          title={strings.shortlist.emptyTitle}
          hint={strings.shortlist.emptyHint}
        />
      }
    />
  );
}
