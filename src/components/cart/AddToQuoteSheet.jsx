/** Adds `product` to the current list, with a toast and haptic feedback. */
import { addCartItem } from '@marmar/domain';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { LineSheet } from '../lines/LineSheet';

export function AddToQuoteSheet({ product, onAdded, onClose }) {
  const { updateLines } = useLineList();
  const { showToast } = useToast();

  function addLine(line) {
    updateLines((lines) => addCartItem(lines, line));
    playSuccessHaptic();
    showToast(strings.cart.added(product.nameAr));
    onClose();
    onAdded?.();
  }

  return (
    <LineSheet
      product={product}
      submitLabel={strings.cart.addToCart}
      onSubmit={addLine}
      onClose={onClose}
    />
  );
}
