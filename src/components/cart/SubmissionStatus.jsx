/** Shows in the cart the lines being sent, or the outcome of a send that settled outside Checkout. */
import { useRouter } from 'expo-router';

import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { RefusalNotice } from '../checkout/RefusalNotice';
import { RequestLineList } from '../requests/RequestLineList';
import { Notice, SectionHeader, Tag } from '../ui';
import { ReceiptNotice } from './ReceiptNotice';

export function SubmissionStatus({ isCartEmpty }) {
  const router = useRouter();
  const { submission, errorCode } = useSubmission();

  if (submission) {
    return (
      <>
        <Notice
          tone="warning"
          message={strings.cart.pendingNotice}
          action={{
            label: strings.common.show,
            onPress: () => router.navigate('/checkout'),
          }}
        />
        <RequestLineList
          lines={submission.lines}
          label={strings.cart.sendingLines}
          titleEnd={<Tag tone="warning" label={strings.cart.sendingTag} />}
        />
        {!isCartEmpty && <SectionHeader title={strings.cart.nextRequest} />}
      </>
    );
  }
  if (errorCode) return <RefusalNotice errorCode={errorCode} />;
  return <ReceiptNotice isCartEmpty={isCartEmpty} />;
}
