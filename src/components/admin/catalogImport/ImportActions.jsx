/** The preview's action bar: fill, confirm, progress, retry after a failure, and the link to the products. */
import { useRouter } from 'expo-router';

import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { ActionBar, AppButton, AppText, ErrorNotice, OnlineButton, ProgressBar } from '../../ui';

export function ImportActions({ preview, pickAction, importAction, fillAction }) {
  const router = useRouter();
  const { sentCount, editCount, isStarted, isComplete } = preview;
  const importError = isStarted ? importAction.error : null;
  const hasMainAction = editCount > 0 || Boolean(fillAction);
  return (
    <ActionBar>
      <ErrorNotice error={pickAction.error} />
      <ErrorNotice error={importError} />
      {isStarted && !isComplete && (
        <>
          <AppText variant="caption" align="center">
            {strings.common.progress(formatNumber(sentCount), formatNumber(editCount))}
          </AppText>
          <ProgressBar
            fraction={sentCount / editCount}
            label={strings.catalogImport.progressLabel}
          />
        </>
      )}
      {fillAction && (
        <AppButton variant={editCount > 0 ? 'secondary' : 'primary'} {...fillAction} />
      )}
      {sentCount < editCount && (
        <OnlineButton
          label={
            importError
              ? strings.common.retry
              : strings.catalogImport.confirm(formatProductCount(editCount))
          }
          isLoading={importAction.isPending}
          isDisabled={pickAction.isPending}
          onPress={importAction.run}
        />
      )}
      {isComplete && (
        <AppButton
          label={strings.catalogImport.viewProducts}
          onPress={() => router.dismissTo('/admin/products')}
        />
      )}
      {!importAction.isPending && (
        <OnlineButton
          variant={hasMainAction ? 'text' : 'primary'}
          isCompact={hasMainAction}
          label={strings.catalogImport.pickAnotherFile}
          isLoading={pickAction.isPending}
          onPress={pickAction.run}
        />
      )}
    </ActionBar>
  );
}
