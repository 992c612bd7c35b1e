/** The number of a request that arrived while the user was elsewhere. */
import { useRouter } from 'expo-router';

import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { Notice } from '../ui';

export function ReceiptNotice({ isCartEmpty }) {
  const router = useRouter();
  const { receipt, errorCode } = useSubmission();
  if (!receipt || errorCode) return null;
  // A guest has no request list, so the empty cart keeps showing the last number.
  if (receipt.isSeen && !(isCartEmpty && receipt.userId === null)) return null;
  const formatMessage = isCartEmpty ? strings.cart.sentNotice : strings.cart.previousSentNotice;
  return (
    <Notice
      tone="success"
      message={formatMessage(isolateLtr(receipt.number))}
      action={{
        label: strings.common.show,
        onPress: () => router.navigate('/checkout/success'),
      }}
    />
  );
}
