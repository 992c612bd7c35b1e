import { strings } from '../../../i18n';
import { AppButton } from '../../ui';

export function RestoreButton({ name, ...buttonProps }) {
  return (
    <AppButton
      variant="text"
      isCompact
      label={strings.common.restore}
      aria-label={strings.productAdmin.restoreNamed(name)}
      {...buttonProps}
    />
  );
}
