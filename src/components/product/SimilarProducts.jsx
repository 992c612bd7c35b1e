/** A row of similar products. It needs the search index, so it renders after the first frame. */
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useSimilarProducts } from '../../hooks/catalog/useSimilarProducts';
import { strings } from '../../i18n';
import { ProductCard, useProductCardHeight } from '../catalog/ProductCard';
import { ChipRow, Column, SectionHeader } from '../ui';

const CARD_WIDTH = 156;
const MAX_CARD_WIDTH = 192;

function SimilarProductRow({ product }) {
  const products = useSimilarProducts(product);
  const cardHeight = useProductCardHeight(CARD_WIDTH);
  if (products.length === 0) return null;
  return (
    <Column gap="sm" role="region" aria-label={strings.product.similar}>
      <SectionHeader title={strings.product.similar} />
      <ChipRow>
        {products.map((similarProduct) => (
          <View
            key={similarProduct.id}
            style={{ flexGrow: 1, width: CARD_WIDTH, maxWidth: MAX_CARD_WIDTH, height: cardHeight }}
          >
            <ProductCard product={similarProduct} />
          </View>
        ))}
      </ChipRow>
    </Column>
  );
}

export const SimilarProducts = memo(function SimilarProducts({ product }) {
  return useDeferredValue(true, false) && <SimilarProductRow product={product} />;
});
