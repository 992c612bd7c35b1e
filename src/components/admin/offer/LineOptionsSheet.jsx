/** Substitutes a line's stone, changes its thickness, marks it unavailable, or restores it. */
import { createDraftLine } from '@marmar/domain';
import { useState } from 'react';

import { useProduct } from '../../../context/CatalogContext';
import { useSimilarProducts } from '../../../hooks/catalog/useSimilarProducts';
import { strings } from '../../../i18n';
import { formatMeasure } from '../../../i18n/format';
import { formatLineSize, formatLineTitle } from '../../../i18n/lineText';
import { ProductPickerSheet } from '../../catalog/ProductPickerSheet';
import { StoneImage } from '../../catalog/StoneImage';
import { ChoiceField } from '../../form';
import { Sheet } from '../../sheet';
import { Card, ErrorNotice, MenuRow } from '../../ui';
import { useLineRepricing } from './useLineRepricing';

function findNearestThickness({ thicknessesMm }, thicknessMm) {
  const getDistance = (candidate) => Math.abs(candidate - thicknessMm);
  return thicknessesMm.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
}

function SubstitutePicker({ product, ...pickerProps }) {
  return (
    <ProductPickerSheet
      title={strings.offerEditor.substitute}
      suggestedProducts={useSimilarProducts(product)}
      {...pickerProps}
    />
  );
}

export function LineOptionsSheet({ line, requestedLine, onChange, onClose }) {
  const product = useProduct(line.productId);
  const requestedProduct = useProduct(requestedLine.productId);
  const [isPicking, setIsPicking] = useState(false);
  const isAvailable = line.kind === 'item';
  const repriceAction = useLineRepricing(line, onChange);

  function substituteProduct(substitute, thicknessMm = line.thicknessMm) {
    setIsPicking(false);
    repriceAction.run(
      {
        ...line,
        kind: 'item',
        productId: substitute.id,
        productName: substitute.nameAr,
        thicknessMm: thicknessMm && findNearestThickness(substitute, thicknessMm),
      },
      substitute,
      { isTypedPriceKept: substitute.id === line.productId },
    );
  }

  return (
    <Sheet
      title={formatLineTitle(line)}
      subtitle={formatLineSize(line)}
      headerStart={<StoneImage imageKey={product?.imageKeys[0]} size={48} />}
      onClose={onClose}
    >
      <ErrorNotice error={repriceAction.error} />
      {isAvailable && product?.active && (
        <ChoiceField
          label={strings.cart.thickness}
          options={product.thicknessesMm.map((value) => ({
            value,
            label: formatMeasure(value, 'mm'),
          }))}
          value={line.thicknessMm}
          onChange={(thicknessMm) =>
            thicknessMm !== line.thicknessMm && substituteProduct(product, thicknessMm)
          }
        />
      )}
      <Card isDivided>
        {product && (
          <MenuRow
            icon="swap-horizontal-outline"
            label={strings.offerEditor.substitute}
            onPress={() => setIsPicking(true)}
          />
        )}
        <MenuRow
          icon={isAvailable ? 'remove-circle-outline' : 'checkmark-circle-outline'}
          label={
            isAvailable ? strings.offerEditor.markUnavailable : strings.offerEditor.markAvailable
          }
          onPress={() => onChange({ ...line, kind: isAvailable ? 'unavailable' : 'item' })}
        />
        <MenuRow
          icon="refresh-outline"
          label={strings.offerEditor.restoreLine}
          onPress={() => repriceAction.run(createDraftLine(requestedLine), requestedProduct)}
        />
      </Card>
      {isPicking && (
        <SubstitutePicker
          product={product}
          onSelect={substituteProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
