/** How a closed request ended: the sale and its amount, or the loss and its reason. */
import { formatSaleOutcome } from '../../../i18n/inboxText';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { Notice } from '../../ui';

export function SaleOutcomeNotice({ session }) {
  const saleOutcome = useStoreSelector(session.store, ({ internal }) => internal.saleOutcome);
  if (!saleOutcome) return null;
  const tone = saleOutcome.result === 'won' ? 'success' : 'info';
  return <Notice tone={tone} message={formatSaleOutcome(saleOutcome)} />;
}
