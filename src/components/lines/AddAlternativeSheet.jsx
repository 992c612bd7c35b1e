/** Asks for `line` of the current list to be priced in one more stone. */
import { detachMissingSkirting, listLineProductIds, replaceLineAndSkirting } from '@marmar/domain';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { AlternativePickerSheet } from './AlternativePickerSheet';

export function AddAlternativeSheet({ line, product, onClose }) {
  const { getLines, updateLines } = useLineList();
  const { showError } = useToast();

  function addAlternative({ id, nameAr }) {
    const baseLine = detachMissingSkirting(getLines(), line);
    const editedLine = {
      ...baseLine,
      alternativeProductIds: [...(line.alternativeProductIds ?? []), id],
      alternativeProductNames: [...(line.alternativeProductNames ?? []), nameAr],
    };
    try {
      updateLines((lines) => replaceLineAndSkirting(lines, baseLine, editedLine));
    } catch (error) {
      showError(error);
    }
    onClose();
  }

  return (
    <AlternativePickerSheet
      product={product}
      excludedIds={listLineProductIds(line)}
      thicknessesMm={line.thicknessMm ? [line.thicknessMm] : []}
      onSelect={addAlternative}
      onClose={onClose}
    />
  );
}
