/** A request as staff work on it: the customer, the offer or its editor, the note and the timeline. */
import { canSendOffer, getRequestContact, isFinalStatus } from '@marmar/domain';
import { useState } from 'react';

import { useStaffNames } from '../../../hooks/dashboard/useStaffProfiles';
import { useIsWideLayout, useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { useOfferForm } from '../../../hooks/offers/useOfferForm';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';
import { OfferHistory } from '../../requests/OfferHistory';
import { OfferResponseNotice } from '../../requests/OfferResponseNotice';
import { StatusTag } from '../../requests/StatusTag';
import { StatusTimeline } from '../../requests/StatusTimeline';
import { ActionBar, AppButton, Chip, Notice, Row, Screen } from '../../ui';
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
import { RequestedLines } from './RequestedLines';
import { RESULTS_BY_DECISION } from './SaleOutcomeForm';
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

function StaffTimeline({ request }) {
  return <StatusTimeline request={request} getStaffName={useStaffNames()} />;
}

/** True when the customer has accepted, declined or deleted the account. */
function isAwaitingClosure(request) {
  if (isFinalStatus(request.status)) return false;
  return getCurrentDecision(request) in RESULTS_BY_DECISION || !getRequestContact(request);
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

  const closureBar = isAwaitingClosure(request) && (
    <ActionBar>
      <AppButton
        label={strings.staffRequest.statusActions.closed}
        onPress={() => setSheetName('closure')}
      />
    </ActionBar>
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
        isEditable ? (
          <OfferActionBar control={form.control} session={session} submission={submission} />
        ) : (
          closureBar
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
        <OfferEditor form={form} requestedLines={request.items} />
      ) : (
        <RequestedLines lines={request.items} />
      )}
      <PaneColumns>
        <InternalNote session={session} />
        <StaffTimeline request={request} />
      </PaneColumns>
      <OfferHistory request={request} />
      {isFinal && !request.offer && <CopyRequestButton request={request} />}
      {['status', 'closure'].includes(sheetName) && (
        <StatusSheet
          request={request}
          session={session}
          isInitiallyClosing={sheetName === 'closure'}
          onSendOffer={submission.submitOffer}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delivery' && request.offer && request.guest && (
        <GuestDeliverySheet request={request} onClose={closeSheet} />
      )}
      {submission.confirmationDialog}
    </Screen>
  );
}
