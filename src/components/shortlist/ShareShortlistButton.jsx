/** Shares `products` as a link to `pathname`, under the line `heading`. */
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { createShortlistText } from '../../i18n/shortlistText';
import { shareText } from '../../services/shareText';
import { MAX_SHARED_PRODUCTS } from '../../utils/shortlist';
import { RoundButton } from '../ui';

export function ShareShortlistButton({ products, heading, pathname }) {
  const { webBaseUrl } = useServices().settings;
  const { showError, showToast } = useToast();

  async function shareProducts() {
    const sharedProducts = products.slice(0, MAX_SHARED_PRODUCTS);
    const { isCopied } = await shareText(
      createShortlistText({ heading, products: sharedProducts, pathname, webBaseUrl }),
    );
    if (sharedProducts.length < products.length)
      showToast(strings.shortlist.shareLimited(MAX_SHARED_PRODUCTS), { tone: 'info' });
    else if (isCopied)
      showToast(webBaseUrl ? strings.shortlist.linkCopied : strings.shortlist.namesCopied);
  }

  const shareAction = useAsyncAction(() => shareProducts().catch(showError));
  if (products.length === 0) return null;
  return (
    <RoundButton
      icon="share-social-outline"
      label={strings.product.share}
      onPress={shareAction.run}
    />
  );
}
