/** Product Detail. Saving its Add to quote form returns to the previous screen. */
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { DeferredModal } from '../../components/DeferredModal';
import { MissingProduct } from '../../components/product/MissingProduct';
import { ProductLayout } from '../../components/product/ProductLayout';
import { useProduct } from '../../context/CatalogContext';
import { useGoBack } from '../../hooks/navigation/useGoBack';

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
        <DeferredModal
          componentName="AddToQuoteSheet"
          product={product}
          onAdded={goBack}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
