/** A request as staff work on it: the customer, the offer or its editor, the note and the timeline. */
import { canSendOffer, getDisplayStatus, getRequestContact, isFinalStatus } from '@marmar/domain';
import { useState } from 'react';

import { useStaffNames } from '../../../hooks/dashboard/useStaffProfiles';
import { useIsWideLayout, useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { useDraftEditor } from '../../../hooks/offers/useDraftEditor';
import { useOfferForm } from '../../../hooks/offers/useOfferForm';
import { useOfferSubmission } from '../../../hooks/offers/useOfferSubmission';
import { strings } from '../../../i18n';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';
import { StaffAttachments } from '../../attachments/StaffAttachments';
import { OfferHistory } from '../../requests/OfferHistory';
import { OfferResponseHistory } from '../../requests/OfferResponseHistory';
import { ReplacementNotice } from '../../requests/ReplacementNotice';
import { StatusTag } from '../../requests/StatusTag';
import { StatusTimeline } from '../../requests/StatusTimeline';
import { ActionBar, AppButton, Chip, Row, Screen } from '../../ui';
import { INBOX_HREF } from '../adminSections';
import { OfferActionBar } from '../offer/OfferActionBar';
import { OfferEditor } from '../offer/OfferEditor';
import { OutdatedDraftNotice } from '../offer/OutdatedDraftNotice';
import { SendOfferSheet } from '../offer/SendOfferSheet';
import { AssigneeChip } from './AssigneeChip';
import { CopyRequestButton } from './CopyRequestButton';
import { CustomerCard } from './CustomerCard';
import { ColleagueChangeNotice } from './EditFeedback';
import { FollowUpChip } from './FollowUpChip';
import { GuestDeliverySheet } from './GuestDeliverySheet';
import { InternalNote } from './InternalNote';
import { PaneColumns } from './PaneColumns';
import { RequestedLines } from './RequestedLines';
import { RequestMenu } from './RequestMenu';
import { RESULTS_BY_DECISION } from './SaleOutcomeForm';
import { SaleOutcomeNotice } from './SaleOutcomeNotice';
import { SentOffer } from './SentOffer';
import { SpamNotice } from './SpamNotice';
import { StatusSheet } from './StatusSheet';

function StaffTimeline({ request }) {
  return <StatusTimeline request={request} getStaffName={useStaffNames()} />;
}

/** True when the customer has accepted, declined or deleted the account. */
function isAwaitingClosure(request) {
  if (isFinalStatus(request.status)) return false;
  return getCurrentDecision(request) in RESULTS_BY_DECISION || !getRequestContact(request);
}

export function StaffRequest({ request, session, servicePrices }) {
  const isWide = useIsWideLayout();
  const isWidePane = useIsWideRequestPane();
  const [sheetName, setSheetName] = useState(null);
  const form = useOfferForm(session);
  const editor = useDraftEditor(session, { servicePrices, siteAddress: request.siteAddress });
  const submission = useOfferSubmission({
    request,
    session,
    form,
    onGuestOfferSent: () => setSheetName('delivery'),
  });
  const isDraftOutdated = useStoreSelector(
    session.store,
    ({ statuses }) => statuses.offerDraft === 'unsent',
  );
  const isEditable = canSendOffer(request);
  const isFinal = isFinalStatus(request.status);
  const closeSheet = () => setSheetName(null);

  const actionChips = (
    <Row isWrapping style={[{ rowGap: 0 }, isWidePane && { maxWidth: '60%' }]}>
      {!isFinal && (
        <Chip
          label={strings.staffRequest.changeStatus}
          endIcon="chevron-down"
          onPress={() => setSheetName('status')}
        />
      )}
      <AssigneeChip request={request} session={session} />
      {!isFinal && <FollowUpChip request={request} />}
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
          <StatusTag status={getDisplayStatus(request)} isStaffView />
          {isWidePane && actionChips}
          <RequestMenu request={request} />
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
      <SpamNotice request={request} />
      <SaleOutcomeNotice session={session} />
      <ReplacementNotice request={request} basePath="/admin/requests" />
      <CustomerCard request={request} />
      <StaffAttachments request={request} />
      {request.offer && <SentOffer request={request} session={session} />}
      <OfferResponseHistory request={request} />
      {!isEditable && <ColleagueChangeNotice session={session} field="offerDraft" />}
      {isDraftOutdated && (
        <OutdatedDraftNotice status={getDisplayStatus(request)} session={session} />
      )}
      {isEditable || isDraftOutdated ? (
        <OfferEditor form={form} editor={editor} items={request.items} />
      ) : (
        <RequestedLines lines={request.items} />
      )}
      <PaneColumns>
        <InternalNote session={session} />
        <StaffTimeline request={request} />
      </PaneColumns>
      <OfferHistory request={request} />
      {isFinal && !request.offer && <CopyRequestButton request={request} session={session} />}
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
      {submission.sheetProps && <SendOfferSheet request={request} {...submission.sheetProps} />}
    </Screen>
  );
}
