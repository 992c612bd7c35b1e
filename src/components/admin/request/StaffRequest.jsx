/** A request as staff work on it: the customer, the offer or its editor, the note and the timeline. */
import { isFinalStatus } from '@marmar/domain';
import { useState } from 'react';

import { useIsWideLayout, useIsWideRequestPane } from '../../../hooks/useIsWideLayout';
import { useOfferForm } from '../../../hooks/useOfferForm';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { canSendOffer } from '../../../services/createRequestSession';
import { OfferHistory } from '../../requests/OfferHistory';
import { OfferResponseNotice } from '../../requests/OfferResponseNotice';
import { StatusTag } from '../../requests/StatusTag';
import { StatusTimeline } from '../../requests/StatusTimeline';
import { Chip, Notice, Row, Screen } from '../../ui';
import { INBOX_HREF } from '../adminSections';
import { OfferActionBar } from '../offer/OfferActionBar';
import { OfferEditor } from '../offer/OfferEditor';
import { OutdatedDraftNotice } from '../offer/OutdatedDraftNotice';
import { useOfferSubmission } from '../offer/useOfferSubmission';
import { AssigneeChip } from './AssigneeChip';
import { CopyRequestButton } from './CopyRequestButton';
import { CustomerCard } from './CustomerCard';
import { GuestDeliverySheet } from './GuestDeliverySheet';
import { InternalNote } from './InternalNote';
import { PaneColumns } from './PaneColumns';
import { RequestedItems } from './RequestedItems';
import { SentOffer } from './SentOffer';
import { StatusSheet } from './StatusSheet';

function SaleOutcomeNotice({ session }) {
  const saleOutcome = useStoreSelector(session.store, ({ internal }) => internal.saleOutcome);
  if (!saleOutcome) return null;
  const { result, reason } = saleOutcome;
  return (
    <Notice
      tone={result === 'won' ? 'success' : 'info'}
      message={joinDetails([strings.staffRequest.outcomes[result], strings.lossReasons[reason]])}
    />
  );
}

export function StaffRequest({ request, session, defaultDraft }) {
  const isWide = useIsWideLayout();
  const isWidePane = useIsWideRequestPane();
  const [sheetName, setSheetName] = useState(null);
  const form = useOfferForm(session, defaultDraft);
  const submission = useOfferSubmission({
    request,
    session,
    form,
    onGuestOfferSent: () => setSheetName('delivery'),
  });
  const hasEditedDraft = useStoreSelector(session.store, ({ edits }) => Boolean(edits.offerDraft));
  const isEditable = canSendOffer(request);
  const isFinal = isFinalStatus(request.status);
  const isDraftOutdated = !isEditable && hasEditedDraft && !submission.isPending;
  const closeSheet = () => setSheetName(null);

  const actionChips = (
    <Row isWrapping style={{ rowGap: 0 }}>
      {!isFinal && (
        <Chip
          label={strings.staffRequest.changeStatus}
          endIcon="chevron-down"
          onPress={() => setSheetName('status')}
        />
      )}
      <AssigneeChip request={request} session={session} />
    </Row>
  );

  return (
    <Screen
      title={request.number}
      backHref={isWide ? undefined : INBOX_HREF}
      width="wide"
      footerWidth="wide"
      headerEnd={
        <>
          <StatusTag status={request.status} isStaffView />
          {isWidePane && actionChips}
        </>
      }
      footer={
        isEditable && (
          <OfferActionBar control={form.control} session={session} submission={submission} />
        )
      }
    >
      {!isWidePane && actionChips}
      <SaleOutcomeNotice session={session} />
      <CustomerCard request={request} />
      {request.offer ? (
        <SentOffer request={request} session={session} />
      ) : (
        <OfferResponseNotice request={request} />
      )}
      {isDraftOutdated && <OutdatedDraftNotice status={request.status} session={session} />}
      {isEditable || isDraftOutdated ? (
        <OfferEditor form={form} items={request.items} />
      ) : (
        <RequestedItems items={request.items} />
      )}
      <PaneColumns>
        <InternalNote session={session} />
        <StatusTimeline request={request} />
      </PaneColumns>
      <OfferHistory request={request} />
      {isFinal && !request.offer && <CopyRequestButton request={request} />}
      {sheetName === 'status' && (
        <StatusSheet
          request={request}
          session={session}
          onSendOffer={submission.submitOffer}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delivery' && request.offer && (
        <GuestDeliverySheet request={request} onClose={closeSheet} />
      )}
      {submission.confirmationDialog}
    </Screen>
  );
}
