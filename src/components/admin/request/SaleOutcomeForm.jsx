/** Asks whether a request that is being closed was won and for how much, or lost and why. */
import {
  createSaleOutcomeFormSchema,
  getEffectiveSelection,
  LOSS_REASONS,
  priceSelection,
} from '@marmar/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';
import { createOptions, FormChoiceField, FormTextField } from '../../form';
import { OfferChoices } from '../../requests/OfferChoices';
import { SelectionSummary } from '../../requests/SelectionSummary';
import { AppButton, DetailTable, Notice } from '../../ui';

const RESULT_OPTIONS = createOptions(['won', 'lost'], strings.staffRequest.outcomes);
const REASON_OPTIONS = createOptions(LOSS_REASONS, strings.lossReasons);
export const RESULTS_BY_DECISION = { accepted: 'won', declined: 'lost' };

/** The customer's acceptance fixes the selection. Without one, staff record it. */
function SoldOffer({ request, lineIds, onChange }) {
  const { offer } = request;
  const amountText = formatMoney(priceSelection(offer, lineIds).total);
  return (
    <>
      {getEffectiveSelection(request).isChosen ? (
        <SelectionSummary offer={offer} lineIds={lineIds} />
      ) : (
        <OfferChoices {...{ offer, lineIds, onChange }} />
      )}
      <DetailTable rows={[{ label: strings.sale.amount, value: amountText }]} />
    </>
  );
}

function SaleAmountField({ control }) {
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
  const [recordedIds, setRecordedIds] = useState([]);
  const acceptedSelection = getEffectiveSelection(request);
  const lineIds = acceptedSelection?.isChosen ? acceptedSelection.selectedLineIds : recordedIds;
  const isOfferSold = result === 'won' && Boolean(request.offer);

  const submitOutcome = handleSubmit((saleOutcome) =>
    onSubmit({
      ...saleOutcome,
      ...(isOfferSold && {
        selectedLineIds: priceSelection(request.offer, lineIds).selectedLineIds,
      }),
    }),
  );

  return (
    <>
      <FormChoiceField
        control={control}
        name="result"
        label={strings.staffRequest.outcome}
        options={RESULT_OPTIONS}
      />
      {isOfferSold && <SoldOffer request={request} lineIds={lineIds} onChange={setRecordedIds} />}
      {result === 'won' && !isOfferSold && <SaleAmountField control={control} />}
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
        onPress={submitOutcome}
      />
    </>
  );
}
