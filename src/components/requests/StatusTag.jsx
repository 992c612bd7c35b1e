/** Colored label for the result of `getDisplayStatus`. */
import { formatStatus } from '../../i18n/format';
import { Tag } from '../ui';

export const STATUS_TONES = {
  submitted: 'warning',
  under_review: 'info',
  contacted: 'info',
  offer_sent: 'primary',
  closed: 'success',
  cancelled: 'error',
  replaced: 'muted',
};

export function StatusTag({ status, isStaffView = false }) {
  return <Tag label={formatStatus(status, isStaffView)} tone={STATUS_TONES[status]} />;
}
