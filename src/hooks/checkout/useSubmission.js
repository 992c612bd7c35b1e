import { useAccount } from '../../context/AccountContext';
import { useCartList, useIsQuoteCartLoaded, useQuoteCart } from '../../context/QuoteCartContext';
import { findCartSubmission, findLastReceipt } from '../../utils/quoteCart/submissions';

/** The cart's unsettled `submission`, the `errorCode` of its refused one, and the last `receipt`. */
export function useSubmission() {
  const userId = useAccount().user?.uid ?? null;
  const submission = useQuoteCart((quoteCart) => findCartSubmission(quoteCart, userId));
  const receipt = useQuoteCart((quoteCart) => findLastReceipt(quoteCart, userId));
  const errorCode = useCartList((list) => list.checkout?.errorCode);
  return useIsQuoteCartLoaded() ? { submission, receipt, errorCode } : { submission };
}
