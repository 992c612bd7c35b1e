/** Adds `product` to the cart, with a toast and haptic feedback. */
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { QuoteLineSheet } from './QuoteLineSheet';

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
    <QuoteLineSheet
      product={product}
      submitLabel={strings.cart.addToCart}
      onSubmit={addLine}
      onClose={onClose}
    />
  );
}
