/** The ticked products side by side, each with its own Add to quote button, and one for all. */
import { useState } from 'react';

import { AddToQuoteSheet } from '../../components/cart/AddToQuoteSheet';
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { CatalogPlaceholder } from '../../components/catalog/CatalogGate';
import { ProductPickerSheet } from '../../components/catalog/ProductPickerSheet';
import { CompareTable } from '../../components/compare/CompareTable';
import { ActionBar, AppButton, Column, Notice, Row, Screen } from '../../components/ui';
import { MAX_COMPARED_PRODUCTS, useCompareSelection } from '../../hooks/catalog/useProductLists';
import { useSimilarProducts } from '../../hooks/catalog/useSimilarProducts';
import { strings } from '../../i18n';

function ComparePickerSheet({ products, ...sheetProps }) {
  const similarProducts = useSimilarProducts(products[0]);
  return (
    <ProductPickerSheet
      title={strings.compare.addProduct}
      suggestedProducts={similarProducts.filter((product) => !products.includes(product))}
      {...sheetProps}
    />
  );
}

export function CompareScreen() {
  const { products, isLoaded, addProduct, removeProduct } = useCompareSelection();
  // The stone of the open line form, then its alternatives.
  const [[quotedProductId, ...alternativeProductIds], setQuotedProductIds] = useState([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const quotedProduct = products.find((product) => product.id === quotedProductId);

  if (products.length === 0) {
    return (
      <Screen title={strings.compare.title} backHref="/catalog">
        {isLoaded ? (
          <BrowsePrompt
            icon="git-compare-outline"
            title={strings.compare.emptyTitle}
            hint={strings.compare.emptyHint}
          />
        ) : (
          <CatalogPlaceholder />
        )}
      </Screen>
    );
  }

  function selectProduct(product) {
    addProduct(product.id);
    setIsPickerOpen(false);
  }

  return (
    <Screen
      title={strings.compare.title}
      backHref="/catalog"
      headerEnd={
        products.length < MAX_COMPARED_PRODUCTS && (
          <AppButton
            variant="secondary"
            isCompact
            icon="add"
            label={strings.compare.addProduct}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
      footer={
        <ActionBar>
          <Row>
            {products.map(({ id, nameAr }) => (
              <Column key={id} isFlexible>
                <AppButton
                  variant={products.length > 1 ? 'secondary' : 'primary'}
                  isCompact
                  icon="cart-outline"
                  label={strings.compare.add}
                  aria-label={strings.compare.addToQuote(nameAr)}
                  onPress={() => setQuotedProductIds([id])}
                />
              </Column>
            ))}
          </Row>
          {products.length > 1 && (
            <AppButton
              label={strings.lines.priceInAll(products.length)}
              onPress={() => setQuotedProductIds(products.map(({ id }) => id))}
            />
          )}
        </ActionBar>
      }
    >
      {products.length === 1 && <Notice tone="info" message={strings.compare.pickAnother} />}
      <CompareTable products={products} onRemove={removeProduct} />
      {quotedProduct && (
        <AddToQuoteSheet
          product={quotedProduct}
          template={{ alternativeProductIds }}
          onClose={() => setQuotedProductIds([])}
        />
      )}
      {isPickerOpen && (
        <ComparePickerSheet
          products={products}
          onSelect={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
