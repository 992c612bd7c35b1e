import { removeLine } from '@marmar/domain';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';

/** Returns `removeWithUndo(lineId, name)`. */
export function useLineRemoval() {
  const { getLines, updateLines } = useLineList();
  const { showToast } = useToast();

  return function removeWithUndo(lineId, name) {
    const index = getLines().findIndex(({ id }) => id === lineId);
    if (index < 0) return;
    const line = getLines()[index];
    const restoreLine = () =>
      updateLines((lines) => [...lines.slice(0, index), line, ...lines.slice(index)]);
    updateLines((lines) => removeLine(lines, lineId));
    showToast(strings.cart.removed(name), {
      tone: 'info',
      action: { label: strings.common.undo, onPress: restoreLine },
    });
  };
}
