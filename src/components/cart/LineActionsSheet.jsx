/** The less frequent actions on a line of the current list. */
import { MAX_ALTERNATIVES } from '@marmar/domain';
import { useState } from 'react';

import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { formatLineDetails, formatLineTitle } from '../../i18n/lineText';
import { duplicateLine } from '../../utils/quoteCart/lineEdits';
import { StoneImage } from '../catalog/StoneImage';
import { AddAlternativeSheet } from '../lines/AddAlternativeSheet';
import { Sheet } from '../sheet';
import { Card, ErrorNotice, MenuRow } from '../ui';
import { AddToQuoteSheet } from './AddToQuoteSheet';

const omitSize = ({
  id,
  quantity,
  quantityText,
  lengthCm,
  widthCm,
  note,
  worktop,
  roomPlan,
  ...template
}) => template;

const canAddAlternative = ({ purpose, quantity, alternativeProductIds = [] }) =>
  purpose !== 'sample' && quantity > 0 && alternativeProductIds.length < MAX_ALTERNATIVES;

export function LineActionsSheet({ line, product, onClose }) {
  const { updateLines } = useLineList();
  const { showToast } = useToast();
  const [sheetName, setSheetName] = useState(null);
  const duplicateAction = useAsyncAction(() => {
    updateLines((lines) => duplicateLine(lines, line.id));
    showToast(strings.cart.duplicated);
    onClose();
  });

  if (sheetName === 'alternative') return <AddAlternativeSheet {...{ line, product, onClose }} />;
  if (sheetName === 'size')
    return <AddToQuoteSheet product={product} template={omitSize(line)} onClose={onClose} />;
  return (
    <Sheet
      title={formatLineTitle(line)}
      subtitle={formatLineDetails(line, { hasQuantity: false, hasWorktopText: false })}
      headerStart={<StoneImage imageKey={product.imageKeys[0]} size={48} />}
      onClose={onClose}
    >
      <Card isDivided>
        <MenuRow
          icon="expand-outline"
          label={strings.cart.addSize}
          hint={strings.cart.addSizeHint}
          onPress={() => setSheetName('size')}
        />
        {canAddAlternative(line) && (
          <MenuRow
            icon="swap-horizontal-outline"
            label={strings.lines.addAlternative}
            hint={strings.lines.addAlternativeHint}
            onPress={() => setSheetName('alternative')}
          />
        )}
        <MenuRow
          icon="copy-outline"
          label={strings.cart.duplicate}
          hint={strings.cart.duplicateHint}
          onPress={duplicateAction.run}
        />
      </Card>
      <ErrorNotice error={duplicateAction.error} />
    </Sheet>
  );
}
