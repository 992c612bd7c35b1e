/** The last look at a valid `draft`: its totals, its distance from list prices, and what is free. */
import {
  findLine,
  getRequestContact,
  listExtremeSelections,
  measureListDiscount,
  offerSchema,
  priceSelection,
} from '@marmar/domain';
import { useState } from 'react';

import { useCompanySettings } from '../../../hooks/useCompanySettings';
import { strings } from '../../../i18n';
import { formatDate, formatMoney, joinDetails } from '../../../i18n/format';
import { formatLineTitle } from '../../../i18n/lineText';
import { formatPercent } from '../../../i18n/numbers';
import { Checkbox } from '../../form';
import { OfferTotals } from '../../requests/OfferBreakdown';
import { Sheet } from '../../sheet';
import { AppButton, Caption, Card } from '../../ui';
import { ListDiscountNotice } from './ListDiscountNotice';
import { ServiceMismatchNotice } from './ServiceMismatchNotice';

function ItemizedSummary({ offer, draft }) {
  const [lowText, highText] = listExtremeSelections(offer).map((lineIds) =>
    formatMoney(priceSelection(offer, lineIds).total),
  );
  return (
    <>
      <Card>
        <OfferTotals totals={priceSelection(offer)} />
        <Caption>{lowText !== highText && strings.offerReview.range(lowText, highText)}</Caption>
      </Card>
      <ServiceMismatchNotice draft={draft} />
    </>
  );
}

export function SendOfferSheet({ request, draft, pricing, onConfirm, onClose }) {
  const vatPercent = useCompanySettings().data?.vatPercent;
  const [isFreeConfirmed, setIsFreeConfirmed] = useState(false);
  const offer = offerSchema.parse(draft);
  const freeLineNames = (offer.lines ?? [])
    .filter(({ unitPrice }) => unitPrice === 0)
    .map(({ id }) => formatLineTitle(findLine(draft.lines, id)));
  return (
    <Sheet
      title={strings.offerEditor.confirmTitle(formatMoney(priceSelection(offer).total))}
      subtitle={joinDetails([
        getRequestContact(request)?.name,
        strings.offer.validUntil(formatDate(draft.validUntil)),
      ])}
      onClose={onClose}
      footer={
        <AppButton
          label={strings.offerEditor.confirm}
          isDisabled={freeLineNames.length > 0 && !isFreeConfirmed}
          onPress={onConfirm}
        />
      }
    >
      {offer.lines && <ItemizedSummary offer={offer} draft={draft} />}
      {(offer.lines ?? request.items).length > 0 && (
        <ListDiscountNotice
          listDiscount={measureListDiscount(offer, request, { ...pricing, vatPercent })}
          thresholdText={strings.offerReview.overThreshold(
            formatPercent(pricing.discountThresholdPercent),
          )}
        />
      )}
      {freeLineNames.length > 0 && (
        <Checkbox
          label={strings.offerReview.confirmFree(freeLineNames)}
          isChecked={isFreeConfirmed}
          onChange={setIsFreeConfirmed}
        />
      )}
    </Sheet>
  );
}
