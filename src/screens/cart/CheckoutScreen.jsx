/** Checkout: the form, or the unsettled submission in its place. */
import { Redirect } from 'expo-router';

import { EmptyCart } from '../../components/cart/EmptyCart';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { PendingSubmission } from '../../components/checkout/PendingSubmission';
import { Screen, SkeletonList } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCartList, useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { isListEmpty } from '../../utils/quoteCart/lists';

export function CheckoutScreen() {
  const { user } = useAccount();
  const listId = useCartList((list) => list.id);
  const isEmpty = useCartList(isListEmpty);
  const lines = useCartList((list) => list.lines);
  const isLoaded = useIsQuoteCartLoaded();
  const { submission, receipt, errorCode } = useSubmission();

  if (submission) return <PendingSubmission submission={submission} />;
  // Before the receipt, whose confirmation would read as if these lines had been sent too.
  if (isLoaded && !isEmpty)
    return <CheckoutForm key={`${user?.uid}/${listId}`} lines={lines} errorCode={errorCode} />;
  if (receipt && !receipt.isSeen) return <Redirect href="/checkout/success" />;
  return (
    <Screen title={strings.checkout.title} backHref="/cart">
      {isLoaded ? <EmptyCart /> : <SkeletonList rowHeight={64} />}
    </Screen>
  );
}
