/** Adds `product` to the cart, with a toast and haptic feedback. */
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { LineSheet } from '../lines/LineSheet';

export function AddToQuoteSheet({ product, onAdded, onClose }) {
  const { addItem } = useQuoteCartActions();
  const { showToast } = useToast();

  function addLine(item) {
    addItem(item);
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
