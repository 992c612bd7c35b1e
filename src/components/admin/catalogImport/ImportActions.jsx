/** The preview's action bar: fill, confirm, progress, retry after a failure, and the link to the products. */
import { useRouter } from 'expo-router';

import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import {
  ActionBar,
  AppButton,
  AppText,
  ErrorNotice,
  OnlineButton,
  ProgressBar,
  Row,
} from '../../ui';

const BUTTON_STYLE = { flexGrow: 1, flexShrink: 1 };

/** `fillAction` and `pickAnotherAction` take AppButton's props, or are false. */
export function ImportActions({
  preview,
  pickAction,
  importAction,
  fillAction,
  pickAnotherAction,
}) {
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
            {strings.common.progress(formatNumber(sentCount), formatNumber(editCount))}
          </AppText>
          <ProgressBar
            fraction={sentCount / editCount}
            label={strings.catalogImport.progressLabel}
          />
        </>
      )}
      <Row isWrapping>
        {fillAction && (
          <AppButton
            variant={editCount > 0 ? 'secondary' : 'primary'}
            {...fillAction}
            style={BUTTON_STYLE}
          />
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
            style={BUTTON_STYLE}
          />
        )}
        {isComplete && (
          <AppButton
            label={strings.catalogImport.viewProducts}
            onPress={() => router.dismissTo('/admin/products')}
            style={BUTTON_STYLE}
          />
        )}
        {pickAnotherAction && (
          <OnlineButton
            {...pickAnotherAction}
            variant={isComplete ? 'secondary' : 'primary'}
            style={BUTTON_STYLE}
          />
        )}
      </Row>
    </ActionBar>
  );
}
