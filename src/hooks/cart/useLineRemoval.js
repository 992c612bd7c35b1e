import { removeLine } from '@marmar/domain';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { insertElement } from '../../utils/insertElement';

const insertLine = (lines, { line, index }) => insertElement(lines, index, line);

/**
 * Returns `removeWithUndo(lineId, name)`. Removals accumulate while their toast is visible and Undo
 * restores them all, because each toast replaces the previous one.
 */
export function useLineRemoval() {
  const { getLines, updateLines, texts = strings.cart } = useLineList();
  const { store: toastStore, showToast } = useToast();

  function restoreLines(removals) {
    updateLines((lines) => removals.reduceRight(insertLine, lines));
  }

  return function removeWithUndo(lineId, name) {
    const index = getLines().findIndex(({ id }) => id === lineId);
    if (index < 0) return;
    const removals = [
      ...(toastStore.getState().toast?.removals ?? []),
      { line: getLines()[index], index },
    ];
    updateLines((lines) => removeLine(lines, lineId));
    showToast(
      removals.length === 1
        ? texts.removed(name)
        : texts.removedLines(formatLineCount(removals.length)),
      {
        tone: 'info',
        removals,
        action: { label: strings.common.undo, onPress: () => restoreLines(removals) },
      },
    );
  };
}
