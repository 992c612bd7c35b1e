/** A row of similar products. Its cards render after the rest of the screen has been shown. */
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useSimilarProducts } from '../../hooks/catalog/useSimilarProducts';
import { strings } from '../../i18n';
import { ProductCard, useProductCardHeight } from '../catalog/ProductCard';
import { ChipRow, Column, SectionHeader } from '../ui';

const CARD_WIDTH = 156;
const MAX_CARD_WIDTH = 192;
const NO_PRODUCTS = [];

export const SimilarProducts = memo(function SimilarProducts({ product }) {
  const products = useDeferredValue(useSimilarProducts(product), NO_PRODUCTS);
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
});
