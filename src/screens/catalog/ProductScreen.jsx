/** Product Detail. Saving its Add to quote form returns to the previous screen. */
import { useLocalSearchParams } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AddToQuoteSheet } from '../../components/cart/AddToQuoteSheet';
import { MissingProduct } from '../../components/product/MissingProduct';
import { NarrowProductLayout } from '../../components/product/NarrowProductLayout';
import { WideProductLayout } from '../../components/product/WideProductLayout';
import { useProduct } from '../../context/CatalogContext';
import { useGoBack } from '../../hooks/navigation/useGoBack';

const MIN_TWO_COLUMN_WIDTH = 660;

const ProductLayout = memo(function ProductLayout(props) {
  const { width } = useWindowDimensions();
  const Layout = width < MIN_TWO_COLUMN_WIDTH ? NarrowProductLayout : WideProductLayout;
  return <Layout {...props} />;
});

export function ProductScreen() {
  const product = useProduct(useLocalSearchParams().id);
  const goBack = useGoBack('/catalog');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = useCallback(() => setIsFormOpen(true), []);
  if (!product?.active) return <MissingProduct product={product} />;

  return (
    <>
      <ProductLayout key={product.id} product={product} onAddToQuote={openForm} />
      {isFormOpen && (
        <AddToQuoteSheet product={product} onAdded={goBack} onClose={() => setIsFormOpen(false)} />
      )}
    </>
  );
}
