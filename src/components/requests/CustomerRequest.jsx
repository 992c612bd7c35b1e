/** The sections of a request as its owner sees it. */
import { getOfferResponseErrorCode } from '@marmar/domain';

import { useOfferSelection } from '../../hooks/offers/useOfferSelection';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../i18n';
import { listDeliveryRows } from '../../i18n/deliveryText';
import { describeOfferLines } from '../../utils/offer/describeOffer';
import { RequestAttachments } from '../attachments/RequestAttachments';
import { AppText, Card, DetailTable, SectionHeader } from '../ui';
import { CancelRequestButton } from './CancelRequestButton';
import { CustomerOffer } from './CustomerOffer';
import { OfferBreakdown } from './OfferBreakdown';
import { OfferHistory } from './OfferHistory';
import { OfferResponseHistory } from './OfferResponseHistory';
import { ReplacementNotice } from './ReplacementNotice';
import { RequestAgainButton } from './RequestAgainButton';
import { RequestContactCard } from './RequestContactCard';
import { RequestLineList } from './RequestLineList';
import { RevisionChanges } from './RevisionChanges';
import { StatusTimeline } from './StatusTimeline';

export function CustomerRequest({ request }) {
  const { offer, items, projectName, projectCity, contactMethod, notes } = request;
  const responseErrorCode = getOfferResponseErrorCode(request, offer?.version, useServerNow());
  const needsContact = ['offer-expired', 'response-limit'].includes(responseErrorCode);
  const selectionProps = useOfferSelection(request);
  const contactCard = <RequestContactCard request={request} />;

  return (
    <>
      <ReplacementNotice request={request} basePath="/request" />
      <CustomerOffer
        request={request}
        errorCode={responseErrorCode}
        needsContact={needsContact}
        {...selectionProps}
      />
      {needsContact && contactCard}
      <RevisionChanges request={request} />
      <OfferResponseHistory request={request} />
      <StatusTimeline request={request} hint={strings.requests.statusHints[request.status]} />
      {(offer?.lines ?? items).length > 0 && <SectionHeader title={strings.requests.lines} />}
      {offer?.lines ? (
        <Card isPadded={false}>
          <OfferBreakdown request={request} offer={offer} selection={selectionProps.selection} />
        </Card>
      ) : (
        <RequestLineList lines={offer ? describeOfferLines(request, offer) : items} />
      )}
      <RequestAttachments request={request} />
      <OfferHistory request={request} />
      <SectionHeader title={strings.requests.detailTitle} />
      <DetailTable
        rows={[
          { label: strings.common.fields.projectName, value: projectName, isVerbatim: true },
          { label: strings.common.fields.city, value: projectCity, isVerbatim: true },
          ...listDeliveryRows(request),
          {
            label: strings.common.fields.contactMethod,
            value: strings.contactMethods[contactMethod],
          },
        ]}
      />
      {Boolean(notes) && (
        <Card>
          <AppText color="muted">{strings.common.fields.notes}</AppText>
          <AppText isVerbatim>{notes}</AppText>
        </Card>
      )}
      {!needsContact && contactCard}
      {items.length > 0 && <RequestAgainButton request={request} />}
      <CancelRequestButton request={request} />
    </>
  );
}
