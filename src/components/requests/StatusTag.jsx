/** Colored label for a request status. Staff see a submitted request as new. */
import { strings } from '../../i18n';
import { Tag } from '../ui';

const STATUS_TONES = {
  submitted: 'warning',
  under_review: 'info',
  contacted: 'info',
  offer_sent: 'primary',
  closed: 'success',
  cancelled: 'error',
};

export function StatusTag({ status, isStaffView = false }) {
  const isNew = isStaffView && status === 'submitted';
  return (
    <Tag
      label={isNew ? strings.requests.newStatus : strings.status[status]}
      tone={STATUS_TONES[status]}
    />
  );
}
