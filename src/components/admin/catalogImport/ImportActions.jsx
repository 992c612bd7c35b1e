/** The preview's action bar: confirm, progress, retry after a failure, and the link to the products. */
import { useRouter } from 'expo-router';

import { strings } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { ActionBar, AppButton, AppText, ErrorNotice, OnlineButton, ProgressBar } from '../../ui';

export function ImportActions({ preview, pickAction, importAction }) {
  const router = useRouter();
  const { sentCount, editCount, isStarted, isComplete } = preview;
  const importError = isStarted ? importAction.error : null;
  return (
    <ActionBar>
      <ErrorNotice error={pickAction.error} />
      <ErrorNotice error={importError} />
      {isStarted && !isComplete && (
        <>
          <AppText variant="caption" align="center">
            {strings.catalogImport.progress(formatNumber(sentCount), formatNumber(editCount))}
          </AppText>
          <ProgressBar
            fraction={sentCount / editCount}
            label={strings.catalogImport.progressLabel}
          />
        </>
      )}
      {sentCount < editCount && (
        <OnlineButton
          label={
            importError
              ? strings.common.retry
              : strings.catalogImport.confirm(formatCount(editCount, strings.counts.product))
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
          variant={editCount === 0 ? 'primary' : 'text'}
          isCompact={editCount > 0}
          label={strings.catalogImport.pickAnotherFile}
          isLoading={pickAction.isPending}
          onPress={pickAction.run}
        />
      )}
    </ActionBar>
  );
}
