/** The states of a price adjustment after its confirmation. */
import { useGoBack } from '../../../hooks/navigation/useGoBack';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { formatAppliedAdjustment, formatPriceChange } from '../../../i18n/priceText';
import {
  AppButton,
  Caption,
  Column,
  EmptyState,
  ErrorNotice,
  OnlineButton,
  ProgressBar,
} from '../../ui';
import { ProductNamesNotice } from './ProductNamesNotice';

export function AdjustmentProgress({ adjustment, applyAction }) {
  const { percent, roundingStep, productCount, pendingIds } = adjustment;
  const { isPending, error, run } = applyAction;
  const doneCount = productCount - pendingIds.length;
  const title = isPending ? strings.priceAdjustment.running : strings.priceAdjustment.unfinished;
  return (
    <EmptyState
      icon="hourglass-outline"
      tone={isPending ? 'primary' : 'warning'}
      title={title}
      hint={joinDetails([
        formatPriceChange(adjustment),
        strings.common.progress(formatNumber(doneCount), formatNumber(productCount)),
      ])}
    >
      <Column gap="md">
        <ProgressBar fraction={doneCount / productCount} label={title} />
        <ErrorNotice error={error} />
        {!isPending && (
          <Column gap="sm">
            <OnlineButton
              label={strings.priceAdjustment.resume}
              onPress={() => run({ productIds: pendingIds, percent, roundingStep })}
            />
            <Caption align="center">{strings.priceAdjustment.resumeHint}</Caption>
          </Column>
        )}
      </Column>
    </EmptyState>
  );
}

export function AdjustmentResult({ adjustment }) {
  const goBack = useGoBack('/admin/products');
  const hasChanges = adjustment.changedCount > 0;
  return (
    <EmptyState
      icon={hasChanges ? 'checkmark-circle' : 'warning-outline'}
      tone={hasChanges ? 'success' : 'warning'}
      title={hasChanges ? strings.priceAdjustment.complete : strings.priceAdjustment.nothingChanged}
      hint={hasChanges && formatAppliedAdjustment(adjustment)}
    >
      <Column gap="gutter">
        <ProductNamesNotice
          productIds={adjustment.skippedIds.outOfRange}
          formatMessage={strings.priceAdjustment.outOfRange}
        />
        <ProductNamesNotice
          productIds={adjustment.skippedIds.stale}
          formatMessage={strings.priceAdjustment.stale}
        />
        <AppButton label={strings.productAdmin.backToList} onPress={goBack} />
      </Column>
    </EmptyState>
  );
}
