/** The progress of a catalog batch while it runs, and otherwise its outcome and next step. */
import { useAppTheme } from '../../../context/ThemeContext';
import { useGoBack } from '../../../hooks/navigation/useGoBack';
import { strings } from '../../../i18n';
import { ActionBar, AppButton, Column, OnlineButton } from '../../ui';
import { UploadProgress } from './UploadStatus';

/** `children` show the outcome. `startAction` takes AppButton's props, or is false when none is left. */
export function BatchActionBar({ startAction, children, ...progressProps }) {
  const { spacing } = useAppTheme();
  const goBack = useGoBack('/admin/products');
  if (progressProps.progress) {
    return (
      <ActionBar>
        <Column style={{ padding: spacing.sm }}>
          <UploadProgress {...progressProps} />
        </Column>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {children}
      {startAction ? (
        <OnlineButton {...startAction} />
      ) : (
        <AppButton variant="secondary" label={strings.productAdmin.backToList} onPress={goBack} />
      )}
    </ActionBar>
  );
}
