/** The ticked products side by side, or those of a shared link when the route has `ids`. */
import { useState } from 'react';

import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { CatalogPlaceholder } from '../../components/catalog/CatalogGate';
import { CompareActionBar } from '../../components/compare/CompareActionBar';
import { CompareTable } from '../../components/compare/CompareTable';
import { DeferredModal } from '../../components/DeferredModal';
import { SaveShortlistButton } from '../../components/shortlist/SaveShortlistButton';
import { ShareShortlistButton } from '../../components/shortlist/ShareShortlistButton';
import { ShortlistNotices } from '../../components/shortlist/ShortlistNotices';
import { Caption, Column, Notice, RoundButton, Row, Screen } from '../../components/ui';
import { MAX_COMPARED_PRODUCTS, useCompareSelection } from '../../hooks/catalog/useProductLists';
import { useSharedShortlist } from '../../hooks/catalog/useShortlist';
import { useSimilarProducts } from '../../hooks/catalog/useSimilarProducts';
import { strings } from '../../i18n';

function ComparePickerSheet({ products, ...sheetProps }) {
  return (
    <DeferredModal
      componentName="ProductPickerSheet"
      title={strings.compare.addProduct}
      suggestedProducts={useSimilarProducts(products[0])}
      isOffered={(product) => !products.includes(product)}
      {...sheetProps}
    />
  );
}

export function CompareScreen() {
  const ownShortlist = useCompareSelection();
  const sharedShortlist = useSharedShortlist(MAX_COMPARED_PRODUCTS);
  const shortlist = sharedShortlist.isShared ? sharedShortlist : ownShortlist;
  const { products, isLoaded, isShared, addProduct, removeProduct } = shortlist;
  // The stone of the open line form, then its alternatives.
  const [[quotedProductId, ...alternativeProductIds], setQuotedProductIds] = useState([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const quotedProduct = products.find((product) => product.id === quotedProductId);

  if (products.length === 0) {
    return (
      <Screen title={strings.compare.title} backHref="/catalog">
        {isLoaded ? (
          <>
            <ShortlistNotices shortlist={shortlist} />
            <BrowsePrompt
              icon="git-compare-outline"
              title={strings.compare.emptyTitle}
              hint={strings.compare.emptyHint}
            />
          </>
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
      isScrollable={false}
      headerEnd={
        <>
          {products.length < MAX_COMPARED_PRODUCTS && (
            <RoundButton
              icon="add"
              color="primary"
              label={strings.compare.addProduct}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          <ShareShortlistButton
            products={products}
            heading={strings.shortlist.comparisonHeading}
            pathname="/compare"
          />
        </>
      }
      footer={<CompareActionBar products={products} onAdd={setQuotedProductIds} />}
    >
      <CompareTable products={products} onRemove={removeProduct}>
        {isShared && (
          <Row>
            <Column isFlexible>
              <Caption>{strings.shortlist.sharedComparisonHint}</Caption>
            </Column>
            <SaveShortlistButton products={products} variant="text" />
          </Row>
        )}
        <ShortlistNotices shortlist={shortlist} />
        {products.length === 1 && <Notice tone="info" message={strings.compare.pickAnother} />}
      </CompareTable>
      {quotedProduct && (
        <DeferredModal
          componentName="AddToQuoteSheet"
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
