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

export function CheckoutScreen() {
  const { user } = useAccount();
  const lines = useCartList((list) => list.lines);
  const isLoaded = useIsQuoteCartLoaded();
  const { submission, receipt, errorCode } = useSubmission();

  if (submission) return <PendingSubmission submission={submission} />;
  // Before the receipt, whose confirmation would read as if these lines had been sent too.
  if (isLoaded && lines.length > 0)
    return <CheckoutForm key={user?.uid} lines={lines} errorCode={errorCode} />;
  if (receipt && !receipt.isSeen) return <Redirect href="/checkout/success" />;
  return (
    <Screen title={strings.checkout.title} backHref="/cart">
      {isLoaded ? <EmptyCart /> : <SkeletonList rowHeight={64} />}
    </Screen>
  );
}
