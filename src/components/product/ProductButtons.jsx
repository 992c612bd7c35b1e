/** Share and favorite, for Product Detail's header. */
import { memo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { createShareText } from '../../i18n/productText';
import { shareText } from '../../services/shareText';
import { FavoriteButton } from '../catalog/FavoriteButton';
import { RoundButton } from '../ui';

export const ProductButtons = memo(function ProductButtons({ product }) {
  const { webBaseUrl } = useServices().settings;
  const { showError, showToast } = useToast();

  async function shareProduct() {
    const { isCopied } = await shareText(createShareText(product, webBaseUrl));
    if (isCopied)
      showToast(webBaseUrl ? strings.product.linkCopied : strings.product.detailsCopied);
  }

  return (
    <>
      <RoundButton
        icon="share-social-outline"
        label={strings.product.share}
        onPress={() => shareProduct().catch(showError)}
      />
      <FavoriteButton product={product} />
    </>
  );
});
