/** Adds lines to the current list, one stone after another, with a toast and haptic feedback. */
import { addCartItem, createSkirtingLine } from '@marmar/domain';
import { useState } from 'react';

import { useActiveProducts, useProduct } from '../../context/CatalogContext';
import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { usePreferredLineFields } from '../../hooks/lines/useThicknessPreference';
import { strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { playSuccessHaptic } from '../../services/haptics';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { LineSheet } from '../lines/LineSheet';

/** Suggests the stones of `lines`, the latest first. */
function NextStoneSheet({ lines, ...sheetProps }) {
  const usedProducts = useActiveProducts([
    ...new Set(lines.map((line) => line.productId).reverse()),
  ]);
  return (
    <ProductPickerSheet
      title={strings.lines.chooseStone}
      subtitle={lines.length > 0 && strings.lines.addedSoFar(formatLineCount(lines.length))}
      suggestedProducts={usedProducts}
      {...sheetProps}
    />
  );
}

/**
 * Without a `product`, the user chooses one first. `template` holds line fields that the first form
 * starts from, in place of the catalog's thickness filter. `onAdded` follows `onClose` when the user
 * saves a last line.
 */
export function AddToQuoteSheet({ product: firstProduct, template, onAdded, onClose }) {
  const { getLines, updateLines, texts = strings.cart } = useLineList();
  const { showToast } = useToast();
  const preferredFields = usePreferredLineFields(firstProduct);
  const [initialLine, setInitialLine] = useState({
    ...(template ?? preferredFields),
    productId: firstProduct?.id,
  });
  const product = useProduct(initialLine.productId);

  function addLines(formLines) {
    const addedLines = [...formLines, ...formLines.map(createSkirtingLine)].filter(Boolean);
    updateLines((lines) => addedLines.reduce(addCartItem, lines));
    playSuccessHaptic();
  }

  function addAndClose(...formLines) {
    addLines(formLines);
    showToast(texts.added(product.nameAr));
    onClose();
    onAdded?.();
  }

  function addAndContinue(...formLines) {
    addLines(formLines);
    setInitialLine({});
  }

  if (!product) {
    return (
      <NextStoneSheet
        lines={getLines()}
        onSelect={({ id }) => setInitialLine({ productId: id })}
        onClose={onClose}
      />
    );
  }
  return (
    <LineSheet
      product={product}
      initialLine={initialLine}
      isNew
      hasSkirtingOption
      submitLabel={texts.addToCart}
      onSubmit={addAndClose}
      onSubmitAndContinue={addAndContinue}
      onClose={onClose}
    />
  );
}
