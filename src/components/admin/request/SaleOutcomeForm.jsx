/** Asks whether a request that is being closed was won and for how much, or lost and why. */
import { createSaleOutcomeFormSchema, LOSS_REASONS } from '@marmar/domain';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';
import { createOptions, FormChoiceField, FormTextField } from '../../form';
import { AppButton, DetailTable, Notice } from '../../ui';

const RESULT_OPTIONS = createOptions(['won', 'lost'], strings.staffRequest.outcomes);
const REASON_OPTIONS = createOptions(LOSS_REASONS, strings.lossReasons);
export const RESULTS_BY_DECISION = { accepted: 'won', declined: 'lost' };

function SaleAmount({ control, offer }) {
  if (offer)
    return <DetailTable rows={[{ label: strings.sale.amount, value: formatMoney(offer.total) }]} />;
  return (
    <FormTextField
      control={control}
      name="amount"
      kind="decimal"
      label={strings.sale.amount}
      hint={strings.sale.amountHint}
      suffix={strings.common.currency}
    />
  );
}

export function SaleOutcomeForm({ request, isPending, onSubmit }) {
  const { control, handleSubmit } = useSchemaForm(createSaleOutcomeFormSchema(request), {
    result: RESULTS_BY_DECISION[getCurrentDecision(request)],
    amount: '',
  });
  const result = useWatch({ control, name: 'result' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="result"
        label={strings.staffRequest.outcome}
        options={RESULT_OPTIONS}
      />
      {result === 'won' && <SaleAmount control={control} offer={request.offer} />}
      {result === 'lost' && (
        <FormChoiceField
          control={control}
          name="reason"
          label={strings.staffRequest.lossReason}
          options={REASON_OPTIONS}
        />
      )}
      <Notice tone="info" message={strings.staffRequest.finalHint} />
      <AppButton
        label={strings.staffRequest.statusActions.closed}
        isLoading={isPending}
        onPress={handleSubmit(onSubmit)}
      />
    </>
  );
}
