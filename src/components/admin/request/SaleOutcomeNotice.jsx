/** How a closed request ended: the sale and its amount, or the loss and its reason. */
import { strings } from '../../../i18n';
import { formatMoney, joinDetails } from '../../../i18n/format';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { Notice } from '../../ui';

export function SaleOutcomeNotice({ session }) {
  const saleOutcome = useStoreSelector(session.store, ({ internal }) => internal.saleOutcome);
  if (!saleOutcome) return null;
  const { result, reason, amount } = saleOutcome;
  return (
    <Notice
      tone={result === 'won' ? 'success' : 'info'}
      message={joinDetails([
        strings.staffRequest.outcomes[result],
        strings.lossReasons[reason],
        amount && formatMoney(amount),
      ])}
    />
  );
}
