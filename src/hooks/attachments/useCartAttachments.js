import {
  useCartList,
  useIsQuoteCartLoaded,
  useQuoteCartActions,
} from '../../context/QuoteCartContext';
import { updateListAttachments } from '../../utils/quoteCart/attachments';

/** Returns the cart's `{ attachments, updateAttachments }`. An upload ends in the list it began in. */
export function useCartAttachments() {
  const { cartStore } = useQuoteCartActions();
  const listId = useCartList((list) => list.id);
  const attachments = useCartList((list) => list.attachments);
  return {
    attachments: (useIsQuoteCartLoaded() && attachments) || [],
    updateAttachments: (updater) =>
      cartStore.update((quoteCart) => updateListAttachments(quoteCart, listId, updater)),
  };
}
