/** The actions on shared `products`: add one to the quote, or save them all. */
import { useState } from 'react';

import { strings } from '../../i18n';
import { DeferredModal } from '../DeferredModal';
import { ActionBar, AppButton, Column, Row } from '../ui';
import { SaveShortlistButton } from './SaveShortlistButton';

export function ShortlistActionBar({ products }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [quotedProductId, setQuotedProductId] = useState(null);
  const quotedProduct = products.find(({ id }) => id === quotedProductId);

  function selectProduct({ id }) {
    setIsPickerOpen(false);
    setQuotedProductId(id);
  }

  return (
    <>
      <ActionBar>
        <Row align="stretch">
          <Column isFlexible>
            <AppButton
              label={strings.cart.addToQuote}
              onPress={() =>
                products.length === 1 ? selectProduct(products[0]) : setIsPickerOpen(true)
              }
            />
          </Column>
          <SaveShortlistButton products={products} />
        </Row>
      </ActionBar>
      {isPickerOpen && (
        <DeferredModal
          componentName="ProductPickerSheet"
          title={strings.lines.chooseStone}
          suggestedProducts={products}
          isOffered={(product) => products.includes(product)}
          onSelect={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {quotedProduct && (
        <DeferredModal
          componentName="AddToQuoteSheet"
          product={quotedProduct}
          onClose={() => setQuotedProductId(null)}
        />
      )}
    </>
  );
}
