/** Asks whether a request that is being closed was won, or lost and why. */
import { LOSS_REASONS, saleOutcomeSchema } from '@marmar/domain';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';
import { createOptions, FormChoiceField } from '../../form';
import { AppButton, Notice } from '../../ui';

const RESULT_OPTIONS = createOptions(['won', 'lost'], strings.staffRequest.outcomes);
const REASON_OPTIONS = createOptions(LOSS_REASONS, strings.lossReasons);
export const RESULTS_BY_DECISION = { accepted: 'won', declined: 'lost' };

export function SaleOutcomeForm({ request, isPending, onSubmit }) {
  const { control, handleSubmit } = useSchemaForm(saleOutcomeSchema, {
    result: RESULTS_BY_DECISION[getCurrentDecision(request)],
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
