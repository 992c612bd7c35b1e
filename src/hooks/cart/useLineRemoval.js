import { addCartItem, getLineKey } from '@marmar/domain';

import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';

const insertLine = (items, { item, index }) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

/**
 * Returns `removeLine(item, name)`. Removals accumulate while their toast is visible and Undo
 * restores them all, because the second tap of a double tap lands on the next line's button.
 */
export function useLineRemoval() {
  const { getItems, removeItem, updateItems } = useQuoteCartActions();
  const { store: toastStore, showToast, showError } = useToast();

  function restoreLines(removals) {
    try {
      updateItems((items) => removals.reduceRight(insertLine, items).reduce(addCartItem, []));
    } catch (error) {
      showError(error);
    }
  }

  return function removeLine(item, name) {
    const index = getItems().indexOf(item);
    if (index < 0) return;
    const removals = [...(toastStore.getState().toast?.removals ?? []), { item, index }];
    removeItem(getLineKey(item));
    showToast(
      removals.length === 1
        ? strings.cart.removed(name)
        : strings.cart.removedLines(formatCount(removals.length, strings.counts.line)),
      {
        tone: 'info',
        removals,
        action: { label: strings.common.undo, onPress: () => restoreLines(removals) },
      },
    );
  };
}
