/** Checkout: the form, or the pending submission in its place. */
import { Redirect } from 'expo-router';

import { EmptyCart } from '../../components/cart/EmptyCart';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { PendingSubmission } from '../../components/checkout/PendingSubmission';
import { Screen, SkeletonList } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsQuoteCartLoaded, useQuoteCart } from '../../context/QuoteCartContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';

export function CheckoutScreen() {
  const { user, isUserLoading } = useAccount();
  const items = useQuoteCart();
  const isReady = useIsQuoteCartLoaded() && !isUserLoading;
  const { submission } = useSubmission();

  if (submission?.phase === 'numbered') return <Redirect href="/checkout/success" />;
  if (submission?.phase === 'pending') return <PendingSubmission submission={submission} />;
  if (isReady && items.length > 0)
    return <CheckoutForm key={user?.uid} items={items} errorCode={submission?.errorCode} />;
  return (
    <Screen title={strings.checkout.title} backHref="/cart">
      {isReady ? <EmptyCart /> : <SkeletonList rowHeight={64} />}
    </Screen>
  );
}
