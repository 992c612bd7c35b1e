/** The lines of a request taken by phone, with a picker that adds stones without leaving the screen. */
import { useState } from 'react';

import { useLineList } from '../../context/LineListContext';
import { useCartList } from '../../context/QuoteCartContext';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { AddToQuoteSheet } from '../cart/AddToQuoteSheet';
import { CartLine } from '../cart/CartLine';
import { CatalogGate } from '../catalog/CatalogGate';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { MeasureTotals } from '../lines/MeasureTotals';
import { AppButton, AppText, Column, SkeletonList } from '../ui';

export function PhoneRequestLines({ lines }) {
  const cartLines = useCartList((list) => list.lines);
  const { updateLines } = useLineList();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedProduct, setSelectedProduct] = useState(null);

  function selectProduct(product) {
    setIsPickerOpen(false);
    setSelectedProduct(product);
  }

  return (
    <CatalogGate skeleton={<SkeletonList rowCount={1} />}>
      {lines.length === 0 ? (
        <AppText color="muted">{strings.phoneRequest.emptyHint}</AppText>
      ) : (
        <Column gap="gutter" role="list">
          {lines.map((line) => (
            <CartLine key={line.id} line={line} />
          ))}
        </Column>
      )}
      <AppButton
        variant="secondary"
        icon="add"
        label={strings.phoneRequest.addLine}
        onPress={() => setIsPickerOpen(true)}
      />
      {lines.length === 0 && cartLines.length > 0 && (
        <AppButton
          variant="text"
          icon="cart-outline"
          label={strings.phoneRequest.copyCart(formatCount(cartLines.length, strings.counts.line))}
          onPress={() => updateLines(() => cartLines)}
        />
      )}
      <MeasureTotals lines={lines} />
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
