/** The responses other than the one on the current offer's card, newest first, or nothing. */
import { getCurrentResponse } from '@marmar/domain';
import { useState } from 'react';

import { strings } from '../../i18n';
import { formatMoney, joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import { AppButton, Column, SectionHeader } from '../ui';
import { OfferResponseNotice } from './OfferResponseNotice';

const COLLAPSED_COUNT = 3;

function formatAnsweredOffer({ offerVersion, requestNumber, total }) {
  return joinDetails([
    offerVersion > 1 ? strings.offer.revisedTitle : strings.offer.firstTitle,
    requestNumber && isolateLtr(requestNumber),
    total && formatMoney(total),
  ]);
}

export function OfferResponseHistory({ request }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const currentResponse = getCurrentResponse(request);
  const responses = (request.offerResponses ?? [])
    .filter((response) => response !== currentResponse)
    .reverse();
  if (responses.length === 0) return null;
  const visibleResponses = isExpanded ? responses : responses.slice(0, COLLAPSED_COUNT);
  return (
    <Column gap="sm" role="group" aria-label={strings.offer.earlierResponses}>
      <SectionHeader title={strings.offer.earlierResponses} />
      {visibleResponses.map((response, index) => (
        <OfferResponseNotice
          key={index}
          request={request}
          response={response}
          offerText={formatAnsweredOffer(response)}
        />
      ))}
      {visibleResponses.length < responses.length && (
        <AppButton
          variant="text"
          isCompact
          label={strings.offer.showAllResponses(responses.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
