/** The cart of a request taken by phone, with a picker that adds stones without leaving the screen. */
import { getLineKey } from '@marmar/domain';
import { useState } from 'react';

import { strings } from '../../i18n';
import { AddToQuoteSheet } from '../cart/AddToQuoteSheet';
import { CartLine } from '../cart/CartLine';
import { CatalogGate } from '../catalog/CatalogGate';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { MeasureTotals } from '../lines/MeasureTotals';
import { AppButton, AppText, Column, SkeletonList } from '../ui';

export function PhoneRequestItems({ items }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedProduct, setSelectedProduct] = useState(null);

  function selectProduct(product) {
    setIsPickerOpen(false);
    setSelectedProduct(product);
  }

  return (
    <CatalogGate skeleton={<SkeletonList rowCount={1} />}>
      {items.length === 0 ? (
        <AppText color="muted">{strings.phoneRequest.emptyHint}</AppText>
      ) : (
        <Column gap="gutter" role="list">
          {items.map((item) => (
            <CartLine key={getLineKey(item)} item={item} />
          ))}
        </Column>
      )}
      <AppButton
        variant="secondary"
        icon="add"
        label={strings.phoneRequest.addItem}
        onPress={() => setIsPickerOpen(true)}
      />
      <MeasureTotals lines={items} />
      {isPickerOpen && (
        <ProductPickerSheet
          title={strings.phoneRequest.chooseProduct}
          onSelect={selectProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedProduct && (
        <AddToQuoteSheet product={selectedProduct} onClose={() => setSelectedProduct(null)} />
      )}
    </CatalogGate>
  );
}
