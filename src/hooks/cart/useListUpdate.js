import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';

/** Returns `applyUpdate(operation, ...parameters)`, for an operation of utils/quoteCart/projects.js. */
export function useListUpdate() {
  const { cartStore } = useQuoteCartActions();
  const { hideToast } = useToast();
  return (operation, ...parameters) => {
    // A removed line's Undo would restore it into whichever list is the cart by then.
    hideToast();
    cartStore.update((quoteCart) => operation(quoteCart, ...parameters));
  };
}
