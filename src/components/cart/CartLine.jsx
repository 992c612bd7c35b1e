/** One editable line of a list. It renders again only when its own line or product changes. */
import { replaceLine } from '@marmar/domain';
import { memo, useState } from 'react';

import { useProduct } from '../../context/CatalogContext';
import { useLineList } from '../../context/LineListContext';
import { useToast } from '../../context/ToastContext';
import { useLineErrorCode } from '../../hooks/cart/useLineErrors';
import { useLineRemoval } from '../../hooks/cart/useLineRemoval';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { strings } from '../../i18n';
import { formatLineTitle } from '../../i18n/lineText';
import { LineMeasures } from '../lines/LineMeasures';
import { LineSheet } from '../lines/LineSheet';
import { LineSummary } from '../lines/LineSummary';
import { AppButton, Card, ErrorNotice, RoundButton, Row } from '../ui';
import { QuantityStepper } from './QuantityStepper';

export const CartLine = memo(function CartLine({ line: storedLine }) {
  const product = useProduct(storedLine.productId);
  const line = { ...storedLine, productName: product?.nameAr ?? storedLine.productName };
  const errorCode = useLineErrorCode(storedLine);
  const { getLines, updateLines } = useLineList();
  const { showToast } = useToast();
  const openProduct = useOpenProduct();
  const removeWithUndo = useLineRemoval();
  const [isEditing, setIsEditing] = useState(false);
  const title = formatLineTitle(line);

  function saveLine(editedLine) {
    const previousLineCount = getLines().length;
    updateLines((lines) => replaceLine(lines, line.id, editedLine));
    setIsEditing(false);
    if (getLines().length < previousLineCount) showToast(strings.cart.merged, { tone: 'info' });
  }

  const setQuantity = (quantity) =>
    updateLines((lines) =>
      lines.map((other) => (other.id === line.id ? { ...other, quantity } : other)),
    );

  return (
    <Card role="listitem" aria-label={title}>
      <Row gap="xs" align="flex-start">
        <LineSummary
          line={line}
          hasQuantity={Boolean(errorCode)}
          imageSize={72}
          onPressImage={() => openProduct({ id: line.productId })}
        >
          <LineMeasures line={line} />
        </LineSummary>
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.cart.removeLine(title)}
          onPress={() => removeWithUndo(line.id, title)}
        />
      </Row>
      <ErrorNotice error={errorCode} />
      {errorCode !== 'product-unavailable' && (
        <Row justify={errorCode ? 'flex-end' : 'space-between'} isWrapping>
          {!errorCode && <QuantityStepper line={line} onChange={setQuantity} />}
          {product && (
            <AppButton
              variant="text"
              isCompact
              icon="create-outline"
              label={strings.common.edit}
              aria-label={strings.cart.editLine(title)}
              onPress={() => setIsEditing(true)}
            />
          )}
        </Row>
      )}
      {isEditing && product && (
        <LineSheet
          product={product}
          initialLine={line}
          submitLabel={strings.cart.saveLine}
          onSubmit={saveLine}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
});
