/** The customer's decision on `offer`, with an optional comment. It accepts exactly `selection`. */
import { OFFER_DECISIONS, offerResponseFormSchema } from '@marmar/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useObservedAction } from '../../hooks/useObservedAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { formatMoney, joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import { createOptions, FormChoiceField, FormTextField } from '../form';
import { Sheet } from '../sheet';
import { Card, ErrorNotice, OfflineNotice, OnlineButton } from '../ui';
import { OfferTotals } from './OfferBreakdown';
import { OfferTerms } from './OfferTerms';
import { SelectionSummary } from './SelectionSummary';

export function OfferResponseSheet({ request, offer, selection, initialDecision, onClose }) {
  const { requestActionsApi, submissionApi } = useServices();
  // A retry reuses the id, so a call that arrives late adds no second response.
  const [responseId] = useState(submissionApi.createRequestId);
  const { showToast } = useToast();
  const { control, handleSubmit } = useSchemaForm(offerResponseFormSchema, {
    decision: initialDecision,
    comment: '',
  });
  const { decision, comment } = useWatch({ control });
  const staleOfferCode =
    request.offer?.version !== offer.version &&
    (request.offer ? 'offer-superseded' : 'offer-withdrawn');
  const responseAction = useObservedAction(
    (values) =>
      requestActionsApi.respondToOffer({
        ...values,
        requestId: request.id,
        offerVersion: offer.version,
        responseId,
        selectedLineIds: selection.selectedLineIds,
      }),
    {
      isStored: (values) =>
        request.offerResponses?.some(
          (response) =>
            response.id === responseId &&
            response.decision === values.decision &&
            response.comment === values.comment &&
            (values.decision !== 'accepted' || response.total === selection.total),
        ),
      onSuccess() {
        showToast(strings.offer.responseSent);
        onClose();
      },
    },
  );

  return (
    <Sheet
      title={strings.offer.responseTitle}
      subtitle={joinDetails([isolateLtr(request.number), formatMoney(selection.total)])}
      isDirty={comment.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          <ErrorNotice error={staleOfferCode || responseAction.error} />
          <OnlineButton
            label={strings.offer.sendResponse}
            isDisabled={Boolean(staleOfferCode)}
            isLoading={responseAction.isPending}
            onPress={handleSubmit(responseAction.run)}
          />
        </>
      }
    >
      <FormChoiceField
        control={control}
        name="decision"
        label={strings.offer.decision}
        hint={strings.offer.decisionHints[decision]}
        options={createOptions(OFFER_DECISIONS, strings.offer.decisionActions)}
      />
      {decision === 'accepted' && (
        <>
          <Card>
            <SelectionSummary offer={offer} lineIds={selection.selectedLineIds} />
            <OfferTotals totals={selection} />
          </Card>
          <OfferTerms offer={offer} />
        </>
      )}
      <FormTextField
        control={control}
        name="comment"
        label={strings.offer.comment}
        isOptional
        multiline
      />
    </Sheet>
  );
}
