/** A header's "add" button. It drops its label when large text needs the room for the title. */
import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { AppButton, RoundButton } from '../../ui';

export function CreateButton({ variant, ...buttonProps }) {
  return useIsSingleColumn() ? (
    <RoundButton icon="add" color="primary" {...buttonProps} />
  ) : (
    <AppButton isCompact icon="add" variant={variant} {...buttonProps} />
  );
}
