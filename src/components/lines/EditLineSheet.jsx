/** Edits `line` of the current list, and the skirting that follows from its rooms. */
import { detachMissingSkirting, findLine, replaceLineAndSkirting } from '@marmar/domain';
import { useState } from 'react';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { LineSheet } from './LineSheet';

export function EditLineSheet({ line, product, onClose }) {
  const { getLines, updateLines, texts = strings.cart } = useLineList();
  const { showToast } = useToast();
  const [initialLine] = useState(() => detachMissingSkirting(getLines(), line));

  function saveLine(editedLine) {
    updateLines((lines) => replaceLineAndSkirting(lines, initialLine, editedLine));
    onClose();
    if (!findLine(getLines(), line.id)) showToast(texts.merged, { tone: 'info' });
  }

  return (
    <LineSheet
      product={product}
      initialLine={initialLine}
      hasSkirtingOption
      submitLabel={strings.cart.saveLine}
      onSubmit={saveLine}
      onClose={onClose}
    />
  );
}
