import {
  applyListPrice,
  DomainError,
  findLine,
  findListPrice,
  listDeliveryLines,
  MAX_OFFER_LINES,
  parseDecimal,
} from '@marmar/domain';
import { useMemo } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { syncDraft } from '../../utils/offer/syncDraft';

/** Returns the new list price of the first line whose typed price outlasted a change of it. */
function findOverriddenListPrice(previousLines, lines, pricing) {
  for (const line of lines) {
    const listPrice = findListPrice(line, pricing);
    const previousListPrice = findListPrice(findLine(previousLines, line.id) ?? line, pricing);
    if (![null, previousListPrice, parseDecimal(line.unitPrice)].includes(listPrice))
      return listPrice;
  }
  return null;
}

/**
 * The edits of the session's draft that other lines depend on. Each goes through `syncDraft`, and
 * throws `offer-line-limit` without changing anything when the result is too long.
 */
export function useDraftEditor(session, { servicePrices, siteAddress }) {
  const { priceApi } = useServices();
  const { showToast } = useToast();
  const productsById = useCatalog((catalog) => catalog.productsById);

  return useMemo(() => {
    const getDraft = () => session.store.getState().values.offerDraft;

    /** `getChanges(draft, pricing)` returns the changed fields. */
    function editDraft(getChanges, pricesById = new Map()) {
      const pricing = { productsById, pricesById, servicePrices };
      const previousDraft = getDraft();
      const editedDraft = { ...previousDraft, ...getChanges(previousDraft, pricing) };
      const draft = syncDraft(previousDraft, editedDraft, pricing);
      if (draft.lines.length > MAX_OFFER_LINES) {
        throw new DomainError(
          'offer-line-limit',
          `lines must have at most ${MAX_OFFER_LINES} elements, got ${draft.lines.length}`,
        );
      }
      session.editField('offerDraft', draft);
      const listPrice = findOverriddenListPrice(previousDraft.lines, draft.lines, pricing);
      if (listPrice)
        showToast(strings.edits.typedPriceKept(formatMoney(listPrice)), { tone: 'info' });
    }

    const editLines = (updateLines, pricesById) =>
      editDraft(({ lines }) => ({ lines: updateLines(lines) }), pricesById);

    /** For an edit that adds or reprices `stoneLines`, whose list prices it fetches first. */
    async function editStones(stoneLines, updateLines) {
      const alternatives = getDraft().lines.filter((line) => findLine(stoneLines, line.baseLineId));
      const productIds = [...stoneLines, ...alternatives].map(({ productId }) => productId);
      editLines(updateLines, await priceApi.fetchPrices(productIds));
    }

    /** The first stones of an empty draft bring the delivery that a prefilled draft has. */
    function addStones(stoneLines) {
      const deliveryLines = listDeliveryLines(stoneLines, siteAddress).map((line) =>
        applyListPrice(line, { servicePrices }),
      );
      return editStones(stoneLines, (lines) => [
        ...(lines.length > 0 ? lines : deliveryLines),
        ...stoneLines,
      ]);
    }

    return { servicePrices, getDraft, editDraft, editLines, editStones, addStones };
  }, [priceApi, productsById, servicePrices, session, showToast, siteAddress]);
}
