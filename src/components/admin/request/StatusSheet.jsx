/** Offers the statuses that a request may move to. Choosing offer_sent submits the offer form. */
import { getAllowedStatuses, getDisplayStatus, isRevisionStep } from '@marmar/domain';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '../../../context/ThemeContext';
import { strings } from '../../../i18n';
import { StatusTag } from '../../requests/StatusTag';
import { Sheet } from '../../sheet';
import { Card, ErrorNotice, MenuRow } from '../../ui';
import { SaleOutcomeForm } from './SaleOutcomeForm';
import { useStatusChange } from './useStatusChange';

const STATUS_ICONS = {
  under_review: 'eye-outline',
  contacted: 'chatbubbles-outline',
  offer_sent: 'pricetag-outline',
  closed: 'checkmark-done-outline',
  cancelled: 'close-circle-outline',
};

export function StatusSheet({ request, session, isInitiallyClosing, onSendOffer, onClose }) {
  const { colors } = useAppTheme();
  // The choice applies to the request as it was on opening, until the member is told of a change.
  const [initialRequest] = useState(request);
  const [hasFailed, setHasFailed] = useState(false);
  const [isClosing, setIsClosing] = useState(isInitiallyClosing);
  const baseRequest = hasFailed ? request : initialRequest;
  const statusChange = useStatusChange({ request, session, onChanged: onClose });
  const statuses = getAllowedStatuses(baseRequest, 'staff');

  async function changeStatus(status, saleOutcome) {
    if (statusChange.isPending) return;
    if (!(await statusChange.run({ status, saleOutcome, expectedRevision: baseRequest.revision })))
      setHasFailed(true);
  }

  function selectStatus(status) {
    if (status === 'closed') setIsClosing(true);
    else if (status === 'offer_sent') {
      onClose();
      onSendOffer();
    } else changeStatus(status);
  }

  const renderStatus = (status) => (
    <MenuRow
      key={status}
      icon={STATUS_ICONS[status]}
      label={strings.staffRequest.statusActions[status]}
      {...(isRevisionStep(baseRequest.status, status) && {
        icon: 'create-outline',
        label: strings.staffRequest.revise,
      })}
      isDestructive={status === 'cancelled'}
      onPress={() => selectStatus(status)}
    />
  );

  return (
    <Sheet
      title={
        isClosing ? strings.staffRequest.statusActions.closed : strings.staffRequest.changeStatus
      }
      headerEnd={
        statusChange.isPending ? (
          <ActivityIndicator color={colors.primary} aria-label={strings.common.loading} />
        ) : (
          <StatusTag status={getDisplayStatus(request)} isStaffView />
        )
      }
      onClose={onClose}
    >
      <ErrorNotice error={statusChange.error} />
      {isClosing ? (
        <SaleOutcomeForm
          request={baseRequest}
          isPending={statusChange.isPending}
          onSubmit={(saleOutcome) => changeStatus('closed', saleOutcome)}
        />
      ) : (
        statuses.length > 0 && <Card isDivided>{statuses.map(renderStatus)}</Card>
      )}
      {statusChange.confirmationDialog}
    </Sheet>
  );
}
