/** Colored label for a request status. Staff see a submitted request as new. */
import { strings } from '../../i18n';
import { Tag } from '../ui';

export const STATUS_TONES = {
  submitted: 'warning',
  under_review: 'info',
  contacted: 'info',
  offer_sent: 'primary',
  closed: 'success',
  cancelled: 'error',
};

export function getStatusLabel(status, isStaffView) {
  return isStaffView && status === 'submitted'
    ? strings.requests.newStatus
    : strings.status[status];
}

export function StatusTag({ status, isStaffView = false }) {
  return <Tag label={getStatusLabel(status, isStaffView)} tone={STATUS_TONES[status]} />;
}
