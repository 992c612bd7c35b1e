import { getListUnitPrice, parseDecimal } from '@marmar/domain';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';

/**
 * `run(nextLine, product, { isTypedPriceKept })` passes `nextLine` to `onChange` at its list price.
 * The price of `line` counts as typed when it differs from that line's own list price.
 */
export function useLineRepricing(line, onChange) {
  const { priceApi } = useServices();
  const { showToast } = useToast();
  return useAsyncAction(async (nextLine, product, { isTypedPriceKept = false } = {}) => {
    const prices = (await priceApi.fetchPrices([nextLine.productId])).get(nextLine.productId);
    const listPrice = getListUnitPrice(nextLine, product, prices);
    const price = parseDecimal(line.unitPrice);
    const isListPrice = price !== null && price === getListUnitPrice(line, product, prices);
    if (!isTypedPriceKept || !line.unitPrice || isListPrice) {
      onChange({ ...nextLine, unitPrice: String(listPrice ?? '') });
      return;
    }
    onChange(nextLine);
    if (listPrice !== null && listPrice !== price)
      showToast(strings.edits.typedPriceKept(formatMoney(listPrice)), { tone: 'info' });
  });
}
