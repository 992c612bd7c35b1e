/** Confirms `adjustment` with its effect on all selected products; see `summarizePriceAdjustment`. */
import { getCairoDate } from '@marmar/domain';

import { useNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { formatMoney, formatProductCount } from '../../../i18n/format';
import { formatAppliedAdjustment, formatPriceChange } from '../../../i18n/priceText';
import { Sheet } from '../../sheet';
import { Caption, DetailTable, ErrorNotice, Notice, OfflineNotice, OnlineButton } from '../../ui';
import { ProductNamesNotice } from './ProductNamesNotice';

export function AdjustmentReviewSheet({ review, latestAdjustment, applyAction, onClose }) {
  const { adjustment, summary, catalogRevision } = review;
  const today = getCairoDate(new Date(useNow()));
  const isSecondToday =
    latestAdjustment && getCairoDate(new Date(latestAdjustment.createdAt)) === today;
  const productIds = [...summary.changed, ...summary.outOfRange];
  const rows = Object.entries(strings.priceAdjustment.outcomes)
    .filter(([status]) => summary[status].length > 0)
    .map(([status, label]) => ({
      label,
      value: formatProductCount(summary[status].length),
    }));

  return (
    <Sheet
      title={formatPriceChange(adjustment)}
      subtitle={strings.priceAdjustment.roundedTo(formatMoney(adjustment.roundingStep))}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          <ErrorNotice error={applyAction.error} />
          <OnlineButton
            label={strings.priceAdjustment.apply}
            isDisabled={summary.changed.length === 0}
            isLoading={applyAction.isPending}
            onPress={() => applyAction.run({ ...adjustment, productIds, catalogRevision })}
          />
        </>
      }
    >
      <DetailTable rows={rows} />
      <ProductNamesNotice
        productIds={summary.outOfRange}
        formatMessage={strings.priceAdjustment.outOfRange}
      />
      <ProductNamesNotice
        productIds={summary.reversed}
        formatMessage={strings.priceAdjustment.reversed}
      />
      {isSecondToday && (
        <Notice
          tone="warning"
          message={strings.priceAdjustment.compounds(formatAppliedAdjustment(latestAdjustment))}
        />
      )}
      <Caption>{strings.priceAdjustment.offersUnchanged}</Caption>
    </Sheet>
  );
}
